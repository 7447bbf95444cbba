import { expect, test } from '@playwright/test';
import { openAsGuest, tab } from './support/app';

test('each tab opens its screen', async ({ page }) => {
  await openAsGuest(page);
  for (const name of ['Library', 'Browse', 'Lines', 'Profile']) {
    await tab(page, name).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});
