import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, shadow, space, usePalette } from '@/theme';
import { Text } from './Text';

interface Props {
  title?: string;
  /** For a card of rows, which bring their own padding. */
  flush?: boolean;
  children: ReactNode;
}

export function Card({ title, flush, children }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: palette.surface }]}>
      {title !== undefined && (
        <Text role="heading" variant="titleLarge" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={!flush && styles.padded}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, boxShadow: shadow.low, paddingVertical: space.sm },
  title: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xs },
  padded: { gap: space.md, paddingHorizontal: space.md, paddingVertical: space.sm },
});
