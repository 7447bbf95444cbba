import { measureOf, musicOf, setupOf } from '../music/testing/build';
import { buildTimeline } from '../timeline/timeline';
import { playedRep, scoreRep } from './scoreRep';
import {
  normalDraws,
  play,
  repeat,
  REST,
  score,
  throughLockout,
  timelineOf,
} from './testing/drummer';

const QUARTERS = [1, 1, 1, 1];
const quarters = timelineOf([QUARTERS]);

describe('the timing score', () => {
  test.each([
    [0, 'hit', 100],
    [25, 'hit', 100],
    [-25, 'hit', 100],
    [26, 'late', 99],
    [-62.5, 'early', 65],
    [100, 'late', 30],
    [-100, 'early', 30],
    [101, 'missed', 0],
  ])('%d ms off is %s and scores %d', (errorMs, verdict, scorePct) => {
    const result = score(
      quarters,
      play(quarters, 1, () => errorMs),
    );
    expect(result.strokes.map((stroke) => stroke.verdict)).toEqual(repeat(4, verdict));
    expect(result.scorePct).toBe(scorePct);
  });

  test('counts every kind of stroke, and gives the lean and spread', () => {
    const result = score(quarters, [4, 4.96, 5.5, 6.07]);
    expect(result).toMatchObject({ notes: 4, hits: 1, early: 1, late: 1, missed: 1, extra: 1 });
    expect(result).toMatchObject({ scorePct: 60, xp: 17, clean: false, leanMs: 10 });
    expect(result.spreadMs).toBeCloseTo(55.68);
  });

  test('sixteenths over written eighths score 95 but are not clean', () => {
    const result = score(timelineOf([repeat(8, 0.5)]), play(timelineOf([repeat(16, 0.25)])));
    expect(result).toMatchObject({ scorePct: 95, extra: 8, clean: false });
  });

  test('tapping off the count-in and the release cost nothing', () => {
    const result = score(quarters, [0, 1, 2, 3.89, 4, 5, 6, 7, 7.95, 8.05, 8.5]);
    expect(result).toMatchObject({ scorePct: 100, extra: 0, clean: true });
  });

  test('each measure is scored over all passes, with its own extras', () => {
    const timeline = timelineOf([QUARTERS, QUARTERS, [[4, REST]], [4]], {
      loop: { start: 2, end: 4 },
    });
    const result = score(timeline, [4, 5, 6, 7, 9, 12, 13, 14, 16, 17, 24], 2);
    expect(result.measures).toEqual([
      { index: 1, notes: 8, scorePct: 75 },
      { index: 2, notes: 0, scorePct: null },
      { index: 3, notes: 2, scorePct: 95 },
    ]);
  });

  test('a bass drummer is scored on their own drum and the unisons', () => {
    const split = measureOf([[1, { drums: [1] }], [1, { drums: [2] }], [1, { drums: [3] }], 1]);
    const music = musicOf({ bass: [split, split] });
    const timeline = buildTimeline(
      music,
      setupOf(music, { bassDrum: 2, loop: { start: 1, end: 1 } }),
    );
    expect(playedRep('piece', timeline, score(timeline, [5, 7, 9, 11], 2))).toMatchObject({
      drum: 'bass',
      bassDrum: 2,
      wholePiece: false,
      notes: 4,
      lengthSeconds: 8,
      measureScores: [100],
    });
  });
});

describe('passes', () => {
  test('strokes played on into an unfinished pass are not extras', () => {
    const result = scoreRep(quarters, play(quarters, 3).slice(0, 11), 14.5);
    expect(result).toMatchObject({ passes: 2, notes: 8, extra: 0, scorePct: 100 });
  });

  test.each([
    ['nothing', []],
    ['a release', [8.02]],
    ['a late release', [8.3]],
    ["the line's last downbeat", [16]],
  ])('trailing passes that hold %s are dropped', (_, tail) => {
    expect(score(quarters, [4, 5, 6, 7, ...tail], 3)).toMatchObject({ passes: 1, scorePct: 100 });
  });

  test('a pass that was begun, or skipped before a later one, is scored', () => {
    expect(score(quarters, [4, 5, 6, 7, 8, 9], 2)).toMatchObject({ passes: 2, missed: 2 });
    expect(score(quarters, [8, 9, 10, 11], 2)).toMatchObject({ passes: 2, missed: 4 });
  });

  test.each([
    ['on the first beat', [1, [3, REST]]],
    ['just before the barline', [[3.75, REST], 0.25]],
  ])('a lone note %s is not taken for a release', (_, measure) => {
    const timeline = timelineOf([measure], { tempo: 200 });
    expect(score(timeline, play(timeline, 3), 5)).toMatchObject({ passes: 3, hits: 3 });
  });

  test.each([
    ['unfinished', scoreRep(quarters, [4, 5, 6], 6.5)],
    ['unfinished', scoreRep(quarters, [1, 2], 3)],
    ['silent', scoreRep(quarters, [1, 2], 6.5)],
    ['silent', score(quarters, [1, 2], 2)],
    ['noNotes', score(timelineOf([[[4, REST]]]), [4, 5])],
  ])('a rep that is %s earns nothing', (uncounted, result) => {
    expect(result).toMatchObject({ uncounted, xp: 0, scorePct: 0, clean: false, leanMs: null });
  });
});

describe('ornaments', () => {
  const withSecondBeat = (marks) => timelineOf([[1, [1, marks], 1, 1]]);

  test.each([
    ['an unheard grace note', 1, [], 0],
    ['a flam', 1, [4.955], 0],
    ['a flam that is too open', 1, [4.93], 1],
    ['a drag played for a flam', 1, [4.945, 4.97], 1],
    ['a drag', 2, [4.945, 4.97], 0],
  ])('%s', (_, graces, heard, extra) => {
    const result = score(withSecondBeat({ graces: repeat(graces, {}) }), [4, 5, 6, 7, ...heard]);
    expect(result).toMatchObject({ notes: 4, hits: 4, extra });
  });

  test('a grace note is measured from the main stroke as played', () => {
    const result = score(withSecondBeat({ graces: [{}] }), [4, 4.88, 4.93, 6, 7]);
    expect(result).toMatchObject({ early: 1, extra: 0 });
  });

  test("a buzz's bounces are free for as long as it is written", () => {
    const result = score(withSecondBeat({ buzz: true }), [4, 5, 5.05, 5.1, 5.6, 5.9, 6, 6.5, 7]);
    expect(result).toMatchObject({ hits: 4, extra: 1 });
  });

  test('both strokes of a slow diddle are scored', () => {
    const result = score(withSecondBeat({ slashes: 1 }), [4, 5, 6, 7]);
    expect(result).toMatchObject({ notes: 5, missed: 1 });
  });
});

describe('fast rolls', () => {
  const diddles = timelineOf([repeat(16, [0.25, { slashes: 1 }])], { tempo: 170 });

  test.each([
    ['every stroke', () => 0],
    ['the first of each diddle', ({ free }) => (free ? null : 0)],
    ['the second of each diddle', ({ free }) => (free ? 0 : null)],
  ])('are perfect when the microphone hears %s', (_, errorMs) => {
    const result = score(diddles, play(diddles, 2, errorMs), 2);
    expect(result).toMatchObject({ notes: 32, hits: 32, extra: 0, leanMs: 0 });
    expect(result.strokes.filter(({ verdict }) => verdict === 'free')).toHaveLength(32);
  });

  test('cannot be faked with eighths', () => {
    const eighths = play(diddles, 1, (_, place) => (place % 4 === 0 ? 0 : null));
    expect(score(diddles, eighths).scorePct).toBe(50);
  });

  const triplet = { slashes: 2, tuplets: [{ actual: 3, normal: 2 }] };
  test.each([
    ['a long roll', [[4, { slashes: 3 }]]],
    ['five-stroke rolls', repeat(4, [[0.5, { slashes: 2 }], 0.5]).flat()],
    ['taps between diddles', repeat(8, [[0.25, { slashes: 1 }], 0.25]).flat()],
    ['a triplet roll', repeat(12, [1 / 3, triplet])],
    [
      'one beat of sixty-fourths',
      measureOf([[1, { slashes: 4 }]], { timeSig: { num: 1, den: 4 } }),
    ],
  ])('%s, played cleanly, scores at least 95 at any tempo', (_, measure) => {
    const normal = normalDraws(7);
    const tempos = Array.from({ length: 211 }, (_, i) => 30 + i);
    const falling = tempos.filter((tempo) => {
      const timeline = timelineOf([measure], { tempo });
      const heard = throughLockout(play(timeline, 4, () => 2 * normal()));
      return score(timeline, heard, 4).scorePct < 95;
    });
    expect(falling).toEqual([]);
  });
});
