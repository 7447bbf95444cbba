import type { EngravedLine } from '../engraving';
import { decimalText } from '../engraving/decimalText';
import type { Verdict } from '../scoring/types';
import type { TimedStroke } from '../timeline/types';

/** In staff spaces. */
const RADIUS = 0.55;

/** Where a stroke's mark goes on its line. A diddle's or a roll's marks share their note's room. */
export function markPlace(line: EngravedLine, stroke: TimedStroke): { x: number; radius: number } {
  const { eventXs, right } = line.measures[stroke.measureIndex - line.measures[0].index];
  const noteX = eventXs[stroke.eventIndex];
  const room = ((eventXs[stroke.eventIndex + 1] ?? right) - noteX) / stroke.strokeCount;
  return { x: noteX + stroke.strokeIndex * room, radius: Math.min(RADIUS, room / 2) };
}

function polygon(x: number, y: number, radius: number, corners: number[][]): string {
  const points = corners.map(
    ([dx, dy]) => `${decimalText(x + dx * radius)} ${decimalText(y + dy * radius)}`,
  );
  return `M${points.join('L')}z`;
}

function circle(size: number, turn: 1 | -1): number[][] {
  const angles = Array.from({ length: 17 }, (_, i) => (turn * i * Math.PI) / 8);
  return angles.map((angle) => [size * Math.cos(angle), size * Math.sin(angle)]);
}

/** One arm of the cross, which is turned to make the other three. */
const ARM = [
  [0, -0.35],
  [0.65, -1],
  [1, -0.65],
];

const CORNERS: Record<Verdict, number[][]> = {
  hit: circle(0.8, 1),
  early: [
    [-1, 0],
    [0.8, -1],
    [0.8, 1],
  ],
  late: [
    [1, 0],
    [-0.8, 1],
    [-0.8, -1],
  ],
  missed: [
    ...ARM,
    ...ARM.map(([x, y]) => [-y, x]),
    ...ARM.map(([x, y]) => [-x, -y]),
    ...ARM.map(([x, y]) => [y, -x]),
  ],
  free: [...circle(0.7, 1), ...circle(0.4, -1)],
};

/** A verdict's shape, as a filled SVG path around a centre. */
export function markPath(verdict: Verdict, x: number, y: number, radius: number): string {
  return polygon(x, y, radius, CORNERS[verdict]);
}
