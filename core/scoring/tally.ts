import { sum } from '../statistics';
import { measureIndexAt } from '../timeline/timeline';
import type { Timeline } from '../timeline/types';
import { creditFor, scorePercent } from './credit';
import type { MeasureResult, RepCounts, StrokeResult, Verdict } from './types';

/** Adds up a rep's strokes and extra onsets, in all and for each measure. */
export function tally(
  timeline: Timeline,
  strokes: StrokeResult[],
  extras: number[],
): RepCounts & { measures: MeasureResult[] } {
  const totals = timeline.measures.map(({ index }) => ({ index, notes: 0, credit: 0, extra: 0 }));
  const firstIndex = totals[0].index;
  const counts: Record<Verdict, number> = { hit: 0, early: 0, late: 0, missed: 0, free: 0 };
  for (const { strokeIndex, verdict, errorMs } of strokes) {
    const total = totals[timeline.strokes[strokeIndex].measureIndex - firstIndex];
    counts[verdict]++;
    if (verdict !== 'free') total.notes++;
    if (errorMs !== null) total.credit += creditFor(errorMs);
  }
  for (const onset of extras) {
    const passTime = (onset - timeline.startSeconds) % timeline.passSeconds;
    totals[measureIndexAt(timeline, passTime) - firstIndex].extra++;
  }

  const { hit: hits, early, late, missed, free } = counts;
  const [notes, extra] = [strokes.length - free, extras.length];
  const scorePct =
    notes > 0 ? scorePercent(sum(totals.map(({ credit }) => credit)), extra, notes) : 0;
  const measures = totals.map(({ index, notes, credit, extra }) => ({
    index,
    notes,
    scorePct: notes > 0 ? scorePercent(credit, extra, notes) : null,
  }));
  return { notes, hits, early, late, missed, extra, scorePct, measures };
}
