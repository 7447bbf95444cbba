import { memo, type ReactElement, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { StaffLine } from '@/components/notation/StaffLine';
import { engraveLine, type Page } from '@/core/engraving';
import { labelText, type MeasureLabel } from '@/core/music/measureLabels';
import type { Loop } from '@/core/timeline/types';
import { radius, usePalette } from '@/theme';

interface Props {
  page: Page;
  lineIndex: number;
  spacePx: number;
  labels: MeasureLabel[];
  /** Null when the loop is the whole piece, which needs no highlight. */
  loop: Loop | null;
  onTapMeasure: (measureIndex: number) => void;
}

/** A line of music whose measures can be tapped, with the loop shaded behind it. */
export const LoopableLine = memo(function LoopableLine(props: Props): ReactElement {
  const { page, lineIndex, spacePx, labels, loop, onTapMeasure } = props;
  const palette = usePalette();
  const line = useMemo(() => engraveLine(page, lineIndex), [page, lineIndex]);
  return (
    <View>
      {line.measures.map(({ index, left, right }) => {
        const isLooped = loop !== null && index >= loop.start - 1 && index < loop.end;
        return (
          <Pressable
            key={index}
            role="button"
            aria-label={`Measure ${labelText(labels[index])}`}
            onPress={() => onTapMeasure(index)}
            style={({ pressed }) => [
              styles.measure,
              { left: left * spacePx, width: (right - left) * spacePx },
              isLooped && { backgroundColor: palette.primarySoft },
              pressed && { backgroundColor: palette.border },
              index + 1 === loop?.start && styles.first,
              index + 1 === loop?.end && styles.last,
            ]}
          />
        );
      })}
      <View style={styles.ink}>
        <StaffLine line={line} spacePx={spacePx} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  measure: { position: 'absolute', top: 1, bottom: 1 },
  first: { borderTopLeftRadius: radius.md, borderBottomLeftRadius: radius.md },
  last: { borderTopRightRadius: radius.md, borderBottomRightRadius: radius.md },
  ink: { pointerEvents: 'none' },
});
