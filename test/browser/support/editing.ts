import { expect } from '@playwright/test';
import { button, tab } from './app';

/** A keypad key that is on or off for the chosen slot. */
export const toggle = (page, name) => page.getByRole('checkbox', { name, exact: true });

export const slots = (page) => page.getByRole('radiogroup', { name: 'Slots' }).getByRole('radio');

/** The row of a piece or an exercise, in any list. */
export const pieceRow = (page, title) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

/** Taps out a sticking such as "RLRR". */
export async function tapOut(page, sticking) {
  for (const hand of sticking)
    await button(page, hand === 'R' ? 'Right hand' : 'Left hand').click();
}

export async function openNewPiece(page) {
  await tab(page, 'Library').click();
  await button(page, 'New piece').click();
}

/** From a tab, opens "Edit", "Share settings" or "Replace from file" for a piece. */
export async function openPieceOption(page, title, option) {
  await tab(page, 'Library').click();
  await button(page, `Options for ${title}`).click();
  await button(page, option).click();
}

export async function saveAndLeave(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Saved')).toBeVisible();
  await button(page, 'Back').click();
}

/** From a tab, writes measures of eighths for the player's own drum, and ends in the Library. */
export async function makePiece(page, title, measures = 1) {
  await openNewPiece(page);
  await toggle(page, 'Eighth').click();
  for (let measure = 1; measure <= measures; measure++) {
    if (measure > 1) await button(page, 'Add measure').click();
    await tapOut(page, 'RL');
    await button(page, 'Fill').click();
  }
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await saveAndLeave(page);
  await expect(pieceRow(page, title)).toBeVisible();
}
