import { Bytes, doc, type Firestore, getDoc, setDoc } from 'firebase/firestore/lite';
import {
  type ChunkDoc,
  chunkIds,
  packMusic,
  type Revision,
  unpackMusic,
} from '@/core/cloud/chunks';
import { CLOUD_FORMAT } from '@/core/cloud/format';
import { collections } from '@/core/cloud/paths';
import type { PieceDoc } from '@/core/cloud/pieces';
import type { Music } from '@/core/music/types';
import type { LibraryEntry } from '../../storage/library';
import { inTime } from '../inTime';

export async function uploadMusic(
  firestore: Firestore,
  { summary, revision }: LibraryEntry,
  music: Music,
): Promise<Revision> {
  const chunks = packMusic(music);
  const uploaded = { revision, chunkCount: chunks.length };
  for (const [index, chunkId] of chunkIds(uploaded).entries()) {
    const chunk: ChunkDoc<Bytes> = {
      format: CLOUD_FORMAT,
      bytes: Bytes.fromUint8Array(chunks[index]),
    };
    await inTime(
      setDoc(doc(firestore, collections.chunks(summary.ownerId, summary.id), chunkId), chunk),
    );
  }
  return uploaded;
}

/** Null when a newer save has replaced the chunks, or they don't hold valid music. */
export async function downloadMusic(
  firestore: Firestore,
  id: string,
  piece: PieceDoc,
): Promise<Music | null> {
  const chunks: Uint8Array[] = [];
  for (const chunkId of chunkIds(piece)) {
    const chunk = await inTime(
      getDoc(doc(firestore, collections.chunks(piece.ownerId, id), chunkId)),
    );
    if (!chunk.exists()) return null;
    chunks.push((chunk.data() as ChunkDoc<Bytes>).bytes.toUint8Array());
  }
  try {
    return unpackMusic(chunks);
  } catch {
    return null;
  }
}
