import { bookEntry } from '@/core/book/book';
import type { Rep } from '@/core/progress/rep';
import { useLibrary } from '@/store/library';
import { useReps } from '@/store/reps';

export interface RecentPiece {
  title: string;
  lastRep: Rep;
}

const SHOWN = 3;

/** The pieces last played that the player still has, newest first. */
export function useRecentPieces(): RecentPiece[] {
  const pieces = useLibrary((library) => library.pieces);
  return useReps(({ recent }) => recent)
    .flatMap((lastRep) => {
      const piece = bookEntry(lastRep.pieceId) ?? pieces.find(({ id }) => id === lastRep.pieceId);
      return piece ? [{ title: piece.title, lastRep }] : [];
    })
    .slice(0, SHOWN);
}
