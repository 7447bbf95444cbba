import { clamp } from '../../statistics';
import type { Note, NoteLine } from '../notes';
import type { Pen } from '../pen';
import { gracesLeft } from './graces';
import { dotsRight, headsLeft } from './heads';
import { stemMarksRight } from './stems';

/** The least gap between two tied notes. */
export const TIE_ROOM = 1;
/** The most that a tie hangs below its head. */
export const TIE_DEPTH = 0.75;
const MIN_SAG = 0.42;

/** The last note of a piece may be tied too: a roll that releases at the top of the exercise. */
export function isTiedInto({ eventAt }: NoteLine, index: number): boolean {
  const from = eventAt(index - 1);
  const to = eventAt(index);
  return !!from && !from.rest && !to?.rest && !!(from.tieToNext || to?.tied);
}

/** The underside of a head, counted from the lowest. */
function tieY({ heads, bottom }: Note, index: number): number {
  return bottom + heads[index].y - heads[0].y;
}

/** A level tie passes under dots, flags and grace notes. Any other keeps clear of them. */
function span(from: Note, to: Note): [left: number, right: number] {
  const isLevel = from.heads.length === 1 && to.heads.length === 1 && from.bottom === to.bottom;
  const isUnderGraces = isLevel && to.graceYs.every((y) => y <= to.heads[0].y);
  return [
    from.x + (isLevel ? from.halfWidth : Math.max(dotsRight(from), stemMarksRight(from))),
    to.x - (isUnderGraces ? headsLeft(to) : gracesLeft(to)),
  ];
}

function drawTie(pen: Pen, from: Note, to: Note, left: number, right: number): void {
  const sag = clamp(0.3 + (right - left) / 12, MIN_SAG, TIE_DEPTH);
  for (let i = 0; i < Math.min(from.heads.length, to.heads.length); i++) {
    pen.faintIf(from.faint).arc('tie', [left, tieY(from, i)], [right, tieY(to, i)], sag);
  }
}

/** Across a line break or a time signature, a tie is drawn as two halves. */
export function drawTies(pen: Pen, line: NoteLine): void {
  line.notes.forEach((note, i) => {
    const next = line.notes[i + 1];
    if (note.followsSign && isTiedInto(line, i)) {
      const [, right] = span(note, note);
      drawTie(pen, note, note, note.x - gracesLeft(note) - TIE_ROOM, right);
    }
    if (!isTiedInto(line, i + 1)) return;
    if (next && !next.followsSign) drawTie(pen, note, next, ...span(note, next));
    else drawTie(pen, note, note, span(note, note)[0], note.endX);
  });
}
