import { expect, test } from '@playwright/test';
import { button, openAsGuest } from './support/app';
import { simulateDrummer } from './support/drummer';
import {
  eighths,
  guestOnHeadphones,
  inOptions,
  openPiece,
  playAndStop,
  radio,
  readResult,
  setLoop,
  setTempo,
  tempoField,
} from './support/practice';

async function openEights(page, settings = { route: 'speaker' }) {
  const drummer = await simulateDrummer(page, settings);
  await openAsGuest(page);
  await openPiece(page, 'Eights');
  return drummer;
}

async function dragHandle(page, name, toMeasure) {
  const handle = page.getByRole('slider', { name });
  const measure = async () => Number(await handle.getAttribute('aria-valuenow'));
  const { x, y } = await handle.boundingBox();
  const direction = Math.sign(toMeasure - (await measure()));
  await page.mouse.move(x + 22, y + 22);
  await page.mouse.down();
  for (let moved = 8; (await measure()) !== toMeasure && moved < 300; moved += 8) {
    await page.mouse.move(x + 22 + direction * moved, y + 22);
  }
  await page.mouse.up();
}

test('acceptance 3: three taps on + raise 100 to 106, and playback follows', async ({ page }) => {
  const drummer = await openEights(page);
  await expect(tempoField(page)).toHaveValue('100');
  for (let tap = 0; tap < 3; tap++) await button(page, 'Tempo up').click();
  await expect(tempoField(page)).toHaveValue('106');

  await button(page, 'Start').click();
  await drummer.waitUntil(3.5);
  const [sounds] = await drummer.heard();
  const clicks = sounds.filter(({ isClick }) => isClick);
  expect(clicks.length).toBeGreaterThanOrEqual(7);
  clicks.forEach(({ seconds }, beat) => expect(seconds).toBeCloseTo((beat * 60) / 106, 4));
});

test('acceptance 4: looping 3–4, the playhead returns from the end of 4 to the start of 3', async ({
  page,
}) => {
  await openEights(page);
  await setTempo(page, 200);
  await dragHandle(page, 'Loop start', 3);
  await dragHandle(page, 'Loop end', 4);
  await expect(page.getByText('Looping measures 3–4')).toBeVisible();

  await button(page, 'Start').click();
  const trail = await page.getByRole('img', { name: 'Playhead' }).evaluate(async (playhead) => {
    const trail = [];
    while (trail.at(-1)?.where !== 'Pass 2 · Measure 4') {
      await new Promise(requestAnimationFrame);
      const { x, y } = playhead.getBoundingClientRect();
      const [where] = document.body.innerText.match(/Pass \d+ · Measure \d+/);
      trail.push({ where, along: x + innerWidth * y });
    }
    return trail;
  });
  expect([...new Set(trail.map(({ where }) => where))]).toEqual([
    'Pass 1 · Measure 3',
    'Pass 1 · Measure 4',
    'Pass 2 · Measure 3',
    'Pass 2 · Measure 4',
  ]);
  const places = trail.map(({ along }) => along - trail[0].along);
  const returns = places.filter((place, i) => place < places[i - 1] - 100);
  expect(returns).toHaveLength(1);
  expect(returns[0]).toBeLessThan(100);
});

test('acceptance 5: in time scores, late reads as late, and silence earns nothing', async ({
  page,
}) => {
  const drummer = await guestOnHeadphones(page);
  await openPiece(page, 'Eights');
  await setTempo(page, 180);
  await setLoop(page, 1, 2);

  await playAndStop(page, drummer, eighths(180, 2));
  const inTime = {
    scorePct: 100,
    xp: 10 + 10 + 4,
    hits: 16,
    early: 0,
    late: 0,
    missed: 0,
    extra: 0,
  };
  expect(await readResult(page)).toEqual(inTime);

  await button(page, 'Back').click();
  await playAndStop(
    page,
    drummer,
    eighths(180, 2).map((seconds) => seconds + 0.06),
  );
  expect(await readResult(page)).toMatchObject({ xp: 10 + 6 + 4, hits: 0, late: 16 });

  await button(page, 'Again').click();
  await expect(page.getByText('No strokes heard, so no XP')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('44 XP', { exact: true })).toBeVisible();
  await expect.poll(drummer.isMicrophoneOn).toBe(false);
});

test('acceptance 6: with the microphone denied, practice plays and earns no XP', async ({
  page,
}) => {
  const drummer = await openEights(page, { microphone: 'denied' });
  await setTempo(page, 240);
  await setLoop(page, 1, 1);
  await playAndStop(page, drummer, eighths(240, 1));
  await expect(page.getByText('Scoring off — allow microphone')).toBeVisible();
  const [sounds] = await drummer.heard();
  expect(sounds.filter(({ seconds, isClick }) => seconds >= 1 && !isClick)).not.toEqual([]);
  await button(page, 'Back').click();
  await expect(page.getByText('0 XP', { exact: true })).toBeVisible();
});

test('acceptance 7: Click only plays clicks and no part', async ({ page }) => {
  const drummer = await openEights(page);
  await setTempo(page, 240);
  for (const [take, backing] of ['Full line', 'Click only'].entries()) {
    await inOptions(page, () => radio(page, backing).click());
    await button(page, 'Start').click();
    await drummer.waitUntil(2, take);
    await button(page, 'Stop').click();
  }
  const kinds = (await drummer.heard()).map((sounds) =>
    [...new Set(sounds.map(({ sample }) => sample.match(/^[a-z]+/)[0]))].sort(),
  );
  expect(kinds[0]).toEqual(expect.arrayContaining(['bass', 'click', 'snare', 'tenor']));
  expect(kinds[1]).toEqual(['click']);
});

test('a bad tempo is refused or capped, and the piece remembers its setup', async ({ page }) => {
  await openEights(page);
  await setTempo(page, 'abc');
  await expect(page.getByText('Type a number from 30 to 240.')).toBeVisible();
  await expect(tempoField(page)).toHaveValue('100');
  await setTempo(page, 999);
  await expect(tempoField(page)).toHaveValue('240');
  await setLoop(page, 3, 2);
  await radio(page, 'Tenors').click();
  await button(page, 'Back').click();

  await page.reload();
  await openPiece(page, 'Eights');
  await expect(tempoField(page)).toHaveValue('240');
  await expect(page.getByText('Looping measures 2–3')).toBeVisible();
  await expect(radio(page, 'Tenors')).toBeChecked();
});

test('space starts and stops, and the arrows change the tempo', async ({ page }) => {
  const drummer = await openEights(page);
  await button(page, 'Tempo up').click();
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Space');
  await expect(page.getByRole('timer', { name: 'Count-in' })).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await drummer.waitUntil(0.7, 1);
  await page.keyboard.press('Space');
  await expect(tempoField(page)).toHaveValue('106');
  const [, restarted] = await drummer.heard();
  expect(restarted.filter(({ isClick }) => isClick)[1].seconds).toBeCloseTo(60 / 106, 4);
});
