import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type Progress, useProgress } from '@/store/progress';
import { radius, usePalette } from '@/theme';

/** The level reached and the challenges done since an earlier moment. */
export function Milestones({ since }: { since: Progress }): ReactElement | null {
  const palette = usePalette();
  const { level, challenges } = useProgress();
  const doneBefore = since.challenges.filter(({ completed }) => completed).map(({ id }) => id);
  const done = challenges.filter(({ id, completed }) => completed && !doneBefore.includes(id));
  const isLevelNew = level > since.level;
  if (!isLevelNew && done.length === 0) return null;
  return (
    <View accessible role="alert" style={[styles.card, { backgroundColor: palette.banner[1] }]}>
      <Icon name="trophy" color={palette.brass} />
      <View style={styles.words}>
        <Text variant="titleMedium" tone="onBanner">
          {isLevelNew ? `You reached level ${level}` : 'Challenge done'}
        </Text>
        {done.map(({ id, title, xpReward }) => (
          <Text key={id} variant="bodyMedium" tone="onBannerMuted">
            {`+${xpReward} XP · ${title}`}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
