import type { Notice } from '../types';
import type { RoadSigns } from './roadSigns';

/** A repeated passage, with all of its endings. */
export interface Repeat {
  firstIndex: number;
  passCount: number;
}

/** The repeats of a piece, by measure index. */
interface Repeats {
  /** The repeat that goes back at the end of a measure. */
  closing: Map<number, Repeat>;
  /** For a measure under an ending, its repeat and the passes that play it. */
  endings: Map<number, { repeat: Repeat; passes: number[] }>;
}

/** Exporters may leave an ending open, or close its bracket before its repeat sign. */
function lastIndexOfEnding(road: RoadSigns[], first: number): number {
  let bracketEnd: number | undefined;
  for (let index = first; index < road.length; index++) {
    const { startsEnding, startsRepeat, endsEnding, endsRepeat } = road[index];
    if (index > first && (startsEnding || startsRepeat)) break;
    if (endsRepeat) return road[index + 1]?.startsEnding ? index : (bracketEnd ?? index);
    if (endsEnding) bracketEnd ??= index;
  }
  return bracketEnd ?? first;
}

/** Pairs each repeat sign and ending with the measure that it goes back to. */
export function findRepeats(road: RoadSigns[], notices: Notice[]): Repeats {
  const repeats: Repeats = { closing: new Map(), endings: new Map() };
  const openStarts: number[] = [];
  const unusedCounts: number[] = [];
  let lastStart: number | undefined;
  let lastWithEndings: Repeat | undefined;

  function takeStart(index: number): number {
    if (openStarts.length === 0 && lastStart !== undefined) {
      const text = 'A repeat has no start sign, so it goes back as far as the repeat before it.';
      notices.push({ index, text });
    }
    lastStart = openStarts.pop() ?? lastStart ?? 0;
    return lastStart;
  }

  function addEnding(index: number, passes: number[]): void {
    const continued = passes.includes(1) ? undefined : lastWithEndings;
    const repeat = continued ?? { firstIndex: takeStart(index), passCount: 1 };
    const last = lastIndexOfEnding(road, index);
    const goesBack = road[last].endsRepeat && !openStarts.includes(index);
    for (let each = index; each <= last; each++) repeats.endings.set(each, { repeat, passes });
    if (goesBack) repeats.closing.set(last, repeat);
    const isLastEnding = continued && !road[last + 1]?.startsEnding;
    const passAfter = goesBack && !isLastEnding ? 1 : 0;
    repeat.passCount = Math.max(repeat.passCount, Math.max(...passes) + passAfter);
    lastWithEndings = repeat;
  }

  function addPlainRepeat(index: number): void {
    const firstIndex = takeStart(index);
    const typedAt =
      unusedCounts[unusedCounts.length - 1] >= firstIndex ? unusedCounts.pop() : undefined;
    const passCount = road[index].times ?? road[typedAt ?? index].typedTimes ?? 2;
    repeats.closing.set(index, { firstIndex, passCount });
  }

  road.forEach(({ startsRepeat, startsEnding, endsRepeat, typedTimes }, index) => {
    if (startsRepeat) openStarts.push(index);
    if (typedTimes) unusedCounts.push(index);
    if (startsEnding?.length) addEnding(index, startsEnding);
    else if (startsEnding)
      notices.push({ index, text: 'An ending has no number, so it always plays.' });
    if (endsRepeat && !repeats.closing.has(index)) addPlainRepeat(index);
  });
  for (const index of unusedCounts) {
    notices.push({ index, text: `The typed count “${road[index].typedTimes}x” was left out.` });
  }
  return repeats;
}
