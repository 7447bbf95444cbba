import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import type { ReelParts } from '@/services/media/types';
import { composeReel } from '@/store/reel';
import { DiscardButton } from './DiscardButton';

export function ComposingView({ progress }: { progress: number | null }): ReactElement {
  return (
    <Loading label="Making your reel. Keep Tapoff open.">
      <View style={styles.meter}>
        {progress !== null && <Meter label="Reel made" share={progress} />}
      </View>
      <DiscardButton />
    </Loading>
  );
}

export function FailedView({ parts, reason }: { parts: ReelParts; reason: string }): ReactElement {
  return (
    <EmptyState
      icon="movie-remove-outline"
      title="Couldn't make the reel"
      message="Your take is kept. If the device is full, free some space. Then try again."
    >
      <Button icon="replay" label="Try again" onPress={() => composeReel(parts)} />
      <DiscardButton />
      <Text variant="bodySmall" tone="textMuted" centered>
        {reason}
      </Text>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ meter: { width: 200 } });
