import { expect } from '@playwright/test';

export const tab = (page, name) => page.getByRole('tab', { name });

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export async function giveAge(page, age) {
  await page.getByLabel('Your age').fill(String(age));
  await button(page, 'Continue').click();
}

/** Opens the app on the device alone, and waits for Home. */
export async function openAsGuest(page) {
  await page.goto('/');
  await giveAge(page, 16);
  await button(page, 'Practice without an account').click();
  await expect(tab(page, 'Home')).toBeVisible();
}
