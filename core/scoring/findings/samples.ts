import type { Hand } from '../../music/types';
import { FLOAT_NOISE } from '../../statistics';
import type { PlayerStroke, Timeline } from '../../timeline/types';
import type { RepResult } from '../types';
import { WrittenStrokes } from '../writtenStrokes';

/** A heard stroke, and what the page says about it. */
export interface Sample {
  errorMs: number;
  hand: Hand | null;
  accent: boolean;
  diddle: 'first' | 'second' | null;
  afterRest: boolean;
  measureIndex: number;
  inLastPass: boolean;
  /** From 0 at the rep's first stroke to 1 at its last. */
  progress: number;
}

/** Two strokes of one hand that are further apart are two motions, not a diddle. */
const SLOWEST_DIDDLE_SECONDS = 0.25 + FLOAT_NOISE;

function isAfterRest(written: WrittenStrokes, place: number): boolean {
  if (place <= 0 || place >= written.count) return true;
  const gap = written.secondsAt(place) - written.secondsAt(place - 1);
  return gap > written.strokeAt(place - 1).lengthSeconds + FLOAT_NOISE;
}

function repeatsHand(written: WrittenStrokes, place: number): boolean {
  if (place <= 0 || place >= written.count) return false;
  const { hand, lengthSeconds } = written.strokeAt(place - 1);
  return (
    hand !== null &&
    hand === written.strokeAt(place).hand &&
    lengthSeconds <= SLOWEST_DIDDLE_SECONDS &&
    !isAfterRest(written, place)
  );
}

/** A slashed roll is played as diddles unless its sticking is spelled out. */
function endsRollDiddle({ strokeIndex, hand }: PlayerStroke): boolean {
  return strokeIndex % 2 === 1 && hand === null;
}

function endsDiddle(written: WrittenStrokes, place: number): boolean {
  if (endsRollDiddle(written.strokeAt(place))) return true;
  return (
    repeatsHand(written, place) &&
    !repeatsHand(written, place - 1) &&
    !repeatsHand(written, place + 1)
  );
}

function diddleRole(written: WrittenStrokes, place: number): Sample['diddle'] {
  if (endsDiddle(written, place)) return 'second';
  return endsDiddle(written, place + 1) ? 'first' : null;
}

export function samplesOf(timeline: Timeline, result: RepResult): Sample[] {
  const written = new WrittenStrokes(timeline, result.passes);
  const firstSeconds = written.secondsAt(0);
  const spanSeconds = written.secondsAt(written.count - 1) - firstSeconds;
  const samples: Sample[] = [];
  result.strokes.forEach(({ errorMs, pass }, place) => {
    // Beside a free stroke, nobody can say which of the two the microphone heard.
    if (errorMs === null || written.isFree(place - 1) || written.isFree(place + 1)) return;
    const { hand, event, strokeIndex, measureIndex } = written.strokeAt(place);
    samples.push({
      errorMs,
      hand,
      accent: event.accent && strokeIndex === 0,
      diddle: diddleRole(written, place),
      afterRest: isAfterRest(written, place),
      measureIndex,
      inLastPass: pass === result.passes - 1,
      progress: (written.secondsAt(place) - firstSeconds) / spanSeconds,
    });
  });
  return samples;
}
