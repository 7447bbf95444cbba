import { measureCount } from '../music/summary';
import type { Drum, Music, PartInfo, PieceSummary, Visibility } from '../music/types';
import type { Revision } from './chunks';
import { CLOUD_FORMAT, type CloudDoc, type ServerTime } from './format';

/**
 * What saving music writes. A device sets the new revision's chunks first, each in a commit of its
 * own, and then these fields, in a transaction that checks the revision it started from. So no
 * reader sees half of a save. The server removes the old chunks: a reader that misses one reads
 * the piece again.
 */
interface MusicFields extends Revision {
  title: string;
  titleKey: string;
  defaultTempo: number;
  parts: PartInfo[];
  drums: Drum[];
  measureCount: number;
  /** By the device's clock, in milliseconds since 1970. */
  updatedAt: number;
}

/** What Share settings write. */
interface SharingFields {
  visibility: Visibility;
  /** Null unless the visibility is `line`. */
  lineId: string | null;
  /** The owner's display name. The server keeps it up to date while the piece is shared. */
  authorName: string;
  /** How often the owner has taken it from an audience. A device that missed one may not share it. */
  withdrawals?: number;
}

/**
 * A piece without its measures. One update writes `MusicFields`, `SharingFields` or
 * `DELETED_FIELDS`, never a mix.
 */
export interface PieceDoc extends CloudDoc, MusicFields, SharingFields {
  ownerId: string;
  sourcePieceId: string | null;
  deleted: boolean;
  /** Every write sets it to the server's time. A device asks for those after its last. */
  changedAt: ServerTime;
  /** Set by the server once a report is upheld: the piece can't be public again. */
  takenDown?: true;
}

/** A deleted piece is always private, so no query for shared pieces filters on `deleted`. */
export const DELETED_FIELDS = { deleted: true, visibility: 'private', lineId: null } as const;

/** A title as Browse compares it: without case, accents, curly quotes or extra spaces. */
export function titleKeyOf(title: string): string {
  return title
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function musicFieldsOf(
  music: Music & { updatedAt: number },
  { revision, chunkCount }: Revision,
): MusicFields {
  return {
    revision,
    chunkCount,
    title: music.title,
    titleKey: titleKeyOf(music.title),
    defaultTempo: music.defaultTempo,
    parts: music.parts.map(({ id, drum, name }) => ({ id, drum, name })),
    drums: [...new Set(music.parts.map(({ drum }) => drum))],
    measureCount: measureCount(music),
    updatedAt: music.updatedAt,
  };
}

/** What a piece's first save writes beside its `MusicFields`. Every piece starts private. */
export function newPieceFields(
  ownerId: string,
  sourcePieceId: string | null,
): Omit<PieceDoc, keyof MusicFields | 'changedAt'> {
  return {
    format: CLOUD_FORMAT,
    ownerId,
    sourcePieceId,
    visibility: 'private',
    lineId: null,
    authorName: '',
    deleted: false,
  };
}

export function summaryOf(id: string, piece: PieceDoc): PieceSummary {
  return {
    id,
    ownerId: piece.ownerId,
    title: piece.title,
    defaultTempo: piece.defaultTempo,
    parts: piece.parts,
    measureCount: piece.measureCount,
    visibility: piece.visibility,
    lineId: piece.lineId,
    sourcePieceId: piece.sourcePieceId,
    updatedAt: piece.updatedAt,
    deleted: piece.deleted,
  };
}
