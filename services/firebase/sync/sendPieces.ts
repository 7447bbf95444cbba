import { doc, runTransaction, serverTimestamp } from 'firebase/firestore/lite';
import { collections } from '@/core/cloud/paths';
import { DELETED_FIELDS, musicFieldsOf, newPieceFields, type PieceDoc } from '@/core/cloud/pieces';
import {
  findEntry,
  hasUnsentMusic,
  LIBRARY,
  type LibraryEntry,
  PRIVATE,
  putEntry,
  readMusic,
  removeEntry,
  sharingOf,
  withdraws,
  withSharing,
} from '../../storage/library';
import type { Change } from '../../storage/folder';
import { PROFILE } from '../../storage/profile';
import { inTime } from '../inTime';
import { isAccepted, notifyRefused, type SyncContext } from './context';
import { uploadMusic } from './music';
import { growsFrom, receivePiece } from './receivePiece';

/** Writes the fields chosen from the server's piece, if any, and stores the piece as it then is. */
async function writePiece(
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

async function sendMusic(context: SyncContext, id: string): Promise<void> {
  const unsent = await context.folder.change(async (change) => {
    const entry = await findEntry(change, id);
    const music = entry && hasUnsentMusic(entry) && (await readMusic(change, entry));
    if (!entry || !music) return null;
    const { revision, triedRevisions } = entry;
    if (!triedRevisions.includes(revision))
      await putEntry(change, { ...entry, triedRevisions: [...triedRevisions, revision] });
    return { entry, music };
  });
  if (!unsent) return;

  const { entry, music } = unsent;
  const { ownerId, sourcePieceId, updatedAt } = entry.summary;
  const uploaded = await uploadMusic(context.firestore, entry, music);
  const fields = musicFieldsOf({ ...music, updatedAt }, uploaded);
  await writePiece(context, id, (current) => {
    if (!current) return { ...newPieceFields(ownerId, sourcePieceId), ...fields };
    const isBehind = current.revision !== entry.revision && growsFrom(entry, current.revision);
    return isBehind && !current.deleted ? fields : null;
  });
}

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

async function sendSharing(context: SyncContext, sent: LibraryEntry): Promise<void> {
  const { title, visibility, deleted } = sent.summary;
  if (sent.serverRevision === null && !deleted) return;
  if (await isAccepted(context, writeSharing(context, sent))) return;
  if (visibility === 'private') return notifyRefused(context, `your change to “${title}”`);
  await settleSharing(context, sent, (change, entry) =>
    putEntry(change, withSharing(entry, PRIVATE)),
  );
  context.notify(`The server refused to share “${title}” there, so it is set to Private.`);
}

export async function sendPieces(context: SyncContext): Promise<void> {
  const { folder } = context;
  // First, so that an edit never reaches an audience that the player has since shut out.
  for (const entry of await folder.read(LIBRARY))
    if (entry.unsentSharing?.wasShared) await sendSharing(context, entry);

  for (const { summary } of (await folder.read(LIBRARY)).filter(hasUnsentMusic))
    if (!(await isAccepted(context, sendMusic(context, summary.id))))
      notifyRefused(context, `“${summary.title}”`);

  for (const entry of await folder.read(LIBRARY))
    if (entry.unsentSharing) await sendSharing(context, entry);
}
