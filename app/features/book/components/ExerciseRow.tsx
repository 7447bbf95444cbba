import type { ReactElement } from 'react';
import { useStack } from '@/app/navigation/routes';
import { Row } from '@/components/ui/Row';
import type { BookEntry } from '@/core/book/types';
import { BestTempo } from './BestTempo';

export function ExerciseRow({ entry }: { entry: BookEntry }): ReactElement {
  const stack = useStack();
  return (
    <Row
      title={entry.title}
      subtitle={`${entry.trains}\nStart ${entry.startTempo} · Goal ${entry.goalTempo} BPM`}
      detail={<BestTempo pieceId={entry.id} />}
      onPress={() => stack.navigate('Practice', { pieceId: entry.id })}
    />
  );
}
