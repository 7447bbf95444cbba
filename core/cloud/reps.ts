import type { Rep } from '../progress/rep';
import { CLOUD_FORMAT, type CloudDoc } from './format';

/**
 * A device sets one, and its rep is safe. The server moves it to `reps` and counts it, unless that
 * id is already there, so it may be sent any number of times.
 */
export type SentRepDoc = CloudDoc & Omit<Rep, 'id' | 'userId' | 'xp' | 'synced'>;

/** A counted rep, with the server's `xp` and `playedAt`. */
export interface RepDoc extends SentRepDoc {
  xp: number;
  /** 1 for the user's first counted rep, with no gaps. A device asks for those after its last. */
  sequence: number;
}

export function sentRepDocOf({ id, userId, xp, synced, ...played }: Rep): SentRepDoc {
  return { format: CLOUD_FORMAT, ...played };
}

export function repOf(id: string, userId: string, { format, sequence, ...counted }: RepDoc): Rep {
  return { ...counted, id, userId, synced: true };
}
