import type { Tone } from '@/components/ui/Text';
import type { Verdict } from '@/core/scoring/types';

export const VERDICT_LOOKS: Record<Verdict, { name: string; tone: Tone }> = {
  hit: { name: 'On time', tone: 'good' },
  early: { name: 'Early', tone: 'early' },
  late: { name: 'Late', tone: 'late' },
  missed: { name: 'Missed', tone: 'bad' },
  free: { name: 'Free', tone: 'outline' },
};

export const VERDICTS: Verdict[] = ['free', 'hit', 'early', 'late', 'missed'];
