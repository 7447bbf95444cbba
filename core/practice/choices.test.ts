import { measureLabels } from '../music/measureLabels';
import { measureOf, musicOf } from '../music/testing/build';
import { setupFrom } from './choices';
import { sectionsOf } from './sections';

const measures = [
  measureOf([4]),
  measureOf([4], { rehearsal: 'A', sourceMeasure: 2 }),
  measureOf([4], { tempos: [{ beat: 0, quarterBpm: 60 }] }),
  measureOf([4], { rehearsal: 'A', sourceMeasure: 2 }),
];
const show = musicOf({ snare: measures, bass: measures });
const usual = { drum: 'bass', bassDrum: 3 };

test("a new piece opens whole, on the player's own drum, at its written tempo", () => {
  expect(setupFrom(show, {}, usual)).toEqual({
    partId: 'bass',
    bassDrum: 3,
    loop: { start: 1, end: 4 },
    tempo: 120,
    goalTempo: 140,
  });
});

test('choices that the piece no longer has are fitted to it', () => {
  const choices = { partId: 'gone', bassDrum: 7, loop: { start: 6, end: 9 } };
  expect(setupFrom(show, choices, usual)).toMatchObject({
    partId: 'bass',
    bassDrum: null,
    loop: { start: 4, end: 4 },
  });
  expect(setupFrom(show, {}, { ...usual, drum: 'tenors' })).toMatchObject({
    partId: 'snare',
    bassDrum: null,
  });
});

test('a loop in the ballad keeps the share of the written tempo, which is the goal', () => {
  const choices = { tempo: { tempo: 90, measureIndex: 0 }, loop: { start: 3, end: 4 } };
  expect(setupFrom(show, choices, usual)).toMatchObject({ tempo: 45, goalTempo: 60 });
});

test('sections run from one rehearsal mark to the next', () => {
  expect(sectionsOf(measures, measureLabels(measures))).toEqual([
    { name: 'Top', loop: { start: 1, end: 1 } },
    { name: 'A', loop: { start: 2, end: 3 } },
    { name: 'A, 2nd time', loop: { start: 4, end: 4 } },
  ]);
  expect(sectionsOf([measureOf([4])], [{ number: '1', time: 1 }])).toEqual([]);
});
