import { measureOf } from '../../music/testing/build';
import { normalDraws, play, repeat, score, timelineOf } from '../testing/drummer';
import { findingsOfReps, patternOf, strokesLike } from '../testing/faults';
import { findings } from '.';

const times = (count, text) => repeat(count, text).join(' ');
const inMeasures =
  (first, last) =>
  ({ measureIndex }) =>
    Number(measureIndex >= first - 1 && measureIndex < last);

const GRID = 'RlrlRlrlRlrlRlrl rLrlrLrlrLrlrLrl rlRlrlRlrlRlrlRl rlrLrlrLrlrLrlrL';
const SIX_STROKES = times(3, 'RllrrLRllrrLRllrrLRllrrL');
const OFFBEATS = times(3, '.lrl.lrl..rl.lrl');
const LEFT = /l/i;
const SECOND_OF_DIDDLE = /(?<=r)r|(?<=l)l/;

function textsFor(timeline, errorMs, passes = 1) {
  const result = score(timeline, play(timeline, passes, errorMs), passes);
  return findings(timeline, result).map(({ text }) => text);
}

describe.each([
  [GRID, LEFT, 15, 'Your left hand is 15 ms late.'],
  [SIX_STROKES, /r/i, -15, 'Your right hand is 15 ms early.'],
  ['rrrrrrrr llllllll', LEFT, -15, 'Your left hand is 15 ms early.'],
  [GRID, /[RL]/, -15, 'Your accents are 15 ms early against your taps.'],
  [GRID, /[rl]/, 15, 'Your taps are 15 ms late against your accents.'],
  [SIX_STROKES, SECOND_OF_DIDDLE, -15, 'You crush the second stroke of your diddles.'],
  [OFFBEATS, /(?<=\.)\w/, 15, 'You come in 15 ms late after rests.'],
  [GRID, inMeasures(2, 3), -15, 'You rush measures 2–3.'],
  [SIX_STROKES, inMeasures(3, 3), 15, 'You drag measure 3.'],
  [GRID, (_, place) => place / 32, -15, 'You speed up as the rep goes on.'],
  ['XxxXxxXxXxxXxxXx', (_, place) => Number(place >= 48), 15, 'You slow down in the last pass.'],
  [OFFBEATS, () => 1, 15, 'You drag the whole rep: 15 ms late on average.'],
])('%s, fault %#', (pattern, strokes, ms, text) => {
  const share = strokes instanceof RegExp ? strokesLike(pattern, strokes) : strokes;
  const faultMs = (stroke, place) => ms * share(stroke, place);
  const [exact] = findingsOfReps(pattern, faultMs, 1, () => 0);

  test(`is told as "${text}" and nothing else`, () => {
    expect(exact.map((finding) => finding.text)).toEqual([text]);
  });

  test('is named in 95% of simulated reps', () => {
    const gist = (finding) => finding.text.split(' ').slice(0, 2).concat(finding.kind).join();
    const reps = findingsOfReps(pattern, faultMs, 200, normalDraws(11));
    const named = reps.filter((told) => told.map(gist).includes(gist(exact[0])));
    expect(named.length).toBeGreaterThanOrEqual(190);
  });
});

test.each([GRID, SIX_STROKES, OFFBEATS])(
  'at most 5%% of faultless reps get a finding: %s',
  (pattern) => {
    const reps = findingsOfReps(pattern, () => 0, 400, normalDraws(11));
    expect(reps.filter((told) => told.length > 0).length).toBeLessThanOrEqual(20);
  },
);

test('of three faults, the two largest are named', () => {
  const errorMs = ({ hand, event }) => 10 + (hand === 'L' ? 14 : 0) + (event.accent ? 20 : 0);
  expect(textsFor(patternOf(GRID), errorMs)).toEqual([
    'Your accents are 20 ms late against your taps.',
    'Your left hand is 14 ms late.',
  ]);
});

test('a late hand does not incriminate the accents that it plays', () => {
  const timeline = patternOf(times(4, 'RlrlRlrlRlrlRlrl'));
  expect(textsFor(timeline, ({ hand }) => (hand === 'R' ? 20 : 0))).toEqual([
    'Your right hand is 20 ms late.',
  ]);
});

test.each([
  ['no sticking', 'xxxxxxxxxxxxxxxx'],
  ['only one hand marked', 'xlxlxlxlxlxlxlxl'],
  ['every accent on one hand and every tap on the other', 'RlRlRlRlRlRlRlRl'],
])('no hand is guessed with %s', (_, measure) => {
  const texts = textsFor(patternOf(times(4, measure)), (_, place) => 20 * (place % 2));
  expect(texts.join()).not.toContain('hand');
});

test('slashed diddles count, unless they are too fast for the microphone', () => {
  const diddlesAt = (tempo) => timelineOf([repeat(16, [0.25, { slashes: 1 }])], { tempo });
  const crushed = ({ strokeIndex }) => -15 * strokeIndex;
  expect(textsFor(diddlesAt(90), crushed)).toEqual([
    'You crush the second stroke of your diddles.',
  ]);
  expect(textsFor(diddlesAt(180), crushed)).toEqual([]);
});

test('measures are named as they are printed', () => {
  const measures = [5, 6, 5, 6, 7].map((sourceMeasure) =>
    measureOf(repeat(8, 0.5), { sourceMeasure }),
  );
  expect(textsFor(timelineOf(measures), (stroke) => -20 * inMeasures(3, 4)(stroke))).toEqual([
    'You rush measures 5–6, 2nd time.',
  ]);
});

test.each([
  ['one wild stroke', (_, place) => (place === 20 ? 70 : 0)],
  ['a fault too small to matter', ({ hand }) => (hand === 'L' ? 5 : 0)],
  ['a rep that was mostly missed', (_, place) => (place % 3 === 0 ? 40 : null)],
  ['silence', () => null],
])('%s gives no finding', (_, errorMs) => {
  expect(textsFor(patternOf(GRID), errorMs)).toEqual([]);
});
