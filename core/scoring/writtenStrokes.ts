import { FLOAT_NOISE } from '../statistics';
import { FREE_WITHIN_SECONDS } from '../timeline/strokes';
import { passStart } from '../timeline/timeline';
import type { PlayerStroke, Timeline } from '../timeline/types';
import { HIT_MS } from './credit';
import type { StrokeResult, Verdict } from './types';

function timedVerdict(errorMs: number): Verdict {
  if (Math.abs(errorMs) <= HIT_MS) return 'hit';
  return errorMs < 0 ? 'early' : 'late';
}

/** The player's strokes through a whole rep. A stroke's **place** counts on from pass to pass. */
export class WrittenStrokes {
  readonly count: number;
  /** A fast roll runs over the loop's end, so the next pass's first stroke is free. */
  private readonly rollsOver: boolean;

  constructor(
    private readonly timeline: Timeline,
    passes: number,
  ) {
    const { strokes, passSeconds } = timeline;
    const lastScored = strokes.filter(({ free }) => !free).pop();
    this.count = lastScored ? strokes.length * passes : 0;
    this.rollsOver =
      lastScored !== undefined &&
      passSeconds + strokes[0].seconds - lastScored.seconds < FREE_WITHIN_SECONDS - FLOAT_NOISE;
  }

  strokeAt(place: number): PlayerStroke {
    return this.timeline.strokes[this.indexAt(place)];
  }

  /** In rep time. Places before the first stroke and after the last are endlessly far away. */
  secondsAt(place: number): number {
    if (place < 0) return -Infinity;
    if (place >= this.count) return Infinity;
    return passStart(this.timeline, this.passAt(place)) + this.strokeAt(place).seconds;
  }

  isFree(place: number): boolean {
    if (place <= 0 || place >= this.count) return false;
    return this.indexAt(place) === 0 ? this.rollsOver : this.strokeAt(place).free;
  }

  /**
   * How late an onset is for a scored stroke. In a fast roll it is timed against the nearest of
   * that stroke, the free ones after it, and those before it that can hide it from the microphone.
   */
  errorMs(place: number, onset: number): number {
    const seconds = this.secondsAt(place);
    let other = place;
    while (this.isFree(other - 1) && seconds - this.secondsAt(other - 1) < FREE_WITHIN_SECONDS) {
      other--;
    }
    let error = Infinity;
    for (; other <= place || this.isFree(other); other++) {
      const offset = onset - this.secondsAt(other);
      if (Math.abs(offset) < Math.abs(error)) error = offset;
    }
    // To the nanosecond, so that exactly 25 ms late is a hit wherever it falls in the rep.
    return Math.round(error * 1e9) / 1e6;
  }

  resultAt(place: number, errorMs: number | null): StrokeResult {
    const unheard = this.isFree(place) ? 'free' : 'missed';
    const verdict = errorMs === null ? unheard : timedVerdict(errorMs);
    return { pass: this.passAt(place), strokeIndex: this.indexAt(place), verdict, errorMs };
  }

  private passAt(place: number): number {
    return Math.floor(place / this.timeline.strokes.length);
  }

  private indexAt(place: number): number {
    return place % this.timeline.strokes.length;
  }
}
