import { type GlyphName, glyphOf } from '../glyphs';
import { BEAM_PITCH, THICKNESS } from '../metrics';
import type { Note } from '../notes';
import type { Pen } from '../pen';

const FLAGS: GlyphName[] = [
  'flag8thUp',
  'flag16thUp',
  'flag32ndUp',
  'flag64thUp',
  'flag128thUp',
  'flag256thUp',
];

/** Bare stem between a head and the tip, and between a head and its lowest beam. */
const FREE_STEM = 3;
const FREE_STEM_UNDER_BEAM = 1.4;
/** How much further than beams a flag reaches down, beside its stem. */
const FLAG_CURL = 1.35;
const SLASH = { halfWidth: 0.6, rise: 0.5, thickness: 0.36, pitch: 0.62 };
const ROLL_MARGIN = 0.28;
/** Less than a slash's own reach: its thin end may use some of the clearance between notes. */
const ROLL_REACH = 0.4;

export function stemX({ x, halfWidth }: Note): number {
  return x + halfWidth - THICKNESS.stem / 2;
}

function rollHeight({ event }: Note): number {
  if (event.rest) return 0;
  if (event.buzz) return 2 * glyphOf('buzzRoll').bottom;
  return event.slashes ? SLASH.rise + SLASH.thickness + (event.slashes - 1) * SLASH.pitch : 0;
}

/** How much of the stem's top the beams or flags take. */
function beamsDepth({ beams, isBeamed }: Note): number {
  if (beams === 0) return 0;
  return THICKNESS.beam + (beams - 1) * BEAM_PITCH + (isBeamed ? 0 : FLAG_CURL);
}

function flagOf({ beams, event, isBeamed }: Note): GlyphName | null {
  return isBeamed || beams === 0 || event.rest ? null : FLAGS[beams - 1];
}

/** The lowest that the stem can end and still hold all that sits on it. */
export function lowestTip(note: Note): number {
  const depth = beamsDepth(note);
  if (note.event.rest) return note.top - (note.isBeamed ? depth + ROLL_MARGIN : 0);
  const loaded = depth + rollHeight(note) + 2 * ROLL_MARGIN;
  if (note.isBeamed)
    return note.top - Math.max(loaded, depth + FREE_STEM_UNDER_BEAM, FREE_STEM - 0.5);
  const flag = flagOf(note);
  const flagHeight = flag ? glyphOf(flag).bottom - glyphOf(flag).top : 0;
  return note.top - Math.max(loaded, flagHeight + (note.dots > 0 ? ROLL_MARGIN : 0), FREE_STEM);
}

/** How far a flag or roll reaches to the right of the head's centre. */
export function stemMarksRight(note: Note): number {
  const flag = flagOf(note);
  if (flag) return note.halfWidth + glyphOf(flag).right - THICKNESS.stem;
  return note.halfWidth + (rollHeight(note) > 0 ? ROLL_REACH : 0);
}

function drawRoll(pen: Pen, { event }: Note, x: number, centreY: number): void {
  if (event.buzz) return pen.glyph('roll', 'buzzRoll', x, centreY);
  const { halfWidth, rise, thickness, pitch } = SLASH;
  const { slashes = 0 } = event;
  for (let i = 0; i < slashes; i++) {
    const y = centreY + (i - (slashes - 1) / 2) * pitch;
    pen.band('roll', [x - halfWidth, y + rise / 2], [x + halfWidth, y - rise / 2], thickness);
  }
  pen.joinLast(slashes);
}

/** A note's stem, with its flag and its roll. */
export function drawStem(pen: Pen, note: Note, beamY: number): void {
  if (note.event.rest) return;
  const tip = note.isBeamed ? beamY : lowestTip(note);
  const rollY = (tip + beamsDepth(note) + note.top) / 2;
  if (note.stemFoot === null) return drawRoll(pen, note, note.x, rollY);
  const left = stemX(note) - THICKNESS.stem / 2;
  pen.rectangle('stem', left, tip, THICKNESS.stem, note.stemFoot - tip);
  const flag = flagOf(note);
  if (flag) pen.glyph('flag', flag, left, tip - glyphOf(flag).top);
  drawRoll(pen, note, stemX(note), rollY);
}
