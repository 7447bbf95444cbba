import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { chunkIds } from '@/core/cloud/chunks';
import type { PieceDoc } from '@/core/cloud/pieces';
import { chunks, db, lines } from '../database';

export const MADE_PRIVATE = {
  visibility: 'private',
  lineId: null,
  changedAt: FieldValue.serverTimestamp(),
} as const;

function raisePiecesVersion(lineId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const { exists, ref } = await transaction.get(lines.doc(lineId));
    if (exists) transaction.update(ref, { piecesVersion: FieldValue.increment(1) });
  });
}

export const onPieceWritten = onDocumentWritten(
  { document: 'pieces/{pieceId}', retry: true },
  async ({ params: { pieceId }, data }) => {
    const before = data?.before.data() as PieceDoc | undefined;
    const after = data?.after.data() as PieceDoc | undefined;

    for (const lineId of new Set([before?.lineId, after?.lineId])) {
      if (lineId) await raisePiecesVersion(lineId);
    }
    if (before && before.revision !== after?.revision) {
      const stored = chunks(before.ownerId, pieceId);
      await Promise.all(chunkIds(before).map((id) => stored.doc(id).delete()));
    }
  },
);
