import { z } from 'zod';
import type { Rep } from '@/core/progress/rep';
import { repSchema } from '@/core/progress/repSchema';
import type { Change, Slot } from './folder';
import { addToHistory } from './history';
import { addToProgress } from './progress';

const queuedSchema = z.object({ rep: repSchema, historyPage: z.int() });

type QueuedRep = z.infer<typeof queuedSchema>;

/** Reps wait at the places from `first` up to `next`, until the server has counted them. */
export const OUTBOX: Slot<{ first: number; next: number }> = {
  key: 'outbox',
  label: 'your list of unsent reps',
  schema: z.object({ first: z.int(), next: z.int() }),
  empty: { first: 0, next: 0 },
  hasSpare: true,
};

function placeSlot(place: number): Slot<QueuedRep | null> {
  return {
    key: `outbox/${place}`,
    label: 'an unsent rep',
    schema: queuedSchema,
    empty: null,
    hasSpare: true,
  };
}

/** Keeps a rep that was played on this device, and counts its XP. */
export async function recordRep(
  change: Change,
  rep: Rep,
  { send }: { send: boolean },
): Promise<void> {
  const historyPage = await addToHistory(change, rep);
  await addToProgress(change, rep);
  if (!send) return;
  const { first, next } = await change.read(OUTBOX);
  change.write(placeSlot(next), { rep, historyPage });
  change.write(OUTBOX, { first, next: next + 1 });
}
