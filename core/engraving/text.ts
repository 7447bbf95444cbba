import { UNITS_PER_EM } from './glyphs';
import font from './outlines.json';

// In ems.
export const CAP_HEIGHT = 0.69;
export const ASCENT = 0.9;
export const DESCENT = 0.22;
const LETTER_WIDTHS = font.letterWidths.map((units) => units / UNITS_PER_EM);
/** Another font draws what Archivo lacks, so this errs on the wide side. */
const UNKNOWN_WIDTH = 1.3;

export function textWidth(text: string, size: number): number {
  let ems = 0;
  for (let i = 0; i < text.length; i++) ems += LETTER_WIDTHS[text.charCodeAt(i)] || UNKNOWN_WIDTH;
  return ems * size;
}

/** Breaks between words, and inside only a word that is longer than a row. */
export function wrapText(text: string, size: number, width: number): string[] {
  const fits = (row: string): boolean => textWidth(row.trim(), size) <= width;
  const pieces = (text.match(/\S+/g) ?? []).flatMap((word) =>
    fits(word) ? [` ${word}`] : [...` ${word}`],
  );
  const rows: string[] = [];
  for (const piece of pieces) {
    if (rows.length > 0 && fits(rows[rows.length - 1] + piece)) rows[rows.length - 1] += piece;
    else rows.push(piece);
  }
  return rows.map((row) => row.trim());
}
