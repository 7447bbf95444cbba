import type { MusicEvent } from '../../music/types';
import { type GlyphName, SPACES_PER_EM } from '../glyphs';
import type { Note } from '../notes';
import type { Pen } from '../pen';
import { textWidth } from '../text';
import { graceOffset } from './graces';

export const STICKING_SIZE = 1.85;
const STICKING_LETTERS = 'RLBrlb';
const GRACE_SIZE = 1.3;
/** A grace note has room for one letter. Longer text is set smaller. */
const GRACE_WIDTH = 0.95;

function stickingOf({ stickingText, sticking }: MusicEvent): string {
  return stickingText ?? sticking ?? '';
}

export function hasSticking(event: MusicEvent): boolean {
  return stickingOf(event) !== '' || !!event.graces?.some((grace) => grace.stickingText);
}

export function stickingRight({ event }: Note): number {
  return textWidth(stickingOf(event), STICKING_SIZE) / 2;
}

/** Grace letters sit under their notes, unless a wide main sticking pushes them left. */
function graceLetterOffset(note: Note, index: number): number {
  const overlap =
    stickingRight(note) + GRACE_WIDTH / 2 - graceOffset(note, note.graceYs.length - 1);
  return graceOffset(note, index) + Math.max(0, overlap);
}

/** 0 when the note has no sticking. */
export function stickingLeft(note: Note): number {
  const first = note.event.graces?.findIndex((grace) => grace.stickingText) ?? -1;
  return first < 0 ? stickingRight(note) : graceLetterOffset(note, first) + GRACE_WIDTH / 2;
}

function hasOutline(text: string): text is GlyphName {
  return text.length === 1 && STICKING_LETTERS.includes(text);
}

/** The usual letters are outlines, which join the line's one path; text costs a node each. */
function drawCentred(pen: Pen, text: string, x: number, baseline: number, size: number): void {
  const left = x - textWidth(text, size) / 2;
  if (hasOutline(text)) pen.glyph('sticking', text, left, baseline, size / SPACES_PER_EM);
  else if (text) pen.text('sticking', text, left, baseline, size);
}

export function drawSticking(pen: Pen, note: Note, baseline: number): void {
  note.event.graces?.forEach(({ stickingText = '' }, i) => {
    const size = Math.min(GRACE_SIZE, GRACE_WIDTH / textWidth(stickingText, 1));
    drawCentred(pen, stickingText, note.x - graceLetterOffset(note, i), baseline, size);
  });
  drawCentred(pen, stickingOf(note.event), note.x, baseline, STICKING_SIZE);
}
