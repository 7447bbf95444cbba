import { expect } from '@playwright/test';
import { button, tab } from './app';

/** Answers the file picker with MusicXML text, a path, or `{ name, mimeType, buffer }`. */
export async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  const isText = typeof file === 'string' && file.includes('<');
  const chosen = isText
    ? { name: 'score.musicxml', mimeType: 'application/xml', buffer: Buffer.from(file) }
    : file;
  await (await chooser).setFiles(chosen);
}

export async function openImport(page) {
  await tab(page, 'Library').click();
  await button(page, 'Import').click();
}

/** From any tab, imports a file with the suggested drums. It ends in the Editor. */
export async function importPiece(page, file, { title } = {}) {
  await openImport(page);
  await chooseFile(page, file);
  if (title) await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await button(page, 'Add to library').click();
  await expect(page.getByRole('heading', { name: 'Check the parts' })).toBeHidden();
}
