import { type ReactElement, useEffect } from 'react';
import { UnopenedPiece } from '@/app/features/library/components/UnopenedPiece';
import { usePiece } from '@/app/features/library/hooks/usePiece';
import type { ScreenProps } from '@/app/navigation/routes';
import { choose } from '@/store/practiceChoices';
import { closeRun } from '@/store/practiceRun';
import { PieceOnStand } from './components/PieceOnStand';

export function PracticeScreen({ route, navigation }: ScreenProps<'Practice'>): ReactElement {
  const { pieceId, loop } = route.params;
  const { data: piece, error } = usePiece(pieceId);

  useEffect(() => {
    if (!loop) return;
    closeRun();
    choose(pieceId, { loop });
  }, [pieceId, loop]);

  if (piece) return <PieceOnStand key={pieceId} piece={piece} />;
  return <UnopenedPiece title="Practice" error={error} />;
}
