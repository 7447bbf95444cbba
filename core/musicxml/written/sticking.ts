import type { WrittenMeasure } from './types';

/** Sticking or a buzz's z, typed as staff text. */
export interface NoteWord {
  beat: number;
  text: string;
}

export const SPARE_STICKING_NOTICE = 'Sticking with no note of its own was left out.';

const STICKING = /^\(?[RLB][RLB\s().,/-]*$/i;

export function isBuzzSign(text: string): boolean {
  return /^(z|buzz ?roll|\ue22a)$/i.test(text);
}

/** The letters of a sticking as printed, such as `R`, `b` or `Rlr`; empty for any other text. */
export function stickingIn(text: string): string {
  return STICKING.test(text) ? text.replace(/[^RLB]/gi, '') : '';
}

/** Gives each word to the nearest note. Letters typed with spaces run on over the next notes. */
export function attachWords(words: NoteWord[], { notes, notices }: WrittenMeasure): void {
  const onsets = notes.filter((note, i) => note.start !== notes[i - 1]?.start);
  for (const { beat, text } of words) {
    if (onsets.length === 0) {
      notices.push(SPARE_STICKING_NOTICE);
      return;
    }
    const distances = onsets.map(({ start }) => Math.abs(start - beat));
    const nearest = distances.indexOf(Math.min(...distances));
    const { marks, graces } = onsets[nearest];
    if (isBuzzSign(text)) marks.isBuzz = true;
    else if (marks.rollBeams > 0 || graces.length > 0) marks.sticking += stickingIn(text);
    else {
      text
        .split(' ')
        .map(stickingIn)
        .filter(Boolean)
        .forEach((letters, i) => {
          const note = onsets[nearest + i];
          if (note && !note.marks.sticking) note.marks.sticking = letters;
          else notices.push(SPARE_STICKING_NOTICE);
        });
    }
  }
}
