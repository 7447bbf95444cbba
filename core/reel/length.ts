import { passesDone, passStart } from '../timeline/timeline';
import type { Timeline } from '../timeline/types';

export const MAX_REEL_MINUTES = 3;
/** A reel begins this long before the count-in, so that the first click is whole. */
export const LEAD_IN_SECONDS = 0.1;
/** The camera runs on this long after the rep, under the result. */
export const RESULT_SECONDS = 2.5;

/** Zero when even one pass of the loop is too long. */
export function mostPasses(timeline: Timeline): number {
  return passesDone(timeline, 60 * MAX_REEL_MINUTES - LEAD_IN_SECONDS - RESULT_SECONDS);
}

export function reelSeconds(timeline: Timeline, passes: number): number {
  return LEAD_IN_SECONDS + passStart(timeline, passes) + RESULT_SECONDS;
}
