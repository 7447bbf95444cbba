import fc from 'fast-check';
import { BOOK, bookPiece } from '../book/book';
import { partSchema } from '../music/schema';
import { measureOf } from '../music/testing/build';
import { engraveAll, find, partOf } from './testing/engrave';
import { faultsOf } from './testing/faults';
import { generatedParts } from './testing/generatedParts';
import { layersOf, layOutPage } from '.';

const quarters = (fields) => measureOf([1, 1, 1, 1], fields);
const many = (count, fieldsAt = () => ({})) =>
  partOf(Array.from({ length: count }, (_, i) => quarters(fieldsAt(i))));
const ranges = ({ lines }) =>
  lines.map(({ firstIndex, lastIndex }) => `${firstIndex}-${lastIndex}`);
const scaleOf = ({ staffTop, staffBottom }) => (staffBottom - staffTop) / 4;
const texts = (lines, role) => lines.flatMap((line) => find(line, role)).map(({ text }) => text);

describe('generated measures', () => {
  const pages = fc.tuple(generatedParts, fc.integer({ min: 36, max: 130 }));

  test('nothing collides, is clipped or enters the lane for timing marks', () => {
    fc.assert(
      fc.property(pages, ([part, widthSpaces]) => {
        expect(engraveAll(partSchema.parse(part), { widthSpaces }).flatMap(faultsOf)).toEqual([]);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test('every event has a place, in order, on a line that fills the page', () => {
    fc.assert(
      fc.property(pages, ([part, widthSpaces]) => {
        const lines = engraveAll(part, { widthSpaces });
        expect(
          lines.flatMap(({ measures }) => measures.map(({ eventXs }) => eventXs.length)),
        ).toEqual(part.measures.map(({ events }) => events.length));
        for (const { measures, shapes } of lines) {
          const xs = measures.flatMap(({ left, eventXs, right }) => [left, ...eventXs, right]);
          expect(xs).toEqual([...xs].sort((a, b) => a - b));
          expect(xs.at(-1)).toBeCloseTo(widthSpaces);
          expect(layersOf(shapes)[0].d).toMatch(/^[Mmlqcz\d .-]+$/);
        }
      }),
      { seed: 2, numRuns: 60 },
    );
  });
});

test('the whole book is clean and near full size on a portrait phone', () => {
  const lines = BOOK.flatMap(({ id }) => bookPiece(id).parts).flatMap((part) =>
    engraveAll(part, { widthSpaces: 50 }),
  );
  expect(lines.flatMap(faultsOf)).toEqual([]);
  expect(Math.min(...lines.map(scaleOf))).toBeGreaterThan(0.95);
});

describe('lines', () => {
  test('are evenly full, and stack with no gap', () => {
    const page = layOutPage(many(8), { widthSpaces: 100 });
    expect(ranges(page)).toEqual(['0-3', '4-7']);
    expect(page.lines.map(({ y }) => y)).toEqual([0, page.lines[0].height]);
    expect(page.height).toBeCloseTo(page.lines[0].height + page.lines[1].height);
  });

  test('start at a rehearsal mark', () => {
    const part = many(8, (i) => (i === 3 ? { rehearsal: 'B' } : {}));
    expect(ranges(layOutPage(part, { widthSpaces: 100 }))).toEqual(['0-2', '3-7']);
  });

  test('are only as high as their marks need', () => {
    const heightWith = (marks) => engraveAll(partOf([measureOf([[4, marks]])]))[0].height;
    expect(heightWith({})).toBeLessThan(9.5);
    expect(heightWith({ accent: true, sticking: 'R', dynamic: 'f' })).toBeLessThan(15.5);
  });

  test('a dense measure is spaced tighter before it is made smaller', () => {
    const scaleFor = (count, marks) => {
      const part = partOf([measureOf(Array(count).fill([4 / count, { sticking: 'R', ...marks }]))]);
      return scaleOf(engraveAll(part, { widthSpaces: 58 })[0]);
    };
    expect(scaleFor(32)).toBeCloseTo(1);
    expect(scaleFor(32, { slashes: 1 })).toBeCloseTo(0.83, 1);
  });

  test('a pickup stays with the measure that it leads into', () => {
    const part = partOf([measureOf([1], { length: 1 }), quarters({ rehearsal: 'A' }), quarters()]);
    expect(ranges(layOutPage(part, { widthSpaces: 36 }))).toEqual(['0-1', '2-2']);
  });

  test('no amount of text makes a line higher than a screen', () => {
    const part = partOf([measureOf(Array(16).fill([1 / 4, { text: 'stick toss '.repeat(10) }]))]);
    const [line] = engraveAll(part, { widthSpaces: 50 });
    expect(line.height).toBeLessThan(50);
    expect(faultsOf(line)).toEqual([]);
  });

  test('the fullest measure allowed still fits', () => {
    const part = partOf([measureOf(Array(256).fill([1 / 64, { graces: [{}], text: 'edge' }]))]);
    expect(engraveAll(part, { widthSpaces: 45 }).flatMap(faultsOf)).toEqual([]);
  });
});

describe('a range of measures', () => {
  test('keeps its numbers, shows the meter, and has no final barline', () => {
    const [line] = engraveAll(many(8), { firstIndex: 2, lastIndex: 3 });
    expect(line.measures.map(({ index }) => index)).toEqual([2, 3]);
    expect(texts([line], 'measureNumber')).toEqual(['3', '4']);
    expect(find(line, 'meter')).toHaveLength(1);
    expect(find(line, 'barline')).toHaveLength(2);
  });

  test('stops at the final barline when it runs past the end', () => {
    const [line] = engraveAll(many(2), { lastIndex: 7 });
    expect(find(line, 'barline').map(({ left, right }) => right - left > 0.4)).toEqual([
      false,
      false,
      true,
    ]);
  });
});

test('a repeated measure has the number on the paper', () => {
  const part = many(4, (i) => ({ sourceMeasure: 5 + (i % 2) }));
  expect(texts(engraveAll(part), 'measureNumber')).toEqual([
    '5',
    '6',
    '5, 2nd time',
    '6, 2nd time',
  ]);
});

test('a flam clears the slashes over a small whole note', () => {
  const part = partOf([measureOf([[4, { cue: true, click: 'rim', slashes: 3, graces: [{}] }]])]);
  expect(engraveAll(part).flatMap(faultsOf)).toEqual([]);
});

test('a pickup has no number', () => {
  const part = partOf([measureOf([1], { length: 1, number: '0' }), quarters({ number: '1' })]);
  expect(texts(engraveAll(part), 'measureNumber')).toEqual(['1']);
});

test('the meter is shown again only where it changes', () => {
  const waltz = measureOf([3], { timeSig: { num: 3, den: 4 } });
  const [line] = engraveAll(partOf([quarters(), quarters(), waltz, waltz]));
  const indexAt = ({ x }) => line.measures.find(({ right }) => x < right).index;
  expect(find(line, 'meter').map(indexAt)).toEqual([0, 2]);
});
