import type { Uncounted } from '@/core/scoring/types';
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
