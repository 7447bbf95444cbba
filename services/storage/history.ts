import { z } from 'zod';
import { bestsAfter, type BestTempo } from '@/core/progress/bests';
import type { Rep } from '@/core/progress/rep';
import { repSchema } from '@/core/progress/repSchema';
import type { Change, Reader } from './folder';
import type { Slot } from './record';

const REPS_PER_PAGE = 25;
const RECENT_PIECES = 20;

const bestsSchema = z.array(
  repSchema
    .pick({ partId: true, bassDrum: true, drum: true, tempo: true })
    .extend({ loop: z.object({ start: z.int(), end: z.int() }).nullable() }),
);

const headSchema = z.object({ repCount: z.int(), bests: bestsSchema });

/** The last rep of each recently played piece, newest first. */
export const RECENT_REPS: Slot<Rep[]> = {
  key: 'recent',
  label: 'your recent pieces',
  schema: z.array(repSchema),
  empty: [],
};

/** Has a key for every piece that was ever played. */
export const BESTS_BY_PIECE: Slot<Record<string, BestTempo[]>> = {
  key: 'bests',
  label: 'your best tempos',
  schema: z.record(z.string(), bestsSchema),
  empty: {},
  hasSpare: true,
};

/** Repeats the piece's bests, so that most reps are saved without reading every piece's. */
function headSlot(pieceId: string): Slot<{ repCount: number; bests: BestTempo[] }> {
  return {
    key: `history/${pieceId}`,
    label: "a piece's history",
    schema: headSchema,
    empty: { repCount: 0, bests: [] },
    hasSpare: true,
  };
}

function pageSlot(pieceId: string, page: number): Slot<Rep[]> {
  return { ...RECENT_REPS, key: `history/${pieceId}/${page}`, label: 'a few past reps' };
}

/** Adds a rep to its piece's history, and returns the page that holds it. */
export async function addToHistory(change: Change, rep: Rep): Promise<number> {
  const { pieceId } = rep;
  const head = await change.read(headSlot(pieceId));
  const page = Math.floor(head.repCount / REPS_PER_PAGE);
  const bests = bestsAfter(head.bests, rep);
  change.write(pageSlot(pieceId, page), [...(await change.read(pageSlot(pieceId, page))), rep]);
  change.write(headSlot(pieceId), { repCount: head.repCount + 1, bests });
  if (head.repCount === 0 || bests !== head.bests)
    change.write(BESTS_BY_PIECE, { ...(await change.read(BESTS_BY_PIECE)), [pieceId]: bests });
  change.write(RECENT_REPS, lastOfEachPiece([rep, ...(await change.read(RECENT_REPS))]));
  return page;
}

function lastOfEachPiece(reps: Rep[]): Rep[] {
  return reps
    .sort((a, b) => b.playedAt - a.playedAt)
    .filter((rep) => rep === reps.find(({ pieceId }) => pieceId === rep.pieceId))
    .slice(0, RECENT_PIECES);
}

export async function markSynced(
  change: Change,
  { id, pieceId }: Rep,
  page: number,
): Promise<void> {
  const reps = await change.read(pageSlot(pieceId, page));
  change.write(
    pageSlot(pieceId, page),
    reps.map((rep) => (rep.id === id ? { ...rep, synced: true } : rep)),
  );
}

async function pageCountOf(reader: Reader, pieceId: string): Promise<number> {
  return Math.ceil((await reader.read(headSlot(pieceId))).repCount / REPS_PER_PAGE);
}

/** The reps that no history holds yet. */
export async function unknownReps(reader: Reader, reps: Rep[]): Promise<Rep[]> {
  let unknown = reps;
  for (const pieceId of new Set(reps.map((rep) => rep.pieceId))) {
    // From the end, where a rep that is known nearly always is.
    let page = await pageCountOf(reader, pieceId);
    while (page-- > 0 && unknown.some((rep) => rep.pieceId === pieceId)) {
      const ids = new Set((await reader.read(pageSlot(pieceId, page))).map(({ id }) => id));
      unknown = unknown.filter(({ id }) => !ids.has(id));
    }
  }
  return unknown;
}

/** Oldest first. */
export async function readHistory(reader: Reader, pieceId: string): Promise<Rep[]> {
  const pages = await Promise.all(
    Array.from({ length: await pageCountOf(reader, pieceId) }, (_, page) =>
      reader.read(pageSlot(pieceId, page)),
    ),
  );
  return pages.flat().sort((a, b) => a.playedAt - b.playedAt);
}

export async function readEveryRep(reader: Reader): Promise<Rep[]> {
  const pieceIds = Object.keys(await reader.read(BESTS_BY_PIECE));
  return (await Promise.all(pieceIds.map((pieceId) => readHistory(reader, pieceId)))).flat();
}
