import { lastIndexAtOrBefore } from '../sorted';
import { passesDone, passStart } from '../timeline/timeline';
import type { Timeline } from '../timeline/types';
import { clickSounds, countInSounds } from './click';
import { lineSounds, releaseSounds } from './line';
import type { Mix } from './mix';
import { amplified, type Sound } from './samples';

/** Everything that the app plays in one take, in rep time. */
export interface Soundtrack {
  /** When the last sound starts; Infinity when the loop runs until it is stopped. */
  lastSoundSeconds: number;
  /** The sounds that start at or after `fromSeconds` and before `toSeconds`, in order. */
  between: (fromSeconds: number, toSeconds: number) => Sound[];
}

const FULL_SCALE = 0.92;
/** The time in which the longest ring, a low bass drum's, falls to about a third. */
const RING_SECONDS = 0.08;
/** How far a pass reaches into its neighbors, with grace notes before it and ring after. */
const SEAM_SECONDS = 0.5;

const inOrder = (sounds: Sound[]): Sound[] => sounds.sort((a, b) => a.seconds - b.seconds);

/** How high the sounds could pile up, were all their peaks and rings to line up. */
function worstPeak(sounds: readonly Sound[]): number {
  let peak = 0;
  let level = 0;
  let lastSeconds = -Infinity;
  for (const { seconds, gain } of sounds) {
    level = gain + level * Math.exp((lastSeconds - seconds) / RING_SECONDS);
    peak = Math.max(peak, level);
    lastSeconds = seconds;
  }
  return peak;
}

/** Of sounds in order, those that fall in a window once they are moved by `offset`. */
function soundsInWindow(
  sounds: readonly Sound[],
  offset: number,
  from: number,
  to: number,
): Sound[] {
  // Asking of the moved time itself keeps rounding from giving a sound to two windows or none.
  const countBefore = (edge: number): number =>
    1 + lastIndexAtOrBefore(sounds, 0, ({ seconds }) => (offset + seconds < edge ? 0 : 1));
  return sounds
    .slice(countBefore(from), countBefore(to))
    .map((sound) => ({ ...sound, seconds: offset + sound.seconds }));
}

/** The downbeat after the last pass, in pass time. After a pickup's beats, it is not at zero. */
function endingSounds(timeline: Timeline, mix: Mix): Sound[] {
  const downbeatSeconds = timeline.beats.find(({ count }) => count === 1)?.seconds ?? 0;
  const beats = timeline.beats.filter(({ seconds }) => seconds <= downbeatSeconds);
  const release = mix.backing === 'line' ? releaseSounds(timeline, mix, downbeatSeconds) : [];
  return [...clickSounds(beats, { ...mix, subdivision: 'beats' }), ...release];
}

/** One gain for a whole take keeps accents and dynamics as written, which a limiter would not. */
function headroomFor(pass: Sound[], ending: Sound[], passSeconds: number): number {
  const tail = soundsInWindow(pass, -passSeconds, -SEAM_SECONDS, SEAM_SECONDS);
  const seams = [pass, ending].map((next) =>
    inOrder([...tail, ...soundsInWindow(next, 0, -SEAM_SECONDS, SEAM_SECONDS)]),
  );
  return Math.min(1, FULL_SCALE / Math.max(...[pass, ending, ...seams].map(worstPeak)));
}

/** The count-in, the passes and a closing downbeat. With `passes` null it loops for ever. */
export function soundtrackOf(timeline: Timeline, mix: Mix, passes: number | null): Soundtrack {
  const countIn = countInSounds(timeline, mix.backing);
  const line = mix.backing === 'line' ? lineSounds(timeline, mix) : [];
  const pass = inOrder([...clickSounds(timeline.beats, mix), ...line]);
  const ending = endingSounds(timeline, mix);
  const headroom = headroomFor(pass, ending, timeline.passSeconds);
  const passCount = passes ?? Infinity;
  const passAt = (seconds: number): number => Math.min(passCount, passesDone(timeline, seconds));

  return {
    lastSoundSeconds: passStart(timeline, passCount) + (ending[ending.length - 1]?.seconds ?? 0),
    between(from, to) {
      const windows = [soundsInWindow(countIn, 0, from, to)];
      for (let i = passAt(from - SEAM_SECONDS); i <= passAt(to + SEAM_SECONDS); i++) {
        const sounds = i < passCount ? pass : ending;
        windows.push(amplified(soundsInWindow(sounds, passStart(timeline, i), from, to), headroom));
      }
      return inOrder(windows.flat());
    },
  };
}
