import {
  collection,
  doc,
  getDocs,
  limit,
  orderBy,
  query,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { collections } from '@/core/cloud/paths';
import { type RepDoc, repOf, sentRepDocOf } from '@/core/cloud/reps';
import type { Rep } from '@/core/progress/rep';
import { repSchema } from '@/core/progress/repSchema';
import { REPS_CURSOR } from '../../storage/cursors';
import { countUnsent, dequeue, peek, receiveReps } from '../../storage/outbox';
import { inTime } from '../inTime';
import { isAccepted, notifyRefused, type SyncContext } from './context';

const REPS_PER_BATCH = 100;
const REPS_PER_FETCH = 500;

/** Returns the ids of the reps that were refused. */
async function sendBatch(context: SyncContext, reps: Rep[]): Promise<string[]> {
  const { userId, firestore } = context;
  const batch = writeBatch(firestore);
  for (const rep of reps)
    batch.set(doc(firestore, collections.sentReps(userId), rep.id), sentRepDocOf(rep));
  if (await isAccepted(context, inTime(batch.commit()))) return [];
  if (reps.length === 1) return [reps[0].id];
  return (await Promise.all(reps.map((rep) => sendBatch(context, [rep])))).flat();
}

/** A rep leaves the outbox only after the server has said that it has it. */
export async function sendReps(context: SyncContext): Promise<void> {
  const { folder } = context;
  for (let left = await countUnsent(folder); left > 0; left -= REPS_PER_BATCH) {
    const count = Math.min(left, REPS_PER_BATCH);
    const reps = (await peek(folder, count)).map(({ rep }) => rep);
    const refusedIds = await sendBatch(context, reps);
    await folder.change((change) => dequeue(change, count, refusedIds));
    if (refusedIds.length > 0) notifyRefused(context, 'a rep');
  }
}

/** Reads the counted reps up to `repCount`, which are those that the fetched totals hold. */
export async function fetchReps(context: SyncContext, repCount: number): Promise<void> {
  const { userId, folder, firestore } = context;
  const counted = collection(firestore, collections.reps(userId));
  let cursor = await folder.read(REPS_CURSOR);
  while (cursor < repCount) {
    const next = query(
      counted,
      where('sequence', '>', cursor),
      where('sequence', '<=', repCount),
      orderBy('sequence'),
      limit(REPS_PER_FETCH),
    );
    const { docs } = await inTime(getDocs(next));
    const reps = docs
      .map((each) => repOf(each.id, userId, each.data() as RepDoc))
      .filter((rep) => repSchema.safeParse(rep).success);
    cursor = docs.at(-1)?.get('sequence') ?? repCount;
    await folder.change(async (change) => {
      await receiveReps(change, reps);
      change.write(REPS_CURSOR, cursor);
    });
  }
}
