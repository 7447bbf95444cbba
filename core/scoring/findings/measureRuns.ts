import { measureLabels } from '../../music/measureLabels';
import { sum } from '../../statistics';
import { loopName } from '../../timeline/loop';
import type { Timeline } from '../../timeline/types';
import { MIN_STROKES } from './fit';
import type { Sample } from './samples';
import { measuresBar, rushOrDrag, type Suspect } from './suspects';

/** One measure's samples, over all passes. */
interface Tally {
  index: number;
  count: number;
  totalMs: number;
}

type Run = [firstIndex: number, lastIndex: number];

/** Keeps the search linear in a long piece. */
const LONGEST_RUN = 128;

function talliesOf({ measures }: Timeline, samples: Sample[]): Tally[] {
  const tallies = measures.map(({ index }) => ({ index, count: 0, totalMs: 0 }));
  for (const { errorMs, measureIndex } of samples) {
    const tally = tallies[measureIndex - measures[0].index];
    tally.count++;
    tally.totalMs += errorMs;
  }
  return tallies.filter(({ count }) => count > 0);
}

/** Of the runs that are further from the click than the rest, the one that differs most from it. */
function oddestRun(tallies: Tally[]): Run | null {
  const allCount = sum(tallies.map(({ count }) => count));
  const allMs = sum(tallies.map(({ totalMs }) => totalMs));
  let oddest: Run | null = null;
  let mostExplained = 0;
  tallies.forEach((first, from) => {
    let count = 0;
    let totalMs = 0;
    for (const last of tallies.slice(from, from + LONGEST_RUN)) {
      count += last.count;
      totalMs += last.totalMs;
      const othersCount = allCount - count;
      if (Math.min(count, othersCount) < MIN_STROKES) continue;
      const meanMs = totalMs / count;
      const othersMs = (allMs - totalMs) / othersCount;
      const explained = count * othersCount * (meanMs - othersMs) ** 2;
      if (explained <= mostExplained || Math.abs(meanMs) < Math.abs(othersMs)) continue;
      mostExplained = explained;
      oddest = [first.index, last.index];
    }
  });
  return oddest;
}

/** The measures most likely to be rushed or dragged, if any can be told from the rest. */
export function measureSuspects(timeline: Timeline, samples: Sample[]): Suspect[] {
  const tallies = talliesOf(timeline, samples);
  const run = oddestRun(tallies);
  if (!run) return [];
  const [first, last] = run;
  const labels = measureLabels(timeline.part.measures);
  const where = loopName(labels, { start: first + 1, end: last + 1 });
  return [
    {
      kind: 'measures',
      share: ({ measureIndex }) => Number(measureIndex >= first && measureIndex <= last),
      bar: measuresBar(tallies.length),
      text: (ms) => `You ${rushOrDrag(ms)} ${where}.`,
    },
  ];
}
