import {
  CLEAN_HITS_PCT,
  CLEAN_SCORE_PCT,
  firstShortfall,
  LOWEST_MEASURE_PCT,
  NOTES_PER_SLIP,
  type Shortfall,
} from '@/core/progress/clean';
import type { RepResult, Uncounted } from '@/core/scoring/types';
import type { SetEnding } from '@/store/practiceSet';

export const UNCOUNTED_REASONS: Record<Uncounted, string> = {
  noNotes: 'You have no notes in this loop. It plays, but earns nothing.',
  unfinished: 'No score: a rep takes one whole pass of the loop.',
  silent: 'No strokes heard, so no XP. If you played, move the phone closer to the drum.',
};

export const INTERRUPTION_REASONS: Partial<Record<SetEnding, string>> = {
  interrupted: 'A call or an alarm stopped the rep. Finished passes count.',
  routeChanged: 'Your headphones changed, which stopped the rep. Finished passes count.',
  backgrounded: 'Leaving the app stopped the rep. Finished passes count.',
  microphoneLost: 'The microphone cut out, which stopped the rep. Finished passes count.',
};

const SHORTFALL_REASONS: Record<Shortfall, string> = {
  score: `A clean rep scores ${CLEAN_SCORE_PCT}% or more.`,
  hits: `A clean rep has ${CLEAN_HITS_PCT}% of its strokes on time.`,
  slips: `A clean rep misses or adds at most 1 stroke in ${NOTES_PER_SLIP}.`,
  measure: `A clean rep has no measure under ${LOWEST_MEASURE_PCT}%.`,
};

export function whyNotClean(result: RepResult): string | null {
  const measureScores = result.measures.map(({ scorePct }) => scorePct);
  const shortfall = firstShortfall({ ...result, measureScores });
  return shortfall && SHORTFALL_REASONS[shortfall];
}
