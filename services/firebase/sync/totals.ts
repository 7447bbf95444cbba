import { doc, getDoc } from 'firebase/firestore/lite';
import type { ChallengeProgressDoc } from '@/core/cloud/challenges';
import { collections } from '@/core/cloud/paths';
import { weekStartOf } from '@/core/progress/weeks';
import { countUnsent, UNCOUNTED_IDS } from '../../storage/outbox';
import { TOTALS, type Totals } from '../../storage/progress';
import { inTime } from '../inTime';
import { type SyncContext } from './context';

export async function fetchThisWeek({
  userId,
  firestore,
}: SyncContext): Promise<Totals['byChallenge']> {
  const thisWeek = doc(firestore, collections.challengeProgress(userId), weekStartOf(Date.now()));
  const week = (await inTime(getDoc(thisWeek))).data() as ChallengeProgressDoc | undefined;
  return week?.progress ?? {};
}

/**
 * Takes the server's totals in place of this device's own sums, once they hold every rep played
 * here. False while the server is still counting.
 */
export function adoptTotals({ folder }: SyncContext, totals: Totals): Promise<boolean> {
  return folder.change(async (change) => {
    const isCounted = (await change.read(UNCOUNTED_IDS)).length === 0;
    if (isCounted && (await countUnsent(change)) === 0) change.write(TOTALS, totals);
    return isCounted;
  });
}
