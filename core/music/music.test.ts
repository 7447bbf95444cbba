import { note, noteValue, strokeCount } from './events';
import { drumFields, drumsStruck } from './kit';
import { labelText, measureLabels, rangeText } from './measureLabels';
import { beatGrouping, tempoUnit } from './meter';
import { musicSchema } from './schema';
import { parseTempo } from './tempo';
import { measureOf, musicOf } from './testing/build';

test.each([
  [4, 4, [1, 1, 1, 1], 1],
  [2, 2, [1, 1], 2],
  [6, 8, [3, 3], 1.5],
  [12, 8, [3, 3, 3, 3], 1.5],
  [5, 8, [2, 3], 1],
  [7, 8, [2, 2, 3], 1],
  [4, 8, [2, 2], 1],
  [1, 8, [1], 1],
  [7, 16, [2, 2, 3], 1],
])('%i/%i is counted as %j', (num, den, groups, unit) => {
  expect(beatGrouping({ timeSig: { num, den } })).toEqual(groups);
  expect(tempoUnit({ num, den })).toBe(unit);
});

test.each([
  ['a diddled sixteenth', note(0, 0.25, { slashes: 1 }), 2],
  ['a dotted eighth with two slashes', note(0, 0.75, { slashes: 2 }), 6],
  ['a half with three slashes', note(0, 2, { slashes: 3 }), 16],
  ['a diddled triplet', note(0, 1 / 3, { slashes: 1, tuplets: [{ actual: 3, normal: 2 }] }), 2],
  ['a buzz', note(0, 1, { buzz: true }), 1],
])('%s has its strokes', (_, event, count) => {
  expect(strokeCount(event)).toBe(count);
});

test('a written length names its value', () => {
  expect([1, 0.75, 3.5, 0.125].map(noteValue)).toEqual([
    { base: 1, dots: 0 },
    { base: 0.5, dots: 1 },
    { base: 2, dots: 2 },
    { base: 0.125, dots: 0 },
  ]);
});

test.each([
  ['tenors', [3]],
  ['tenors', [1, 2]],
  ['bass', [4]],
  ['bass', [1, 2, 3, 4, 5]],
])('%s store and read back drums %j', (drum, drums) => {
  expect(drumsStruck(note(0, 1, drumFields(drums, { drum })), { drum })).toEqual(drums);
});

test.each([
  ['120', 120],
  [' 96,5 BPM ', 97],
  ['１２０', 120],
  ['999', 240],
  ['-4', 30],
  ['abc', null],
  ['', null],
  ['1e2', null],
])('the tempo "%s" reads as %s', (text, tempo) => {
  expect(parseTempo(text)).toBe(tempo);
});

test('measures are named as on the paper', () => {
  const labels = measureLabels(
    [4, 5, 4, 5].map((sourceMeasure) => measureOf([4], { sourceMeasure })),
  );
  expect(labels.map(labelText)).toEqual(['4', '5', '4, 2nd time', '5, 2nd time']);
  expect(rangeText(labels[0], labels[1])).toBe('4–5');
  expect(rangeText(labels[1], labels[2])).toBe('5 to 4, 2nd time');
});

test('the schema refuses a short measure and uneven parts', () => {
  const fault = (parts) => musicSchema.safeParse(musicOf(parts)).error?.issues[0].message;
  expect(fault({ snare: [measureOf([1, 1, 2])] })).toBeUndefined();
  expect(fault({ snare: [measureOf([1, 1])] })).toMatch(/do not fill/);
  expect(fault({ snare: [measureOf([4])], bass: [measureOf([4]), measureOf([4])] })).toMatch(
    /same measures/,
  );
});
