import { orderBy, Timestamp, where } from 'firebase/firestore/lite';
import type { WithId } from '@/core/cloud/format';
import type { LineDoc } from '@/core/cloud/lines';
import { collections } from '@/core/cloud/paths';
import type { PieceDoc } from '@/core/cloud/pieces';
import type { PieceSummary } from '@/core/music/types';
import { LINES_CURSOR, PIECES_CURSOR } from '../../storage/cursors';
import { LIBRARY, removeEntry } from '../../storage/library';
import { listDocs } from '../listDocs';
import { type SyncContext } from './context';
import { receivePiece } from './receivePiece';

/** False if any could not be read. The others still arrive. */
async function receiveAll(context: SyncContext, pieces: WithId<PieceDoc>[]): Promise<boolean> {
  let isComplete = true;
  for (const piece of pieces)
    if (!(await receivePiece(context, piece.id, piece))) isComplete = false;
  return isComplete;
}

export async function fetchOwnPieces(context: SyncContext): Promise<void> {
  const { userId, folder } = context;
  const cursor = await folder.read(PIECES_CURSOR);
  const changed = await listDocs<PieceDoc>(
    context.firestore,
    collections.pieces,
    where('ownerId', '==', userId),
    where('changedAt', '>', new Timestamp(cursor.seconds, cursor.nanoseconds)),
    orderBy('changedAt'),
  );
  if (changed.length === 0 || !(await receiveAll(context, changed))) return;
  const { seconds, nanoseconds } = changed[changed.length - 1].changedAt;
  await folder.change((change) => change.write(PIECES_CURSOR, { seconds, nanoseconds }));
}

function dropLinePieces(
  { userId, folder }: SyncContext,
  isGone: (piece: PieceSummary) => boolean,
): Promise<void> {
  return folder.change(async (change) => {
    for (const entry of await change.read(LIBRARY))
      if (entry.summary.ownerId !== userId && isGone(entry.summary))
        await removeEntry(change, entry);
  });
}

async function fetchLine(context: SyncContext, lineId: string): Promise<boolean> {
  const shared = await listDocs<PieceDoc>(
    context.firestore,
    collections.pieces,
    where('visibility', '==', 'line'),
    where('lineId', '==', lineId),
  );
  const sharedIds = new Set(shared.map(({ id }) => id));
  await dropLinePieces(context, (piece) => piece.lineId === lineId && !sharedIds.has(piece.id));
  return receiveAll(
    context,
    shared.filter((piece) => piece.ownerId !== context.userId),
  );
}

/** Keeps on the device exactly the pieces that others share with the player's lines. */
export async function fetchLinePieces(context: SyncContext): Promise<void> {
  const { userId, folder } = context;
  const lines = await listDocs<LineDoc>(
    context.firestore,
    collections.lines,
    where('memberIds', 'array-contains', userId),
  );
  const seen = await folder.read(LINES_CURSOR);
  const upToDate = lines.filter((line) => seen[line.id] === line.piecesVersion);
  const saveCursor = (): Promise<void> =>
    folder.change((change) =>
      change.write(
        LINES_CURSOR,
        Object.fromEntries(upToDate.map((line) => [line.id, line.piecesVersion])),
      ),
    );

  // Before the drop, so that a line which the player joins again is never taken as read.
  await saveCursor();
  await dropLinePieces(context, ({ lineId }) => !lines.some(({ id }) => id === lineId));
  for (const line of lines) {
    if (upToDate.includes(line) || !(await fetchLine(context, line.id))) continue;
    upToDate.push(line);
    await saveCursor();
  }
}
