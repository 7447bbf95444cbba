import { clamp, FLOAT_NOISE } from '../statistics';

export const HIT_MS = 25;
const WINDOW_MS = 100;
export const WINDOW_SECONDS = WINDOW_MS / 1000 + FLOAT_NOISE;
export const LEAST_CREDIT = 0.3;
export const EXTRA_COST = 0.05;

/** Full for a hit, then falling in a straight line to the window's edge. */
export function creditFor(errorMs: number): number {
  const beyondHitMs = Math.max(0, Math.abs(errorMs) - HIT_MS);
  return 1 - ((1 - LEAST_CREDIT) * beyondHitMs) / (WINDOW_MS - HIT_MS);
}

export function scorePercent(credit: number, extra: number, notes: number): number {
  return clamp(Math.round((100 * (credit - EXTRA_COST * extra)) / notes + FLOAT_NOISE), 0, 100);
}
