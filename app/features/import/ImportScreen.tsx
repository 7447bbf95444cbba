import type { ReactElement } from 'react';
import { type ScreenProps, useStack } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import type { Piece } from '@/core/music/types';
import { usePiece } from '@/store/library';
import { ConfirmStep } from './components/ConfirmStep';
import { FileStep } from './components/FileStep';
import { useScoreFile } from './hooks/useScoreFile';

const REPLACE_TITLE = 'Replace from file';

function ImportSteps({ replaced }: { replaced: Piece | null }): ReactElement {
  const stack = useStack();
  const { state, pick, cancel } = useScoreFile();
  if (state.step === 'read') return <ConfirmStep score={state.score} replaced={replaced} />;
  return (
    <Screen title={replaced ? REPLACE_TITLE : 'Import'} onBack={stack.goBack}>
      <FileStep state={state} replacedTitle={replaced?.title} onPick={pick} onCancel={cancel} />
    </Screen>
  );
}

function Replacement({ pieceId }: { pieceId: string }): ReactElement {
  const stack = useStack();
  const { piece, error } = usePiece(pieceId);
  if (piece) return <ImportSteps replaced={piece} />;
  return (
    <Screen title={REPLACE_TITLE} onBack={stack.goBack}>
      {error ? (
        <EmptyState icon="music-off" title="Couldn't open this piece" message={error.message} />
      ) : (
        <Loading label="Opening the piece" />
      )}
    </Screen>
  );
}

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  return route.params ? (
    <Replacement pieceId={route.params.replacePieceId} />
  ) : (
    <ImportSteps replaced={null} />
  );
}
