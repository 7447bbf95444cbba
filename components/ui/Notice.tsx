import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const LOOKS = {
  info: { ink: 'primary', ground: 'primarySoft', icon: 'information-outline' },
  good: { ink: 'good', ground: 'goodSoft', icon: 'check-circle-outline' },
  caution: { ink: 'caution', ground: 'cautionSoft', icon: 'alert-outline' },
  bad: { ink: 'bad', ground: 'badSoft', icon: 'alert-circle-outline' },
} as const;

interface Props {
  message: string;
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, kind = 'info', icon, action }: Props): ReactElement {
  const palette = usePalette();
  const look = LOOKS[kind];
  useAnnouncement(kind === 'good' || kind === 'bad' ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: palette[look.ground] }]}>
      <Icon name={icon ?? look.icon} color={palette[look.ink]} size={20} />
      <Text role="alert" variant="bodyMedium" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="labelMedium" tone={look.ink}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 12,
    borderRadius: radius.md,
  },
  message: { flex: 1, paddingVertical: space.sm },
  action: { alignItems: 'center', justifyContent: 'center' },
});
