import { expect, test } from '@playwright/test';
import { button } from './support/app';
import {
  atBeats,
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

const tempoOf = (sounds) => Math.round(60 / sounds.filter(({ isClick }) => isClick)[1].seconds);

test('ladder: climbs three steps with no touch, and holds on a dirty rep', async ({ page }) => {
  const drummer = await guestOnHeadphones(page);
  await openPiece(page, 'Eights');
  await setTempo(page, 234);
  await setLoop(page, 1, 1);
  await inOptions(page, async () => {
    await radio(page, 'Tempo ladder').click();
    await button(page, 'Passes in a set: less').click();
  });
  const clean = (tempo) => eighths(tempo, 1);
  await drummer.willPlay(clean(234), clean(236).slice(2), clean(236), clean(238), clean(240));

  await button(page, 'Start').click();
  for (const next of ['Up to 236', 'Hold at 236', 'Up to 238', 'Up to 240', 'top of the ladder']) {
    await expect(page.getByText(next)).toBeVisible();
    if (next.startsWith('Hold'))
      await expect(page.getByText('A clean rep scores 90%')).toBeVisible();
  }
  expect((await drummer.heard()).map(tempoOf)).toEqual([234, 236, 236, 238, 240]);

  await button(page, 'Back').click();
  await expect(tempoField(page)).toHaveValue('240');
  await button(page, 'Back').click();
  await expect(page.getByText(`${25 + 22 + 25 + 25 + 26} XP`, { exact: true })).toBeVisible();
});

test('bass split: one drum is scored, and the rest plays around it', async ({ page }) => {
  const drummer = await guestOnHeadphones(page);
  await page.getByRole('button', { name: 'Exercise book' }).click();
  await openPiece(page, 'Bass Ones');
  await radio(page, 'Bass').click();
  await radio(page, '2').click();
  await setTempo(page, 200);
  await setLoop(page, 1, 2);

  const secondDrum = atBeats(200, [1, 7]).map((seconds) => ({ seconds, sound: 'bass2' }));
  await playAndStop(page, drummer, secondDrum);
  expect(await readResult(page)).toMatchObject({ scorePct: 100, hits: 2, missed: 0, extra: 0 });
  const [sounds] = await drummer.heard();
  const split = sounds.map(({ sample }) => sample).filter((sample) => sample.startsWith('bass'));
  // A line of five takes every other one of the ten recorded drums.
  expect(split.slice(0, 8)).toEqual([1, 2, 3, 4, 5, 4, 3, 2].map((drum) => `bass${2 * drum}`));

  await button(page, 'Back').click();
  await expect(radio(page, '2')).toBeChecked();
  await radio(page, '3').click();
  await button(page, 'History').click();
  await expect(page.getByText('No reps yet')).toBeVisible();
});

test('weak spot: loops the dirty measure at a slower tempo', async ({ page }) => {
  const drummer = await guestOnHeadphones(page);
  await openPiece(page, 'Eights');
  await setTempo(page, 200);
  await setLoop(page, 1, 4);
  const rushesThree = eighths(200, 4).map((seconds, i) => seconds - (i >> 3 === 2 ? 0.05 : 0));
  await playAndStop(page, drummer, rushesThree);
  expect(await readResult(page)).toMatchObject({ hits: 24, early: 8 });
  await expect(page.getByText(/You rush measure 3/)).toBeVisible();

  await drummer.willPlay(eighths(170, 1));
  await button(page, 'Loop the weak spot').click();
  // Nobody taps Stop: the rep ends because the drummer does.
  await expect(page.getByText('1 pass of measure 3 at 170')).toBeVisible();
  expect(await readResult(page)).toMatchObject({ scorePct: 100, hits: 8 });
});
