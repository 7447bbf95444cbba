import { z } from 'zod';
import { MAX_BASS_DRUMS, MAX_MEASURES } from '../music/limits';
import { MAX_TEMPO, MIN_TEMPO } from '../music/tempo';
import { DRUMS } from '../music/types';
import type { Rep } from './rep';

const MAX_ID_LENGTH = 128;

const id = z.string().min(1).max(MAX_ID_LENGTH);
const count = z.int().min(0);
const percent = count.max(100);
const measureNumber = z.int().min(1).max(MAX_MEASURES);

/** Each field on its own. Whether they fit each other is for `isPossibleRep`. */
export const repSchema = z.object({
  id,
  userId: id,
  pieceId: id,
  partId: id,
  drum: z.enum(DRUMS),
  bassDrum: z.int().min(1).max(MAX_BASS_DRUMS).nullable(),
  tempo: z.int().min(MIN_TEMPO).max(MAX_TEMPO),
  loopStart: measureNumber,
  loopEnd: measureNumber,
  wholePiece: z.boolean(),
  passes: count.min(1),
  lengthSeconds: z.number().positive(),
  notes: count.min(1),
  hits: count,
  early: count,
  late: count,
  missed: count,
  extra: count,
  scorePct: percent,
  measureScores: z.array(percent.nullable()).max(MAX_MEASURES),
  xp: count,
  playedAt: count,
  synced: z.boolean(),
}) satisfies z.ZodType<Rep>;
