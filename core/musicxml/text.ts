import { MAX_TEXT_LENGTH } from '../music/limits';

/** One line of text that fits its field. Music-font symbols go, since no text font has them. */
export function tidy(text: string, maxLength = MAX_TEXT_LENGTH): string {
  return text
    .replace(/[\s\u200b\ue000-\uf8ff]+/g, ' ')
    .trim()
    .slice(0, maxLength)
    .replace(/[ \ud800-\udbff]+$/, '');
}
