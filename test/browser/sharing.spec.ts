import { expect } from '@playwright/test';
import { signUp, syncFully } from './support/accounts';
import { button, openAsGuest, tab } from './support/app';
import { makePiece, openPieceOption, pieceRow, saveAndLeave } from './support/editing';
import { test } from './support/emulators';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function share(page, title, audience) {
  await openPieceOption(page, title, 'Share settings');
  await page.getByRole('radio', { name: audience }).click();
  if (audience === 'Public') await button(page, 'Make public').click();
  const standing = { Public: 'public', Private: 'private' }[audience] ?? 'shared with the line';
  await expect(page.getByText(`This piece is ${standing}.`)).toBeVisible();
  await button(page, 'Back').click();
}

async function search(page, title) {
  await tab(page, 'Browse').click();
  await page.getByLabel('Search by title').fill(title);
}

test.describe('two players', () => {
  let [leader, member] = [];

  test.beforeAll(async ({ browser }) => {
    [leader, member] = [await browser.newPage(), await browser.newPage()];
    await Promise.all([
      signUp(leader, { name: 'Snare Test' }),
      signUp(member, { name: 'Tenors Test', drum: 'Tenors' }),
    ]);
  });

  test.afterAll(() => Promise.all([leader.close(), member.close()]));

  test('acceptance 8: a public piece is found and copied, and editing the copy leaves the original', async () => {
    await makePiece(leader, 'Double Beat');
    await share(leader, 'Double Beat', 'Public');

    await search(member, 'dOUBLE b');
    await member.getByRole('radio', { name: 'Bass' }).click();
    await expect(heading(member, 'No match')).toBeVisible();
    await member.getByRole('radio', { name: 'Snare' }).click();
    await pieceRow(member, 'Double Beat').click();
    await button(member, 'Measure 1').click();
    await expect(button(member, 'Stop')).toBeVisible();
    await expect(button(member, 'Play')).toBeVisible();
    await button(member, 'Add to library').click();
    await expect(button(member, 'Practice')).toBeVisible();
    await button(member, 'Back').click();

    await openPieceOption(member, 'Double Beat', 'Edit');
    await button(member, 'Add measure').click();
    await member.getByRole('textbox', { name: 'Title' }).fill('Double Beat, longer');
    await saveAndLeave(member);
    await syncFully(member);

    await search(leader, 'double');
    await expect(pieceRow(leader, 'Double Beat')).toBeVisible();
    await expect(pieceRow(leader, 'Double Beat, longer')).toBeHidden();
    await pieceRow(leader, 'Double Beat').click();
    await expect(leader.getByText('1 measure ·')).toBeVisible();
    await button(leader, 'Back').click();
  });

  test('acceptance 9: a line sees a piece until it goes private, and a member until removed', async () => {
    await tab(leader, 'Lines').click();
    await button(leader, 'Create a line').click();
    await leader.getByLabel('Line name').fill('Varsity');
    await button(leader, 'Create').click();
    const code = await leader.getByText(/^[A-Z\d]{6}$/).textContent();
    await button(leader, 'Back').click();

    await tab(member, 'Lines').click();
    await button(member, 'Join a line').click();
    await member.getByLabel('Join code').fill('000000');
    await button(member, 'Join').click();
    await expect(member.getByText(/^No line has this code.*leader\.$/)).toBeVisible();
    await member.getByLabel('Join code').fill(` ${code.toLowerCase()} `);
    await button(member, 'Join').click();
    await expect(member.getByText('Nothing shared yet')).toBeVisible();

    await makePiece(leader, 'Opener');
    await share(leader, 'Opener', 'Varsity');
    await button(member, 'Refresh').click();
    await expect(pieceRow(member, 'Opener')).toContainText('Shared by Snare Test');

    await share(leader, 'Opener', 'Private');
    await button(member, 'Refresh').click();
    await expect(member.getByText('Nothing shared yet')).toBeVisible();
    await expect(pieceRow(member, 'Opener')).toBeHidden();

    await tab(leader, 'Lines').click();
    await button(leader, 'Varsity 2 members').click();
    await button(leader, 'Remove Tenors Test').click();
    await button(leader, 'Remove').click();
    await expect(leader.getByText(code)).toBeHidden();
    await button(leader, 'Back').click();
    await button(member, 'Refresh').click();
    await button(member, 'See your lines').click();
    await expect(heading(member, 'No line yet')).toBeVisible();
  });

  test('a piece can be reported, and its author blocked and unblocked', async () => {
    await makePiece(leader, 'Noise');
    await share(leader, 'Noise', 'Public');
    await search(member, 'noise');
    await pieceRow(member, 'Noise').click();
    await button(member, 'Report or block').click();
    await button(member, 'Spam, or not music').click();
    await expect(member.getByText('Reported.')).toBeVisible();

    await button(member, 'Report or block').click();
    await button(member, 'Block its author').click();
    await expect(heading(member, 'No match')).toBeVisible();
    await button(member, 'Blocked authors').click();
    await button(member, 'Unblock').click();
    await expect(member.getByText("You haven't blocked anyone.")).toBeVisible();
    await button(member, 'Close').click();
    await expect(pieceRow(member, 'Noise')).toBeVisible();
  });

  test('with no connection, Browse, Lines and Leaderboard say so and can retry', async () => {
    const server = /\/v1\/projects\//;
    await tab(member, 'Home').click();
    await member.route(server, (route) => route.abort());
    for (const name of ['Browse', 'Lines']) {
      await tab(member, name).click();
      await expect(heading(member, 'Offline')).toBeVisible();
    }
    await tab(member, 'Home').click();
    await member.getByRole('button', { name: 'Leaderboard' }).click();
    await expect(heading(member, 'Offline')).toBeVisible();

    await member.unroute(server);
    await button(member, 'Retry').click();
    await expect(member.getByRole('alert').filter({ hasText: 'Texas' })).toBeVisible();
  });
});

test('a guest is led from Lines to sign-in', async ({ page }) => {
  await openAsGuest(page);
  await tab(page, 'Lines').click();
  await button(page, 'Sign in').click();
  await expect(button(page, 'Email me a link')).toBeVisible();
});
