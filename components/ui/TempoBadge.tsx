import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '@/theme';
import { Text } from './Text';

/** A best clean tempo. */
export function TempoBadge({ tempo, large }: { tempo: number; large?: boolean }): ReactElement {
  const { brassSoft } = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={`Best clean tempo ${tempo}`}
      style={[styles.badge, large && styles.large, { backgroundColor: brassSoft }]}
    >
      <Text variant={large ? 'headlineLarge' : 'labelLarge'} tone="brassText">
        {tempo}
      </Text>
      <Text variant="bodySmall" tone="brassText">
        {large ? 'best clean BPM' : 'best'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  large: { paddingVertical: space.sm, borderRadius: radius.md },
});
