import type { MusicEvent } from '../music/types';
import { sum } from '../statistics';
import { ARTICULATION_WIDTH } from './marks/articulations';
import { dynamicHalfWidth } from './marks/dynamics';
import { gracesLeft } from './marks/graces';
import { hairpinRight } from './marks/hairpins';
import { dotsRight } from './marks/heads';
import { stemMarksRight } from './marks/stems';
import { stickingLeft, stickingRight } from './marks/sticking';
import { TIE_ROOM } from './marks/ties';
import { type Bracket, labelRoom } from './marks/tuplets';
import type { Note } from './notes';

/** A gap runs from the centre of a head to the next one, or to the barline. */
export interface Spacing {
  /** From the barline to the first head's centre. */
  indent: number;
  /** The least gap after each note at which nothing touches. */
  minGaps: number[];
  /** The gap that each note's length asks for. A line stretches them all alike. */
  timeGaps: number[];
}

const CLEARANCE = 0.3;
const LETTER_CLEARANCE = 0.18;
const AFTER_BARLINE = 1.1;
const BEFORE_BARLINE = 0.9;
const QUARTER_GAP = 3.35;
/** Twice the length gets about one and a half times the room. */
const GAP_EXPONENT = 0.58;

export function timeGap({ duration }: MusicEvent): number {
  return QUARTER_GAP * duration ** GAP_EXPONENT;
}

/** A tuplet with few notes may be narrower than its own number. */
function widenForLabel(minGaps: number[], bracket: Bracket, notes: Note[]): void {
  const { first, last } = bracket;
  const width = notes[first].halfWidth + sum(minGaps.slice(first, last)) + notes[last].halfWidth;
  minGaps[last] += Math.max(0, labelRoom(bracket) - width);
}

/** Packs the notes to the left, keeping the edge of the notes, the sticking and the dynamics. */
export function spacingOf(notes: Note[], brackets: Bracket[]): Spacing {
  let notesEdge = AFTER_BARLINE;
  let stickingEdge = 0;
  let dynamicsEdge = 0;
  let x = -Infinity;
  const xs = notes.map((note, i) => {
    const { event } = note;
    const letters = stickingLeft(note);
    const dynamic = dynamicHalfWidth(event);
    const dynamicsRight = Math.max(dynamic, hairpinRight(notes[i - 1]?.event, event));
    x = Math.max(notesEdge + gracesLeft(note), x + ARTICULATION_WIDTH);
    if (letters > 0) x = Math.max(x, stickingEdge + letters);
    if (dynamicsRight > 0) x = Math.max(x, dynamicsEdge + dynamic);

    const tieRoom = event.tieToNext || notes[i + 1]?.event.tied ? TIE_ROOM - CLEARANCE : 0;
    notesEdge = x + Math.max(dotsRight(note), stemMarksRight(note)) + tieRoom + CLEARANCE;
    if (letters > 0) stickingEdge = x + stickingRight(note) + LETTER_CLEARANCE;
    if (dynamicsRight > 0) dynamicsEdge = Math.max(dynamicsEdge, x + dynamicsRight + CLEARANCE);
    return x;
  });
  xs.push(Math.max(notesEdge - CLEARANCE + BEFORE_BARLINE, stickingEdge, dynamicsEdge));
  const minGaps = notes.map((_, i) => xs[i + 1] - xs[i]);
  for (const bracket of brackets) widenForLabel(minGaps, bracket, notes);
  const timeGaps = notes.map(({ event }) => timeGap(event));
  return { indent: xs[0], minGaps, timeGaps };
}

export function gapsAt({ minGaps, timeGaps }: Spacing, stretch: number): number[] {
  return minGaps.map((minGap, i) => Math.max(minGap, stretch * timeGaps[i]));
}

/** The stretch at which the gaps of these measures add up to `width`. */
export function stretchToFill(spacings: Spacing[], width: number): number {
  // Each round holds the gaps that fell below their least, and shares the rest among the others.
  for (let stretch = Infinity; ;) {
    let heldWidth = 0;
    let freeWidth = 0;
    for (const { minGaps, timeGaps } of spacings) {
      for (let i = 0; i < minGaps.length; i++) {
        if (stretch * timeGaps[i] < minGaps[i]) heldWidth += minGaps[i];
        else freeWidth += timeGaps[i];
      }
    }
    const next = freeWidth > 0 ? (width - heldWidth) / freeWidth : stretch;
    if (!(next < stretch)) return stretch;
    stretch = next;
  }
}
