import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import type { Challenge, ChallengeProgress } from '@/core/progress/challenges';
import { weekEndMs } from '@/core/progress/weeks';
import { useProgress } from '@/store/progress';
import { space, usePalette } from '@/theme';

function progressText({ kind, value, target, completed }: Challenge & ChallengeProgress): string {
  if (completed) return 'Done';
  if (kind === 'repCount') return `${value} of ${target}`;
  if (value === 0) return 'Not yet';
  return kind === 'minScore' ? `Best ${value}%` : `Best ${value}`;
}

export function ChallengesCard(): ReactElement {
  const palette = usePalette();
  const { challenges, weekStart } = useProgress();
  return (
    <Card title="This week's challenges">
      {challenges.map((challenge) => (
        <View key={challenge.id} style={styles.challenge}>
          <View style={styles.line}>
            <Text variant="titleMedium" style={styles.wide}>
              {challenge.title}
            </Text>
            <Text variant="labelMedium" tone="brassText" style={styles.figure}>
              {`+${challenge.xpReward} XP`}
            </Text>
          </View>
          <View style={styles.line}>
            <View style={styles.wide}>
              <Meter
                label={challenge.title}
                share={challenge.value / challenge.target}
                color={challenge.completed ? palette.good : undefined}
              />
            </View>
            <Text
              variant="bodyMedium"
              tone={challenge.completed ? 'good' : 'textMuted'}
              style={styles.figure}
            >
              {progressText(challenge)}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="bodyMedium" tone="textMuted">
        {`New challenges on ${format(weekEndMs(weekStart), "EEEE 'at' p")}.`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  challenge: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wide: { flex: 1 },
  figure: { minWidth: 64, textAlign: 'right' },
});
