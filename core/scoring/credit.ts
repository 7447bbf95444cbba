import { clamp } from '../statistics';

export const HIT_MS = 25;
export const WINDOW_MS = 100;
export const WINDOW_SECONDS = WINDOW_MS / 1000;
export const LEAST_CREDIT = 0.3;
export const EXTRA_COST = 0.05;

/** Keeps a score of exactly 92.5 from rounding down over the last digit of a sum. */
const FLOAT_NOISE = 1e-9;

/** Full for a hit, then falling in a straight line to the window's edge. */
export function creditFor(errorMs: number): number {
  const beyondHitMs = Math.max(0, Math.abs(errorMs) - HIT_MS);
  return 1 - ((1 - LEAST_CREDIT) * beyondHitMs) / (WINDOW_MS - HIT_MS);
}

export function scorePercent(credit: number, extra: number, notes: number): number {
  return clamp(Math.round((100 * (credit - EXTRA_COST * extra)) / notes + FLOAT_NOISE), 0, 100);
}
