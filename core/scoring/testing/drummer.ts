import { measureOf, musicOf, setupOf } from '../../music/testing/build';
import { buildTimeline, passStart } from '../../timeline/timeline';
import { scoreRep } from '../scoreRep';

export const REST = { rest: true };

export function repeat(count, value) {
  return Array(count).fill(value);
}

/** A snare part from measures of durations. At the default 60 BPM the loop starts at 4 s. */
export function timelineOf(measures, setup = {}) {
  const music = musicOf({ snare: measures.map((m) => (Array.isArray(m) ? measureOf(m) : m)) });
  return buildTimeline(music, setupOf(music, setup));
}

/** Every written stroke's onset, moved by `errorMs(stroke, place)`; null leaves the stroke out. */
export function play(timeline, passes = 1, errorMs = (stroke, place) => 0) {
  return Array.from({ length: passes }, (_, pass) =>
    timeline.strokes.flatMap((stroke, index) => {
      const error = errorMs(stroke, pass * timeline.strokes.length + index);
      return error === null ? [] : [passStart(timeline, pass) + stroke.seconds + error / 1000];
    }),
  )
    .flat()
    .sort((a, b) => a - b);
}

export function score(timeline, onsets, passes = 1) {
  const inOrder = [...onsets].sort((a, b) => a - b);
  return scoreRep(timeline, inOrder, passStart(timeline, passes));
}

/** The onsets that a microphone with a 40 ms lockout reports. */
export function throughLockout(onsets) {
  let last = -Infinity;
  return onsets.filter((onset) => onset - last >= 0.04 && (last = onset));
}

/** Seeded draws from the standard normal distribution. */
export function normalDraws(seed) {
  let state = seed;
  const uniform = () => (state = (state * 48271) % 2147483647) / 2147483647;
  uniform();
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}
