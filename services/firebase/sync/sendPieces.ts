import { musicFieldsOf, newPieceFields } from '@/core/cloud/pieces';
import { findEntry, hasUnsentMusic, LIBRARY, putEntry, readMusic } from '../../storage/library';
import { isAccepted, notifyRefused, type SyncContext } from './context';
import { uploadMusic } from './music';
import { growsFrom } from './receivePiece';
import { sendSharing } from './sendSharing';
import { writePiece } from './writePiece';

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
