import { z } from 'zod';
import type { Drum } from '../music/types';
import type { CloudDoc } from './format';
import { MAX_NAME_LENGTH } from './users';

export const JOIN_CODE_LENGTH = 6;

/** No look-alikes (0 O Q, 1 I L, 2 Z, 5 S, 8 B), and no vowels to spell a rude word with. */
export const JOIN_CODE_ALPHABET = 'CDFGHJKMNPRTVWXY34679';

export const lineNameSchema = z
  .string()
  .trim()
  .min(1, 'Give the line a name.')
  .max(MAX_NAME_LENGTH, `A name can have up to ${MAX_NAME_LENGTH} characters.`);

/** Takes a code as people type it: in any case, with spaces or dashes. */
export const joinCodeSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
  .length(JOIN_CODE_LENGTH, `A join code has ${JOIN_CODE_LENGTH} letters and digits.`);

export interface LineMember {
  userId: string;
  displayName: string;
  drum: Drum;
  /** Milliseconds since 1970. */
  joinedAt: number;
}

/** Written by the server alone. A member finds theirs with `memberIds array-contains`. */
export interface LineDoc extends CloudDoc {
  name: string;
  joinCode: string;
  ownerId: string;
  /** The longest-standing first. */
  members: LineMember[];
  memberIds: string[];
  /**
   * Rises when a piece enters the line, changes or leaves it. A device then lists the pieces with
   * this `lineId`, and drops those that are gone.
   */
  piecesVersion: number;
}

export interface JoinAttemptsDoc extends CloudDoc {
  /** When the user's latest wrong codes were tried, in milliseconds since 1970. */
  failedAt: number[];
}
