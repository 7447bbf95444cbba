import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { TEST_SUITE } from '../../emulators/settings';
import { type SignInLink, signInLinks } from '../../emulators/signInLinks';
import { button, giveAge, tab } from './app';

export const newEmail = (): string => `${randomUUID().slice(0, 8)}@example.com`;

/** From the sign-in choices, asks for a link and returns what the email would hold. */
export async function askForLink(page: Page, email: string): Promise<SignInLink> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await button(page, 'Email me a link').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  return (await signInLinks(TEST_SUITE)).findLast((link) => link.email === email)!;
}

export async function pasteLink(page: Page, text: string): Promise<void> {
  await page.getByLabel('Link or code').fill(text);
  await button(page, 'Finish signing in').click();
}

/** From the app's first screen. */
export async function signIn(page: Page, email: string): Promise<void> {
  await giveAge(page, 16);
  await pasteLink(page, (await askForLink(page, email)).oobLink);
}

export async function setUpProfile(
  page: Page,
  { name = 'Test Player', drum = 'Snare', state = 'Texas' } = {},
): Promise<void> {
  await page.getByLabel('Display name').fill(name);
  await page.getByRole('radio', { name: drum }).click();
  await page.getByLabel('Your state').selectOption({ label: state });
  await button(page, 'Start practicing').click();
}

/** Makes an account through the real screens, waits for Home, and returns its email. */
export async function signUp(page: Page, profile = {}): Promise<string> {
  const email = newEmail();
  await page.goto('/');
  await signIn(page, email);
  await setUpProfile(page, profile);
  await syncFully(page);
  await tab(page, 'Home').click();
  return email;
}

/** Opens Profile, and waits until device and server agree. */
export async function syncFully(page: Page): Promise<void> {
  await tab(page, 'Profile').click();
  await button(page, 'Sync now').click();
  await expect(page.getByText('Up to date')).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await button(page, 'Yes, sign out').click();
  await expect(page.getByLabel('Your age')).toBeVisible();
}
