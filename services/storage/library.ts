import { z } from 'zod';
import { musicSchema, partInfoSchema } from '@/core/music/schema';
import { summarize } from '@/core/music/summary';
import { type Music, type Piece, type PieceSummary, VISIBILITIES } from '@/core/music/types';
import type { Change, Reader } from './folder';
import { PACKED_MUSIC } from './packedMusic';
import type { Slot } from './record';

type Sharing = Pick<Piece, 'visibility' | 'lineId' | 'deleted'>;

export const PRIVATE: Sharing = { visibility: 'private', lineId: null, deleted: false };

const summarySchema = musicSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  visibility: z.enum(VISIBILITIES),
  lineId: z.string().nullable(),
  sourcePieceId: z.string().nullable(),
  updatedAt: z.number(),
  deleted: z.boolean(),
  parts: z.array(partInfoSchema),
  measureCount: z.int(),
}) satisfies z.ZodType<PieceSummary>;

const entrySchema = z.object({
  summary: summarySchema,
  /** Names this version of the music. Each save makes a new one. */
  revision: z.string(),
  /** The server's revision that this device last held; null before the first upload. */
  serverRevision: z.string().nullable(),
  /** Revisions sent since then, which may have arrived though no reply came. */
  triedRevisions: z.array(z.string()),
  /** A change of sharing, or a delete, that the server has yet to confirm. */
  unsentSharing: z.object({ wasShared: z.boolean() }).nullable(),
  /** The times that this device knows the piece to have been taken from an audience. */
  withdrawals: z.int().default(0),
});

export type LibraryEntry = z.infer<typeof entrySchema>;

/** Every piece, without its measures. A deleted one stays until the server knows. */
export const LIBRARY: Slot<LibraryEntry[]> = {
  key: 'library',
  label: 'your list of pieces',
  schema: z.array(entrySchema),
  empty: [],
  hasSpare: true,
};

function musicSlot({ id, title }: PieceSummary): Slot<Music | null> {
  return {
    key: `music/${id}`,
    label: `“${title}”`,
    schema: musicSchema,
    empty: null,
    packing: PACKED_MUSIC,
  };
}

export async function findEntry(reader: Reader, id: string): Promise<LibraryEntry | undefined> {
  return (await reader.read(LIBRARY)).find(({ summary }) => summary.id === id);
}

/** Null when its record is damaged. */
export function readMusic(reader: Reader, { summary }: LibraryEntry): Promise<Music | null> {
  return reader.read(musicSlot(summary));
}

export async function putEntry(change: Change, entry: LibraryEntry, music?: Music): Promise<void> {
  const others = (await change.read(LIBRARY)).filter(
    ({ summary }) => summary.id !== entry.summary.id,
  );
  change.write(LIBRARY, [...others, entry]);
  if (music) change.write(musicSlot(entry.summary), music);
}

export async function removeEntry(change: Change, { summary }: LibraryEntry): Promise<void> {
  const others = (await change.read(LIBRARY)).filter((entry) => entry.summary.id !== summary.id);
  change.write(LIBRARY, others);
  change.remove(musicSlot(summary));
}

/** A private piece that the server has never seen. */
export function newEntry(
  music: Music,
  identity: Pick<Piece, 'id' | 'ownerId' | 'sourcePieceId'>,
): LibraryEntry {
  return {
    summary: summarize({ ...music, ...identity, ...PRIVATE, updatedAt: Date.now() }),
    revision: identity.id,
    serverRevision: null,
    triedRevisions: [],
    unsentSharing: null,
    withdrawals: 0,
  };
}

export function withMusic(entry: LibraryEntry, music: Music, revision: string): LibraryEntry {
  const summary = summarize({ ...entry.summary, ...music, updatedAt: Date.now() });
  return { ...entry, summary, revision };
}

export function withSharing(entry: LibraryEntry, sharing: Sharing): LibraryEntry {
  const isWithdrawn = withdraws(entry.summary, sharing);
  const wasShared = entry.unsentSharing?.wasShared || entry.summary.visibility !== 'private';
  return {
    ...entry,
    summary: { ...entry.summary, ...sharing },
    unsentSharing: { wasShared },
    withdrawals: entry.withdrawals + Number(isWithdrawn),
  };
}

/** Whether a change of sharing takes the piece from its audience. */
export function withdraws(from: Sharing, to: Sharing): boolean {
  const isSameAudience = from.visibility === to.visibility && from.lineId === to.lineId;
  return from.visibility !== 'private' && !isSameAudience;
}

export function sharingOf({ visibility, lineId, deleted }: Sharing): Sharing {
  return { visibility, lineId, deleted };
}

export function hasUnsentMusic({ revision, serverRevision, summary }: LibraryEntry): boolean {
  return revision !== serverRevision && !summary.deleted;
}

export function isUnsent(entry: LibraryEntry): boolean {
  return hasUnsentMusic(entry) || entry.unsentSharing !== null;
}
