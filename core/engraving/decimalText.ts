const STEPS = 1000;
const FRACTIONS = Array.from({ length: STEPS }, (_, steps) => String(steps / STEPS).slice(1));

/** A length to three decimals. Engines print whole numbers several times as fast as fractions. */
export function decimalText(value: number): string {
  const steps = Math.round(Math.abs(value) * STEPS);
  const fraction = steps % STEPS;
  const text = (steps - fraction) / STEPS + FRACTIONS[fraction];
  return value < 0 ? `-${text}` : text;
}
