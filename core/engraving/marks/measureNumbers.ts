import type { Pen } from '../pen';
import { textWidth } from '../text';

export const NUMBER_SIZE = 1.45;
const BASELINE = -0.85;
/** Files number a pickup, but a printed part does not show it. */
const PICKUP_NUMBER = '0';
/** Three digits. */
const MAX_WIDTH = 2.7;
/** The notes always leave this much clear on each side of a barline. */
const CLEAR_BESIDE_BARLINE = 0.9;

/** A short number sits on its barline, below the beams. A longer one is a caption. */
export function fitsOverBarline(label: string): boolean {
  return textWidth(label, NUMBER_SIZE) <= MAX_WIDTH;
}

/** How far the number pushes the measure's first note. */
export function numberIndent(label: string): number {
  if (!fitsOverBarline(label)) return 0;
  return Math.max(0, textWidth(label, NUMBER_SIZE) - 2 * CLEAR_BESIDE_BARLINE);
}

/** `barlineX` is 0 at the start of a line. */
export function drawMeasureNumber(pen: Pen, label: string, barlineX: number): void {
  if (label === PICKUP_NUMBER || !fitsOverBarline(label)) return;
  const overhang = Math.min(textWidth(label, NUMBER_SIZE) / 2, CLEAR_BESIDE_BARLINE, barlineX);
  pen.text('measureNumber', label, barlineX - overhang, BASELINE, NUMBER_SIZE);
}
