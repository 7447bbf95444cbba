import { expect } from '@playwright/test';
import {
  askForLink,
  newEmail,
  pasteLink,
  setUpProfile,
  signIn,
  signOut,
  signUp,
  syncFully,
} from './support/accounts';
import { button, giveAge, tab } from './support/app';
import { test } from './support/emulators';
import { storedRecords } from './support/records';

test('a player under 13 practices without an email, and without Firebase', async ({
  page,
  baseURL,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await page.goto('/');
  await giveAge(page, 'twelve');
  await expect(page.getByText('Enter your age in years.')).toBeVisible();
  await giveAge(page, 12);
  await expect(page.getByText('Accounts are for ages 13 and up.')).toBeVisible();
  await expect(page.getByLabel('Email')).toHaveCount(0);
  await button(page, 'Practice without an account').click();
  await expect(tab(page, 'Home')).toBeVisible();
  await page.reload();
  await expect(tab(page, 'Home')).toBeVisible();
  expect(requests.filter((url) => !url.includes(baseURL) || url.includes('/api-'))).toEqual([]);
});

test('the emailed link signs in its own tab and the one that asked', async ({ page, context }) => {
  await page.goto('/');
  await giveAge(page, 13);
  const { oobLink } = await askForLink(page, newEmail());
  const opened = await context.newPage();
  await opened.goto(oobLink);
  await button(opened, 'Start practicing').click();
  await expect(opened.getByText('Enter a name.')).toBeVisible();
  expect(opened.url()).not.toContain('oobCode');
  await setUpProfile(opened, { name: 'Tenor Test' });
  await expect(tab(opened, 'Home')).toBeVisible();
  await opened.close();

  await syncFully(page);
  await expect(page.getByText('Tenor Test', { exact: true })).toBeVisible();
});

test('sign-in can be cancelled, and gives the reason for a refusal', async ({ page }) => {
  const email = newEmail();
  await page.goto('/');
  await giveAge(page, 16);
  await page.getByLabel('Email').fill(email);

  await page.route('**/accounts:sendOobCode*', () => {});
  const stalled = page.waitForRequest('**/accounts:sendOobCode*');
  await button(page, 'Email me a link').click();
  await stalled;
  await button(page, 'Cancel').click();
  await expect(page.getByLabel('Email')).toHaveValue(email);

  await page.route('**/accounts:sendOobCode*', (route) => route.abort());
  await button(page, 'Email me a link').click();
  await expect(page.getByText("Can't reach the server.")).toBeVisible();

  await page.route('**/accounts:sendOobCode*', (route) => route.continue());
  const { oobCode } = await askForLink(page, email);
  await pasteLink(page, 'Sign in to Tapoff');
  await expect(page.getByText('Copy the whole link')).toBeVisible();
  await pasteLink(page, `${oobCode}x`);
  await expect(page.getByText('That link has expired')).toBeVisible();
  await pasteLink(page, ` ${oobCode} `);
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('a profile follows its account to another device', async ({ page, browser }) => {
  const email = await signUp(page, { drum: 'Tenors', state: 'Ohio' });
  await tab(page, 'Profile').click();
  await button(page, 'Tempo step: more').click();
  await button(page, 'Change name').click();
  await page.getByLabel('Display name').fill('  Jo <b>  ');
  await button(page, 'Save').click();
  await syncFully(page);

  const other = await browser.newPage();
  await other.goto('/');
  await signIn(other, email);
  await tab(other, 'Profile').click();
  await expect(other.getByText('Jo <b>', { exact: true })).toBeVisible();
  await expect(other.getByRole('radio', { name: 'Tenors' })).toBeChecked();
  await expect(other.getByLabel('Your state')).toHaveValue('OH');
  await expect(other.getByText('3', { exact: true })).toBeVisible();
  await signOut(other);
  await other.close();
});

test('deleting an account asks for a fresh sign-in when Firebase wants one', async ({ page }) => {
  const email = await signUp(page);
  // The emulator takes a sign-in of any age, so this is the real service's documented refusal.
  const stale = { status: 400, json: { error: { message: 'CREDENTIAL_TOO_OLD_LOGIN_AGAIN' } } };
  await page.route('**/accounts:delete*', (route) => route.fulfill(stale), { times: 1 });
  await tab(page, 'Profile').click();
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await pasteLink(page, (await askForLink(page, email)).oobLink);
  await button(page, 'Delete my account').click();

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  const keys = Object.keys(await storedRecords(page));
  expect(keys.filter((key) => !key.startsWith('device/'))).toEqual([]);
  await signIn(page, email);
  await expect(page.getByLabel('Display name')).toHaveValue('');
});
