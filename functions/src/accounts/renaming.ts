import { onDocumentUpdated } from 'firebase-functions/firestore';
import { db, pieces, users } from '../database';
import { linesOf } from '../lines/membership';

const SHOWN_TO_OTHERS = ['displayName', 'primaryDrum'];

/** Reads the profile afresh, since triggers come in any order. */
function copyProfileToLinesAndPieces(userId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const { displayName, primaryDrum: drum } =
      (await transaction.get(users.doc(userId))).data() ?? {};
    if (!displayName || !drum) return;
    const joined = await transaction.get(linesOf(userId));
    const shared = await transaction.get(
      pieces.where('ownerId', '==', userId).where('visibility', 'in', ['line', 'public']),
    );

    for (const line of joined.docs) {
      const members = line
        .data()
        .members.map((member) =>
          member.userId === userId ? { ...member, displayName, drum } : member,
        );
      transaction.update(line.ref, { members });
    }
    for (const { ref } of shared.docs) transaction.update(ref, { authorName: displayName });
  });
}

export const onProfileChanged = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  async ({ params: { userId }, data }) => {
    if (SHOWN_TO_OTHERS.some((field) => data?.before.get(field) !== data?.after.get(field))) {
      await copyProfileToLinesAndPieces(userId);
    }
  },
);
