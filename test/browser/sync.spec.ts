import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { collections } from '@/core/cloud/paths';
import { rankStates } from '@/core/cloud/stateTotals';
import { weekStartOf } from '@/core/progress/weeks';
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
import { button, openAsGuest, tab } from './support/app';
import { simulateDrummer } from './support/drummer';
import { makePiece, pieceRow } from './support/editing';
import { test } from './support/emulators';
import { playShortRep } from './support/practice';
import { storedRecords } from './support/records';

const DAY_MS = 24 * 60 * 60 * 1000;
const COLD_FUNCTION = { timeout: 60_000 };

const xpOnHome = (page, xp) => page.getByText(`${xp} XP`, { exact: true });

async function storedReps(page) {
  return Object.entries(await storedRecords(page))
    .filter(([key]) => /history\/.+\/\d+$/.test(key))
    .flatMap(([, reps]) => reps);
}

async function weeklyXp(state, { playedAt }) {
  const firestore = getFirestore(initializeApp());
  const shards = await firestore.collection(collections.stateWeekly(weekStartOf(playedAt))).get();
  const standings = rankStates(shards.docs.map((shard) => shard.data()));
  return standings.find((standing) => standing.state === state)?.xp ?? 0;
}

test('acceptance 10: a rep played offline is saved unsynced, then syncs and raises the state', async ({
  page,
  context,
}) => {
  const drummer = await simulateDrummer(page, { route: 'speaker' });
  await signUp(page, { state: 'Vermont' });
  const online = await playShortRep(page, drummer);
  await expect.poll(() => storedReps(page)).toMatchObject([{ synced: true }]);

  await context.setOffline(true);
  const { xp } = await playShortRep(page, drummer);
  await expect(xpOnHome(page, online.xp + xp)).toBeVisible();
  const [first, rep] = await storedReps(page);
  expect(rep).toMatchObject({ xp, synced: false });
  await expect.poll(() => weeklyXp('VT', rep), COLD_FUNCTION).toBe(online.xp);
  await tab(page, 'Profile').click();
  await expect(page.getByText('1 rep not sent yet')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => storedReps(page), COLD_FUNCTION)
    .toEqual([first, { ...rep, synced: true }]);
  await expect.poll(() => weeklyXp('VT', rep), COLD_FUNCTION).toBe(online.xp + xp);
});

test("acceptance 12: an account that took a guest's rep loses nothing after a day idle", async ({
  page,
}) => {
  const drummer = await simulateDrummer(page, { route: 'speaker' });
  await openAsGuest(page);
  const { xp } = await playShortRep(page, drummer);
  await tab(page, 'Profile').click();
  await button(page, 'Sign in').click();
  await pasteLink(page, (await askForLink(page, newEmail())).oobLink);
  await setUpProfile(page, { state: 'Wyoming' });
  await button(page, 'Move them to my account').click();
  await expect(xpOnHome(page, xp)).toBeVisible();
  const [rep] = await storedReps(page);
  await expect.poll(() => weeklyXp('WY', rep), COLD_FUNCTION).toBe(xp);

  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await page.reload();
  await syncFully(page);
  await tab(page, 'Home').click();
  await expect(xpOnHome(page, xp)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Level 0' })).toBeVisible();
  await expect(page.getByText(/streak|missed|in a row/i)).toHaveCount(0);
});

test('signing out keeps unsent work, hidden from others, and sends it at the next sign-in', async ({
  page,
  context,
}) => {
  const email = await signUp(page);
  await context.setOffline(true);
  await makePiece(page, 'Secret lick');
  await signOut(page);
  await context.setOffline(false);

  await signUp(page);
  await tab(page, 'Library').click();
  await expect(page.getByText('No music yet')).toBeVisible();
  await signOut(page);

  await signIn(page, email);
  await syncFully(page);
  await tab(page, 'Library').click();
  await expect(page.getByText('Secret lick')).toBeVisible();
});

test("two tabs keep each other's pieces, and the export holds both", async ({ page, context }) => {
  await openAsGuest(page);
  const second = await context.newPage();
  await second.goto('/');
  await Promise.all([makePiece(page, 'First'), makePiece(second, 'Second')]);
  await expect(pieceRow(page, 'Second')).toBeVisible();
  await expect(pieceRow(second, 'First')).toBeVisible();

  await tab(page, 'Profile').click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();
  const { pieces } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(pieces.map(({ title }) => title).sort()).toEqual(['First', 'Second']);
  expect(pieces[0].parts[0].measures).not.toHaveLength(0);
});
