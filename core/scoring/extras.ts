import { FLOAT_NOISE } from '../statistics';
import { WINDOW_SECONDS } from './credit';
import type { Pair } from './matcher';
import type { WrittenStrokes } from './writtenStrokes';

/** A span of rep time in which some unmatched onsets cost nothing. */
interface Excuse {
  from: number;
  to: number;
  onsets: number;
}

const GRACE_SECONDS = 0.06 + FLOAT_NOISE;

/** Both lists are in order of time. */
function unexcused(onsets: readonly number[], excuses: Excuse[]): number[] {
  let next = 0;
  let used = 0;
  return onsets.filter((onset) => {
    while (next < excuses.length && (excuses[next].to < onset || used === excuses[next].onsets)) {
      next++;
      used = 0;
    }
    const isExcused = next < excuses.length && excuses[next].from <= onset;
    if (isExcused) used++;
    return !isExcused;
  });
}

/** The onsets that are neither a scored stroke, a buzz's bounce, a grace note nor a free stroke. */
export function extraOnsets(written: WrittenStrokes, onsets: number[], pairs: Pair[]): number[] {
  let paired = 0;
  const unmatched = onsets.filter((onset) => {
    const isPaired = onset === pairs[paired]?.onset;
    if (isPaired) paired++;
    return !isPaired;
  });

  const bounces: Excuse[] = [];
  const graces: Excuse[] = [];
  for (const { place, onset } of pairs) {
    const { event, strokeIndex, lengthSeconds } = written.strokeAt(place);
    if (event.buzz) {
      const to = Math.max(onset, written.secondsAt(place)) + lengthSeconds;
      bounces.push({ from: onset, to, onsets: Infinity });
    }
    if (event.graces && strokeIndex === 0) {
      graces.push({ from: onset - GRACE_SECONDS, to: onset, onsets: event.graces.length });
    }
  }
  const free: Excuse[] = [];
  for (let place = 0; place < written.count; place++) {
    if (!written.isFree(place)) continue;
    const seconds = written.secondsAt(place);
    free.push({ from: seconds - WINDOW_SECONDS, to: seconds + WINDOW_SECONDS, onsets: 1 });
  }
  return [bounces, graces, free].reduce(unexcused, unmatched);
}
