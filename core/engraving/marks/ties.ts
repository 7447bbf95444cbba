import type { MusicEvent } from '../../music/types';
import { clamp } from '../../statistics';
import type { NoteLine, PlacedNote } from '../notes';
import type { Pen } from '../pen';
import { dotsRight, headsLeft } from './heads';

/** The least gap between two tied notes. */
export const TIE_ROOM = 1;
/** The most that a tie hangs below its head. */
export const TIE_DEPTH = 0.75;
const MIN_SAG = 0.42;

export function isTie(from: MusicEvent | undefined, to: MusicEvent | undefined): boolean {
  return !!from && !!to && !from.rest && !to.rest && !!(from.tieToNext || to.tied);
}

/** The underside of a head, counted from the lowest. */
function tieY({ heads, bottom }: PlacedNote, index: number): number {
  return bottom + heads[index].y - heads[0].y;
}

/** One tie passes under its head's dots. Those of a double stop would cross them. */
function startX(note: PlacedNote): number {
  return note.x + (note.heads.length > 1 ? dotsRight(note) : note.halfWidth);
}

function drawTie(pen: Pen, from: PlacedNote, to: PlacedNote, left: number, right: number): void {
  const sag = clamp(0.3 + (right - left) / 12, MIN_SAG, TIE_DEPTH);
  for (let i = 0; i < Math.min(from.heads.length, to.heads.length); i++) {
    pen.faintIf(from.faint).arc('tie', [left, tieY(from, i)], [right, tieY(to, i)], sag);
  }
}

/** A tie across a line break is drawn as two halves. */
export function drawTies(pen: Pen, { notes, before, after }: NoteLine): void {
  notes.forEach((note, i) => {
    const right = note.x - headsLeft(note);
    if (i === 0 && isTie(before, note.event)) drawTie(pen, note, note, right - TIE_ROOM, right);
    if (i > 0 && isTie(notes[i - 1].event, note.event)) {
      drawTie(pen, notes[i - 1], note, startX(notes[i - 1]), right);
    }
  });
  const last = notes[notes.length - 1];
  // At the very end, a roll may be tied to the top of the exercise.
  const leavesLine = after ? isTie(last.event, after) : last.event.tieToNext;
  if (leavesLine) drawTie(pen, last, last, startX(last), last.endX);
}
