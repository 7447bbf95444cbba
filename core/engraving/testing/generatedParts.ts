import fc from 'fast-check';
import { drumFields } from '../../music/kit';
import { exact } from '../../music/quarters';
import { measureOf } from '../../music/testing/build';

const sometimes = (arbitrary, oneIn) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: oneIn - 1 }, { arbitrary, weight: 1 });
const flag = (oneIn) => sometimes(fc.constant(true), oneIn);

const plain = (...lengths) => lengths.map((duration) => ({ duration }));
const tuplet = (actual, normal, values) =>
  values.map(({ duration, tuplets = [] }, i) => ({
    duration: exact((duration * normal) / actual),
    tuplets: [{ actual, normal, ...(i === 0 && { start: true }) }, ...tuplets],
  }));
const even = (count, length) => plain(...Array(count).fill(length));

/** Rhythms, each with its length in eighths. */
const CELLS = [
  [1, plain(1 / 2)],
  [1, tuplet(3, 2, even(3, 1 / 4))],
  [1, plain(1 / 16, 1 / 32, 1 / 32, 3 / 8)],
  [2, plain(1)],
  [2, even(4, 1 / 4)],
  [2, even(8, 1 / 8)],
  [2, plain(3 / 4, 1 / 4)],
  [2, plain(1 / 4, 1 / 2, 1 / 4)],
  [2, plain(7 / 8, 1 / 8)],
  [2, plain(3 / 8, 1 / 8, 1 / 8, 3 / 8)],
  [2, tuplet(3, 2, even(3, 1 / 2))],
  [2, tuplet(3, 2, plain(1, 1 / 2))],
  [2, tuplet(3, 2, plain(3 / 2))],
  [2, tuplet(5, 4, even(5, 1 / 4))],
  [3, plain(3 / 2)],
  [3, tuplet(4, 3, plain(1, 1))],
  [4, plain(2)],
  [4, tuplet(11, 8, even(11, 1 / 4))],
  [
    4,
    tuplet(3, 2, [...tuplet(3, 2, even(3, 1 / 2)), ...plain(1), ...tuplet(5, 4, even(5, 1 / 4))]),
  ],
  [6, plain(3)],
  [8, plain(4)],
  [16, plain(8)],
];

const words = fc.constantFrom(
  'edge',
  '9"',
  'R&L <together>',
  'Édge 🥁 端',
  'stick toss, then turn to the back sideline and hold until the drum major gives four',
  'W'.repeat(120),
);

function marksFor(kit) {
  const drum = fc.integer({ min: 1, max: kit.drumCount });
  const grace = fc.record({
    stickingText: sometimes(fc.constantFrom('l', 'R', 'rr'), 2),
    drum: sometimes(drum, 4),
  });
  const shared = {
    dynamic: sometimes(fc.constantFrom('p', 'mf', 'fff', 'sfz', 'fp', 'sub. p'), 5).map(
      (dynamic) => dynamic ?? null,
    ),
    hairpin: sometimes(fc.constantFrom('crescendo', 'crescendo', 'diminuendo'), 2),
    hairpinStart: flag(6),
    text: sometimes(words, 12),
    cue: flag(12),
  };
  const note = fc
    .record({
      ...shared,
      struck: fc.oneof(fc.tuple(drum), fc.array(drum, { maxLength: 4 })),
      sticking: fc.constantFrom(null, 'R', 'L'),
      stickingText: sometimes(fc.constantFrom('r', 'B', 'Rlr', 'RRLLRRLL'), 8),
      accent: fc.boolean(),
      marcato: flag(6),
      tenuto: flag(6),
      rim: flag(6).map(Boolean),
      click: sometimes(fc.constantFrom('rim', 'stick'), 8),
      graces: sometimes(fc.array(grace, { minLength: 1, maxLength: 3 }), 4),
      slashes: sometimes(fc.integer({ min: 1, max: 4 }), 3),
      buzz: flag(8),
      tieToNext: flag(6),
      tied: flag(12),
    })
    .map(({ struck, ...marks }) => ({ ...marks, ...drumFields(struck, kit) }));
  return fc.oneof(
    { arbitrary: note, weight: 4 },
    { arbitrary: fc.record({ ...shared, rest: fc.constant(true) }), weight: 1 },
  );
}

function measureFor(marks) {
  const cell = fc
    .tuple(fc.constantFrom(...CELLS), fc.array(marks, { minLength: 1, maxLength: 4 }))
    .map(([[eighths, values], cycle]) => ({
      eighths,
      values: values.map(({ duration, tuplets }, i) => [
        duration,
        { tuplets, ...cycle[i % cycle.length] },
      ]),
    }));
  return fc
    .record({
      cells: fc.array(cell, { minLength: 1, maxLength: 5 }),
      number: sometimes(fc.constantFrom('7', '128', '1999', '12a'), 2),
      sourceMeasure: sometimes(fc.constant(1), 3),
      rehearsal: sometimes(fc.oneof(fc.constant('A'), words), 5),
      tempos: sometimes(
        fc.constant([
          { beat: 0, quarterBpm: 180 },
          { beat: 0.25, ramp: 'accel.' },
        ]),
        4,
      ),
    })
    .map(({ cells, ...fields }) => {
      const eighths = cells.reduce((total, cell) => total + cell.eighths, 0);
      const timeSig = eighths % 2 ? { num: eighths, den: 8 } : { num: eighths / 2, den: 4 };
      return measureOf(
        cells.flatMap(({ values }) => values),
        { ...fields, timeSig },
      );
    });
}

/** Parts that mix every rhythm and mark, far more thickly than real music does. */
export const generatedParts = fc.oneof(
  ...[
    ['snare', 1],
    ['tenors', 6],
    ['bass', 5],
    ['bass', 10],
  ].map(([drum, drumCount]) =>
    fc
      .array(measureFor(marksFor({ drum, drumCount })), { minLength: 1, maxLength: 4 })
      .map((measures) => ({ id: drum, name: drum, drum, drumCount, measures })),
  ),
);
