import type { RepResult, Verdict } from '../scoring/types';
import type { Timeline } from '../timeline/types';

interface TracePoint {
  /** How far through the rep, from 0 to 1. */
  share: number;
  errorMs: number;
  verdict: Verdict;
}

/** The timing error of the heard strokes through a rep, thinned evenly to at most `limit` of them. */
export function errorTrace(timeline: Timeline, result: RepResult, limit: number): TracePoint[] {
  const heard = result.strokes.filter(({ errorMs }) => errorMs !== null);
  const count = Math.min(limit, heard.length);
  return Array.from({ length: count }, (_, i) => {
    const { pass, strokeIndex, errorMs, verdict } = heard[Math.floor((i * heard.length) / count)];
    const shareOfPass = timeline.strokes[strokeIndex].seconds / timeline.passSeconds;
    return { share: (pass + shareOfPass) / result.passes, errorMs: errorMs ?? 0, verdict };
  });
}
