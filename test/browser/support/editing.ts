import { expect, type Locator, type Page } from '@playwright/test';
import { button, tab } from './app';

/** A keypad key that is on or off for the chosen slot. */
export const toggle = (page: Page, name: string): Locator =>
  page.getByRole('checkbox', { name, exact: true });

export const slots = (page: Page): Locator =>
  page.getByRole('radiogroup', { name: 'Slots' }).getByRole('radio');

/** The row of a piece or an exercise, in any list. */
export const pieceRow = (page: Page, title: string): Locator =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

/** Taps out a sticking such as "RLRR". */
export async function tapOut(page: Page, sticking: string): Promise<void> {
  for (const hand of sticking)
    await button(page, hand === 'R' ? 'Right hand' : 'Left hand').click();
}

export async function openNewPiece(page: Page): Promise<void> {
  await tab(page, 'Library').click();
  await button(page, 'New piece').click();
}

/** From a tab, opens "Edit", "Share settings" or "Replace from file" for a piece. */
export async function openPieceOption(page: Page, title: string, option: string): Promise<void> {
  await tab(page, 'Library').click();
  await button(page, `Options for ${title}`).click();
  await button(page, option).click();
}

export async function saveAndLeave(page: Page): Promise<void> {
  await button(page, 'Save').click();
  await expect(button(page, 'Saved')).toBeVisible();
  await button(page, 'Back').click();
}

/** From a tab, writes measures of eighths for the player's own drum, and ends in the Library. */
export async function makePiece(page: Page, title: string, measures = 1): Promise<void> {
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
