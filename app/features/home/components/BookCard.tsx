import type { ReactElement } from 'react';
import { BestTempo } from '@/app/features/book/components/BestTempo';
import { useStack } from '@/app/navigation/routes';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { BOOK } from '@/core/book/book';

const SHOWN = 3;

/** The first exercises that are not on Home already, and the way to the rest. */
export function BookCard({ recentIds }: { recentIds: string[] }): ReactElement {
  const stack = useStack();
  const entries = BOOK.filter(({ id }) => !recentIds.includes(id)).slice(0, SHOWN);
  return (
    <Card title="Warm up" flush>
      {entries.map(({ id, title, trains }) => (
        <Row
          key={id}
          icon="play"
          title={title}
          subtitle={trains}
          detail={<BestTempo pieceId={id} />}
          onPress={() => stack.navigate('Practice', { pieceId: id })}
        />
      ))}
      <Row
        icon="book-open-variant"
        title="Exercise book"
        subtitle={`All ${BOOK.length} exercises and rudiments`}
        onPress={() => stack.navigate('Book')}
      />
    </Card>
  );
}
