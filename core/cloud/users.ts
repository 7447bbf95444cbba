import { z } from 'zod';
import { DRUMS } from '../music/types';
import type { CloudDoc, ServerTime } from './format';
import { stateCodeSchema } from './states';

export const MAX_NAME_LENGTH = 40;
export const MAX_TEMPO_STEP = 20;

/** What a player may write of their own user document. */
export const profileSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_NAME_LENGTH, `A name can have up to ${MAX_NAME_LENGTH} characters.`),
  primaryDrum: z.enum(DRUMS),
  state: stateCodeSchema.nullable(),
  tempoStep: z.int().min(1).max(MAX_TEMPO_STEP),
  latencyMs: z.int().min(-1000).max(2000).nullable(),
});

export type Profile = z.infer<typeof profileSchema>;

/** Written by the server alone, from the first rep on. */
export interface UserTotals {
  xpTotal: number;
  level: number;
  /** `xpTotal` holds exactly the reps whose `sequence` is at most this, and their rewards. */
  repCount: number;
  /** The length of the reps that earned XP. */
  playedSeconds: number;
  /** When the account was made, in milliseconds since 1970. */
  createdAt: number;
}

/** A device merges `format` and any fields of the profile into it. */
export type UserDoc = CloudDoc & Partial<Profile> & Partial<UserTotals>;

export interface BlockDoc extends CloudDoc {
  displayName: string;
}

/** Closes the rules to a deleted account, whose token stays valid for up to an hour. */
export interface RemovedAccountDoc extends CloudDoc {
  expiresAt: ServerTime;
}
