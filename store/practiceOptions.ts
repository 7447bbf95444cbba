import { z } from 'zod';
import { DEFAULT_MIX, SUBDIVISIONS } from '@/core/sound/mix';
import { persistedStore } from './persisted';

export const NOTATION_SCALES = { min: 0.7, max: 1.6 };
export const MAX_PASSES = 32;

const level = z.number().min(0).max(1);

const schema = z.object({
  mix: z.object({
    backing: z.enum(['line', 'click']),
    subdivision: z.enum(SUBDIVISIONS),
    clickLevel: level,
    lineLevel: level,
    ownLevel: level,
  }),
  countInMeasures: z.int().min(1).max(2),
  /** `loop` runs until it is stopped; the others play set after set of `passes`. */
  mode: z.enum(['loop', 'sets', 'ladder']),
  passes: z.int().min(1).max(MAX_PASSES),
  notationScale: z.number().positive(),
  /** Holds the screen in landscape, for a phone whose rotation is locked. */
  landscape: z.boolean(),
});

type PracticeOptions = z.infer<typeof schema>;

export const usePracticeOptions = persistedStore<PracticeOptions>({
  name: 'practiceOptions',
  scope: 'device',
  schema,
  initial: {
    mix: DEFAULT_MIX,
    countInMeasures: 1,
    mode: 'loop',
    passes: 2,
    notationScale: 1,
    landscape: false,
  },
});
