import type { ReactElement } from 'react';
import { useStack } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';

/** Stands in for a screen whose piece is on its way, or could not be had. */
export function UnopenedPiece({
  title,
  error,
}: {
  title: string;
  error: Error | null;
}): ReactElement {
  const stack = useStack();
  return (
    <Screen title={title} onBack={stack.goBack}>
      {error ? (
        <EmptyState icon="music-note-off" title="Couldn't open this piece" message={error.message}>
          <Button label="Go back" onPress={stack.goBack} />
        </EmptyState>
      ) : (
        <Loading label="Opening the piece" />
      )}
    </Screen>
  );
}
