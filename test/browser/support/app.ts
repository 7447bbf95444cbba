import { expect } from '@playwright/test';

export const tab = (page, name) => page.getByRole('tab', { name });

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Opens the app on the device alone, and waits for Home. */
export async function openAsGuest(page) {
  await page.goto('/');
  await expect(tab(page, 'Home')).toBeVisible();
}
