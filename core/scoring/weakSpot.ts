import { clampTempo } from '../music/tempo';
import { CLEAN_SCORE_PCT } from '../progress/clean';
import type { Loop, Timeline } from '../timeline/types';
import { carryTempo } from '../timeline/writtenTempo';
import type { RepResult } from './types';

interface WeakSpot {
  loop: Loop;
  tempo: number;
}

const MAX_MEASURES = 4;
const TEMPO_SHARE = 0.85;

/** The worst measure, and those beside it that lost at least half as much. */
function worstRun(losses: number[]): [first: number, last: number] {
  const worst = Math.max(...losses);
  let first = losses.indexOf(worst);
  let last = first;
  while (last - first + 1 < MAX_MEASURES) {
    const before = losses[first - 1] ?? 0;
    const after = losses[last + 1] ?? 0;
    if (Math.max(before, after) < worst / 2) break;
    if (before > after) first--;
    else last++;
  }
  return [first, last];
}

/** What to loop next, and how much slower; null when no measure needs it. */
export function weakSpot({ music, setup }: Timeline, result: RepResult): WeakSpot | null {
  const losses = result.measures.map(({ scorePct }) => 100 - (scorePct ?? 100));
  const allowedLoss = result.clean ? 100 - CLEAN_SCORE_PCT : 0;
  if (result.uncounted || losses.every((loss) => loss <= allowedLoss)) return null;
  const [start, end] = worstRun(losses).map((offset) => setup.loop.start + offset);
  const tempoThere = carryTempo(music, setup.tempo, setup.loop.start - 1, start - 1);
  return { loop: { start, end }, tempo: clampTempo(tempoThere * TEMPO_SHARE) };
}
