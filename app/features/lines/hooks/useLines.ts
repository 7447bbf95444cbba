import type { UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/app/features/online/queryClient';
import { useServerQuery } from '@/app/features/online/useServerQuery';
import type { WithId } from '@/core/cloud/format';
import type { LineDoc } from '@/core/cloud/lines';
import type { PieceDoc } from '@/core/cloud/pieces';
import { syncNow } from '@/store/sync';

export type Line = WithId<LineDoc>;

/** The player's lines. Each read also syncs, so that the library holds these lines' music. */
export function useLines(): UseQueryResult<Line[]> {
  return useServerQuery(['lines'], ({ listLines }, userId) => {
    void syncNow();
    return listLines(userId);
  });
}

export function useLinePieces(lineId: string): UseQueryResult<WithId<PieceDoc>[]> {
  return useServerQuery(['lines', lineId], ({ listLinePieces }) => listLinePieces(lineId));
}

export function refreshLines(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['lines'] });
}
