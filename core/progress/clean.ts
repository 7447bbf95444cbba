import type { Rep } from './rep';

export const CLEAN_SCORE_PCT = 90;
export const CLEAN_HITS_PCT = 80;
export const NOTES_PER_SLIP = 25;
export const LOWEST_MEASURE_PCT = 70;

export type RepQuality = Pick<
  Rep,
  'scorePct' | 'notes' | 'hits' | 'missed' | 'extra' | 'measureScores'
>;

export type Shortfall = 'score' | 'hits' | 'slips' | 'measure';

/** The score alone is generous, so a clean rep must also be tight, complete and even. */
export function firstShortfall(rep: RepQuality): Shortfall | null {
  if (rep.scorePct < CLEAN_SCORE_PCT) return 'score';
  if (100 * rep.hits < CLEAN_HITS_PCT * rep.notes) return 'hits';
  if (NOTES_PER_SLIP * (rep.missed + rep.extra) > rep.notes) return 'slips';
  const isEven = rep.measureScores.every((pct) => pct === null || pct >= LOWEST_MEASURE_PCT);
  return isEven ? null : 'measure';
}

export function isClean(rep: RepQuality): boolean {
  return firstShortfall(rep) === null;
}
