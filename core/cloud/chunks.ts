import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';
import { musicSchema } from '../music/schema';
import type { Music } from '../music/types';
import type { CloudDoc } from './format';

/** On phones, Firestore passes each byte that it reads as an argument. Hermes has room for 128K. */
export const CHUNK_BYTES = 100_000;

/** A slice of one revision's packed music. `Bytes` is the SDK's type for them. */
export interface ChunkDoc<Bytes> extends CloudDoc {
  bytes: Bytes;
}

/** One save of a piece's music. */
export interface Revision {
  /** A UUID, made on the device for each save. */
  revision: string;
  chunkCount: number;
}

export function chunkIds({ revision, chunkCount }: Revision): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${revision}_${index}`);
}

/** The bytes of each chunk. Nearly every piece takes one. */
export function packMusic({ title, defaultTempo, parts, source }: Music): Uint8Array[] {
  const json = JSON.stringify({ title, defaultTempo, parts, source });
  // With no date in it, a save that is sent again writes the same bytes.
  const packed = gzipSync(strToU8(json), { mtime: 0 });
  return Array.from({ length: Math.ceil(packed.length / CHUNK_BYTES) }, (_, index) =>
    packed.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );
}

/** Throws if the chunks do not hold valid music. */
export function unpackMusic(chunks: readonly Uint8Array[]): Music {
  const packed = new Uint8Array(chunks.reduce((bytes, chunk) => bytes + chunk.length, 0));
  chunks.forEach((chunk, index) => packed.set(chunk, index * CHUNK_BYTES));
  return musicSchema.parse(JSON.parse(strFromU8(gunzipSync(packed))));
}
