import { expect, test } from '@playwright/test';
import { BOOK, bookPiece } from '@/core/book/book';
import { setupOf } from '@/core/music/testing/build';
import { overlayOf } from '@/core/reel/overlay';
import { LOOK, playheadOf, playheadXAt } from '@/core/reel/testing/overlays';
import { buildTimeline } from '@/core/timeline/timeline';
import { button, openAsGuest } from './support/app';
import { simulateDrummer } from './support/drummer';
import { eighths, openPiece, setLoop, setTempo } from './support/practice';
import { watchReel } from './support/watchReel';

const TEMPO = 230;
const FRAME_SECONDS = 1 / 30;
const EIGHTS = bookPiece(BOOK.find(({ title }) => title === 'Eights').id);

async function openReel(page, { permissions = ['camera', 'microphone'], isShort = true } = {}) {
  const drummer = await simulateDrummer(page, {
    route: 'speaker',
    speakerGain: 0.05,
    delayMs: 150,
  });
  await page.context().clearPermissions();
  await page.context().grantPermissions(permissions);
  await openAsGuest(page);
  await openPiece(page, 'Eights');
  await setTempo(page, TEMPO);
  if (isShort) await setLoop(page, 1, 1);
  await button(page, 'Record reel').click();
  return drummer;
}

const range = (values) => Math.max(...values) - Math.min(...values);

/** How many frames past its note the playhead is, if it stands at `x` as that note is heard. */
function framesOff(overlay, noteSeconds, x) {
  const distance = (frames) =>
    Math.abs(playheadXAt(overlay, noteSeconds + frames * FRAME_SECONDS) - x);
  const offsets = Array.from({ length: 41 }, (_, i) => (i - 20) / 2);
  return offsets.sort((a, b) => distance(a) - distance(b) || Math.abs(a) - Math.abs(b))[0];
}

test('acceptance 11: a saved reel holds the camera, the moving score and strokes in time', async ({
  page,
}) => {
  const drummer = await openReel(page, { isShort: false });
  const strokes = eighths(TEMPO, 8);
  await drummer.willPlay(strokes);
  await button(page, 'Record').click();
  await expect(page.getByRole('heading', { name: /^Score (9\d|100)%$/ })).toBeVisible({
    timeout: 90_000,
  });
  expect(await drummer.isMicrophoneOn()).toBe(false);
  const saving = page.waitForEvent('download');
  await button(page, 'Save to downloads').click();
  const download = await saving;
  expect(download.suggestedFilename()).toMatch(/^Tapoff-[\d-]+\.mp4$/);

  const overlay = overlayOf(buildTimeline(EIGHTS, setupOf(EIGHTS, { tempo: TEMPO })), 1, LOOK);
  const { clipTop, clipBottom } = playheadOf(overlay);
  const band = { top: clipTop + 4, bottom: clipBottom - 4 };
  const below = { top: clipBottom + 8, bottom: 1280 };
  const { width, height, frames, lastFrame } = await watchReel(page, await download.path(), {
    title: { color: 'white', top: 0, bottom: clipTop - 4 },
    notes: { color: 'black', ...band },
    playhead: { color: 'blue', ...band },
    // Chromium's fake camera shows a disc that sweeps round on green.
    camera: { color: 'green', ...below },
    sweep: { color: 'lime', ...below },
    result: { color: 'white', ...below },
  });

  expect([width, height]).toEqual([720, 1280]);
  expect(frames).toHaveLength(strokes.length);
  frames.forEach(({ title, notes, playhead, camera }, i) => {
    expect(title.count).toBeGreaterThan(1000);
    expect(notes.count).toBeGreaterThan(3000);
    expect(playhead.count).toBeGreaterThan(300);
    expect(camera.count).toBeGreaterThan(400_000);
    expect(Math.abs(framesOff(overlay, strokes[i], playhead.x))).toBeLessThanOrEqual(2);
  });
  expect(range(frames.map(({ notes }) => notes.y))).toBeGreaterThan(40);
  expect(range(frames.map(({ sweep }) => sweep.count))).toBeGreaterThan(20_000);
  expect(frames.at(-1).result.count).toBeLessThan(1000);
  expect(lastFrame.result.count).toBeGreaterThan(3000);

  await expect(page.getByText('Saved to your downloads.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Start')).toBeVisible();
});

test('a reel that failed to compose is tried again, and discarding it leaves no file', async ({
  page,
}) => {
  const drummer = await openReel(page);
  await page.evaluate(() => {
    const { configure } = VideoEncoder.prototype;
    VideoEncoder.prototype.configure = () => {
      VideoEncoder.prototype.configure = configure;
      throw new DOMException('Out of memory', 'QuotaExceededError');
    };
  });
  await drummer.willPlay(eighths(TEMPO, 1));
  await button(page, 'Record').click();
  await button(page, 'Try again').click();
  await expect(button(page, 'Save to downloads')).toBeVisible({ timeout: 60_000 });
  const url = await page.locator('video').getAttribute('src');
  const isHeld = () => page.evaluate((url) => fetch(url).then(Boolean, () => false), url);

  await button(page, 'Back').click();
  await button(page, 'Keep it').click();
  expect(await isHeld()).toBe(true);
  await button(page, 'Discard').click();
  await button(page, 'Discard reel').click();
  await expect(button(page, 'Record')).toBeEnabled();
  expect(await isHeld()).toBe(false);
});

test('with the camera denied, Reel mode says why, and opens once it is allowed', async ({
  page,
}) => {
  await openReel(page, { permissions: ['microphone'] });
  await expect(page.getByRole('heading', { name: 'Reel mode is unavailable' })).toBeVisible();
  await expect(page.getByText(/isn't allowed to use the camera/)).toBeVisible();
  await expect(button(page, 'Record')).toBeHidden();
  await page.context().grantPermissions(['camera']);
  await button(page, 'Try again').click();
  await expect(button(page, 'Record')).toBeEnabled();
});
