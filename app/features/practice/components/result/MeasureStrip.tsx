import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { labelText, type MeasureLabel } from '@/core/music/measureLabels';
import { CLEAN_SCORE_PCT, LOWEST_MEASURE_PCT } from '@/core/progress/clean';
import type { MeasureResult } from '@/core/scoring/types';
import { radius, space, usePalette } from '@/theme';

interface Props {
  measures: MeasureResult[];
  labels: MeasureLabel[];
  widthPx: number;
}

const NARROWEST_CELL = 38;

const LOOKS = {
  rest: { ink: 'textMuted', ground: 'well' },
  clean: { ink: 'good', ground: 'goodSoft' },
  close: { ink: 'caution', ground: 'cautionSoft' },
  dirty: { ink: 'bad', ground: 'badSoft' },
} as const;

function gradeOf(scorePct: number | null): keyof typeof LOOKS {
  if (scorePct === null) return 'rest';
  if (scorePct >= CLEAN_SCORE_PCT) return 'clean';
  return scorePct >= LOWEST_MEASURE_PCT ? 'close' : 'dirty';
}

/** Each measure's score in its colour. A long loop's strip scrolls sideways. */
export function MeasureStrip({ measures, labels, widthPx }: Props): ReactElement {
  const palette = usePalette();
  const minWidth = Math.max(NARROWEST_CELL, widthPx / measures.length);
  return (
    <FlatList
      horizontal
      tabIndex={0}
      role="group"
      aria-label="Measure scores"
      data={measures}
      keyExtractor={({ index }) => String(index)}
      windowSize={3}
      renderItem={({ item: { index, scorePct } }) => {
        const { ink, ground } = LOOKS[gradeOf(scorePct)];
        const words = scorePct === null ? 'no notes' : `${scorePct}%`;
        return (
          <View
            accessible
            role="group"
            aria-label={`Measure ${labelText(labels[index])}: ${words}`}
            style={[styles.cell, { minWidth }]}
          >
            <View
              style={[
                styles.score,
                { backgroundColor: palette[ground], borderColor: palette[ink] },
              ]}
            >
              <Text variant="labelMedium" tone={ink} centered>
                {scorePct ?? '–'}
              </Text>
            </View>
            <Text variant="bodySmall" tone="textMuted" centered>
              {labels[index].number}
            </Text>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { gap: 2, paddingHorizontal: 1 },
  score: { paddingVertical: space.sm, borderRadius: radius.xs, borderBottomWidth: 4 },
});
