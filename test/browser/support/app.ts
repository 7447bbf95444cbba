import { expect, type Locator, type Page } from '@playwright/test';

export const tab = (page: Page, name: string): Locator => page.getByRole('tab', { name });

export const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });

export async function giveAge(page: Page, age: number): Promise<void> {
  await page.getByLabel('Your age').fill(String(age));
  await button(page, 'Continue').click();
}

/** Opens the app on the device alone, and waits for Home. */
export async function openAsGuest(page: Page): Promise<void> {
  await page.goto('/');
  await giveAge(page, 16);
  await button(page, 'Practice without an account').click();
  await expect(tab(page, 'Home')).toBeVisible();
}
