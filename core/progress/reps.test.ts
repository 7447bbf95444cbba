import fc from 'fast-check';
import { playedRep } from '../scoring/scoreRep';
import { anyRep, SEEDED } from '../scoring/testing/arbitraries';
import { score } from '../scoring/testing/drummer';
import { bestsAfter, bestTempo, pieceBestTempo } from './bests';
import { firstShortfall, isClean } from './clean';
import { dirtyMeasures, highlights } from './history';
import { isPossibleRep } from './possible';
import { repSchema } from './repSchema';
import { repOf } from './testing/reps';

describe('a clean rep', () => {
  const justClean = { scorePct: 90, hits: 40, missed: 1, extra: 1, measureScores: [70, null] };

  test('may sit on every limit', () => {
    expect(isClean(repOf(justClean))).toBe(true);
  });

  test.each([
    [{ scorePct: 89 }, 'score'],
    [{ hits: 39 }, 'hits'],
    [{ missed: 2 }, 'slips'],
    [{ extra: 2 }, 'slips'],
    [{ measureScores: [69] }, 'measure'],
  ])('is spoiled by %j', (fields, shortfall) => {
    const rep = repOf({ ...justClean, ...fields });
    expect([isClean(rep), firstShortfall(rep)]).toEqual([false, shortfall]);
  });
});

describe('possible reps', () => {
  test('every rep that the scorer counts is well formed and possible', () => {
    fc.assert(
      fc.property(anyRep(), ({ timeline, passes, onsets }) => {
        const result = score(timeline, onsets, passes);
        fc.pre(result.uncounted === null);
        const rep = repSchema.parse(repOf(playedRep('piece', timeline, result)));
        expect(isPossibleRep(rep)).toBe(true);
        expect(isClean(rep)).toBe(result.clean);
      }),
      SEEDED,
    );
  });

  test.each([
    ['counts that do not add up', { missed: 1 }],
    ['a score above its counts', { hits: 25, missed: 25, scorePct: 51 }],
    ['a score below its counts', { hits: 0, late: 50, scorePct: 29 }],
    ['extras that cost nothing', { extra: 20 }],
    ['more notes than fit its length', { lengthSeconds: 2 }],
    ['more passes than notes', { passes: 51 }],
    ['a backward loop', { loopStart: 2, loopEnd: 1, wholePiece: false, measureScores: [] }],
    ['a whole piece without its start', { loopStart: 2, loopEnd: 3 }],
  ])('%s is refused', (_, fields) => expect(isPossibleRep(repOf(fields))).toBe(false));

  test.each([{ tempo: 999 }, { hits: -1 }, { notes: 1.5 }, { lengthSeconds: Infinity }])(
    'the schema refuses %p',
    (fields) => expect(repSchema.safeParse(repOf(fields)).success).toBe(false),
  );
});

test('best tempos go by clean reps, for each seat and loop', () => {
  const snare = { partId: 'snare', bassDrum: null };
  const bassTwo = { partId: 'bass', bassDrum: 2 };
  const bests = [
    { tempo: 110 },
    { tempo: 120 },
    { tempo: 100 },
    { tempo: 200, scorePct: 80 },
    { tempo: 160, wholePiece: false },
    { ...bassTwo, drum: 'bass', tempo: 140 },
  ]
    .map(repOf)
    .reduce(bestsAfter, []);
  expect(bests).toHaveLength(3);
  expect(bestTempo(bests, snare)).toBe(120);
  expect(bestTempo(bests, snare, { start: 1, end: 2 })).toBe(160);
  expect(bestTempo(bests, { ...bassTwo, bassDrum: 3 })).toBeNull();
  expect([undefined, 'snare', 'tenors'].map((drum) => pieceBestTempo(bests, drum))).toEqual([
    140,
    120,
    null,
  ]);
});

test('a measure is dirty until a later rep cleans it', () => {
  const reps = [
    { loopStart: 2, measureScores: [89, 50, 90, 40, null, 10] },
    { loopStart: 3, measureScores: [95] },
  ].map(repOf);
  expect(dirtyMeasures(reps, 6)).toEqual([
    { index: 4, scorePct: 40 },
    { index: 1, scorePct: 89 },
  ]);
});

test('a long history is summed up by the fastest clean rep of each stretch, or its best score', () => {
  const reps = [
    { tempo: 110, scorePct: 92 },
    { tempo: 100 },
    { tempo: 150, scorePct: 60 },
    { tempo: 130, scorePct: 80 },
    { tempo: 140, scorePct: 70 },
  ].map(repOf);
  expect(highlights(reps, 2)).toEqual([reps[0], reps[3]]);
  expect(highlights(reps, 9)).toEqual(reps);
});
