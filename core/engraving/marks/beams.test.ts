import { glyphOf } from '../glyphs';
import { engraveMeasure, find } from '../testing/engrave';

const rest = (duration) => [duration, { rest: true }];
const tuplet = (actual, normal, durations) =>
  durations.map((duration, i) => [
    duration,
    { tuplets: [{ actual, normal, start: i === 0 || undefined }] },
  ]);

/** Each row of beams by the stems that it joins, from 1. "2>" is a partial beam that points right. */
function beams(values, fields) {
  const line = engraveMeasure(values, fields);
  const stems = find(line, 'stem');
  const rows = new Map();
  for (const { left, right, top } of find(line, 'beam')) {
    const first = stems.findIndex((stem) => stem.left === left) + 1;
    const last = stems.findIndex((stem) => stem.right === right) + 1;
    const name = first && last ? `${first}-${last}` : first ? `${first}>` : `<${last}`;
    rows.set(top, [...(rows.get(top) ?? []), name]);
  }
  return [...rows.values()].map((row) => row.join(' ')).join(' / ');
}

const eighths = (count) => Array(count).fill(1 / 2);
const inEighths = (num, fields) => ({ timeSig: { num, den: 8 }, ...fields });
const sixteenthTriplet = tuplet(3, 2, [1 / 6, 1 / 6, 1 / 6]);

test.each([
  ['eighths in 4/4', '1-2 3-4 5-6 7-8', eighths(8), {}],
  ['6/8', '1-3 4-6', eighths(6), inEighths(6)],
  ['7/8', '1-2 3-4 5-7', eighths(7), inEighths(7)],
  ['7/8 as 3+2+2', '1-3 4-5 6-7', eighths(7), inEighths(7, { grouping: [3, 2, 2] })],
  ['a pickup', '2-3', eighths(3), { length: 1.5 }],
  ['1 &a', '1-3 / 2-3', [1 / 2, 1 / 4, 1 / 4, 3], {}],
  ['1e a', '1-3 / 1> <3', [1 / 4, 1 / 2, 1 / 4, 3], {}],
  ['1 a', '1-2 / <2', [3 / 4, 1 / 4, 3], {}],
  ['a herta', '1-4 / 1-4 / 1-2', [1 / 8, 1 / 8, 1 / 4, 1 / 4, rest(1 / 4), 3], {}],
  ['a dot before a sixteenth', '1-3 / <2', [3 / 4, 1 / 4, 1 / 2], inEighths(3)],
  ['a dot after a sixteenth', '1-3 / 2>', [1 / 2, 1 / 4, 3 / 4], inEighths(3)],
  ['a rest inside a beat', '1-3 / 1-3', [1 / 4, rest(1 / 4), 1 / 4, 1 / 4, 3], {}],
  ['two triplets in a beat', '1-6 / 1-3 4-6', [...sixteenthTriplet, ...sixteenthTriplet, 3], {}],
  ['a five over two beats', '1-5', [...tuplet(5, 4, Array(5).fill(2 / 5)), 2], {}],
])('%s is beamed %s', (_, expected, values, fields) => {
  expect(beams(values, fields)).toBe(expected);
});

test('a note alone in its beat has a flag', () => {
  const line = engraveMeasure([rest(3 / 4), 1 / 4, rest(1 / 2), 1 / 2, 2]);
  expect(find(line, 'beam')).toEqual([]);
  expect(find(line, 'flag').map(({ d }) => d)).toEqual(
    ['flag16thUp', 'flag8thUp'].map((name) => expect.stringContaining(glyphOf(name).outline)),
  );
});

test('stems point up to one flat beam, whatever the drums', () => {
  const around = [4, 1, 3, 5].map((tenorDrum) => [1 / 4, { tenorDrum }]);
  const line = engraveMeasure([...around, rest(3)], { drum: 'tenors' });
  const [{ top }] = find(line, 'beam');
  expect(find(line, 'stem').map((stem) => stem.top)).toEqual([top, top, top, top]);
  expect(top).toBeLessThan(-3);
});

describe('a tuplet', () => {
  test('has a bracket only when its beam does not show its span', () => {
    const beamed = engraveMeasure([...tuplet(3, 2, [1 / 3, 1 / 3, 1 / 3]), 3]);
    const unbeamed = engraveMeasure([...tuplet(3, 2, [2 / 3, 1 / 3]), 3]);
    expect([find(beamed, 'tuplet').length, find(beamed, 'bracket').length]).toEqual([1, 0]);
    const heads = find(unbeamed, 'head');
    const bracket = find(unbeamed, 'bracket');
    expect([bracket[0].left, bracket.at(-1).right]).toEqual([heads[0].left, heads[1].right]);
  });

  test('shows its ratio when the number alone would mislead', () => {
    const symbolCount = (line) => find(line, 'tuplet')[0].d.match(/M/g).length;
    const four = tuplet(4, 3, Array(4).fill(3 / 8));
    expect(symbolCount(engraveMeasure([...four, 1 / 2, 2]))).toBe('4:3'.length);
    expect(symbolCount(engraveMeasure(four, inEighths(3)))).toBe('4'.length);
  });

  test('sits above the tuplets inside it', () => {
    const three = { actual: 3, normal: 2 };
    const inner = Array(3).fill([2 / 9, { tuplets: [three, three] }]);
    const [outside, inside] = find(
      engraveMeasure([...inner, [4 / 3, { tuplets: [three] }], 2]),
      'tuplet',
    );
    expect(outside.bottom).toBeLessThan(inside.top);
  });
});
