import { THICKNESS } from '../metrics';
import type { Note } from '../notes';
import type { Pen } from '../pen';

const DOT_GAP = 0.3;
const DOT_PITCH = 0.7;
const LEDGER_Y = -1;
const LEDGER_OVERHANG = 0.3;
const REST_MARGIN = 0.2;
/** A cue's head is narrower than the marks that it may carry. */
const MIN_HALF_WIDTH = 0.5;

function displacement({ halfWidth }: Note): number {
  return 2 * halfWidth - THICKNESS.stem;
}

function ledgerOverhang({ heads }: Note): number {
  return heads[heads.length - 1].y === LEDGER_Y ? LEDGER_OVERHANG : 0;
}

export function headsLeft(note: Note): number {
  const margin = note.event.rest ? REST_MARGIN : ledgerOverhang(note);
  return Math.max(note.halfWidth, MIN_HALF_WIDTH) + margin;
}

function headsRight(note: Note): number {
  return headsLeft(note) + (note.heads.some((head) => head.displaced) ? displacement(note) : 0);
}

export function dotsRight(note: Note): number {
  return headsRight(note) + note.dots * DOT_PITCH;
}

function isOtherDrum(drum: number | null, bassDrum: number | null): boolean {
  return bassDrum !== null && drum !== null && drum !== bassDrum;
}

/** A dot sits in the space of its head, or above its line. Heads a step apart may share one. */
function drawDots(pen: Pen, note: Note, bassDrum: number | null): void {
  const left = note.x + headsRight(note) + DOT_GAP;
  let y = Infinity;
  for (const head of note.heads) {
    const space = Math.ceil(head.y) - 0.5;
    if (space === y) continue;
    y = space;
    for (let dot = 0; dot < note.dots; dot++) {
      pen
        .faintIf(isOtherDrum(head.drum, bassDrum))
        .glyph('dot', 'augmentationDot', left + dot * DOT_PITCH, y);
    }
  }
}

/** A note's heads, or its rest, with dots and ledger line. */
export function drawHeads(pen: Pen, note: Note, bassDrum: number | null): void {
  const role = note.event.rest ? 'rest' : 'head';
  for (const { y, drum, displaced } of note.heads) {
    const left = note.x - note.halfWidth + (displaced ? displacement(note) : 0);
    pen.faintIf(isOtherDrum(drum, bassDrum)).glyph(role, note.symbol, left, y, note.size);
    if (y === LEDGER_Y) {
      const right = left + 2 * note.halfWidth + LEDGER_OVERHANG;
      pen.band('ledger', [left - LEDGER_OVERHANG, y], [right, y], THICKNESS.thinLine);
    }
  }
  if (note.dots > 0) drawDots(pen, note, bassDrum);
}
