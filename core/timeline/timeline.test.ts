import { measureOf, musicOf, setupOf } from '../music/testing/build';
import { buildTimeline, passesDone, passStart } from './timeline';
import { carryTempo } from './writtenTempo';

const quarters = (fields) => measureOf([1, 1, 1, 1], fields);
const times = (list) => list.map(({ seconds }) => Number(seconds.toFixed(6)));

function timelineOf(measures, fields, drum = 'snare') {
  const music = musicOf({ [drum]: measures });
  return buildTimeline(music, setupOf(music, fields));
}

test('a loop follows a one-measure count-in', () => {
  const timeline = timelineOf([measureOf([4]), quarters(), measureOf([2, 2]), measureOf([4])], {
    tempo: 120,
    loop: { start: 2, end: 3 },
  });
  expect(times(timeline.countIn)).toEqual([0, 0.5, 1, 1.5]);
  expect(times(timeline.strokes)).toEqual([0, 0.5, 1, 1.5, 2, 3]);
  expect(passStart(timeline, 3)).toBe(14);
  expect([5.99, 6, 14].map((seconds) => passesDone(timeline, seconds))).toEqual([0, 1, 3]);
});

test('the eighth stays constant from 6/8 into 7/8, and each clicks its groups', () => {
  const timeline = timelineOf([
    measureOf([1.5, 1.5], { timeSig: { num: 6, den: 8 } }),
    measureOf([1.5, 1, 1], { timeSig: { num: 7, den: 8 }, grouping: [3, 2, 2] }),
  ]);
  expect(times(timeline.countIn)).toEqual([0, 1]);
  expect(times(timeline.beats)).toEqual([0, 1, 2, 3, 3.666667]);
  expect(timeline.beats.map(({ count }) => count)).toEqual([1, 2, 1, 2, 3]);
});

describe('a pickup', () => {
  const pickup = measureOf([1], { length: 1 });

  test('plays inside the count-in', () => {
    const timeline = timelineOf([pickup, quarters()], { countInMeasures: 2 });
    expect(timeline.startSeconds).toBe(7);
    expect(timeline.countIn.map(({ count }) => count)).toEqual([1, 2, 3, 4, 1, 2, 3]);
  });

  test.each([
    ['a short last measure', measureOf([1, 1, 1], { length: 3 }), [4, 1, 2, 3]],
    ['a full last measure', quarters(), [4, 1, 2, 3, 4, 1, 2, 3]],
  ])('keeps the meter when it follows %s', (_, last, counts) => {
    const timeline = timelineOf([pickup, last]);
    expect(timeline.beats.map(({ count }) => count)).toEqual(counts);
    expect(timeline.passSeconds).toBe(counts.length);
  });

  test('left out of the loop leaves its beat silent', () => {
    const measures = [pickup, measureOf([1, 1, 1], { length: 3 })];
    expect(timelineOf(measures, { loop: { start: 2, end: 2 } }).passSeconds).toBe(4);
  });

  test('off the beat adds no click', () => {
    const timeline = timelineOf([measureOf([0.5], { length: 0.5 }), quarters()]);
    expect(times(timeline.countIn)).toEqual([0, 1, 2, 3]);
    expect(timeline.startSeconds + timeline.beats[0].seconds).toBe(4);
  });
});

describe('tempo changes', () => {
  const ballad = quarters({ tempos: [{ beat: 0, quarterBpm: 60 }] });

  test('keep their ratio to the chosen tempo', () => {
    expect(times(timelineOf([measureOf([4]), ballad]).strokes)).toEqual([0, 4, 6, 8, 10]);
    expect(carryTempo(musicOf({ snare: [quarters(), ballad] }), 90, 0, 1)).toBe(45);
  });

  test('a rit. ramps to the next mark, and with none stays in time', () => {
    const rit = quarters({ tempos: [{ beat: 0, ramp: 'rit.' }] });
    const { measures, strokes } = timelineOf([rit, ballad], { tempo: 120 });
    expect(measures[0].endSeconds).toBeCloseTo(4 * Math.LN2, 9);
    expect(strokes[0].lengthSeconds).toBeCloseTo(4 * Math.log(120 / 105), 9);
    expect(timelineOf([rit, quarters()], { tempo: 120 }).passSeconds).toBe(4);
  });
});

test('ties, rests and cues add no stroke; a diddle adds one on the same hand', () => {
  const { strokes } = timelineOf([
    measureOf([
      [0.5, { slashes: 1, sticking: 'L' }],
      0.5,
      [1, { tied: true }],
      [1, { cue: true }],
      [1, { rest: true }],
    ]),
  ]);
  expect(times(strokes)).toEqual([0, 0.25, 0.5]);
  expect(strokes.map(({ hand }) => hand)).toEqual(['L', 'L', null]);
});

test('strokes under 50 ms after the last scored one are free', () => {
  const freeAt = (tempo) =>
    timelineOf([measureOf([[0.5, { slashes: 2 }], 3.5])], { tempo }).strokes.map(
      ({ free }) => free,
    );
  expect(freeAt(150)).toEqual([false, false, false, false, false]);
  expect(freeAt(160)).toEqual([false, true, false, true, false]);
});

test('one bass drum plays its own notes and the unisons', () => {
  const split = measureOf([[1, { drums: [1] }], [1, { drums: [2] }], [1, { drums: [2, 3] }], 1]);
  expect(times(timelineOf([split], { bassDrum: 2 }, 'bass').strokes)).toEqual([1, 2, 3]);
});

test('a tempo is capped and a bad loop is refused', () => {
  const measures = [quarters(), quarters()];
  expect(timelineOf(measures, { tempo: 999 }).setup.tempo).toBe(240);
  expect(() => timelineOf(measures, { loop: { start: 2, end: 1 } })).toThrow(/start before/);
  expect(() => timelineOf(measures, { loop: { start: 1, end: 3 } })).toThrow(/1–2/);
});
