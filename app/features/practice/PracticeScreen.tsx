import { type ReactElement, useEffect } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { usePiece } from '@/store/library';
import { choose } from '@/store/practiceChoices';
import { closeRun } from '@/store/practiceRun';
import { PieceOnStand } from './components/PieceOnStand';

export function PracticeScreen({ route, navigation }: ScreenProps<'Practice'>): ReactElement {
  const { pieceId, loop } = route.params;
  const { piece, error } = usePiece(pieceId);

  useEffect(() => {
    if (!loop) return;
    closeRun();
    choose(pieceId, { loop });
  }, [pieceId, loop]);

  if (piece) return <PieceOnStand key={pieceId} piece={piece} />;
  return (
    <Screen title="Practice" onBack={navigation.goBack}>
      {error ? (
        <EmptyState
          icon="music-note-off"
          title="Couldn't open this piece"
          message={error.message}
        />
      ) : (
        <Loading label="Opening the piece" />
      )}
    </Screen>
  );
}
