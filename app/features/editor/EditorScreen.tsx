import { type ReactElement, useEffect, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import type { Piece } from '@/core/music/types';
import { loadPiece } from '@/store/library';
import { Editor } from './components/Editor';

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>): ReactElement {
  const pieceId = route.params?.pieceId;
  const [piece, setPiece] = useState<Piece>();
  const [error, setError] = useState<Error>();

  // Loaded once: a change that syncs in must not replace what is being edited.
  useEffect(() => {
    if (pieceId) loadPiece(pieceId).then(setPiece, setError);
  }, [pieceId]);

  if (!pieceId || piece) return <Editor piece={piece} />;
  return (
    <Screen title="Editor" onBack={navigation.goBack}>
      {error ? (
        <EmptyState icon="music-note-off" title="Couldn't open this piece" message={error.message}>
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <Loading label="Opening the piece" />
      )}
    </Screen>
  );
}
