import fc from 'fast-check';
import { BOOK, bookPiece } from '../book/book';
import { textWidth } from '../engraving/text';
import { measureOf, musicOf, setupOf } from '../music/testing/build';
import { buildTimeline, passStart } from '../timeline/timeline';
import { mostPasses, reelSeconds } from './length';
import { overlayOf, withEnding } from './overlay';
import { cornerAt, stepAt } from './sprites';
import { LOOK, playheadOf, playheadXAt, spritesIn, wordsAt } from './testing/overlays';
import { REEL_HEIGHT, REEL_WIDTH } from './types';

const RESULT = { scorePct: 96, clean: true, hits: 30, notes: 32, uncounted: null };

/** One note a second, after a count-in of four. */
function quarters(measureCount, { title = 'Test', ...setup } = {}) {
  const music = musicOf({ snare: Array(measureCount).fill(measureOf([1, 1, 1, 1])) }, { title });
  return buildTimeline(music, setupOf(music, setup));
}

/** The line of music under the playhead's middle, and where that line stands. */
function playedLine(overlay, repSeconds) {
  const step = stepAt(repSeconds);
  const playhead = playheadOf(overlay);
  const y = cornerAt(playhead, step).y + playhead.height / 2;
  return spritesIn(overlay, 'ink')
    .map((line) => ({ ...line, ...cornerAt(line, step) }))
    .find((line) => line.y < y && y < line.y + line.height);
}

it('puts the playhead on a notehead at every stroke of every pass', () => {
  const overlay = overlayOf(quarters(16), 2, LOOK);
  for (let seconds = 4; seconds < 4 + 2 * 64; seconds++) {
    const { x, inks, pathScale } = playedLine(overlay, seconds);
    // In this music only heads and the meter are curved. A head's outline starts at its left edge.
    const curvedXs = inks[0].path
      .split('M')
      .filter((d) => d.includes('c'))
      .map(parseFloat);
    const playheadX = (playheadXAt(overlay, seconds) - x) / pathScale;
    expect(curvedXs.some((left) => Math.abs(left + 0.6 - playheadX) < 0.2)).toBe(true);
  }
});

it('keeps the played line in the band, with paths that the native module can read', () => {
  const NUMBER = String.raw`-?\d+(\.\d+)?`;
  const POINT = `${NUMBER} ${NUMBER}`;
  const COMMAND = new RegExp(`[Mml]${POINT}|q${POINT} ${POINT}|c${POINT}( ${POINT}){2}|z`, 'g');
  const reps = fc.record({
    entry: fc.constantFrom(...BOOK),
    part: fc.nat(),
    tempo: fc.integer({ min: 100, max: 240 }),
    passes: fc.integer({ min: 1, max: 3 }),
  });
  const holds = fc.property(reps, ({ entry, part, tempo, passes }) => {
    const piece = bookPiece(entry.id);
    const partId = piece.parts[part % piece.parts.length].id;
    const timeline = buildTimeline(piece, setupOf(piece, { partId, tempo, bassDrum: 2 }));
    const overlay = overlayOf(timeline, passes, LOOK);
    for (const { startSeconds } of timeline.measures) {
      const line = playedLine(overlay, passStart(timeline, passes - 1) + startSeconds + 0.3);
      expect(line.y).toBeGreaterThanOrEqual(line.clipTop);
      expect(line.y + line.height).toBeLessThan(line.clipBottom + 1);
      expect(line.clipBottom - line.clipTop).toBeLessThan(REEL_HEIGHT / 3 + 1);
    }
    const paths = overlay.sprites.flatMap(({ inks }) => inks.map(({ path }) => path));
    expect(paths.join('').replace(COMMAND, '')).toBe('');
  });
  fc.assert(holds, { seed: 8, numRuns: 25 });
});

it('shows the title, the tempo and the loop, and counts in', () => {
  const overlay = overlayOf(quarters(8, { loop: { start: 7, end: 8 } }), 1, LOOK);
  const heading = ['Test', '60 BPM · snare · measures 7–8', '7', '8'];
  expect(wordsAt(overlay, -1)).toEqual(heading);
  expect(wordsAt(overlay, 2)).toEqual([...heading, '3']);
  expect(wordsAt(overlay, 4)).toEqual(heading);
});

it.each(['W'.repeat(80), 'The opener, '.repeat(6), '🥁'.repeat(40)])(
  'cuts a long title to fit: %s',
  (title) => {
    const [shown] = wordsAt(overlayOf(quarters(1, { title }), 1, LOOK), 0);
    expect(shown).toMatch(/^\P{Cs}{5,}…$/u);
    expect(textWidth(shown, 38)).toBeLessThan(REEL_WIDTH - 50);
  },
);

it('holds the score where the rep was stopped, under the result', () => {
  const rolling = overlayOf(quarters(16), 2, LOOK);
  const ended = withEnding(rolling, 70.5, RESULT, LOOK);
  expect(playheadXAt(ended, 30)).toBe(playheadXAt(rolling, 30));
  expect(playheadXAt(ended, 100)).toBe(playheadXAt(rolling, 70.5));
  expect(wordsAt(ended, 70)).toEqual(wordsAt(rolling, 70));
  const result = ['96%', 'Clean · 30 of 32 on time', 'Timing scored by Tapoff'];
  expect(wordsAt(ended, 100)).toEqual([...wordsAt(rolling, 70.5), ...result]);
});

it('gives no result to a rep that did not count', () => {
  const rolling = overlayOf(quarters(2), 1, LOOK);
  const ended = withEnding(rolling, 6, { ...RESULT, uncounted: 'unfinished' }, LOOK);
  expect(wordsAt(ended, 7)).toEqual(wordsAt(rolling, 6));
});

it('allows as many passes as fit in three minutes', () => {
  expect([4, 43, 44].map((count) => mostPasses(quarters(count)))).toEqual([10, 1, 0]);
  expect(reelSeconds(quarters(43), 1)).toBeCloseTo(178.6);
});
