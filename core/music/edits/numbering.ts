import { measureLabels } from '../measureLabels';
import type { Measure, Music } from '../types';
import { inEveryPart } from './parts';
import { without } from './without';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** a to z, then aa. */
function letters(count: number): string {
  if (count === 0) return '';
  const last = (count - 1) % ALPHABET.length;
  return letters((count - 1 - last) / ALPHABET.length) + ALPHABET[last];
}

function printedNumbers(measures: readonly Measure[]): Measure['number'][] {
  const isImported = measures.map(({ sourceMeasure }) => sourceMeasure !== undefined);
  const lastImported = isImported.lastIndexOf(true);
  if (lastImported < 0) return [];
  const labels = measureLabels(measures);
  const imported = labels.filter((_, index) => isImported[index]);
  const highest = Math.max(...imported.map(({ number }) => parseInt(number, 10) || 0));
  const addedAfter = new Map<string, number>();
  let lastPrinted = '0';
  return measures.map(({ number }, index) => {
    if (isImported[index]) {
      lastPrinted = labels[index].number;
      return number;
    }
    if (index > lastImported) return String(highest + index - lastImported);
    const count = (addedAfter.get(lastPrinted) ?? 0) + 1;
    addedAfter.set(lastPrinted, count);
    return lastPrinted + letters(count);
  });
}

/**
 * Imported measures keep the numbers on the player's paper. Measures added after 12 are 12a and
 * 12b, and those added at the end count on from the highest number.
 */
export function numberAddedMeasures(music: Music): Music {
  const numbers = printedNumbers(music.parts[0].measures);
  return inEveryPart(music, (measures) =>
    measures.map((measure, index) => {
      const number = numbers[index];
      if (number === measure.number) return measure;
      return number === undefined ? without(measure, 'number') : { ...measure, number };
    }),
  );
}
