import fc from 'fast-check';
import { BOOK, bookPiece } from '../book/book';
import { setupOf } from '../music/testing/build';
import { buildTimeline, passStart } from '../timeline/timeline';
import { valueAt } from './keyframes';
import { loopPage } from './loopPage';
import { ScoreRoll } from './scoreRoll';
import { markPlace } from './strokeMarks';

const VIEWS = [
  { widthPx: 304, heightPx: 400 },
  { widthPx: 374, heightPx: 660 },
  { widthPx: 552, heightPx: 230 },
  { widthPx: 828, heightPx: 300 },
  { widthPx: 804, heightPx: 1000 },
];

function rollOf(id, view, wantedSpacePx, passes = null, motion = {}) {
  const piece = bookPiece(id);
  const timeline = buildTimeline(piece, setupOf(piece, { tempo: 120 }));
  const { page, spacePx } = loopPage(timeline, view, wantedSpacePx);
  const viewHeight = view.heightPx / spacePx;
  return { timeline, viewHeight, roll: new ScoreRoll(timeline, page, viewHeight, passes, motion) };
}

const anyMoment = fc.record({
  id: fc.constantFrom(...BOOK.map(({ id }) => id)),
  view: fc.constantFrom(...VIEWS),
  spacePx: fc.integer({ min: 5, max: 14 }),
  pass: fc.nat(400),
  pick: fc.nat(),
});

test('the playhead is on each note as it sounds, in any pass', () => {
  fc.assert(
    fc.property(anyMoment, ({ id, view, spacePx, pass, pick }) => {
      const { timeline, roll } = rollOf(id, view, spacePx);
      const notes = timeline.strokes.filter(({ strokeIndex }) => strokeIndex === 0);
      const stroke = notes[pick % notes.length];
      const now = passStart(timeline, pass) + stroke.seconds + 1e-6;
      const { lines, playheadX, playheadY } = roll.viewAt(roll.placeAt(now));
      const { line } = lines.findLast(({ y }) => y < valueAt(playheadY, now));
      expect(valueAt(playheadX, now)).toBeCloseTo(markPlace(line, stroke).x, 2);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test("a measure and the next are both in view, the loop's start included", () => {
  fc.assert(
    fc.property(anyMoment, fc.boolean(), ({ id, view, spacePx, pass, pick }, isLast) => {
      const { timeline, roll, viewHeight } = rollOf(id, view, spacePx);
      const { measures } = timeline;
      const index = isLast ? measures.length - 1 : pick % measures.length;
      const now = passStart(timeline, pass) + measures[index].startSeconds + 0.25;
      const { lines, scrollY } = roll.viewAt(roll.placeAt(now));
      const top = valueAt(scrollY, now);
      const inView = lines
        .filter(({ y, line }) => y >= top - 1e-3 && y + line.height <= top + viewHeight + 1e-3)
        .flatMap(({ line }) => line.measures.map((measure) => measure.index));
      expect(inView).toEqual(expect.arrayContaining([index, (index + 1) % measures.length]));
    }),
    { seed: 2, numRuns: 60 },
  );
});

test('with reduced motion, the page steps to the line being played and rests there', () => {
  const { timeline, roll } = rollOf('book-eights', VIEWS[1], 14, null, { reducesMotion: true });
  const tops = new Set();
  for (let now = 0; now < passStart(timeline, 2); now += 0.11) {
    const place = roll.placeAt(now);
    const { lines, scrollY } = roll.viewAt(place);
    expect(valueAt(scrollY, now)).toBe(lines.find(({ key }) => key === place).y);
    tops.add(valueAt(scrollY, now));
  }
  expect(tops.size).toBeGreaterThan(4);
});

test('a set shows no line after its last pass', () => {
  const { timeline, roll } = rollOf('book-eights', VIEWS[2], 8, 2);
  const { lines } = roll.viewAt(roll.placeAt(passStart(timeline, 2) + 1));
  expect(lines.at(-1).pass).toBe(1);
  expect(lines.at(-1).line.measures.at(-1).index).toBe(timeline.measures.length - 1);
});
