import { glyphOf } from '../glyphs';
import { BEAM_PITCH, THICKNESS } from '../metrics';
import type { Note } from '../notes';
import type { Pen } from '../pen';
import { headsLeft } from './heads';

const SIZE = 0.62;
const HALF_HEAD = glyphOf('noteheadBlack', SIZE).right / 2;
const STEM = { length: 2.3, thickness: 0.1 };
const PITCH = 1.05;
/** From the last grace note's centre to the main head. A flam needs room for its flag. */
const FLAM_GAP = 1.2;
const DRAG_GAP = 0.85;
const SLUR = { drop: 0.5, sag: 0.42 };

/** How far a grace note's centre is to the left of its main note's. */
export function graceOffset(note: Note, index: number): number {
  const count = note.graceYs.length;
  return headsLeft(note) + (count === 1 ? FLAM_GAP : DRAG_GAP) + (count - 1 - index) * PITCH;
}

/** How far a note reaches to the left, with its grace notes if it has any. */
export function gracesLeft(note: Note): number {
  return note.graceYs.length > 0 ? graceOffset(note, 0) + HALF_HEAD + 0.15 : headsLeft(note);
}

export function gracesTop({ graceYs }: Note): number {
  return Math.min(...graceYs) - STEM.length;
}

export function gracesBottom({ graceYs, bottom }: Note): number {
  return Math.max(Math.max(...graceYs) + SLUR.drop, bottom + 0.15) + SLUR.sag;
}

/** One grace note is a slashed eighth; more are beamed sixteenths. */
export function drawGraces(pen: Pen, note: Note, isTiedTo: boolean): void {
  const { graceYs } = note;
  if (graceYs.length === 0) return;
  const tip = gracesTop(note);
  const centres = graceYs.map((_, i) => note.x - graceOffset(note, i));
  const stems = centres.map((x) => x + HALF_HEAD - STEM.thickness);
  graceYs.forEach((y, i) => {
    pen.glyph('grace', 'noteheadBlack', centres[i] - HALF_HEAD, y, SIZE);
    pen.rectangle('grace', stems[i], tip, STEM.thickness, y - tip - STEM.thickness);
    if (y <= -1) pen.band('grace', [centres[i] - 0.5, y], [centres[i] + 0.5, y], STEM.thickness);
  });
  if (graceYs.length === 1) {
    pen.glyph('grace', 'flag8thUp', stems[0], tip - glyphOf('flag8thUp', SIZE).top, SIZE);
    pen.band('grace', [stems[0] - 0.4, tip + 1.55], [stems[0] + 0.8, tip + 0.55], 0.16);
  } else {
    const width = stems[stems.length - 1] + STEM.thickness - stems[0];
    for (const y of [tip, tip + BEAM_PITCH * SIZE]) {
      pen.rectangle('grace', stems[0], y, width, THICKNESS.beam * SIZE);
    }
  }
  // A slur would cross an arriving tie, or the heads of a double stop or of another drum.
  if (isTiedTo || note.heads.length > 1 || graceYs.some((y) => y !== note.heads[0].y)) return;
  pen.arc('slur', [centres[0], note.bottom], [note.x - 0.2, note.bottom + 0.15], SLUR.sag);
}
