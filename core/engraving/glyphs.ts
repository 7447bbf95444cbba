import { decimalText } from './decimalText';
import font from './outlines.json';
import type { Box } from './types';

export type GlyphName = keyof typeof font.glyphs;

/** A symbol at one size, measured from its origin. */
interface Glyph extends Box {
  advance: number;
  /** Relative path data. */
  outline: string;
}

export const UNITS_PER_EM = 1000;
/** A music font's em is the height of the staff. */
export const SPACES_PER_EM = 4;

const glyphsBySize = new Map<number, Partial<Record<GlyphName, Glyph>>>();

function scaled(name: GlyphName, size: number): Glyph {
  const { box, advance, outline } = font.glyphs[name];
  const toSpaces = (units: number): number => (units * size * SPACES_PER_EM) / UNITS_PER_EM;
  const [left, top, right, bottom] = box.map(toSpaces);
  return {
    left,
    top,
    right,
    bottom,
    advance: toSpaces(advance),
    outline: outline.replace(/[\d.]+/g, (units) => decimalText(toSpaces(Number(units)))),
  };
}

export function glyphOf(name: GlyphName, size = 1): Glyph {
  let glyphs = glyphsBySize.get(size);
  if (!glyphs) glyphsBySize.set(size, (glyphs = {}));
  return (glyphs[name] ??= scaled(name, size));
}

export function rowWidth(names: readonly GlyphName[], size = 1): number {
  return names.reduce((width, name) => width + glyphOf(name, size).advance, 0);
}

export function digitGlyphs(style: 'timeSig' | 'tuplet', count: number): GlyphName[] {
  return [...String(count)].map((digit) => `${style}${digit}` as GlyphName);
}
