import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { bookPiece, isBookId } from '@/core/book/book';
import { musicSchema } from '@/core/music/schema';
import type { Music, Piece, PieceSummary, Visibility } from '@/core/music/types';
import { fetchAgain } from '@/services/storage/cursors';
import type { Change } from '@/services/storage/folder';
import {
  findEntry,
  LIBRARY,
  type LibraryEntry,
  newEntry,
  PRIVATE,
  putEntry,
  readMusic,
  removeEntry,
  withMusic,
  withSharing,
} from '@/services/storage/library';
import { currentFolder, watch } from './folders';
import { useSession } from './session';
import { syncNow } from './sync';

interface Library {
  /** The player's own pieces and their lines', the last changed first. */
  pieces: PieceSummary[];
  /** Pieces whose earlier audience can still see them, until the server confirms a change. */
  stillSharedIds: string[];
}

const GONE = 'This piece is no longer in your library.';
const DAMAGED = "This device's copy of the piece is damaged.";

export const useLibrary = create<Library>(() => ({ pieces: [], stillSharedIds: [] }));

watch('account', LIBRARY, (entries) =>
  useLibrary.setState({
    pieces: entries
      .map(({ summary }) => summary)
      .filter(({ deleted }) => !deleted)
      .sort((a, b) => b.updatedAt - a.updatedAt),
    stillSharedIds: entries
      .filter(({ unsentSharing }) => unsentSharing?.wasShared)
      .map(({ summary }) => summary.id),
  }),
);

/** A piece of the library or the book, with its measures. */
export async function loadPiece(id: string): Promise<Piece> {
  if (isBookId(id)) return bookPiece(id);
  const folder = currentFolder();
  const entry = await findEntry(folder, id);
  if (!entry || entry.summary.deleted) throw new Error(GONE);
  const music = await readMusic(folder, entry);
  if (music) return { ...entry.summary, ...music };
  if (entry.serverRevision === null) throw new Error(DAMAGED);
  await folder.change((change) => fetchAgain(change, id));
  void syncNow();
  throw new Error(`${DAMAGED} Tapoff gets it back from your account when you're online.`);
}

/** Also drops whatever is not music, such as a whole piece's id and sharing. */
function checked(music: Music): Music {
  const { data, error } = musicSchema.safeParse(music);
  if (error) throw new Error(error.issues[0].message);
  return data;
}

function changeOwnPiece(
  id: string,
  job: (change: Change, entry: LibraryEntry) => Promise<void>,
): Promise<void> {
  const { userId } = useSession.getState();
  return currentFolder().change(async (change) => {
    const entry = await findEntry(change, id);
    if (!entry || entry.summary.deleted) throw new Error(GONE);
    if (entry.summary.ownerId !== userId) throw new Error('Only its owner can change this piece.');
    await job(change, entry);
  });
}

/** Adds a private piece of the player's own: new, imported, or a copy of `sourcePieceId`. */
export async function addPiece(given: Music, sourcePieceId: string | null = null): Promise<Piece> {
  const music = checked(given);
  const ownerId = useSession.getState().userId;
  const entry = newEntry(music, { id: randomUUID(), ownerId, sourcePieceId });
  await currentFolder().change((change) => putEntry(change, entry, music));
  return { ...entry.summary, ...music };
}

export async function saveMusic(id: string, given: Music): Promise<void> {
  const music = checked(given);
  await changeOwnPiece(id, (change, entry) =>
    putEntry(change, withMusic(entry, music, randomUUID()), music),
  );
}

export function setSharing(
  id: string,
  visibility: Visibility,
  lineId: string | null,
): Promise<void> {
  const sharing = { visibility, lineId: visibility === 'line' ? lineId : null, deleted: false };
  return changeOwnPiece(id, (change, entry) => putEntry(change, withSharing(entry, sharing)));
}

export function deletePiece(id: string): Promise<void> {
  const { isGuest } = useSession.getState();
  return changeOwnPiece(id, (change, entry) =>
    isGuest
      ? removeEntry(change, entry)
      : putEntry(change, withSharing(entry, { ...PRIVATE, deleted: true })),
  );
}
