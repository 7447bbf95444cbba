import { FLOAT_NOISE } from '../statistics';
import type { Timeline } from '../timeline/types';
import { WINDOW_SECONDS } from './credit';
import { Matcher } from './matcher';
import type { StrokeResult } from './types';
import { WrittenStrokes } from './writtenStrokes';

/** How many strokes back a later onset can still change a mark. */
const REVISABLE_STROKES = 16;
/** A player has stopped once this much of their own music has gone by in silence: all three. */
const STOPPED_AFTER = { notes: 8, beats: 8, seconds: 4 };

/**
 * Marks strokes while the rep plays, in constant time and memory for each. A later onset can change
 * the best pairing, so a stroke may be given again: its newest result replaces the one before.
 */
export class LiveScorer {
  private readonly written: WrittenStrokes;
  private readonly matcher: Matcher;
  private readonly patienceSeconds: number;
  /** The error that each recent stroke was last given with, by place. */
  private readonly marked = new Map<number, number | null>();
  /** How many strokes' windows have passed. */
  private passed = 0;
  private lastOnset = -Infinity;
  private unplayedSeconds = 0;

  /** `passes` is null for a rep that loops until it is stopped. */
  constructor(timeline: Timeline, passes: number | null) {
    this.written = new WrittenStrokes(timeline, passes ?? Infinity);
    this.matcher = new Matcher(this.written);
    const beatSeconds = 60 / timeline.setup.tempo;
    this.patienceSeconds = Math.max(STOPPED_AFTER.seconds, STOPPED_AFTER.beats * beatSeconds);
  }

  /** Takes the next onset, in rep time, and returns the marks that it makes or changes. */
  hear(onset: number): StrokeResult[] {
    const unheard = this.advance(onset);
    this.lastOnset = onset;
    this.unplayedSeconds = 0;
    this.matcher.hear(onset);
    return [...unheard, ...this.newMarks(Math.max(0, this.passed - REVISABLE_STROKES))];
  }

  /** Takes how far the microphone has heard, and returns the strokes that went by unheard. */
  advance(heardSeconds: number): StrokeResult[] {
    const from = this.passed;
    while (this.written.secondsAt(this.passed) + WINDOW_SECONDS < heardSeconds) {
      this.countIfUnplayed(this.passed++);
    }
    return this.passed > from ? this.newMarks(from) : [];
  }

  /** Whether the player has given up on their notes, or never began. */
  hasStopped(): boolean {
    return this.unplayedSeconds >= this.patienceSeconds - FLOAT_NOISE;
  }

  /** Each note's share is capped, so that no rest can use up the wait. */
  private countIfUnplayed(place: number): void {
    const seconds = this.written.secondsAt(place);
    if (seconds - WINDOW_SECONDS <= this.lastOnset) return;
    const sinceLastStroke = seconds - this.written.secondsAt(place - 1);
    this.unplayedSeconds += Math.min(sinceLastStroke, this.patienceSeconds / STOPPED_AFTER.notes);
  }

  private newMarks(from: number): StrokeResult[] {
    const errors = new Map(this.matcher.pairs().map(({ place, errorMs }) => [place, errorMs]));
    const last = Math.max(this.passed - 1, ...errors.keys());
    const marks: StrokeResult[] = [];
    for (let place = from; place <= last; place++) {
      const errorMs = errors.get(place) ?? null;
      const isKnown = errorMs !== null || place < this.passed;
      if (!isKnown || this.marked.get(place) === errorMs) continue;
      this.marked.set(place, errorMs);
      marks.push(this.written.resultAt(place, errorMs));
    }
    this.forgetBefore(this.passed - REVISABLE_STROKES);
    return marks;
  }

  private forgetBefore(oldest: number): void {
    this.matcher.forgetBefore(oldest);
    for (const place of this.marked.keys()) if (place < oldest) this.marked.delete(place);
  }
}
