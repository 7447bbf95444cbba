import type { PartChoice } from '../music/types';
import type { Notice, ReadScore } from './types';

/** One thing that the import leaves out or changes, wherever it happens. */
interface Change {
  /** "Measure 3" or "Measures 3–5, 9", by the printed numbers. */
  measures: string;
  /** Null when it concerns every part. */
  partName: string | null;
  text: string;
}

function measuresText(indexes: number[], numbers: string[]): string {
  const firsts = indexes.filter((index, i) => indexes[i - 1] !== index - 1);
  const lasts = indexes.filter((index, i) => indexes[i + 1] !== index + 1);
  const ranges = firsts.map((first, i) =>
    first === lasts[i] ? numbers[first] : `${numbers[first]}–${numbers[lasts[i]]}`,
  );
  return `${indexes.length > 1 ? 'Measures' : 'Measure'} ${ranges.join(', ')}`;
}

function byText(notices: Notice[]): { text: string; indexes: number[] }[] {
  const groups = new Map<string, Set<number>>();
  for (const { text, index } of notices)
    groups.set(text, (groups.get(text) ?? new Set<number>()).add(index));
  return [...groups].map(([text, indexes]) => ({
    text,
    indexes: [...indexes].sort((a, b) => a - b),
  }));
}

/** What the chosen parts lose or change on the way in, in order of measure. */
export function listChanges(score: ReadScore, choices: PartChoice[]): Change[] {
  const shared = byText(score.notices).map((group) => ({ ...group, partName: null }));
  const inParts = choices.flatMap(({ drum, name }, i) =>
    drum ? byText(score.parts[i].notices).map((group) => ({ ...group, partName: name })) : [],
  );
  return [...shared, ...inParts]
    .sort((a, b) => a.indexes[0] - b.indexes[0])
    .map(({ indexes, partName, text }) => ({
      measures: measuresText(indexes, score.measureNumbers),
      partName,
      text,
    }));
}
