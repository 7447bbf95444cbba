import { expect, type Locator, type Page } from '@playwright/test';
import { button, openAsGuest } from './app';
import { calibrateHeadphones, type Drummer, simulateDrummer, type Stroke } from './drummer';

type ShownResult = Record<
  'scorePct' | 'xp' | 'hits' | 'early' | 'late' | 'missed' | 'extra',
  number
>;

export const radio = (page: Page, name: string): Locator =>
  page.getByRole('radio', { name, exact: true });

export const tempoField = (page: Page): Locator => page.getByRole('textbox', { name: 'Tempo' });

export const scoreHeading = (page: Page): Locator =>
  page.getByRole('heading', { name: /^Score \d+%$/ });

/** A guest on Home, with calibrated headphones. */
export async function guestOnHeadphones(page: Page): Promise<Drummer> {
  const drummer = await simulateDrummer(page);
  await openAsGuest(page);
  await calibrateHeadphones(page, drummer);
  return drummer;
}

/** From a list that shows the piece. */
export async function openPiece(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).first().click();
  await expect(button(page, 'Start')).toBeVisible();
}

export async function setTempo(page: Page, tempo: number): Promise<void> {
  await tempoField(page).fill(String(tempo));
  await tempoField(page).blur();
}

export async function setLoop(page: Page, start: number, end: number): Promise<void> {
  await button(page, `Measure ${start}`).click();
  await button(page, `Measure ${end}`).click();
}

export async function inOptions(page: Page, change: () => Promise<unknown>): Promise<void> {
  await page.getByRole('button', { name: /^Practice options/ }).click();
  await change();
  await button(page, 'Close').click();
}

/** The rep times of beats in 4/4, counted from 0 after a one-measure count-in. */
export const atBeats = (tempo: number, beats: number[]): number[] =>
  beats.map((beat) => ((4 + beat) * 60) / tempo);

export const eighths = (tempo: number, measures: number): number[] =>
  atBeats(
    tempo,
    Array.from({ length: 8 * measures }, (_, i) => i / 2),
  );

export async function readResult(page: Page): Promise<ShownResult> {
  await expect(page.getByRole('heading', { name: 'Rep result' })).toBeVisible();
  const numberIn = (text: string | null): number => Number(text?.match(/\d+/)?.[0]);
  const figure = async (name: string): Promise<number> =>
    numberIn(
      await page.getByRole('group', { name: new RegExp(`^${name}:`) }).getAttribute('aria-label'),
    );
  return {
    scorePct: numberIn(await scoreHeading(page).textContent()),
    xp: numberIn(
      await page
        .getByText(/^\+\d+ XP$/)
        .filter({ visible: true })
        .textContent(),
    ),
    hits: await figure('On time'),
    early: await figure('Early'),
    late: await figure('Late'),
    missed: await figure('Missed'),
    extra: await figure('Extra'),
  };
}

/** Starts, has the drummer play, and stops a moment after the last stroke. */
export async function playAndStop(page: Page, drummer: Drummer, strokes: Stroke[]): Promise<void> {
  const last = strokes[strokes.length - 1];
  await drummer.forgetTakes();
  await drummer.willPlay(strokes);
  await button(page, 'Start').click();
  await drummer.waitUntil((typeof last === 'number' ? last : last.seconds) + 0.9);
  await button(page, 'Stop').click();
}

/** From Home and back: one clean measure of Eights, on calibrated headphones or the speaker. */
export async function playShortRep(page: Page, drummer: Drummer): Promise<ShownResult> {
  await openPiece(page, 'Eights');
  await setTempo(page, 200);
  await setLoop(page, 1, 1);
  await playAndStop(page, drummer, eighths(200, 1));
  const result = await readResult(page);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  return result;
}
