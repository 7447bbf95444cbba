import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { LineDoc } from '@/core/cloud/lines';
import { callable } from '../callable';
import { db, lines, pieces } from '../database';
import { MADE_PRIVATE } from '../pieces/changes';
import { memberFields, unusedJoinCode } from './membership';

/** The member's pieces leave with them. If they owned the line, the longest-standing takes over. */
async function dropMember(
  transaction: Transaction,
  lineId: string,
  line: LineDoc,
  memberId: string,
): Promise<void> {
  const shared = await transaction.get(
    pieces.where('lineId', '==', lineId).where('ownerId', '==', memberId),
  );
  for (const { ref } of shared.docs) transaction.update(ref, MADE_PRIVATE);

  const members = line.members.filter(({ userId }) => userId !== memberId);
  if (members.length === 0) {
    transaction.delete(lines.doc(lineId));
    return;
  }
  const ownerId = line.ownerId === memberId ? members[0].userId : line.ownerId;
  transaction.set(lines.doc(lineId), { ...line, ...memberFields(members), ownerId });
}

export function leave(userId: string, lineId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const line = (await transaction.get(lines.doc(lineId))).data();
    if (line?.memberIds.includes(userId)) await dropMember(transaction, lineId, line, userId);
  });
}

export const leaveLine = callable('leaveLine', (userId, { lineId }) => leave(userId, lineId));

export const removeLineMember = callable('removeLineMember', (userId, { lineId, memberId }) =>
  db.runTransaction(async (transaction) => {
    const line = (await transaction.get(lines.doc(lineId))).data();
    if (line?.ownerId !== userId) {
      throw new HttpsError('permission-denied', 'Only the line’s owner can remove a member.');
    }
    // The code changes even if they just left, so that they can't come back with it.
    const joinCode = await unusedJoinCode(transaction);
    await dropMember(transaction, lineId, { ...line, joinCode }, memberId);
  }),
);
