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

const FULL_SCALE = 0.95;
/** The time in which a drum's ring falls to about a third. */
const RING_SECONDS = 0.05;

const secondsOf = ({ seconds }: Sound): number => seconds;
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
export function soundsInWindow(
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

/** The count-in, the passes and a closing downbeat. With `passes` null it loops for ever. */
export function soundtrackOf(timeline: Timeline, mix: Mix, passes: number | null): Soundtrack {
  const line = mix.backing === 'line' ? lineSounds(timeline, mix) : [];
  const fullPass = inOrder([...clickSounds(timeline.beats, mix), ...line]);
  const fullEnding = endingSounds(timeline, mix);
  const afterPass = (sounds: Sound[]): Sound[] =>
    inOrder([
      ...fullPass,
      ...soundsInWindow(sounds, timeline.passSeconds, 0, timeline.passSeconds + 1),
    ]);
  const peak = Math.max(
    worstPeak(afterPass(fullPass)),
    worstPeak(afterPass(fullEnding)),
    worstPeak(fullEnding),
  );
  // One gain for the whole take keeps accents and dynamics as written, which a limiter would not.
  const headroom = Math.min(1, FULL_SCALE / peak);

  const countIn = countInSounds(timeline, mix.backing);
  const pass = amplified(fullPass, headroom);
  const ending = amplified(fullEnding, headroom);
  const passCount = passes ?? Infinity;
  // Grace notes can sound before their pass begins.
  const leadSeconds = Math.max(0, -(pass[0]?.seconds ?? 0));

  return {
    lastSoundSeconds: passStart(timeline, passCount) + Math.max(0, ...ending.map(secondsOf)),
    between(from, to) {
      const windows = [soundsInWindow(countIn, 0, from, to)];
      const last = Math.min(passCount, passesDone(timeline, to + leadSeconds));
      for (
        let i = Math.min(passCount, Math.max(0, passesDone(timeline, from) - 1));
        i <= last;
        i++
      ) {
        windows.push(
          soundsInWindow(i < passCount ? pass : ending, passStart(timeline, i), from, to),
        );
      }
      return inOrder(windows.flat());
    },
  };
}
