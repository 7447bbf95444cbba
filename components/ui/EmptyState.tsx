import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, or could not load it. */
export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.state}>
      <View style={[styles.well, { backgroundColor: palette.primarySoft }]}>
        <Icon name={icon} color={palette.primary} size={48} />
      </View>
      <Text role="heading" variant="headlineSmall" centered>
        {title}
      </Text>
      <Text tone="textMuted" centered style={styles.narrow}>
        {message}
      </Text>
      <View style={[styles.narrow, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  well: { padding: space.lg, borderRadius: radius.xl, marginBottom: space.sm },
  narrow: { width: '100%', maxWidth: 320 },
  actions: { gap: space.sm, marginTop: space.md },
});
