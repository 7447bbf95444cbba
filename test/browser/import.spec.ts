import { expect, test } from '@playwright/test';
import { note, scoreXml, snareXml, tempo } from '@/core/musicxml/testing/xml';
import { showFile } from '@/dev/bench/import/showFile';
import { button, openAsGuest } from './support/app';
import { openPieceOption, pieceRow, saveAndLeave, slots, toggle } from './support/editing';
import { chooseFile, importPiece, openImport } from './support/importing';

function bandScore(measureCount) {
  const measures = (xml) => Array(measureCount).fill(xml);
  return scoreXml([
    { name: 'Tenor Trombone', measures: measures(tempo(132) + note(4, { isPitched: true })) },
    {
      name: 'Snareline',
      measures: measures(note(2, { head: 'x' }) + note(2, { signs: '<fermata/>' })),
    },
    { name: 'Quads', measures: measures(note(2, { at: 'E5' }) + note(2, { at: 'A4' })) },
  ]);
}

const option = (page, group, name) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true });

async function replaceFromFile(page, title, file) {
  await openPieceOption(page, title, 'Replace from file');
  await chooseFile(page, file);
}

test.beforeEach(({ page }) => openAsGuest(page));

test('a band score comes in as the user maps it, and its revision is mapped the same', async ({
  page,
}) => {
  await openImport(page);
  await chooseFile(page, bandScore(1));
  await expect(option(page, 'Drum for Snareline', 'Snare')).toBeChecked();
  await expect(option(page, 'Drum for Quads', 'Tenors')).toBeChecked();
  await expect(page.getByRole('img', { name: 'Snareline notation, measure 1' })).toBeVisible();
  await expect(page.getByText('1 other part is left out')).toBeVisible();
  await expect(page.getByText('A fermata plays in time.')).toBeVisible();

  await option(page, 'Drum for Quads', 'Skip').click();
  await button(page, 'Check').click();
  await page.getByRole('button', { name: 'X note in the 3rd space' }).click();
  await option(page, 'Played as', 'Cue').click();
  await button(page, 'Close').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Opener');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Add to library').click();

  await expect(slots(page).first()).toBeVisible();
  await page.reload();
  await replaceFromFile(page, 'Opener', bandScore(3));
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Opener');
  await expect(option(page, 'Drum for Quads', 'Skip')).toBeChecked();
  await button(page, 'What the notes mean').click();
  await expect(page.getByText('Cue, not scored')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Replace the music').click();
  await expect(slots(page).first()).toBeVisible();
  await button(page, 'Back').click();
  await expect(pieceRow(page, 'Opener')).toHaveCount(1);
});

test('Replace from file asks before it overwrites edits', async ({ page }) => {
  await importPiece(page, snareXml(note(4, { lyric: 'R' })));
  await toggle(page, 'Accent').click();
  await saveAndLeave(page);

  await replaceFromFile(page, 'Lick', snareXml(note(4, { lyric: 'L' })));
  for (const answer of ['Keep my edits', 'Overwrite']) {
    await button(page, 'Replace the music').click();
    await button(page, answer).click();
  }
  await expect(slots(page)).toHaveAccessibleName('1: whole, left');
});

test('a wrong file is refused with the reason, a long read can be canceled, and nothing is stored', async ({
  page,
}) => {
  await openImport(page);
  await chooseFile(page, {
    name: 'opener.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await expect(page.getByRole('heading', { name: "Couldn't read this file" })).toBeVisible();
  await expect(page.getByText(/This is a PDF.*export it as MusicXML/)).toBeVisible();

  // With its timers stopped, the read waits at its first pause, however fast the machine is.
  await page.evaluate(() => {
    const { setTimeout } = window;
    const held = [];
    window.setTimeout = (job, ms, ...rest) =>
      ms === undefined ? held.push(job) : setTimeout(job, ms, ...rest);
    window.resumeTimers = () => {
      window.setTimeout = setTimeout;
      held.forEach((job) => job());
    };
  });
  await chooseFile(page, showFile(200));
  await expect(page.getByRole('progressbar', { name: 'Reading the score' })).toBeVisible();
  await button(page, 'Cancel').click();
  await page.evaluate(() => window.resumeTimers());
  await expect(button(page, 'Choose a file')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('No music yet')).toBeVisible();
});
