import { addDays } from 'date-fns';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import { runWith } from 'firebase-functions/v1';
import { CLOUD_FORMAT } from '@/core/cloud/format';
import { db, joinAttempts, pieces, removedAccounts, reports, users } from '../database';
import { leave } from '../lines/leave';
import { linesOf } from '../lines/membership';

async function deleteAll(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

/** State totals keep the account's XP. Only first-generation functions have this trigger. */
export const onAccountDeleted = runWith({ failurePolicy: true, timeoutSeconds: 540 })
  .auth.user()
  .onDelete(async ({ uid }) => {
    const expiresAt = Timestamp.fromDate(addDays(Date.now(), 2));
    await removedAccounts.doc(uid).set({ format: CLOUD_FORMAT, expiresAt });

    // The profile goes first: without one, nobody can join another line.
    await db.recursiveDelete(users.doc(uid));
    for (const line of (await linesOf(uid).get()).docs) await leave(uid, line.id);
    await deleteAll(pieces.where('ownerId', '==', uid));
    await deleteAll(reports.where('reporterId', '==', uid));
    await joinAttempts.doc(uid).delete();
  });
