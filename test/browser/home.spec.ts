import { expect, test } from '@playwright/test';
import { openAsGuest } from './support/app';
import { makePiece, pieceRow } from './support/editing';
import {
  eighths,
  guestOnHeadphones,
  playAndStop,
  readResult,
  setTempo,
  tempoField,
} from './support/practice';

test('a new player on a small phone sees an exercise, and finds the rudiments', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openAsGuest(page);
  await expect(page.getByRole('img', { name: 'Level 0' })).toBeVisible();
  await expect(pieceRow(page, 'Eights')).toBeInViewport({ ratio: 1 });

  await pieceRow(page, 'Exercise book').click();
  await page.getByRole('radio', { name: 'Rudiments' }).click();
  await expect(pieceRow(page, 'Flam Accent')).toContainText('Start 60 · Goal 160 BPM');
  await pieceRow(page, 'Flam Accent').click();
  await expect(tempoField(page)).toHaveValue('60');
});

test('after a rep, Home shows the piece, its best tempo and the challenge that it advanced', async ({
  page,
}) => {
  const drummer = await guestOnHeadphones(page);
  await makePiece(page, 'Tap-off');
  await pieceRow(page, 'Tap-off').click();
  await setTempo(page, 200);
  await playAndStop(page, drummer, eighths(200, 1));
  const { scorePct, xp } = await readResult(page);

  await page.reload();
  await expect(page.getByText(`${xp} XP`, { exact: true })).toBeVisible();
  await expect(pieceRow(page, 'Tap-off')).toContainText(`Snare · ${scorePct}% at 200 BPM`);
  await expect(page.getByRole('img', { name: 'Best clean tempo 200' })).toBeVisible();
  await expect(page.getByText(/^1 of \d+$/)).toBeVisible();
});
