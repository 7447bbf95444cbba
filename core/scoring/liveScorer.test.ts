import fc from 'fast-check';
import { passStart } from '../timeline/timeline';
import { LiveScorer } from './liveScorer';
import { anyRep, SEEDED } from './testing/arbitraries';
import { play, repeat, REST, score, timelineOf } from './testing/drummer';

const verdicts = (marks) => marks.map(({ strokeIndex, verdict }) => [strokeIndex, verdict]);

describe('live marks', () => {
  const quarters = timelineOf([[1, 1, 1, 1]]);

  test('a heard stroke is marked at once, and a missed one when its window has passed', () => {
    const live = new LiveScorer(quarters, null);
    expect(live.hear(4.04)).toEqual([{ pass: 0, strokeIndex: 0, verdict: 'late', errorMs: 40 }]);
    expect(live.advance(5.09)).toEqual([]);
    expect(verdicts(live.advance(5.11))).toEqual([[1, 'missed']]);
    expect(live.advance(5.5)).toEqual([]);
  });

  test("a flam's main stroke replaces the mark that its grace note made", () => {
    const live = new LiveScorer(timelineOf([[[4, { graces: [{}] }]]]), null);
    expect(verdicts(live.hear(3.955))).toEqual([[0, 'early']]);
    expect(verdicts(live.hear(4))).toEqual([[0, 'hit']]);
  });

  test('the count-in and the release after a set are not marked', () => {
    const live = new LiveScorer(quarters, 1);
    const marks = [2, 3, 4, 5, 6, 7, 8].flatMap((onset) => live.hear(onset));
    expect([...marks, ...live.advance(60)]).toHaveLength(4);
  });

  test("they end as the rep's result", () => {
    fc.assert(
      fc.property(anyRep(), ({ timeline, passes, onsets }) => {
        const result = score(timeline, onsets, passes);
        const live = new LiveScorer(timeline, result.passes);
        const marks = onsets.flatMap((onset) => live.hear(onset));
        const shown = [];
        for (const mark of [...marks, ...live.advance(passStart(timeline, passes) + 1)]) {
          shown[mark.pass * timeline.strokes.length + mark.strokeIndex] = mark;
        }
        expect(shown).toEqual(result.strokes);
      }),
      SEEDED,
    );
  });
});

describe('noticing that the player has stopped', () => {
  /** The seconds into the music at which the set would end; null if it runs its course. */
  function stopsAt(timeline, passes, plays) {
    const live = new LiveScorer(timeline, null);
    const onsets = play(timeline, passes, (_, place) => (plays(place) ? 0 : null));
    for (let now = 0; now < passStart(timeline, passes); now += 0.05) {
      while (onsets[0] < now) live.hear(onsets.shift());
      live.advance(now);
      if (live.hasStopped()) return Math.round(now - timeline.startSeconds);
    }
    return null;
  }

  const sixteenths = (tempo) => timelineOf([repeat(16, 0.25)], { tempo });
  const sparse = timelineOf([[0.25, [3.75, REST]]], { tempo: 120 });

  test('someone who never starts, or who quits, is noticed two measures on', () => {
    expect(stopsAt(sixteenths(120), 8, () => false)).toBe(4);
    expect(stopsAt(sixteenths(120), 8, (place) => place < 32)).toBe(8);
  });

  test.each([40, 120, 240])('a beginner may drop a whole measure at %d BPM', (tempo) => {
    expect(stopsAt(sixteenths(tempo), 4, (place) => place < 12 || place >= 32)).toBeNull();
  });

  test('a sparse part ends only after eight missed notes', () => {
    expect(stopsAt(sparse, 20, (place) => place % 8 === 0)).toBeNull();
    expect(stopsAt(sparse, 20, (place) => place === 0)).toBe(16);
  });

  test('rests never end it, even when the entrance after them is missed', () => {
    const tacet = timelineOf([[1, 1, 1, 1], ...repeat(16, [[4, REST]])]);
    expect(stopsAt(tacet, 3, (place) => place % 4 === 2)).toBeNull();
    expect(stopsAt(timelineOf([[[4, REST]]]), 10, () => false)).toBeNull();
  });
});
