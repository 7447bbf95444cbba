import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { PartChoice } from '@/core/music/types';
import { listChanges } from '@/core/musicxml/changes';
import type { ReadScore } from '@/core/musicxml/types';

interface Props {
  score: ReadScore;
  choices: PartChoice[];
}

export function ChangeList({ score, choices }: Props): ReactElement {
  const changes = listChanges(score, choices);
  const printedCount = score.measureNumbers.length;
  const isUnfolded = score.frames.length > printedCount;
  return (
    <Card title="Left out or changed">
      {isUnfolded && (
        <Text variant="bodyMedium" tone="textMuted">
          Repeats are written out, which makes {score.frames.length} measures. Each keeps its
          printed number.
        </Text>
      )}
      {!isUnfolded && changes.length === 0 && (
        <Text variant="bodyMedium" tone="textMuted">
          Nothing in these parts.
        </Text>
      )}
      {changes.map(({ measures, partName, text }, i) => (
        <View key={i}>
          <Text variant="titleSmall">
            {partName === null ? measures : `${measures} · ${partName}`}
          </Text>
          <Text variant="bodyMedium" tone="textMuted">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}
