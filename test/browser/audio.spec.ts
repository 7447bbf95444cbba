import { expect, test } from '@playwright/test';
import { TAP_ALONG_BEATS, TAP_ALONG_TEMPO } from '@/core/listening/tapAlong';
import { button, openAsGuest, tab } from './support/app';
import { calibrateHeadphones, openCalibration, simulateDrummer } from './support/drummer';
import {
  atBeats,
  eighths,
  openPiece,
  playAndStop,
  playShortRep,
  scoreHeading,
  setLoop,
  setTempo,
} from './support/practice';

const CLICKS = atBeats(TAP_ALONG_TEMPO, [...Array(TAP_ALONG_BEATS).keys()]);
const STRAY_TAP = CLICKS[5] + 0.3;

async function openOneMeasure(page) {
  await openPiece(page, 'Eights');
  await setTempo(page, 200);
  await setLoop(page, 1, 1);
}

for (const delayMs of [20, 150, 300]) {
  test(`a delay of ${delayMs} ms is calibrated to within 3 ms, and a clean rep then scores`, async ({
    page,
  }) => {
    const drummer = await simulateDrummer(page, { delayMs });
    await openAsGuest(page);
    await openCalibration(page);
    await drummer.willPlay([...CLICKS, STRAY_TAP]);
    await button(page, 'Start the test').click();
    await drummer.waitUntil(CLICKS.at(-1));
    const outcome = await page.getByText(/^Wired headphones calibrated/).textContent();
    expect(Math.abs(Number(outcome.match(/\d+/)[0]) - delayMs)).toBeLessThanOrEqual(3);

    await button(page, 'Done').click();
    await page.reload();
    await tab(page, 'Home').click();
    expect((await playShortRep(page, drummer)).scorePct).toBeGreaterThanOrEqual(95);
  });
}

test('the speaker needs no set-up, and a silent player on it earns nothing', async ({ page }) => {
  const drummer = await simulateDrummer(page, { route: 'speaker', delayMs: 130 });
  await openAsGuest(page);
  expect((await playShortRep(page, drummer)).scorePct).toBeGreaterThanOrEqual(95);
  await expect.poll(drummer.isMicrophoneOn).toBe(false);

  await openPiece(page, 'Eights');
  await expect(page.getByText(/^No headphones/)).toBeVisible();
  await button(page, 'Start').click();
  await drummer.waitUntil(4, 1);
  await button(page, 'Stop').click();
  await expect(page.getByText(/^No strokes heard, so no XP/)).toBeVisible();
  await expect(scoreHeading(page)).toBeHidden();
});

test('headphones are asked about once, and lead to Calibration before any score', async ({
  page,
}) => {
  await simulateDrummer(page);
  await openAsGuest(page);
  await openOneMeasure(page);
  await button(page, 'Start').click();
  await button(page, 'Bluetooth headphones').click();
  await expect(page.getByRole('radio', { name: 'Bluetooth' })).toBeChecked();

  await button(page, 'Back').click();
  await button(page, 'Start').click();
  await expect(page.getByText('Not calibrated yet')).toBeVisible();
});

test('a steady offset on Bluetooth prompts a recheck', async ({ page }) => {
  const drummer = await simulateDrummer(page, { delayMs: 180 });
  await openAsGuest(page);
  await calibrateHeadphones(page, drummer, 'Bluetooth');
  await drummer.set({ delayMs: 220 });
  await openOneMeasure(page);
  await playAndStop(page, drummer, eighths(200, 1));
  await button(page, 'Recheck').click();
  await expect(page.getByText('180 ms')).toBeVisible();
});

test('a lost microphone ends the rep with its reason, and the next Start works', async ({
  page,
}) => {
  const drummer = await simulateDrummer(page, { route: 'speaker' });
  await openAsGuest(page);
  await openOneMeasure(page);
  await drummer.willPlay(eighths(200, 8));
  await button(page, 'Start').click();
  await drummer.waitUntil(3);
  await drummer.unplugMicrophone();
  await expect(page.getByRole('alert').filter({ hasText: /microphone/i })).toBeVisible();
  await expect(scoreHeading(page)).toBeVisible();

  await button(page, 'Again').click();
  await drummer.waitUntil(1, 1);
  expect(await drummer.isMicrophoneOn()).toBe(true);
});
