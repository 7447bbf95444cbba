import type { WrittenNote } from './types';

/** Sticking or a buzz's z, typed as staff text. */
export interface NoteWord {
  beat: number;
  text: string;
}

const STICKING = /^\(?[RLB][RLB\s().,/-]*$/i;

export function isBuzzSign(text: string): boolean {
  return /^(z|buzz ?roll|\ue22a)$/i.test(text);
}

/** The letters of a sticking as printed, such as `R`, `b` or `Rlr`; empty for any other text. */
export function stickingIn(text: string): string {
  return STICKING.test(text) ? text.replace(/[^RLB]/gi, '') : '';
}

/** Gives each word to the nearest note. Letters typed with spaces run on over the next notes. */
export function attachWords(words: NoteWord[], notes: WrittenNote[]): void {
  const onsets = notes.filter((note, i) => note.start !== notes[i - 1]?.start);
  for (const { beat, text } of words) {
    const distances = onsets.map(({ start }) => Math.abs(start - beat));
    const nearest = distances.indexOf(Math.min(...distances));
    const { marks, graces } = onsets[nearest];
    const letters = text.split(' ').map(stickingIn).filter(Boolean);
    const isOneStroke = marks.rollBeams === 0 && graces.length === 0;
    if (isBuzzSign(text)) marks.isBuzz = true;
    else if (isOneStroke && nearest + letters.length <= onsets.length) {
      letters.forEach((letter, i) => (onsets[nearest + i].marks.sticking ||= letter));
    } else marks.sticking += letters.join('');
  }
}
