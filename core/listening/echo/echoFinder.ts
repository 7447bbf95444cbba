import { RATE } from '../signal/frames';
import type { Tape } from '../signal/tape';
import type { OwnSound } from '../types';
import { ClickMatcher, PLACES, STRETCH } from './clickMatcher';
import { OriginVote } from './originVote';

/** The latencies that the count-in can show. A device's clocks may be joined a little early. */
const LEAST_LATENCY_SECONDS = -0.02;
const MOST_LATENCY_SECONDS = 0.5;
/** Even a clear count-in is heard for this long, so that one click isn't taken for the next. */
const USUAL_SEARCH_SECONDS = 1.5;
/** The answer is due this long before the music, since a first stroke can be early. */
const DUE_SECONDS = 0.1;
/** When taps hide some clicks, the rest fit a beat away too. The likelier latency wins a near tie. */
const NEAR_TIE = 0.9;
/** Half of the shortest beat. With no latency stored, the likely ones run from zero to twice this. */
const LIKELY_WITHIN = 0.125 * RATE;

/** A recheck looks back this far. Once the echo is found, cancelling it needs the time more. */
const RECHECK_SECONDS = 0.5;
const PAUSE_WHEN_FOUND_SECONDS = 1;
const MOST_RECHECK_CLICKS = 4;
/** The echo has moved when under half of its evidence is within half a millisecond of its place. */
const SAME_PLACE = 0.0005 * RATE;

/** Where the echo is now, and whether that is away from where it was expected. */
export interface Sighting {
  origin: number;
  hasMoved: boolean;
}

/**
 * Finds the app's own sound on the microphone's tape. It goes by the clicks, which no drum sounds
 * like. The answer is an **origin**: the sample at which rep time zero is heard.
 */
export class EchoFinder {
  private readonly matcher: ClickMatcher;
  private vote: OriginVote | null = null;
  private searchedTo = 0;

  constructor(
    readonly ownSound: OwnSound,
    private readonly tape: Tape,
  ) {
    this.matcher = new ClickMatcher(ownSound.bank);
  }

  /** Searches on to sample `end`. `zeroAt` is the one that came in as the first click went out. */
  searchCountIn(
    end: number,
    zeroAt: number,
    expected: number | null,
  ): number | 'unheard' | 'searching' {
    const first = Math.round(zeroAt + LEAST_LATENCY_SECONDS * RATE);
    const from = this.vote ? this.searchedTo : Math.max(0, first);
    if (from + STRETCH > end) return 'searching';
    const vote = (this.vote ??= new OriginVote(
      first,
      Math.round(zeroAt + MOST_LATENCY_SECONDS * RATE),
    ));
    this.countClicks(vote, from);
    this.searchedTo = from + PLACES;

    const seconds = (end - zeroAt) / RATE;
    const dueSeconds = Math.max(this.ownSound.countInSeconds - DUE_SECONDS, MOST_LATENCY_SECONDS);
    if (seconds < Math.min(USUAL_SEARCH_SECONDS, dueSeconds)) return 'searching';
    const winner = vote.winner();
    if (!winner && seconds < dueSeconds) return 'searching';
    this.vote = null;
    if (!winner) return 'unheard';
    const likely = vote.bestNear(expected ?? zeroAt + LIKELY_WITHIN, LIKELY_WITHIN);
    return (likely.evidence >= NEAR_TIE * winner.evidence ? likely : winner).origin;
  }

  /**
   * Now and then, looks for a recent click near where it is expected. This notices a volume that
   * was turned up late, and a delay that jumped.
   */
  recheck(end: number, expected: number): Sighting | null {
    if (end < this.searchedTo + RECHECK_SECONDS * RATE) return null;
    this.searchedTo = end;
    const first = Math.round(expected) - PLACES / 2;
    const vote = this.vote ?? new OriginVote(first, first + PLACES);
    const latestSeconds = (end - STRETCH - vote.first) / RATE;
    const click = this.ownSound.soundtrack
      .between(latestSeconds - RECHECK_SECONDS, latestSeconds)
      .find(({ sample }) => this.matcher.clickShape(sample));
    if (!click) return null;

    this.countClicks(vote, Math.max(0, vote.first + Math.floor(click.seconds * RATE)));
    const winner = vote.winner();
    this.vote = winner || vote.clicks >= MOST_RECHECK_CLICKS ? null : vote;
    if (!winner) return null;
    this.searchedTo += PAUSE_WHEN_FOUND_SECONDS * RATE;
    const hasMoved = vote.bestNear(expected, SAME_PLACE).evidence < winner.evidence / 2;
    return { origin: winner.origin, hasMoved };
  }

  /** Every click that could be in the stretch from sample `at` casts its votes. */
  private countClicks(vote: OriginVote, at: number): void {
    const { matcher, tape } = this;
    const heard = matcher.shapeOf(tape.stretch(at, at + STRETCH));
    const sounds = this.ownSound.soundtrack.between(
      (at - vote.end) / RATE,
      (at + PLACES - vote.first) / RATE,
    );
    for (const { seconds, sample } of sounds) {
      const click = matcher.clickShape(sample);
      if (click) vote.add(matcher.match(heard, click), at - Math.round(seconds * RATE));
    }
  }
}
