import { doc, runTransaction, serverTimestamp } from 'firebase/firestore/lite';
import { collections } from '@/core/cloud/paths';
import { type PieceDoc } from '@/core/cloud/pieces';
import { inTime } from '../inTime';
import { type SyncContext } from './context';
import { receivePiece } from './receivePiece';

/** Writes the fields chosen from the server's piece, if any, and stores the piece as it then is. */
export async function writePiece(
  context: SyncContext,
  id: string,
  choose: (current: PieceDoc | undefined) => Partial<PieceDoc> | null,
): Promise<PieceDoc | undefined> {
  const reference = doc(context.firestore, collections.pieces, id);
  const write = runTransaction(
    context.firestore,
    async (transaction) => {
      const current = (await transaction.get(reference)).data() as PieceDoc | undefined;
      const fields = choose(current);
      if (!fields) return current;
      transaction.set(reference, { ...fields, changedAt: serverTimestamp() }, { merge: true });
      return { ...current, ...fields } as PieceDoc;
    },
    // The whole sync is tried again, so being offline shows at once.
    { maxAttempts: 1 },
  );
  const piece = await inTime(write);
  if (piece) await receivePiece(context, id, piece);
  return piece;
}
