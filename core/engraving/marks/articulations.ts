import type { MusicEvent } from '../../music/types';
import { type GlyphName, glyphOf } from '../glyphs';
import type { Note } from '../notes';
import type { Pen } from '../pen';

// Each with the gap above it.
const ACCENT_HEIGHT = 1.35;
const TENUTO_HEIGHT = 0.5;
/** Lifts a lone tenuto to the level of the accents' points. */
const TENUTO_LIFT = 0.4;

/** With the gap to the next one. */
export const ARTICULATION_WIDTH = 1.45;

export function articulationsHeight({ rest, accent, marcato, tenuto }: MusicEvent): number {
  if (rest || !(accent || marcato || tenuto)) return 0;
  return ACCENT_HEIGHT + (tenuto && (accent || marcato) ? TENUTO_HEIGHT : 0);
}

function drawCentred(pen: Pen, name: GlyphName, x: number, baseline: number): void {
  pen.glyph('articulation', name, x - glyphOf(name).right / 2, baseline);
}

export function drawArticulations(pen: Pen, { event, x }: Note, baseline: number): void {
  const { rest, accent, marcato, tenuto } = event;
  if (rest) return;
  const isAccented = accent || marcato;
  if (tenuto) drawCentred(pen, 'articTenutoAbove', x, baseline - (isAccented ? 0 : TENUTO_LIFT));
  if (!isAccented) return;
  const name = marcato ? 'articMarcatoAbove' : 'articAccentAbove';
  drawCentred(pen, name, x, baseline - (tenuto ? TENUTO_HEIGHT : 0));
}
