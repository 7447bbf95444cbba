import { expect, test } from '@playwright/test';
import { showFile } from '@/dev/bench/import/showFile';
import { button, openAsGuest, tab } from './support/app';
import {
  makePiece,
  openNewPiece,
  openPieceOption,
  pieceRow,
  saveAndLeave,
  slots,
  tapOut,
  toggle,
} from './support/editing';
import { importPiece } from './support/importing';
import { storedRecords } from './support/records';

const slotNames = (page) => slots(page).evaluateAll((all) => all.map((slot) => slot.ariaLabel));
const titleField = (page) => page.getByRole('textbox', { name: 'Title' });

test.beforeEach(({ page }) => openAsGuest(page));

test('what is written on a slot is still there after a restart', async ({ page }) => {
  await openNewPiece(page);
  await button(page, 'Add tenors part').click();
  await toggle(page, 'Triplet').click();
  await tapOut(page, 'R');
  for (const key of ['Accent', 'Shot', 'Flam', 'Drum 3']) await toggle(page, key).click();
  await button(page, 'Dynamic').click();
  await toggle(page, 'ff').click();
  await tapOut(page, 'L');
  await toggle(page, 'Diddle').click();
  await slots(page).last().click();
  for (const key of ['Eighth', 'Dot', 'Buzz', 'Drum 5']) await toggle(page, key).click();
  await saveAndLeave(page);

  await page.reload();
  await openPieceOption(page, 'Untitled piece', 'Edit');
  await page.getByRole('radio', { name: 'Tenors' }).click();
  await expect
    .poll(() => slotNames(page))
    .toEqual([
      '1: tuplet eighth, right, accent, shot, flam, drum 3, ff',
      'la: tuplet eighth, left, diddle, drum 3',
      'li: rest',
      '2: rest',
      '3: rest',
      '4: dotted eighth, buzz, drum 5',
      'a: rest',
    ]);
});

test('a shorter measure asks before it drops notes, and Undo brings them back', async ({
  page,
}) => {
  await openNewPiece(page);
  await tapOut(page, 'RLRL');
  for (const [answer, slotsLeft] of [
    ['Cancel', 4],
    ['Remove', 3],
  ]) {
    await button(page, 'Measure options').click();
    await button(page, 'Time signature: less').click();
    await button(page, 'Change to 3/4').click();
    await expect(page.getByRole('heading', { name: 'Remove 1 note?' })).toBeVisible();
    await button(page, answer).click();
    await expect(slots(page)).toHaveCount(slotsLeft);
  }
  await button(page, 'Undo').click();
  await expect(slots(page).last()).toHaveAccessibleName('4: quarter, left');
});

test('unsaved work is not dropped without asking', async ({ page }) => {
  await openNewPiece(page);
  await tapOut(page, 'R');

  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(slots(page).first()).toHaveAccessibleName('1: quarter, right');

  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await expect(page.getByText('No music yet')).toBeVisible();
});

test('a title or tempo that is not valid is explained, and not saved', async ({ page }) => {
  await openNewPiece(page);
  const tempoField = page.getByRole('textbox', { name: 'Written tempo' });
  await titleField(page).fill('  ');
  await tempoField.fill('abc');
  await expect(page.getByRole('alert')).toHaveText([
    'Give the piece a title.',
    'Enter a tempo from 30 to 240.',
  ]);
  await tempoField.fill('999');
  await titleField(page).fill('x'.repeat(81));
  await expect(tempoField).toHaveValue('240');
  await button(page, 'Save').click();
  await expect(page.getByText('A title can have up to 80 characters.')).toHaveCount(2);
  await expect(button(page, 'Delete piece')).toBeHidden();
});

test('a piece that changed in another tab is kept beside the one being saved', async ({
  page,
  context,
}) => {
  await makePiece(page, 'Opener');
  await openPieceOption(page, 'Opener', 'Edit');
  await titleField(page).fill('Opener, mine');

  const other = await context.newPage();
  await other.goto('/');
  await openPieceOption(other, 'Opener', 'Edit');
  await titleField(other).fill('Opener, theirs');
  await saveAndLeave(other);
  await expect(page.getByText('Opener, theirs')).toBeAttached();

  await saveAndLeave(page);
  await expect(pieceRow(page, 'Opener, mine')).toBeVisible();
  await expect(pieceRow(page, 'Opener, theirs')).toBeVisible();
});

test('an imported piece is saved unchanged, and Practice is one tap away', async ({ page }) => {
  await importPiece(page, showFile(2));
  const imported = await storedRecords(page);
  await slots(page).last().click();
  await button(page, 'Saved').click();
  expect(await storedRecords(page)).toEqual(imported);

  await button(page, 'Add measure').click();
  await button(page, 'Practice').click();
  await expect(button(page, 'Measure 1a')).toBeVisible();
});

test('Delete piece asks once, and empties the Library', async ({ page }) => {
  await makePiece(page, 'Closer');
  await openPieceOption(page, 'Closer', 'Edit');
  await toggle(page, 'Accent').click();
  await button(page, 'Delete piece').click();
  await button(page, 'Delete').click();
  await expect(tab(page, 'Library')).toBeVisible();
  await expect(page.getByText('No music yet')).toBeVisible();
});
