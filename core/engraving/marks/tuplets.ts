import { continuesTuplet, noteValue } from '../../music/events';
import type { Beat } from '../../music/meter';
import type { MusicEvent, Tuplet } from '../../music/types';
import { digitGlyphs, type GlyphName, rowWidth } from '../glyphs';
import { THICKNESS } from '../metrics';
import type { Note } from '../notes';
import type { Pen } from '../pen';
import { type Run, runsOf, wholeRun } from '../runs';
import { stemX } from './stems';

export interface Bracket extends Run {
  /** 0 for the outermost. */
  depth: number;
  /** 0 for the lowest: a bracket sits above those inside it. */
  row: number;
  label: GlyphName[];
}

export const TUPLET_ROW_HEIGHT = 1.65;
const LABEL_SIZE = 0.85;
const LABEL_HEIGHT = 1.3;
const LABEL_MARGIN = 0.35;
const HOOK_LENGTH = 0.65;

/** A bare number fills a plain value, or a dotted one in a compound meter. Others show a ratio. */
function labelOf({ actual, normal }: Tuplet, beats: Beat[]): GlyphName[] {
  const isUsual =
    (Number.isInteger(Math.log2(normal)) && normal < actual) ||
    (normal % 3 === 0 && beats.every(({ length }) => noteValue(length).dots === 1));
  const number = digitGlyphs('tuplet', actual);
  return isUsual ? number : [...number, 'tupletColon', ...digitGlyphs('tuplet', normal)];
}

export function bracketsOf(
  events: MusicEvent[],
  beats: Beat[],
  within = wholeRun(events),
  depth = 0,
): Bracket[] {
  const brackets: Bracket[] = [];
  const runs = runsOf(
    within,
    (i) => events[i].tuplets?.[depth] !== undefined,
    (i) => !continuesTuplet(events[i - 1].tuplets?.[depth], events[i].tuplets?.[depth]),
  );
  for (const { first, last } of runs) {
    const inner = bracketsOf(events, beats, { first, last }, depth + 1);
    const row = inner.reduce((rows, bracket) => Math.max(rows, bracket.row + 1), 0);
    const label = labelOf(events[first].tuplets![depth], beats);
    brackets.push({ first, last, depth, row, label }, ...inner);
  }
  return brackets;
}

/** Whether a bracket starts or ends just before this note. */
export function isBracketEdge(brackets: Bracket[], index: number): boolean {
  return brackets.some(({ first, last }) => index === first || index === last + 1);
}

export function labelRoom({ label }: Bracket): number {
  return rowWidth(label, LABEL_SIZE) + 2 * LABEL_MARGIN;
}

function drawArm(pen: Pen, hookX: number, innerX: number, y: number): void {
  const { thinLine } = THICKNESS;
  pen.rectangle('bracket', Math.min(hookX, innerX), y, Math.abs(innerX - hookX), thinLine);
  pen.rectangle('bracket', hookX < innerX ? hookX : hookX - thinLine, y, thinLine, HOOK_LENGTH);
}

/** A tuplet that is exactly one beamed group needs only its number. */
export function drawTuplet(
  pen: Pen,
  bracket: Bracket,
  notes: Note[],
  beamGroups: Run[],
  lowestBaseline: number,
): void {
  const first = notes[bracket.first];
  const last = notes[bracket.last];
  const room = labelRoom(bracket);
  const left = first.x - first.halfWidth;
  const right = Math.max(last.x + last.halfWidth, left + room);
  const isBeamed = beamGroups.some(
    (run) => run.first === bracket.first && run.last === bracket.last,
  );
  const centre = Math.min(((isBeamed ? stemX(first) : left) + right) / 2, right - room / 2);
  const baseline = lowestBaseline - bracket.row * TUPLET_ROW_HEIGHT;
  pen.glyphRow('tuplet', bracket.label, centre - room / 2 + LABEL_MARGIN, baseline, LABEL_SIZE);
  if (isBeamed || right - left < room + 2 * THICKNESS.thinLine) return;
  drawArm(pen, left, centre - room / 2, baseline - LABEL_HEIGHT / 2);
  drawArm(pen, right, centre + room / 2, baseline - LABEL_HEIGHT / 2);
}
