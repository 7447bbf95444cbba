import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  onPress?: () => void;
  /** A value or tag that reads as part of the row. */
  detail?: ReactNode;
  /** A control of its own, in the chevron's place. */
  action?: ReactNode;
}

export function Row({ title, subtitle, icon, onPress, detail, action }: Props): ReactElement {
  const palette = usePalette();
  const content = (
    <>
      {icon && (
        <View style={[styles.well, { backgroundColor: palette.primarySoft }]}>
          <Icon name={icon} color={palette.primary} size={22} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="titleMedium">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="bodyMedium" tone="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {detail}
      {onPress && !action && <Icon name="chevron-right" color={palette.textMuted} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingRight: 12 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  well: {
    width: 40,
    height: 40,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
});
