import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, ONE_LINE_TEXT_SCALE, space } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** Left out on a tab, whose title is larger. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, onBack, actions }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <Text
        role="heading"
        variant={onBack ? 'headlineSmall' : 'headlineMedium'}
        numberOfLines={1}
        maxFontSizeMultiplier={ONE_LINE_TEXT_SCALE}
        style={[styles.title, !onBack && styles.tabTitle]}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: space.sm,
  },
  title: { flex: 1 },
  tabTitle: { paddingLeft: space.sm },
});
