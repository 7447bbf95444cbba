import { expect, type Page } from '@playwright/test';
import { button, tab } from './app';

/** MusicXML text, a path, or a file in memory. */
type ChosenFile = string | { name: string; mimeType: string; buffer: Buffer };

/** Answers the file picker. */
export async function chooseFile(page: Page, file: ChosenFile): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  const isText = typeof file === 'string' && file.includes('<');
  const chosen = isText
    ? { name: 'score.musicxml', mimeType: 'application/xml', buffer: Buffer.from(file) }
    : file;
  await (await chooser).setFiles(chosen);
}

export async function openImport(page: Page): Promise<void> {
  await tab(page, 'Library').click();
  await button(page, 'Import').click();
}

/** From any tab, imports a file with the suggested drums. It ends in the Editor. */
export async function importPiece(
  page: Page,
  file: ChosenFile,
  { title }: { title?: string } = {},
): Promise<void> {
  await openImport(page);
  await chooseFile(page, file);
  if (title) await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await button(page, 'Add to library').click();
  await expect(page.getByRole('heading', { name: 'Check the parts' })).toBeHidden();
}
