import { lastIndexAtOrBefore } from '../sorted';
import { passesDone, passStart } from '../timeline/timeline';
import type { Timeline } from '../timeline/types';
import { WINDOW_SECONDS } from './credit';

/** The pass time at which the first full beat is over. A pickup comes before that beat. */
function firstBeatEnd({ beats, passSeconds }: Timeline): number {
  const downbeat = beats.find(({ count }) => count === 1);
  return downbeat ? downbeat.seconds + downbeat.lengthSeconds : passSeconds;
}

/** The whole passes, less the trailing ones that hold nothing or only a release. */
export function scoredPasses(
  timeline: Timeline,
  onsets: readonly number[],
  stoppedSeconds: number,
): number {
  const { strokes, passSeconds } = timeline;
  // A stroke on the barline is a release, unless it can be the pass's last note.
  const lastNote = strokes[strokes.length - 1]?.seconds ?? 0;
  const from = Math.min(WINDOW_SECONDS, lastNote - WINDOW_SECONDS);
  const to = Math.max(passSeconds - WINDOW_SECONDS, lastNote + WINDOW_SECONDS);
  const latestRelease = Math.min(firstBeatEnd(timeline), lastNote) - WINDOW_SECONDS;

  const wholePasses = passesDone(timeline, stoppedSeconds);
  for (let passes = wholePasses; passes > 0; passes--) {
    const start = passStart(timeline, passes - 1);
    const last = lastIndexAtOrBefore(onsets, start + to, Number);
    const held = last - lastIndexAtOrBefore(onsets, start + from, Number);
    if (held > 1 || (held === 1 && onsets[last] > start + latestRelease)) return passes;
  }
  return wholePasses;
}
