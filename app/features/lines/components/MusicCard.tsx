import type { ReactElement } from 'react';
import { SharedPieceRow } from '@/app/features/online/SharedPieceRow';
import { Unloaded } from '@/app/features/online/Unloaded';
import { useStack } from '@/app/navigation/routes';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useLibrary } from '@/store/library';
import { useLinePieces } from '../hooks/useLines';

export function MusicCard({ lineId }: { lineId: string }): ReactElement {
  const stack = useStack();
  const pieces = useLinePieces(lineId);
  const open = (pieceId: string): void => {
    const hasSynced = useLibrary.getState().pieces.some(({ id }) => id === pieceId);
    stack.navigate(hasSynced ? 'Practice' : 'Preview', { pieceId });
  };

  if (!pieces.isSuccess) return <Unloaded subject="the line's music" queries={[pieces]} />;
  return (
    <Card flush title="Music">
      {pieces.data.map((piece) => (
        <SharedPieceRow key={piece.id} piece={piece} onPress={() => open(piece.id)} />
      ))}
      {pieces.data.length === 0 && (
        <Row
          icon="share-variant-outline"
          title="Nothing shared yet"
          subtitle="In Library, open a piece's Share settings and choose this line."
          onPress={() => stack.popTo('Tabs', { screen: 'Library' })}
        />
      )}
    </Card>
  );
}
