import type { Drum } from '../music/types';
import type { Loop } from '../timeline/types';
import { isClean } from './clean';
import type { PlayedRep } from './rep';

/** Whose notes were played: a part, or one drum of a bass line. */
export type Seat = Pick<PlayedRep, 'partId' | 'bassDrum'>;

/** The fastest clean rep of one seat in one piece. */
export interface BestTempo extends Seat {
  drum: Drum;
  /** Null for the whole piece. */
  loop: Loop | null;
  tempo: number;
}

export function isSameSeat(a: Seat, b: Seat): boolean {
  return a.partId === b.partId && a.bassDrum === b.bassDrum;
}

/** A seat's best clean tempo on a loop, or on the whole piece; null before its first clean rep. */
export function bestTempo(
  bests: readonly BestTempo[],
  seat: Seat,
  loop: Loop | null = null,
): number | null {
  return bests.find((best) => isBestOf(best, seat, loop))?.tempo ?? null;
}

function isBestOf(best: BestTempo, seat: Seat, loop: Loop | null): boolean {
  return isSameSeat(best, seat) && best.loop?.start === loop?.start && best.loop?.end === loop?.end;
}

/** The figure that a list shows: the whole piece's best on any seat, or on any of one drum. */
export function pieceBestTempo(bests: readonly BestTempo[], drum?: Drum): number | null {
  const tempos = bests
    .filter((best) => best.loop === null && (!drum || best.drum === drum))
    .map(({ tempo }) => tempo);
  return tempos.length > 0 ? Math.max(...tempos) : null;
}

/** One piece's bests after one more of its reps: the same list when the rep sets none. */
export function bestsAfter(bests: BestTempo[], rep: PlayedRep): BestTempo[] {
  const { partId, bassDrum, drum, tempo } = rep;
  const loop = rep.wholePiece ? null : { start: rep.loopStart, end: rep.loopEnd };
  if (!isClean(rep) || tempo <= (bestTempo(bests, rep, loop) ?? 0)) return bests;
  const others = bests.filter((best) => !isBestOf(best, rep, loop));
  return [...others, { partId, bassDrum, drum, loop, tempo }];
}
