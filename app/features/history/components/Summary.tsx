import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { TempoBadge } from '@/components/ui/TempoBadge';
import { Text } from '@/components/ui/Text';
import { plural } from '@/core/plural';
import type { Rep } from '@/core/progress/rep';
import { space } from '@/theme';

interface Props {
  title: string;
  seatName: string;
  reps: Rep[];
  /** The best clean tempo of the whole piece. */
  best: number | null;
}

export function Summary({ title, seatName, reps, best }: Props): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          <Text tone="textMuted">{`${seatName} · ${plural(reps.length, 'rep')}`}</Text>
        </View>
        {best !== null && <TempoBadge tempo={best} large />}
      </View>
      {best === null && (
        <Text variant="bodyMedium" tone="textMuted">
          Play the whole piece clean to set your best tempo.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
