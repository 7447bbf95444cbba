import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { dayText } from '@/components/ui/dayText';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { MeasureLabel } from '@/core/music/measureLabels';
import { isClean } from '@/core/progress/clean';
import type { Rep } from '@/core/progress/rep';
import { loopTitle } from '../loopTitle';

interface Props {
  reps: Rep[];
  labels: MeasureLabel[];
}

const SHOWN = 10;

function whenPlayed({ playedAt }: Rep): string {
  return `${dayText(playedAt)}, ${format(playedAt, 'p')}`;
}

export function LatestReps({ reps, labels }: Props): ReactElement {
  const latest = reps.slice(-SHOWN).reverse();
  const whatPlayed = ({ wholePiece, loopStart, loopEnd }: Rep): string =>
    wholePiece ? 'Whole piece' : loopTitle({ start: loopStart, end: loopEnd }, labels);
  return (
    <Card title="Latest reps" flush>
      {latest.map((rep) => (
        <Row
          key={rep.id}
          title={whatPlayed(rep)}
          subtitle={`${rep.tempo} BPM · ${whenPlayed(rep)}`}
          detail={
            <View style={styles.score}>
              <Text variant="titleMedium">{rep.scorePct}%</Text>
              {isClean(rep) && (
                <Text variant="labelMedium" tone="good">
                  Clean
                </Text>
              )}
            </View>
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ score: { alignItems: 'flex-end' } });
