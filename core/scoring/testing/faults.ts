import { findings } from '../findings';
import { play, REST, score, timelineOf } from './drummer';

/** Measures of even notes: R and L are accents, r and l taps, X and x unsticked, a dot a rest. */
export function patternOf(text, tempo = 100) {
  const marksOf = (slot) => ({
    accent: /[RLX]/.test(slot),
    sticking: /[rl]/i.test(slot) ? slot.toUpperCase() : null,
  });
  const measures = text
    .split(' ')
    .map((slots) =>
      [...slots].map((slot) => [4 / slots.length, slot === '.' ? REST : marksOf(slot)]),
    );
  return timelineOf(measures, { tempo });
}

/** Picks the strokes whose letter in the pattern matches, so that a test never asks the product. */
export function strokesLike(text, regex) {
  const slots = text.replaceAll(' ', '');
  const matched = new Set(
    [...slots.matchAll(new RegExp(regex, `${regex.flags}g`))].map(({ index }) => index),
  );
  const shares = [...slots].flatMap((slot, i) => (slot === '.' ? [] : [Number(matched.has(i))]));
  return (_, place) => shares[place % shares.length];
}

/** What each of many reps is told: about 64 strokes, with 10 ms of scatter on top of the fault. */
export function findingsOfReps(text, faultMs, reps, normal) {
  const timeline = patternOf(text);
  const passes = Math.round(64 / timeline.strokes.length);
  return Array.from({ length: reps }, () => {
    const onsets = play(
      timeline,
      passes,
      (stroke, place) => faultMs(stroke, place) + 10 * normal(),
    );
    return findings(timeline, score(timeline, onsets, passes));
  });
}
