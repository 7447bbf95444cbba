import type { UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/app/features/online/queryClient';
import { useServerQuery } from '@/app/features/online/useServerQuery';
import type { WithId } from '@/core/cloud/format';
import type { BlockDoc } from '@/core/cloud/users';

const queryKey = ['blocks'];

/** The authors whose public music the player has chosen not to see. */
export function useBlocks(): UseQueryResult<WithId<BlockDoc>[]> {
  return useServerQuery(queryKey, ({ listBlocks }, userId) => listBlocks(userId));
}

export function refreshBlocks(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey });
}
