import { expect } from '@playwright/test';
import { button, openAsGuest } from './app';
import { calibrateHeadphones, simulateDrummer } from './drummer';

export const radio = (page, name) => page.getByRole('radio', { name, exact: true });

export const tempoField = (page) => page.getByRole('textbox', { name: 'Tempo' });

export const scoreHeading = (page) => page.getByRole('heading', { name: /^Score \d+%$/ });

/** A guest on Home, with calibrated headphones. */
export async function guestOnHeadphones(page) {
  const drummer = await simulateDrummer(page);
  await openAsGuest(page);
  await calibrateHeadphones(page, drummer);
  return drummer;
}

/** From a list that shows the piece. */
export async function openPiece(page, title) {
  await page.getByRole('button', { name: title }).first().click();
  await expect(button(page, 'Start')).toBeVisible();
}

export async function setTempo(page, tempo) {
  await tempoField(page).fill(String(tempo));
  await tempoField(page).blur();
}

export async function setLoop(page, start, end) {
  await button(page, `Measure ${start}`).click();
  await button(page, `Measure ${end}`).click();
}

export async function inOptions(page, change) {
  await page.getByRole('button', { name: /^Practice options/ }).click();
  await change();
  await button(page, 'Close').click();
}

/** The rep times of beats in 4/4, counted from 0 after a one-measure count-in. */
export const atBeats = (tempo, beats) => beats.map((beat) => ((4 + beat) * 60) / tempo);

export const eighths = (tempo, measures) =>
  atBeats(
    tempo,
    Array.from({ length: 8 * measures }, (_, i) => i / 2),
  );

export async function readResult(page) {
  await expect(page.getByRole('heading', { name: 'Rep result' })).toBeVisible();
  const numberIn = (text) => Number(text.match(/\d+/)[0]);
  const figure = async (name) =>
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
export async function playAndStop(page, drummer, strokes) {
  const last = strokes.at(-1);
  await drummer.forgetTakes();
  await drummer.willPlay(strokes);
  await button(page, 'Start').click();
  await drummer.waitUntil((last.seconds ?? last) + 0.9);
  await button(page, 'Stop').click();
}

/** From Home and back: one clean measure of Eights, on calibrated headphones or the speaker. */
export async function playShortRep(page, drummer) {
  await openPiece(page, 'Eights');
  await setTempo(page, 200);
  await setLoop(page, 1, 1);
  await playAndStop(page, drummer, eighths(200, 1));
  const result = await readResult(page);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  return result;
}
