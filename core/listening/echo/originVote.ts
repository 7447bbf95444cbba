import { RATE } from '../signal/frames';

/** A likeness counts for an origin when it is above this, and against it when below. */
const NEUTRAL_LIKENESS = 4;
/** More than noise gives. */
const SURE_EVIDENCE = 22;
/**
 * A drum struck in perfect time adds evidence too: up to this much for each click, and never more
 * than this many times what the same strokes give to a rival origin, from 1 to 100 ms away.
 */
const DRUM_EVIDENCE_PER_CLICK = 9.5;
const DRUM_EVIDENCE_PER_RIVAL = 6;
const NEAREST_RIVAL = 0.001 * RATE;
const FURTHEST_RIVAL = 0.1 * RATE;

interface Candidate {
  origin: number;
  evidence: number;
}

/** Lets click after click vote on a range of origins. */
export class OriginVote {
  clicks = 0;
  private readonly votes: Float64Array;

  constructor(
    readonly first: number,
    readonly end: number,
  ) {
    this.votes = new Float64Array(end - first);
  }

  /** Counts a click's likeness at a run of places, the first of which speaks for `origin`. */
  add(likeness: Float64Array, origin: number): void {
    const { votes } = this;
    const offset = origin - this.first;
    const end = Math.min(votes.length, offset + likeness.length);
    for (let i = Math.max(0, offset); i < end; i++) {
      votes[i] += likeness[i - offset] - NEUTRAL_LIKENESS;
    }
    if (offset <= 0) this.clicks++;
  }

  /** The best candidate, if chance can't explain it. */
  winner(): Candidate | null {
    const best = this.bestBetween(this.first, this.end);
    const rival = Math.max(
      this.bestBetween(best.origin - FURTHEST_RIVAL, best.origin - NEAREST_RIVAL).evidence,
      this.bestBetween(best.origin + NEAREST_RIVAL, best.origin + FURTHEST_RIVAL).evidence,
    );
    const fromDrum = Math.min(
      DRUM_EVIDENCE_PER_CLICK * this.clicks,
      DRUM_EVIDENCE_PER_RIVAL * rival,
    );
    return best.evidence >= SURE_EVIDENCE + fromDrum ? best : null;
  }

  bestNear(origin: number, reach: number): Candidate {
    return this.bestBetween(Math.round(origin - reach), Math.round(origin + reach));
  }

  /** A loudspeaker and a drifting clock smear a click, so the best run of origins wins, at its peak. */
  private bestBetween(from: number, to: number): Candidate {
    const { votes, first } = this;
    const end = Math.min(votes.length, to - first);
    let best = { origin: from, evidence: 0 };
    for (let i = Math.max(0, from - first), peak = i, run = 0; i < end; i++) {
      const vote = votes[i];
      if (run === 0 || vote > votes[peak]) peak = i;
      run = run + vote > 0 ? run + vote : 0;
      if (run > best.evidence) best = { origin: first + peak, evidence: run };
    }
    return best;
  }
}
