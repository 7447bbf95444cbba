import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { labelText, type MeasureLabel } from '@/core/music/measureLabels';
import { CLEAN_SCORE_PCT, LOWEST_MEASURE_PCT } from '@/core/progress/clean';
import { dirtyMeasures } from '@/core/progress/history';
import type { Rep } from '@/core/progress/rep';
import type { Loop } from '@/core/timeline/types';
import { radius, space, usePalette } from '@/theme';

interface Props {
  reps: Rep[];
  labels: MeasureLabel[];
  onLoop: (loop: Loop) => void;
}

const FIRST_SHOWN = 12;

export function DirtyMeasures({ reps, labels, onLoop }: Props): ReactElement {
  const palette = usePalette();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const dirty = dirtyMeasures(reps, labels.length);
  if (dirty.length === 0) {
    return (
      <Card title="No dirty measures">
        <Text variant="bodyMedium" tone="textMuted">
          Every measure you have played scored {CLEAN_SCORE_PCT}% or more the last time.
        </Text>
      </Card>
    );
  }
  return (
    <Card title="Still dirty">
      <Text variant="bodyMedium" tone="textMuted">
        Under {CLEAN_SCORE_PCT}% the last time you played them. Tap a measure to loop it.
      </Text>
      <View style={styles.tiles}>
        {dirty.slice(0, shown).map(({ index, scorePct }) => {
          const tone = scorePct < LOWEST_MEASURE_PCT ? 'bad' : 'caution';
          return (
            <Touchable
              key={index}
              aria-label={`Loop measure ${labelText(labels[index])}, ${scorePct}%`}
              onPress={() => onLoop({ start: index + 1, end: index + 1 })}
              style={[styles.tile, { backgroundColor: palette[`${tone}Soft`] }]}
            >
              <Text variant="titleMedium">m. {labelText(labels[index])}</Text>
              <Text variant="labelMedium" tone={tone}>
                {scorePct}%
              </Text>
            </Touchable>
          );
        })}
      </View>
      {dirty.length > shown && (
        <Button kind="quiet" label="Show more" onPress={() => setShown(shown * 2)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { minWidth: 72, alignItems: 'center', padding: space.sm, borderRadius: radius.md },
});
