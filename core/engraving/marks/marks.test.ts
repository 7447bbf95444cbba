import { layersOf } from '..';
import { measureOf } from '../../music/testing/build';
import { glyphOf } from '../glyphs';
import { engraveAll, engraveMeasure, find, partOf } from '../testing/engrave';

const quarters = (...marks) => marks.map((each) => [1, each]);
const symbols = (...names) =>
  names.map((name) => ({ d: expect.stringContaining(glyphOf(name).outline) }));
const ys = (line, role) => find(line, role).map(({ y }) => y);

describe('heads', () => {
  test('sit on the staff where each drum is written', () => {
    const tenors = [1, 2, 3, 4, 5, 6].map((tenorDrum) => [1 / 2, { tenorDrum }]);
    const basses = [1, 2, 3, 4, 5].map((drum) => [1 / 2, { drums: [drum] }]);
    expect(ys(engraveMeasure([4]), 'head')).toEqual([1.5]);
    expect(ys(engraveMeasure(tenors, { drum: 'tenors' }), 'head')).toEqual([
      0.5, 1.5, 2.5, 3.5, -0.5, -1,
    ]);
    expect(ys(engraveMeasure(tenors, { drum: 'tenors' }), 'ledger')).toEqual([-1]);
    expect(ys(engraveMeasure(basses, { drum: 'bass' }), 'head')).toEqual([
      -0.5, 0.5, 1.5, 2.5, 3.5,
    ]);
    expect(ys(engraveMeasure(basses, { drum: 'bass', drumCount: 8 }), 'head')).toEqual([
      -0.5, 0, 0.5, 1, 1.5,
    ]);
  });

  test('are centred on the x that the line reports', () => {
    const line = engraveMeasure(quarters({}, { rim: true }, { graces: [{}] }, { cue: true }));
    expect(find(line, 'head').map(({ x }) => x)).toEqual(
      line.measures[0].eventXs.map((x) => expect.closeTo(x, 1)),
    );
  });

  test('differ for a hit, a shot, a rim click and a stick click', () => {
    const line = engraveMeasure(quarters({}, { rim: true }, { click: 'rim' }, { click: 'stick' }));
    expect(find(line, 'head')).toMatchObject(
      symbols('noteheadBlack', 'noteheadHeavyX', 'noteheadCircleX', 'noteheadTriangleUpBlack'),
    );
  });

  test('a unison is one slash on the middle line, and a double stop is two heads on one stem', () => {
    expect(find(engraveMeasure([1], { drum: 'bass' }), 'head')).toMatchObject([
      { top: 1.1, bottom: 2.9 },
    ]);
    const doubleStop = engraveMeasure(quarters({ drums: [1, 3] }), { drum: 'tenors' });
    expect(ys(doubleStop, 'head')).toEqual([2.5, 0.5]);
    expect(find(doubleStop, 'stem')).toHaveLength(1);
  });

  test('a cue is small', () => {
    const [hit, cue] = find(engraveMeasure(quarters({}, { cue: true })), 'head');
    expect(cue.right - cue.left).toBeLessThan(0.75 * (hit.right - hit.left));
  });

  test('the other bass drums are faint when one is picked', () => {
    const values = quarters(
      { drums: [1], sticking: 'R' },
      { drums: [2], sticking: 'L' },
      { drums: [2, 4] },
      {},
    );
    const line = engraveMeasure(values, { drum: 'bass', bassDrum: 2 });
    const faint = (role) => find(line, role).map((shape) => shape.faint);
    expect(faint('head')).toEqual([true, false, true, false, false]);
    expect(faint('stem')).toEqual([true, false, false, false]);
    expect(faint('sticking')).toEqual([true, false]);
    expect(layersOf(line.shapes).map((layer) => layer.faint)).toEqual([true, false]);
    expect(layersOf(engraveMeasure(values, { drum: 'bass' }).shapes)).toHaveLength(1);
  });
});

describe('rests', () => {
  test('show their value and dots', () => {
    const line = engraveMeasure([2, 1, 3 / 4, 1 / 4].map((duration) => [duration, { rest: true }]));
    expect(find(line, 'rest')).toMatchObject(
      symbols('restHalf', 'restQuarter', 'rest8th', 'rest16th'),
    );
    expect(ys(line, 'dot')).toEqual([1.5]);
  });

  test('an empty measure has a whole rest in its middle, in any meter', () => {
    const line = engraveMeasure([[3.5, { rest: true }]], { timeSig: { num: 7, den: 8 } });
    expect(find(line, 'rest')).toMatchObject(symbols('restWhole'));
    expect(find(line, 'rest')[0].x).toBeCloseTo(52, 0);
    expect(find(line, 'dot')).toEqual([]);
  });
});

test('roll slashes and the buzz sit on the stem', () => {
  const line = engraveMeasure(
    quarters({ slashes: 1 }, { slashes: 3 }, { buzz: true, slashes: 3 }, {}),
  );
  const rolls = find(line, 'roll');
  expect(rolls.map(({ d }) => d.match(/M/g).length)).toEqual([1, 3, 1]);
  expect(rolls.slice(2)).toMatchObject(symbols('buzzRoll'));
  rolls.forEach(({ x }, i) => expect(x).toBeCloseTo(find(line, 'stem')[i].x, 1));
});

test('grace notes and their sticking come before the main note, slurred to it', () => {
  const line = engraveMeasure(quarters({ graces: [{ stickingText: 'l' }, { stickingText: 'l' }] }));
  const [head] = find(line, 'head');
  expect(find(line, 'sticking')).toHaveLength(2);
  expect(
    [...find(line, 'grace'), ...find(line, 'sticking')].every(({ right }) => right < head.left),
  ).toBe(true);
  expect(find(line, 'slur')[0].right).toBeGreaterThan(head.left);
});

test('marks stack outward from the staff in their usual order', () => {
  const marks = { accent: true, sticking: 'R', dynamic: 'f', tuplets: [{ actual: 3, normal: 2 }] };
  const line = engraveMeasure(Array(3).fill([1 / 3, marks]), { rehearsal: 'A' });
  const order = ['rehearsal', 'tuplet', 'articulation', 'beam', 'head', 'sticking', 'dynamic'];
  const heights = order.flatMap((role) => [...new Set(ys(line, role))]);
  expect(heights).toHaveLength(order.length);
  expect(heights).toEqual([...heights].sort((a, b) => a - b));
});

test.each([
  [4, 4, ['= 180', 'rit.'], 1],
  [6, 8, ['= 120', 'rit.'], 2],
  [2, 2, ['= 90', 'rit.'], 1],
])('a tempo in %i/%i is given in the counted note', (num, den, words, symbolCount) => {
  const tempos = [
    { beat: 0, quarterBpm: 180 },
    { beat: 2, ramp: 'rit.' },
  ];
  const shapes = find(
    engraveMeasure([(4 * num) / den], { timeSig: { num, den }, tempos }),
    'tempo',
  );
  expect(shapes.flatMap(({ text }) => text ?? [])).toEqual(words);
  expect(shapes.filter(({ d }) => d)).toHaveLength(symbolCount);
});

test('long staff text wraps, and the staff keeps its size', () => {
  const text =
    'stick toss, then turn to the back sideline and hold until the drum major gives four';
  const [line] = engraveAll(partOf([measureOf([3, [1, { text }]])]), { widthSpaces: 45 });
  const rows = find(line, 'staffText').sort((a, b) => a.y - b.y);
  expect(rows).toHaveLength(2);
  expect(rows.map((row) => row.text).join(' ')).toBe(text);
  expect(line.staffBottom - line.staffTop).toBeCloseTo(4);
});

describe.each([
  ['tie', { tieToNext: true, slashes: 2 }, {}],
  ['hairpin', { hairpin: 'crescendo' }, { hairpin: 'crescendo' }],
])('a %s', (role, leaving, arriving) => {
  const part = partOf([
    measureOf(quarters({}, {}, {}, leaving)),
    measureOf(quarters(arriving, {}, {}, {})),
  ]);

  test('crosses a barline in one piece', () => {
    const [line] = engraveAll(part);
    const barlineX = line.measures[0].right;
    expect(find(line, role).map(({ left, right }) => left < barlineX && barlineX < right)).toEqual([
      true,
    ]);
  });

  test('is on both lines at a line break', () => {
    expect(engraveAll(part, { widthSpaces: 25 }).map((line) => find(line, role).length)).toEqual([
      1, 1,
    ]);
  });
});

test('hairpins open toward the loud end, and two in a row stay two', () => {
  const [louder, softer] = [{ hairpin: 'crescendo' }, { hairpin: 'diminuendo' }];
  const line = engraveMeasure(quarters(louder, { ...louder, hairpinStart: true }, softer, softer));
  const startsClosed = ({ d }) => new Set(d.match(/M[^l]+/g)).size === 1;
  expect(find(line, 'hairpin').map(startsClosed)).toEqual([true, true, false]);
});
