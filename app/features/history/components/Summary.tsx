import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Rep } from '@/core/progress/rep';
import { plural } from '@/core/plural';
import { radius, space, usePalette } from '@/theme';

interface Props {
  title: string;
  seatName: string;
  reps: Rep[];
  /** The best clean tempo of the whole piece. */
  best: number | null;
}

export function Summary({ title, seatName, reps, best }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          <Text tone="textMuted">{`${seatName} · ${plural(reps.length, 'rep')}`}</Text>
        </View>
        {best !== null && (
          <View
            accessible
            role="img"
            aria-label={`Best clean tempo ${best}`}
            style={[styles.best, { backgroundColor: palette.brassSoft }]}
          >
            <Text variant="headlineLarge" tone="brassText">
              {best}
            </Text>
            <Text variant="bodySmall" tone="brassText">
              best clean BPM
            </Text>
          </View>
        )}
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
  best: { alignItems: 'center', padding: space.sm, borderRadius: radius.md },
});
