import {
  deleteDoc,
  doc,
  documentId,
  getDoc,
  limit,
  orderBy,
  type QueryConstraint,
  serverTimestamp,
  setDoc,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import { CLOUD_FORMAT, type WithId } from '@/core/cloud/format';
import { collections } from '@/core/cloud/paths';
import { type PieceDoc, titleKeyOf } from '@/core/cloud/pieces';
import { reportId, type ReportReason } from '@/core/cloud/reports';
import type { BlockDoc } from '@/core/cloud/users';
import type { Drum, Music } from '@/core/music/types';
import { firestore } from './client';
import { codeOf } from './errors';
import { inTime } from './inTime';
import { listDocs } from './listDocs';
import { downloadMusic } from './sync/music';

const PAGE_SIZE = 20;
const LAST_CHARACTER = '\u{10FFFF}';

export interface Search {
  /** How the title starts. With none, the latest pieces come first. */
  title: string;
  drum?: Drum;
}

export interface SearchPage {
  pieces: WithId<PieceDoc>[];
  /** The piece that the next page follows. */
  next: WithId<PieceDoc> | null;
}

export interface SharedPiece extends WithId<PieceDoc> {
  music: Music;
}

export async function searchPublicPieces(
  { title, drum }: Search,
  after: SearchPage['next'],
): Promise<SearchPage> {
  const prefix = titleKeyOf(title);
  const [field, direction] = prefix
    ? (['titleKey', 'asc'] as const)
    : (['changedAt', 'desc'] as const);
  const constraints: QueryConstraint[] = [
    where('visibility', '==', 'public'),
    orderBy(field, direction),
    orderBy(documentId(), direction),
    limit(PAGE_SIZE),
  ];
  if (drum) constraints.push(where('drums', 'array-contains', drum));
  if (prefix)
    constraints.push(where(field, '>=', prefix), where(field, '<', prefix + LAST_CHARACTER));
  if (after) constraints.push(startAfter(after[field], after.id));
  const pieces = await listDocs<PieceDoc>(firestore, collections.pieces, ...constraints);
  return { pieces, next: pieces[PAGE_SIZE - 1] ?? null };
}

/** Null once the piece is no longer shared with this user. */
export async function readSharedPiece(id: string): Promise<SharedPiece | null> {
  try {
    const piece = (await inTime(getDoc(doc(firestore, collections.pieces, id)))).data() as
      PieceDoc | undefined;
    if (!piece) return null;
    const music = await downloadMusic(firestore, id, piece);
    if (!music) throw new Error("The music couldn't be read. Its owner may be saving it.");
    return { ...piece, id, music };
  } catch (error) {
    if (codeOf(error) === 'permission-denied') return null;
    throw error;
  }
}

export function reportPiece(
  reporterId: string,
  pieceId: string,
  reason: ReportReason,
): Promise<void> {
  const report = {
    format: CLOUD_FORMAT,
    pieceId,
    reporterId,
    reason,
    reportedAt: serverTimestamp(),
  };
  return inTime(setDoc(doc(firestore, collections.reports, reportId(pieceId, reporterId)), report));
}

export function listBlocks(userId: string): Promise<WithId<BlockDoc>[]> {
  return listDocs(firestore, collections.blocks(userId));
}

export function blockAuthor(userId: string, { ownerId, authorName }: PieceDoc): Promise<void> {
  const block: BlockDoc = { format: CLOUD_FORMAT, displayName: authorName };
  return inTime(setDoc(doc(firestore, collections.blocks(userId), ownerId), block));
}

export function unblockAuthor(userId: string, authorId: string): Promise<void> {
  return inTime(deleteDoc(doc(firestore, collections.blocks(userId), authorId)));
}
