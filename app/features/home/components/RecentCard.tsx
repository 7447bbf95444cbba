import type { ReactElement } from 'react';
import { BestTempo } from '@/app/features/book/components/BestTempo';
import { useStack } from '@/app/navigation/routes';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { DRUM_NAMES } from '@/core/music/kit';
import type { RecentPiece } from '../hooks/useRecentPieces';

export function RecentCard({ pieces }: { pieces: RecentPiece[] }): ReactElement {
  const stack = useStack();
  return (
    <Card title="Recent pieces" flush>
      {pieces.map(({ title, lastRep: { pieceId, drum, scorePct, tempo } }) => (
        <Row
          key={pieceId}
          icon="history"
          title={title}
          subtitle={`${DRUM_NAMES[drum]} · ${scorePct}% at ${tempo} BPM`}
          detail={<BestTempo pieceId={pieceId} drum={drum} />}
          onPress={() => stack.navigate('Practice', { pieceId })}
        />
      ))}
    </Card>
  );
}
