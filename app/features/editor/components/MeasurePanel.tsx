import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { PartExcerpt } from '@/components/notation/PartExcerpt';
import { Field } from '@/components/ui/Field';
import { SegmentedStrip } from '@/components/ui/SegmentedStrip';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { select } from '@/core/music/edits/draft';
import { partAt } from '@/core/music/edits/slots';
import { space, usePalette } from '@/theme';
import type { Editing } from '../hooks/useDraft';
import { MeasureBar } from './MeasureBar';
import { SlotGrid } from './SlotGrid';

/** Room for a staff with its usual marks, so that the grid holds still as they are written. */
const STAFF_HEIGHT = 124;
/** A longer piece also gets a slider. */
const MEASURES_TO_STEP_THROUGH = 8;

export function MeasurePanel(editing: Editing): ReactElement {
  const { draft, update } = editing;
  const palette = usePalette();
  const { parts } = draft.music;
  const { partIndex, measureIndex } = draft.cursor;
  const measureCount = partAt(draft).measures.length;
  // Another measure takes a while to draw, so its number shows first.
  const drawn = useDeferredValue(draft);
  const shown = drawn.cursor.measureIndex === measureIndex ? draft : drawn;
  const chooseSlot = (beat: number): void =>
    update((latest) =>
      latest.music === shown.music ? select(latest, { ...shown.cursor, beat }) : latest,
    );
  return (
    <View style={[styles.panel, { backgroundColor: palette.paper }]}>
      {parts.length > 1 && (
        <SegmentedStrip
          label="Part to edit"
          choices={parts.map(({ name }, value) => ({ value, label: name }))}
          value={partIndex}
          onChange={(chosen) => update(select, { partIndex: chosen })}
        />
      )}
      <MeasureBar {...editing} />
      <View style={styles.staff}>
        <PartExcerpt
          part={partAt(shown)}
          firstIndex={shown.cursor.measureIndex}
          lastIndex={shown.cursor.measureIndex}
        />
      </View>
      <SlotGrid place={shown} onChoose={chooseSlot} />
      <Text variant="bodySmall" tone="textMuted" centered style={styles.hint}>
        Pick a note value and tap out the sticking. Fill repeats it.
      </Text>
      {measureCount > MEASURES_TO_STEP_THROUGH && (
        <View style={styles.jump}>
          <Field label="Go to measure">
            <Slider
              minimumValue={0}
              maximumValue={measureCount - 1}
              step={1}
              value={measureIndex}
              onValueChange={(chosen) => update(select, { measureIndex: chosen })}
            />
          </Field>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, padding: space.sm },
  staff: { minHeight: STAFF_HEIGHT, justifyContent: 'center' },
  jump: { paddingHorizontal: space.sm },
  hint: { padding: space.xs },
});
