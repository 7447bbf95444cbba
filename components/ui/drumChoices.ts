import { DRUM_NAMES } from '@/core/music/kit';
import { type Drum, DRUMS } from '@/core/music/types';
import type { Choice } from './Segmented';

export const DRUM_CHOICES: Choice<Drum>[] = DRUMS.map((drum) => ({
  value: drum,
  label: DRUM_NAMES[drum],
}));
