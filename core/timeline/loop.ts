import { type MeasureLabel, rangeText } from '../music/measureLabels';
import { clamp } from '../statistics';
import type { Loop } from './types';

export function wholePiece(measureCount: number): Loop {
  return { start: 1, end: measureCount };
}

export function isWholePiece({ start, end }: Loop, measureCount: number): boolean {
  return start === 1 && end === measureCount;
}

/** Why the loop can't be played, or null when it can. */
export function loopFault({ start, end }: Loop, measureCount: number): string | null {
  if (!Number.isInteger(start) || !Number.isInteger(end)) return 'A loop takes whole measures.';
  if (start > end) return 'A loop must start before it ends.';
  if (start < 1 || end > measureCount) return `A loop must lie within measures 1–${measureCount}.`;
  return null;
}

/** The nearest playable loop, for one remembered from before the piece got shorter. */
export function fitLoop({ start, end }: Loop, measureCount: number): Loop {
  const last = clamp(end, 1, measureCount);
  return { start: clamp(start, 1, last), end: last };
}

/** "measure 5" or "measures 5–6", by the numbers on the player's paper. */
export function loopName(labels: readonly MeasureLabel[], { start, end }: Loop): string {
  return `${start === end ? 'measure' : 'measures'} ${rangeText(labels[start - 1], labels[end - 1])}`;
}
