import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { BestTempo } from '@/core/progress/bests';
import type { PlayedRep, Rep } from '@/core/progress/rep';
import { repSchema } from '@/core/progress/repSchema';
import { BESTS_BY_PIECE, readHistory, RECENT_REPS } from '@/services/storage/history';
import { enqueue, recordRep } from '@/services/storage/outbox';
import { currentFolder, watch } from './folders';
import { useSession } from './session';

interface Reps {
  /** The last rep of each recently played piece, newest first. The piece may be gone by now. */
  recent: Rep[];
  /** Read a piece's list with `bestTempo` or `pieceBestTempo`. */
  bestsByPiece: Partial<Record<string, BestTempo[]>>;
}

export const useReps = create<Reps>(() => ({ recent: [], bestsByPiece: {} }));

watch('account', RECENT_REPS, (recent) => useReps.setState({ recent }));
watch('account', BESTS_BY_PIECE, (bestsByPiece) => useReps.setState({ bestsByPiece }));

/** Keeps a rep that counts. When this resolves, XP, challenges and bests include it. */
export async function saveRep(played: PlayedRep): Promise<Rep> {
  const { userId, isGuest } = useSession.getState();
  const rep = repSchema.parse({
    ...played,
    id: randomUUID(),
    userId,
    playedAt: Date.now(),
    synced: false,
  });
  await currentFolder().change(async (change) => {
    const recorded = await recordRep(change, rep);
    if (!isGuest) await enqueue(change, recorded);
  });
  return rep;
}

/** Every rep of a piece, oldest first. */
export function loadReps(pieceId: string): Promise<Rep[]> {
  return readHistory(currentFolder(), pieceId);
}
