import type { Measure, TimeSig } from '../../music/types';
import { digitGlyphs, rowWidth } from '../glyphs';
import { MIDDLE_LINE, STAFF_HEIGHT, THICKNESS } from '../metrics';
import type { Pen } from '../pen';

export const CLEF_WIDTH = 2.3;
const CLEF_INDENT = 0.7;
const METER_INDENT = 0.7;
const BARLINE_GAP = 0.4;

export function drawStaff(pen: Pen, width: number): void {
  for (let y = 0; y <= STAFF_HEIGHT; y++)
    pen.band('staff', [0, y], [width, y], THICKNESS.staffLine);
  pen.glyph('clef', 'unpitchedPercussionClef1', CLEF_INDENT, MIDDLE_LINE);
}

export function meterWidth({ num, den }: TimeSig): number {
  return (
    METER_INDENT +
    Math.max(rowWidth(digitGlyphs('timeSig', num)), rowWidth(digitGlyphs('timeSig', den)))
  );
}

export function drawMeter(pen: Pen, timeSig: TimeSig, left: number): void {
  const centre = left + (METER_INDENT + meterWidth(timeSig)) / 2;
  [timeSig.num, timeSig.den].forEach((count, row) => {
    const digits = digitGlyphs('timeSig', count);
    pen.glyphRow('meter', digits, centre - rowWidth(digits) / 2, 1 + 2 * row);
  });
  pen.joinLast(2);
}

/** The piece ends on a final barline, and a section on a double one. */
export function barlineWidth(next: Measure | undefined): number {
  const { barline, finalBarline } = THICKNESS;
  if (next && !next.rehearsal) return barline;
  return barline + BARLINE_GAP + (next ? barline : finalBarline);
}

export function drawBarline(pen: Pen, right: number, next: Measure | undefined): void {
  const left = right - barlineWidth(next);
  pen.rectangle('barline', left, 0, THICKNESS.barline, STAFF_HEIGHT);
  const second = left + THICKNESS.barline + BARLINE_GAP;
  if (second < right) pen.rectangle('barline', second, 0, right - second, STAFF_HEIGHT);
}
