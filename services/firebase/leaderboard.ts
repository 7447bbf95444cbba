import { collections } from '@/core/cloud/paths';
import { rankStates, type StateShardDoc, type StateStanding } from '@/core/cloud/stateTotals';
import { weekStartOf } from '@/core/progress/weeks';
import { firestore } from './client';
import { listDocs } from './listDocs';

export type Period = 'week' | 'allTime';

export async function listStandings(period: Period): Promise<StateStanding[]> {
  const path =
    period === 'week' ? collections.stateWeekly(weekStartOf(Date.now())) : collections.stateAllTime;
  return rankStates(await listDocs<StateShardDoc>(firestore, path));
}
