import { expect, test } from '@playwright/test';
import { button, openAsGuest, tab } from './support/app';
import { openNewPiece, pieceRow, tapOut } from './support/editing';

test('each tab opens its screen, and hides the others', async ({ page }) => {
  await openAsGuest(page);
  for (const name of ['Library', 'Browse', 'Lines', 'Profile']) {
    await tab(page, name).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await expect(page.getByText('Warm up')).toBeHidden();
});

test("the browser's Back goes back a screen, and asks before losing edits", async ({ page }) => {
  await openAsGuest(page);
  await openNewPiece(page);
  await tapOut(page, 'R');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Saved')).toBeVisible();

  await page.goBack();
  await expect(pieceRow(page, 'Untitled piece')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Sticks out' })).toBeVisible();
});
