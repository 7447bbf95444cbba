import { expect, test } from '@playwright/test';
import { button, openAsGuest, tab } from './support/app';
import { makePiece, openNewPiece, pieceRow, saveAndLeave } from './support/editing';

test.beforeEach(({ page }) => openAsGuest(page));

test('acceptance 1: an empty Library offers Import and New piece', async ({ page }) => {
  await tab(page, 'Library').click();
  await expect(page.getByRole('heading', { name: 'No music yet' })).toBeVisible();
  await expect(button(page, 'Import')).toBeVisible();
  await expect(button(page, 'New piece')).toBeVisible();
});

test('acceptance 2: a new piece of four snare measures opens in Practice', async ({ page }) => {
  await makePiece(page, 'Lot lick', 4);
  await pieceRow(page, 'Lot lick').click();

  await expect(page.getByRole('heading', { name: 'Lot lick' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Snare|Tenors|Bass/ })).toHaveText(['Snare']);
  await expect(page.getByRole('radio', { name: 'Snare' })).toBeChecked();
  await expect(page.getByRole('button', { name: /^Measure \d+$/ })).toHaveCount(4);
});

test('the drum filter keeps the pieces that have a part for that drum', async ({ page }) => {
  await makePiece(page, 'Snare break');
  await openNewPiece(page);
  await button(page, 'Add bass part').click();
  await saveAndLeave(page);

  await page.getByRole('radio', { name: 'Bass' }).click();
  await expect(pieceRow(page, 'Untitled piece')).toContainText(/Snare, Bass\s+Private · Updated/);
  await expect(pieceRow(page, 'Snare break')).toBeHidden();

  await page.getByRole('radio', { name: 'Tenors' }).click();
  await button(page, 'Show all').click();
  await expect(pieceRow(page, 'Snare break')).toBeVisible();
});
