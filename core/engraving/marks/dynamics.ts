import type { MusicEvent } from '../../music/types';
import { type GlyphName, glyphOf } from '../glyphs';
import type { Note } from '../notes';
import type { Pen } from '../pen';
import { textWidth } from '../text';

const LETTERS: Record<string, GlyphName> = {
  p: 'dynamicPiano',
  m: 'dynamicMezzo',
  f: 'dynamicForte',
  r: 'dynamicRinforzando',
  s: 'dynamicSforzando',
  z: 'dynamicZ',
  n: 'dynamicNiente',
};

export const DYNAMIC_ASCENT = 1.8;
export const DYNAMIC_DESCENT = 0.65;
const WORD_SIZE = 1.7;
/** The italic letters lean out past their advance. */
const OVERHANG = 0.57;
const KERNING_AFTER_F = -0.46;

function isSymbol(dynamic: string): boolean {
  return /^[pmfrszn]+$/.test(dynamic);
}

/** Where each letter starts, and last where the mark ends. */
function letterStops(dynamic: string): number[] {
  const stops = [OVERHANG];
  [...dynamic].forEach((letter, i) => {
    const kerning = letter === 'f' && i < dynamic.length - 1 ? KERNING_AFTER_F : 0;
    stops.push(stops[i] + glyphOf(LETTERS[letter]).advance + kerning);
  });
  return stops;
}

export function dynamicHalfWidth({ dynamic }: MusicEvent): number {
  if (!dynamic) return 0;
  return (
    (isSymbol(dynamic) ? letterStops(dynamic)[dynamic.length] : textWidth(dynamic, WORD_SIZE)) / 2
  );
}

export function drawDynamic(pen: Pen, { event, x }: Note, baseline: number): void {
  const { dynamic } = event;
  if (!dynamic) return;
  const left = x - dynamicHalfWidth(event);
  if (!isSymbol(dynamic)) return pen.text('dynamic', dynamic, left, baseline, WORD_SIZE);
  const stops = letterStops(dynamic);
  [...dynamic].forEach((letter, i) =>
    pen.glyph('dynamic', LETTERS[letter], left + stops[i], baseline),
  );
  pen.joinLast(dynamic.length);
}
