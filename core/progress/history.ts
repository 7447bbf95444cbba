import { CLEAN_SCORE_PCT, isClean } from './clean';
import type { Rep } from './rep';

/** A measure as it went the last time that it was played. */
interface DirtyMeasure {
  /** Its index in the part's measures. */
  index: number;
  scorePct: number;
}

/** The measures whose latest playing fell short of clean, the worst first. `reps` are oldest first. */
export function dirtyMeasures(reps: readonly Rep[], measureCount: number): DirtyMeasure[] {
  const latest: (number | null)[] = [];
  for (const { loopStart, measureScores } of reps) {
    measureScores.forEach((scorePct, offset) => (latest[loopStart - 1 + offset] = scorePct));
  }
  return latest
    .slice(0, measureCount)
    .flatMap((scorePct, index) =>
      scorePct !== null && scorePct < CLEAN_SCORE_PCT ? { index, scorePct } : [],
    )
    .sort((a, b) => a.scorePct - b.scorePct);
}

function betterRep(a: Rep, b: Rep): Rep {
  const cleanTempo = (rep: Rep): number => (isClean(rep) ? rep.tempo : 0);
  return (cleanTempo(a) - cleanTempo(b) || a.scorePct - b.scorePct) > 0 ? a : b;
}

/** At most `count` reps that stand for them all: the best of each stretch. */
export function highlights(reps: Rep[], count: number): Rep[] {
  if (reps.length <= count) return reps;
  const edge = (stretch: number): number => Math.floor((stretch * reps.length) / count);
  return Array.from({ length: count }, (_, i) =>
    reps.slice(edge(i), edge(i + 1)).reduce(betterRep),
  );
}
