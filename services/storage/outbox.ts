import { z } from 'zod';
import type { Rep } from '@/core/progress/rep';
import { repSchema } from '@/core/progress/repSchema';
import type { Change, Reader } from './folder';
import { addToHistory, markSynced, unknownReps } from './history';
import { addToProgress } from './progress';
import type { Slot } from './record';

const queuedSchema = z.object({ rep: repSchema, historyPage: z.int() });

type QueuedRep = z.infer<typeof queuedSchema>;

/** Unsent reps wait at the places from `first` up to `next`, so adding one never reads the rest. */
export const OUTBOX: Slot<{ first: number; next: number }> = {
  key: 'outbox',
  label: 'your list of unsent reps',
  schema: z.object({ first: z.int(), next: z.int() }),
  empty: { first: 0, next: 0 },
  hasSpare: true,
};

/** Reps that the server has, but has not yet been seen to count. */
export const UNCOUNTED_IDS: Slot<string[]> = {
  key: 'uncounted',
  label: 'your list of sent reps',
  schema: z.array(z.string()),
  empty: [],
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

export async function enqueue(change: Change, queued: QueuedRep): Promise<void> {
  const { first, next } = await change.read(OUTBOX);
  change.write(placeSlot(next), queued);
  change.write(OUTBOX, { first, next: next + 1 });
}

/** Keeps a rep that was played on this device, and counts its XP. An account then enqueues it. */
export async function recordRep(change: Change, rep: Rep): Promise<QueuedRep> {
  await addToProgress(change, rep);
  return { rep, historyPage: await addToHistory(change, rep) };
}

export async function countUnsent(reader: Reader): Promise<number> {
  const { first, next } = await reader.read(OUTBOX);
  return next - first;
}

/** The reps at the first `count` places. */
export async function peek(reader: Reader, count: number): Promise<QueuedRep[]> {
  const { first } = await reader.read(OUTBOX);
  const places = Array.from({ length: count }, (_, index) => reader.read(placeSlot(first + index)));
  return (await Promise.all(places)).filter((queued) => queued !== null);
}

/** Clears the first `count` places. A refused rep goes to the back, where it holds up no other. */
export async function dequeue(change: Change, count: number, refusedIds: string[]): Promise<void> {
  const sentIds = [];
  for (const queued of await peek(change, count)) {
    if (refusedIds.includes(queued.rep.id)) {
      await enqueue(change, queued);
    } else {
      await markSynced(change, queued.rep, queued.historyPage);
      sentIds.push(queued.rep.id);
    }
  }
  change.write(UNCOUNTED_IDS, [...(await change.read(UNCOUNTED_IDS)), ...sentIds]);
  const { first, next } = await change.read(OUTBOX);
  for (let place = first; place < first + count; place++) change.remove(placeSlot(place));
  change.write(OUTBOX, { first: first + count, next });
}

/** Takes in reps that the server has counted: this device's own, and those of other devices. */
export async function receiveReps(change: Change, reps: Rep[]): Promise<void> {
  const uncountedIds = new Set(await change.read(UNCOUNTED_IDS));
  const others = reps.filter(({ id }) => !uncountedIds.has(id));
  for (const rep of await unknownReps(change, others)) await addToHistory(change, rep);
  for (const { id } of reps) uncountedIds.delete(id);
  change.write(UNCOUNTED_IDS, [...uncountedIds]);
}
