import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MeasureLabel } from '@/core/music/measureLabels';
import type { Part } from '@/core/music/types';
import { sectionsOf } from '@/core/practice/sections';
import { isWholePiece, loopName, wholePiece } from '@/core/timeline/loop';
import { ONE_LINE_TEXT_SCALE, radius, space, usePalette } from '@/theme';
import type { LoopPicker } from '../../hooks/useLoopPicker';
import { LoopSlider } from './LoopSlider';

interface Props {
  part: Part;
  labels: MeasureLabel[];
  picker: LoopPicker;
}

function hintFor(isWhole: boolean, awaitsSecondTap: boolean): string {
  if (awaitsSecondTap) return ' · Tap where it ends';
  return isWhole ? ' · Tap a measure to loop it' : '';
}

export function LoopControls({ part, labels, picker }: Props): ReactElement {
  const palette = usePalette();
  const sections = useMemo(() => sectionsOf(part.measures, labels), [part, labels]);
  const { loop } = picker;
  const isWhole = isWholePiece(loop, labels.length);
  return (
    <View>
      <Text
        variant="titleSmall"
        numberOfLines={1}
        maxFontSizeMultiplier={ONE_LINE_TEXT_SCALE}
        aria-live="polite"
      >
        {isWhole ? 'Whole piece' : `Looping ${loopName(labels, loop)}`}
        <Text variant="bodyMedium" tone="textMuted">
          {hintFor(isWhole, picker.awaitsSecondTap)}
        </Text>
      </Text>
      <View style={styles.row}>
        <LoopSlider labels={labels} loop={loop} onDrag={picker.drag} onDrop={picker.drop} />
        <IconButton
          icon="arrow-expand-horizontal"
          label="Loop the whole piece"
          disabled={isWhole}
          onPress={() => picker.pick(wholePiece(labels.length))}
        />
      </View>
      {sections.length > 1 && (
        <FlatList
          horizontal
          data={sections}
          keyExtractor={(section) => String(section.loop.start)}
          showsHorizontalScrollIndicator={false}
          windowSize={3}
          contentContainerStyle={styles.row}
          renderItem={({ item }) => {
            const isLooped = item.loop.start === loop.start && item.loop.end === loop.end;
            return (
              <Touchable
                aria-label={`Loop ${item.name}`}
                onPress={() => picker.pick(item.loop)}
                style={[
                  styles.mark,
                  { backgroundColor: isLooped ? palette.primary : palette.well },
                ]}
              >
                <Text variant="labelMedium" tone={isLooped ? 'onPrimary' : 'text'}>
                  {item.name}
                </Text>
              </Touchable>
            );
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
});
