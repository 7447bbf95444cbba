import { measureOf } from '../music/testing/build';
import { play, repeat, score, timelineOf } from './testing/drummer';
import { weakSpot } from './weakSpot';

const QUARTERS = [1, 1, 1, 1];
const eightMeasures = timelineOf(repeat(8, QUARTERS), { tempo: 100 });

function spotAfter(lateMsByMeasure, timeline = eightMeasures) {
  const onsets = play(timeline, 1, ({ measureIndex }) => lateMsByMeasure[measureIndex + 1] ?? 0);
  return weakSpot(timeline, score(timeline, onsets));
}

test('loops the worst measures at a slower tempo', () => {
  expect(spotAfter({ 2: 50, 4: 30, 5: 70, 6: 60 })).toEqual({
    loop: { start: 5, end: 6 },
    tempo: 85,
  });
});

test('takes four measures at most', () => {
  expect(spotAfter({ 2: 60, 3: 70, 4: 70, 5: 80, 6: 70, 7: 60 }).loop).toEqual({
    start: 3,
    end: 6,
  });
});

test('slows from the tempo at which those measures were played', () => {
  const ballad = measureOf(QUARTERS, { tempos: [{ beat: 0, quarterBpm: 60 }] });
  const timeline = timelineOf([QUARTERS, QUARTERS, ballad], {
    tempo: 120,
    loop: { start: 2, end: 3 },
  });
  expect(spotAfter({ 3: 70 }, timeline)).toEqual({ loop: { start: 3, end: 3 }, tempo: 51 });
});

test('a clean rep and a silent one have none', () => {
  expect(spotAfter({ 3: 30 })).toBeNull();
  expect(weakSpot(eightMeasures, score(eightMeasures, []))).toBeNull();
});
