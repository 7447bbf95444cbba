import type { ReactElement } from 'react';
import { TempoBadge } from '@/components/ui/TempoBadge';
import type { Drum } from '@/core/music/types';
import { pieceBestTempo } from '@/core/progress/bests';
import { useReps } from '@/store/reps';

interface Props {
  pieceId: string;
  /** Any drum when left out. */
  drum?: Drum;
}

/** The player's best clean tempo of a whole piece, once they have one. */
export function BestTempo({ pieceId, drum }: Props): ReactElement | null {
  const tempo = useReps(({ bestsByPiece }) => pieceBestTempo(bestsByPiece[pieceId] ?? [], drum));
  return tempo === null ? null : <TempoBadge tempo={tempo} />;
}
