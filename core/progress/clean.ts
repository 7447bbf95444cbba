import type { Rep } from './rep';

export const CLEAN_SCORE_PCT = 90;
const CLEAN_HITS_PCT = 80;
const NOTES_PER_SLIP = 25;
export const LOWEST_MEASURE_PCT = 70;

export type RepQuality = Pick<
  Rep,
  'scorePct' | 'notes' | 'hits' | 'missed' | 'extra' | 'measureScores'
>;

/** The score alone is generous, so a clean rep must also be tight, complete and even. */
export function isClean(rep: RepQuality): boolean {
  return (
    rep.scorePct >= CLEAN_SCORE_PCT &&
    100 * rep.hits >= CLEAN_HITS_PCT * rep.notes &&
    NOTES_PER_SLIP * (rep.missed + rep.extra) <= rep.notes &&
    rep.measureScores.every((scorePct) => scorePct === null || scorePct >= LOWEST_MEASURE_PCT)
  );
}
