import type { ReactElement } from 'react';
import { UnopenedPiece } from '@/app/features/library/components/UnopenedPiece';
import { usePiece } from '@/app/features/library/hooks/usePiece';
import { type ScreenProps, useStack } from '@/app/navigation/routes';
import { Screen } from '@/components/ui/Screen';
import type { Piece } from '@/core/music/types';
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
  const { data: piece, error } = usePiece(pieceId);
  if (piece) return <ImportSteps replaced={piece} />;
  return <UnopenedPiece title={REPLACE_TITLE} error={error} />;
}

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  return route.params ? (
    <Replacement pieceId={route.params.replacePieceId} />
  ) : (
    <ImportSteps replaced={null} />
  );
}
