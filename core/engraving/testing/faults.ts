import { MARK_LANE_HEIGHT } from '..';

const TOLERANCE = 1e-6;

/** The pairs that notation joins on purpose. */
const JOINED = new Set([
  'head stem',
  'head ledger',
  'ledger ledger',
  'ledger stem',
  'flag stem',
  'beam stem',
  'roll stem',
  'grace grace',
  'bracket bracket',
  'frame frame',
  'barline tie',
]);

function overlap(a, b) {
  return {
    x: Math.min(a.right, b.right) - Math.max(a.left, b.left),
    y: Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top),
  };
}

function touch(a, b) {
  const { x, y } = overlap(a, b);
  return x > TOLERANCE && y > TOLERANCE;
}

/** A tie or a flag fills little of its box, so it is tried as specks along its curves. */
function boxesOf({ role, box, d }) {
  if (!['tie', 'slur', 'flag'].includes(role)) return [box];
  let point = [0, 0];
  return d.match(/[Mmlc][^a-z]+/g).flatMap((command) => {
    const from = point;
    const offsets = command.slice(1).split(' ').map(Number);
    point = offsets.slice(-2).map((offset, axis) => from[axis] + offset);
    if (command[0] !== 'c') return [];
    return Array.from({ length: 20 }, (_, i) => {
      const t = (i + 0.5) / 20;
      const weights = [3 * (1 - t) ** 2 * t, 3 * (1 - t) * t ** 2, t ** 3];
      const [left, top] = from.map((start, axis) =>
        weights.reduce((total, weight, k) => total + weight * offsets[2 * k + axis], start),
      );
      return { left, top, right: left + 0.001, bottom: top + 0.001 };
    });
  });
}

/** The heads of one chord are stacked, or meet at their stem. */
function isChord(a, b) {
  const { x } = overlap(a.box, b.box);
  return a.role === 'head' && b.role === 'head' && (a.box.left === b.box.left || x < 0.14);
}

/** Names each shape of a line that is clipped, touches another, or enters the timing marks' lane. */
export function faultsOf({ shapes, width, height, markY }) {
  const lane = {
    left: 0,
    right: width,
    top: markY - MARK_LANE_HEIGHT / 2,
    bottom: markY + MARK_LANE_HEIGHT / 2,
  };
  const inked = shapes
    .filter(({ role }) => role !== 'staff')
    .sort((a, b) => a.box.left - b.box.left);
  const faults = [];
  inked.forEach((a, i) => {
    const { left, top, right, bottom } = a.box;
    const margins = [left, top, width - right, height - bottom, right - left, bottom - top];
    if (!margins.every((margin) => margin > -TOLERANCE)) faults.push(`${a.role} is clipped`);
    if (touch(a.box, lane)) faults.push(`${a.role} is in the lane for timing marks`);
    for (let j = i + 1; j < inked.length && inked[j].box.left < right; j++) {
      const b = inked[j];
      if (!touch(a.box, b.box) || JOINED.has([a.role, b.role].sort().join(' ')) || isChord(a, b))
        continue;
      if (boxesOf(a).some((one) => boxesOf(b).some((other) => touch(one, other)))) {
        faults.push(`${a.role} touches ${b.role} at ${b.box.left.toFixed(1)}`);
      }
    }
  });
  return faults;
}
