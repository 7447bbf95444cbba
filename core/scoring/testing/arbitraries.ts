import fc from 'fast-check';
import { passStart } from '../../timeline/timeline';
import { play, repeat, REST, throughLockout, timelineOf } from './drummer';

export const SEEDED = { seed: 2027, numRuns: 200 };

/** Any rhythm with the given marks, at any tempo, played anywhere from cleanly to lost. */
export function anyRep(marks = [{}, REST, { slashes: 1 }, { buzz: true }, { graces: [{}] }]) {
  const beat = fc
    .constantFrom(1, 2, 3, 4)
    .chain((count) => fc.tuple(...repeat(count, fc.constantFrom(...marks))))
    .map((notes) => notes.map((mark) => [1 / notes.length, mark]));
  const measure = fc.tuple(...repeat(4, beat)).map((beats) => beats.flat());
  return fc
    .record({
      measures: fc.array(measure, { minLength: 1, maxLength: 2 }),
      tempo: fc.integer({ min: 30, max: 240 }),
      passes: fc.integer({ min: 1, max: 3 }),
      errors: fc.array(fc.option(fc.integer({ min: -120, max: 120 })), { minLength: 1 }),
      strays: fc.array(fc.integer({ min: 0, max: 1000 })),
    })
    .map(({ measures, tempo, passes, errors, strays }) => {
      const timeline = timelineOf(measures, { tempo });
      const onsets = [
        ...play(timeline, passes, (_, place) => errors[place % errors.length]),
        ...strays.map((share) => (share / 1000) * passStart(timeline, passes)),
      ];
      return { timeline, passes, onsets: throughLockout(onsets.sort((a, b) => a - b)) };
    });
}
