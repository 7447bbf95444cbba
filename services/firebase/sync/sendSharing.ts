import { DELETED_FIELDS, type PieceDoc } from '@/core/cloud/pieces';
import type { Change } from '../../storage/folder';
import {
  findEntry,
  type LibraryEntry,
  PRIVATE,
  putEntry,
  removeEntry,
  sharingOf,
  withdraws,
  withSharing,
} from '../../storage/library';
import { PROFILE } from '../../storage/profile';
import { isAccepted, notifyRefused, type SyncContext } from './context';
import { writePiece } from './writePiece';

/** Changes the device's piece, unless the player has chosen its sharing again since `sent`. */
function settleSharing(
  { folder }: SyncContext,
  { summary: sent }: LibraryEntry,
  settle: (change: Change, entry: LibraryEntry) => Promise<void>,
): Promise<void> {
  return folder.change(async (change) => {
    const entry = await findEntry(change, sent.id);
    if (!entry) return;
    const { visibility, lineId, deleted } = entry.summary;
    if (visibility === sent.visibility && lineId === sent.lineId && deleted === sent.deleted)
      await settle(change, entry);
  });
}

function sharingFields(
  { summary, withdrawals: known }: LibraryEntry,
  authorName: string,
  current?: PieceDoc,
): Partial<PieceDoc> | null {
  if (!current || current.deleted) return null;
  if (summary.deleted) return DELETED_FIELDS;
  const { visibility, lineId } = summary;
  const { withdrawals = 0 } = current;
  if (visibility !== 'private' && withdrawals > known) return null;
  return {
    visibility,
    lineId,
    authorName,
    withdrawals: withdrawals + Number(withdraws(current, summary)),
  };
}

async function writeSharing(context: SyncContext, sent: LibraryEntry): Promise<void> {
  const { id, title, visibility, lineId, deleted } = sent.summary;
  const authorName = (await context.folder.read(PROFILE)).saved.displayName;
  const piece = await writePiece(context, id, (current) =>
    sharingFields(sent, authorName, current),
  );
  await settleSharing(context, sent, async (change, entry) => {
    if (deleted) return removeEntry(change, entry);
    const summary = { ...entry.summary, ...sharingOf(piece ?? entry.summary) };
    await putEntry(change, {
      ...entry,
      summary,
      unsentSharing: null,
      withdrawals: piece?.withdrawals ?? 0,
    });
    if (summary.visibility !== visibility || summary.lineId !== lineId)
      context.notify(`Another device changed who sees “${title}”, and its choice stands.`);
  });
}

export async function sendSharing(context: SyncContext, sent: LibraryEntry): Promise<void> {
  const { title, visibility, deleted } = sent.summary;
  if (sent.serverRevision === null && !deleted) return;
  if (await isAccepted(context, writeSharing(context, sent))) return;
  if (visibility === 'private') return notifyRefused(context, `your change to “${title}”`);
  await settleSharing(context, sent, (change, entry) =>
    putEntry(change, withSharing(entry, PRIVATE)),
  );
  context.notify(`The server refused to share “${title}” there, so it is set to Private.`);
}
