import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { STATE_NAMES } from '@/core/cloud/states';
import type { StateStanding } from '@/core/cloud/stateTotals';
import { useSession } from '@/store/session';
import { radius, space, TOUCH_TARGET, usePalette } from '@/theme';

export function StandingRow({ rank, state, xp }: StateStanding): ReactElement {
  const palette = usePalette();
  const isOwn = useSession(({ profile }) => profile.state === state);
  return (
    <View accessible style={[styles.row, isOwn && { backgroundColor: palette.primarySoft }]}>
      <Text variant="titleLarge" tone="textMuted" centered style={styles.rank}>
        {rank}
      </Text>
      <View style={styles.name}>
        <Text variant="titleMedium">{STATE_NAMES[state]}</Text>
        {isOwn && (
          <Text variant="bodyMedium" tone="primary">
            Your state
          </Text>
        )}
      </View>
      <Text variant="titleMedium" tone="brassText">{`${xp.toLocaleString()} XP`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    marginHorizontal: space.sm,
    padding: space.sm,
    borderRadius: radius.md,
  },
  rank: { minWidth: space.xl },
  name: { flex: 1 },
});
