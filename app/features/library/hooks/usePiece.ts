import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Piece } from '@/core/music/types';
import { loadPiece, useLibrary } from '@/store/library';

/** Loads a piece, and again whenever its music changes or it leaves the library. */
export function usePiece(id: string): UseQueryResult<Piece> {
  const updatedAt = useLibrary(({ pieces }) => pieces.find((piece) => piece.id === id)?.updatedAt);
  return useQuery({
    queryKey: ['music', id, updatedAt],
    queryFn: () => loadPiece(id),
    placeholderData: (previous) => (previous?.id === id ? previous : undefined),
    // The screens that show a piece share one copy, which goes with the last of them.
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
}
