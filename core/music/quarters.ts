// Positions are stored as plain numbers, each the nearest float to a simple fraction.
// Arithmetic goes through that fraction, so nine ninths make exactly 1 and `===` holds.

const MAX_DENOMINATOR = 10_000_000;
const FLOAT_NOISE = 1e-11;

/** The simplest fraction that `value` stands for, by continued fractions. */
export function toFraction(value: number): [top: number, bottom: number] {
  let top = Math.floor(value);
  let bottom = 1;
  let lastTop = 1;
  let lastBottom = 0;
  let remainder = value - top;
  while (Math.abs(value - top / bottom) > FLOAT_NOISE) {
    const term = Math.floor(1 / remainder);
    const nextTop = term * top + lastTop;
    const nextBottom = term * bottom + lastBottom;
    if (!(nextBottom <= MAX_DENOMINATOR)) break;
    remainder = 1 / remainder - term;
    lastTop = top;
    lastBottom = bottom;
    top = nextTop;
    bottom = nextBottom;
  }
  return [top, bottom];
}

/** Clears the rounding error from one sum, difference or product of positions. */
export function exact(value: number): number {
  if (Number.isInteger(value * 1024)) return value;
  const [top, bottom] = toFraction(value);
  return top / bottom;
}

export function exactSum(values: readonly number[]): number {
  return values.reduce((total, value) => exact(total + value), 0);
}
