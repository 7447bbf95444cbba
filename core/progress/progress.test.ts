import { advanceChallenges, challengesOf, NO_PROGRESS } from './challenges';
import { repOf } from './testing/reps';
import { weekEndMs, weekStartOf } from './weeks';
import { levelOf, levelProgress, repXp } from './xp';

test('XP comes from the rep, its score and its tempo', () => {
  expect(repXp({ scorePct: 0, tempo: 39 })).toBe(10);
  expect(repXp({ scorePct: 99, tempo: 120 })).toBe(22);
  expect(repXp({ scorePct: 100, tempo: 240 })).toBe(26);
});

test('each level takes 100 XP more than the last', () => {
  expect([0, 99, 100, 299, 300, 5499, 5500].map(levelOf)).toEqual([0, 0, 1, 1, 2, 9, 10]);
  expect(levelProgress(350)).toEqual({ level: 2, earnedXp: 50, neededXp: 300 });
});

test('a week turns on Monday at 00:00 UTC', () => {
  const monday = Date.UTC(2027, 0, 4);
  expect([monday - 1, monday].map(weekStartOf)).toEqual(['2026-12-28', '2027-01-04']);
  expect(weekEndMs('2026-12-28')).toBe(monday);
});

describe('challenges', () => {
  function after(kind, target, reps) {
    const byId = {};
    for (const rep of reps) advanceChallenges([{ id: kind, kind, target }], byId, repOf(rep));
    return byId[kind];
  }

  test('a reward is paid once, by the rep that completes its challenge', () => {
    const challenges = [{ id: 'two', kind: 'repCount', target: 2, xpReward: 100 }];
    const byId = {};
    expect([1, 2, 3].map(() => advanceChallenges(challenges, byId, repOf()))).toEqual([0, 100, 0]);
  });

  test.each([0, Date.UTC(2027, 0, 7)])('the week of %d has one of each kind', (timeMs) => {
    const kinds = challengesOf(weekStartOf(timeMs)).map(({ kind }) => kind);
    expect(kinds).toEqual(['repCount', 'minScore', 'minTempo']);
  });

  test('the next week has other ids and targets', () => {
    const next = challengesOf('2027-01-11');
    challengesOf('2027-01-04').forEach(({ id, target }, i) => {
      expect(next[i].id).not.toBe(id);
      expect(next[i].target).not.toBe(target);
    });
  });

  test('any rep counts toward a number of reps', () => {
    expect(after('repCount', 2, [{ scorePct: 0 }])).toEqual({ value: 1, completed: false });
    expect(after('repCount', 2, [{}, {}, {}])).toEqual({ value: 2, completed: true });
  });

  test('a score needs 32 notes, and a worse rep takes nothing away', () => {
    expect(after('minScore', 90, [{ notes: 31 }])).toEqual(NO_PROGRESS);
    expect(after('minScore', 90, [{ notes: 32 }, { scorePct: 10 }]).completed).toBe(true);
  });

  test('a tempo needs 32 notes played clean', () => {
    const reps = [{ tempo: 110 }, { tempo: 130, extra: 3 }, { tempo: 130, notes: 31, hits: 31 }];
    expect(after('minTempo', 120, reps)).toEqual({ value: 110, completed: false });
    expect(after('minTempo', 120, [{ tempo: 120 }]).completed).toBe(true);
  });
});
