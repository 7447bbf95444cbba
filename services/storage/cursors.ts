import { z } from 'zod';
import type { Change } from './folder';
import { findEntry, putEntry } from './library';
import type { Slot } from './record';

// How far this device has read the server. Losing a cursor costs only a longer sync.

const label = 'its place in your account';

/** The `sequence` of the last rep. */
export const REPS_CURSOR: Slot<number> = { key: 'cursors/reps', label, schema: z.int(), empty: 0 };

/** The `changedAt` of the player's last changed piece. */
export const PIECES_CURSOR: Slot<{ seconds: number; nanoseconds: number }> = {
  key: 'cursors/pieces',
  label,
  schema: z.object({ seconds: z.int(), nanoseconds: z.int() }),
  empty: { seconds: 0, nanoseconds: 0 },
};

/** Each line's `piecesVersion`. */
export const LINES_CURSOR: Slot<Record<string, number>> = {
  key: 'cursors/lines',
  label,
  schema: z.record(z.string(), z.number()),
  empty: {},
};

/** Makes the next sync download a piece's music. */
export async function fetchAgain(change: Change, id: string): Promise<void> {
  const entry = await findEntry(change, id);
  if (!entry) return;
  await putEntry(change, { ...entry, revision: '', serverRevision: '', triedRevisions: [] });
  change.remove(PIECES_CURSOR);
  change.remove(LINES_CURSOR);
}
