import { measureLabels } from '../measureLabels';
import type { Measure } from '../types';
import { without } from './without';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** a to z, then aa. */
function letters(count: number): string {
  if (count === 0) return '';
  const last = (count - 1) % ALPHABET.length;
  return letters((count - 1 - last) / ALPHABET.length) + ALPHABET[last];
}

/**
 * Imported measures keep the numbers on the player's paper. Measures added after 12 are 12a and
 * 12b, and those added at the end count on from the highest number.
 */
export function numberAddedMeasures(measures: readonly Measure[]): Measure[] {
  const isImported = measures.map(({ sourceMeasure }) => sourceMeasure !== undefined);
  const lastImported = isImported.lastIndexOf(true);
  if (lastImported < 0) {
    return measures.map((measure) => (measure.number ? without(measure, 'number') : measure));
  }
  const labels = measureLabels(measures);
  const printed = labels.filter((_, index) => isImported[index]);
  const highest = Math.max(...printed.map(({ number }) => parseInt(number, 10) || 0));
  const addedAfter = new Map<string, number>();
  let lastPrinted = '0';
  return measures.map((measure, index) => {
    if (isImported[index]) {
      lastPrinted = labels[index].number;
      return measure;
    }
    if (index > lastImported) return { ...measure, number: String(highest + index - lastImported) };
    const count = (addedAfter.get(lastPrinted) ?? 0) + 1;
    addedAfter.set(lastPrinted, count);
    return { ...measure, number: lastPrinted + letters(count) };
  });
}
