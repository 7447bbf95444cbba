import type { Drum } from '../music/types';
import type { RepCounts } from '../scoring/types';

/** A finished rep, as it is stored and sent. */
export interface Rep extends RepCounts {
  /** Made on the device, so that a rep sent twice counts once. */
  id: string;
  userId: string;
  pieceId: string;
  partId: string;
  drum: Drum;
  bassDrum: number | null;
  tempo: number;
  loopStart: number;
  loopEnd: number;
  wholePiece: boolean;
  passes: number;
  /** The playing time of its scored passes. */
  lengthSeconds: number;
  /** One for each measure of the loop; null where the player has no notes. */
  measureScores: (number | null)[];
  xp: number;
  /** Milliseconds since 1970. */
  playedAt: number;
  synced: boolean;
}

/** What Practice knows of a rep; the store adds the rest. */
export type PlayedRep = Omit<Rep, 'id' | 'userId' | 'playedAt' | 'synced'>;
