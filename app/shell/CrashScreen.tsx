import type { ReactElement } from 'react';
import type { FallbackComponentProps } from 'react-native-error-boundary';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function CrashScreen({ error, resetError }: FallbackComponentProps): ReactElement {
  return (
    <Screen title="Tapoff">
      <EmptyState
        icon="alert-circle-outline"
        title="We dropped a stick"
        message={`Your saved music and reps are safe. What went wrong: ${error.message}`}
      >
        <Button label="Take it from the top" onPress={resetError} />
      </EmptyState>
    </Screen>
  );
}
