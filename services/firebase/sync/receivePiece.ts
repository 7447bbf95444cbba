import { type PieceDoc, summaryOf } from '@/core/cloud/pieces';
import { MAX_TITLE_LENGTH } from '@/core/music/limits';
import { summarize } from '@/core/music/summary';
import type { Music } from '@/core/music/types';
import type { Change } from '../../storage/folder';
import {
  findEntry,
  hasUnsentMusic,
  type LibraryEntry,
  newEntry,
  putEntry,
  readMusic,
  removeEntry,
  sharingOf,
} from '../../storage/library';
import type { SyncContext } from './context';
import { downloadMusic } from './music';

const COPY_SUFFIX = ' (other version)';

/** Whether the device's music is this revision, or was edited from it. */
export function growsFrom(entry: LibraryEntry, revision: string): boolean {
  return [entry.revision, entry.serverRevision, ...entry.triedRevisions].includes(revision);
}

/** Keeps an edit that the server's version is about to replace, and returns its new title. */
async function keepUnsentEdit(
  change: Change,
  entry: LibraryEntry,
  piece: PieceDoc,
): Promise<string | null> {
  const { summary, revision } = entry;
  // A piece's first revision is named by its id, and the server's piece began with it.
  const hasArrived = revision === piece.revision || revision === summary.id;
  const music = hasUnsentMusic(entry) && !hasArrived && (await readMusic(change, entry));
  if (!music) return null;
  const title =
    music.title.slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length).replace(/\p{Cs}$/u, '') +
    COPY_SUFFIX;
  const copy = { ...music, title };
  const { ownerId, sourcePieceId } = summary;
  await putEntry(change, newEntry(copy, { id: revision, ownerId, sourcePieceId }), copy);
  return title;
}

function entryOf(id: string, piece: PieceDoc, music: Music): LibraryEntry {
  return {
    summary: summarize({ ...summaryOf(id, piece), ...music }),
    revision: piece.revision,
    serverRevision: piece.revision,
    triedRevisions: [],
    unsentSharing: null,
    withdrawals: 0,
  };
}

/** A share that is still to be sent keeps what the player knew when they chose it. */
function knownWithdrawals(local: LibraryEntry | undefined, { withdrawals = 0 }: PieceDoc): number {
  if (!local?.unsentSharing) return withdrawals;
  const isSharing = local.summary.visibility !== 'private';
  return isSharing ? local.withdrawals : Math.max(local.withdrawals, withdrawals);
}

async function store(change: Change, id: string, piece: PieceDoc, music?: Music): Promise<void> {
  const local = await findEntry(change, id);
  const entry = music ? entryOf(id, piece, music) : local;
  if (!entry) return;
  if (piece.deleted) return removeEntry(change, entry);
  const merged = {
    summary: { ...entry.summary, ...sharingOf(local?.unsentSharing ? local.summary : piece) },
    revision: entry.revision,
    serverRevision: piece.revision,
    triedRevisions: entry.revision === piece.revision ? [] : entry.triedRevisions,
    unsentSharing: local?.unsentSharing ?? null,
    withdrawals: knownWithdrawals(local, piece),
  };
  await putEntry(change, merged, music);
}

/** Brings the device's piece up to the server's, losing no edit. False if it can't be read. */
export async function receivePiece(
  context: SyncContext,
  id: string,
  piece: PieceDoc,
): Promise<boolean> {
  const { folder, firestore, notify } = context;
  const known = await findEntry(folder, id);
  const isNewMusic = !piece.deleted && !(known && growsFrom(known, piece.revision));
  const music = isNewMusic ? await downloadMusic(firestore, id, piece) : undefined;
  if (music === null) {
    notify(`Couldn't download “${piece.title}”. Tapoff will try again later.`);
    return false;
  }

  const copyTitle = await folder.change(async (change) => {
    // Read again: the player may have saved during the download.
    const local = await findEntry(change, id);
    const isReplaced = local && (isNewMusic || piece.deleted);
    const title = isReplaced ? await keepUnsentEdit(change, local, piece) : null;
    await store(change, id, piece, music);
    return title;
  });
  if (copyTitle)
    notify(`“${piece.title}” also changed on another device. Your edit is kept as “${copyTitle}”.`);
  return true;
}
