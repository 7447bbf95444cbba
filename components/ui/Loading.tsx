import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, usePalette } from '@/theme';
import { Text } from './Text';

interface Props {
  label: string;
  children?: ReactNode;
}

export function Loading({ label, children }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.loading}>
      <ActivityIndicator size="large" color={palette.primary} aria-label={label} />
      <Text tone="textMuted" centered>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
});
