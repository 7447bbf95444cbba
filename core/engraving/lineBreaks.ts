import type { MeasureEstimate } from './estimates';
import { CLEF_WIDTH } from './marks/staff';

const MAX_MEASURES_ON_LINE = 8;
// Costs, beside a line's own: the square of the share of it that is spare.
const BURIED_REHEARSAL_COST = 0.3;
const ODD_COUNT_COST = 0.08;
const LONE_PICKUP_COST = 2;

/**
 * Splits measures into the lines that are most evenly full. Where it costs little, a rehearsal
 * mark starts a line, and measures stay in pairs as phrases do.
 */
export function breakIntoLines(measures: MeasureEstimate[], width: number): MeasureEstimate[][] {
  // The best way to set the measures from each one on: its cost, and where its first line ends.
  const costs = Array<number>(measures.length + 1).fill(Infinity);
  const ends = measures.map((_, start) => start + 1);
  costs[measures.length] = 0;
  for (let start = measures.length - 1; start >= 0; start--) {
    let used = CLEF_WIDTH;
    let buriedCost = 0;
    const pickups = measures[start].measure.length === undefined ? 0 : 1;
    for (let count = 1; count <= Math.min(MAX_MEASURES_ON_LINE, measures.length - start); count++) {
      const last = measures[start + count - 1];
      used += last.width;
      if (count > 1 && used > width) break;
      if (count > 1 && last.measure.rehearsal) buriedCost += BURIED_REHEARSAL_COST;
      const spare = Math.max(0, 1 - used / width);
      const countCost =
        count === pickups ? LONE_PICKUP_COST : ((count - pickups) % 2) * ODD_COUNT_COST;
      const cost = spare ** 2 + buriedCost + countCost + costs[start + count];
      if (cost <= costs[start]) {
        costs[start] = cost;
        ends[start] = start + count;
      }
    }
  }
  const lines: MeasureEstimate[][] = [];
  for (let start = 0; start < measures.length; start = ends[start]) {
    lines.push(measures.slice(start, ends[start]));
  }
  return lines;
}
