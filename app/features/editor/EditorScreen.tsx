import { type ReactElement, useEffect, useState } from 'react';
import { UnopenedPiece } from '@/app/features/library/components/UnopenedPiece';
import type { ScreenProps } from '@/app/navigation/routes';
import type { Piece } from '@/core/music/types';
import { loadPiece } from '@/store/library';
import { Editor } from './components/Editor';

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const pieceId = route.params?.pieceId;
  const [piece, setPiece] = useState<Piece>();
  const [error, setError] = useState<Error | null>(null);

  // Loaded once: a change that syncs in must not replace what is being edited.
  useEffect(() => {
    if (pieceId) loadPiece(pieceId).then(setPiece, setError);
  }, [pieceId]);

  if (!pieceId || piece) return <Editor piece={piece} />;
  return <UnopenedPiece title="Editor" error={error} />;
}
