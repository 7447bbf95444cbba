import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { select } from '@/core/music/edits/draft';
import { addMeasure } from '@/core/music/edits/measures';
import { partAt } from '@/core/music/edits/slots';
import { labelText, measureLabels } from '@/core/music/measureLabels';
import { space } from '@/theme';
import type { Editing } from '../hooks/useDraft';
import { MeasureOptions } from './MeasureOptions';

/** Moves between measures, and adds and removes them. */
export function MeasureBar(editing: Editing): ReactElement {
  const { draft, update, edit } = editing;
  const [showsOptions, setShowsOptions] = useState(false);
  const { name, measures } = partAt(draft);
  const index = draft.cursor.measureIndex;
  const title = `Measure ${labelText(measureLabels(measures)[index])}`;
  const goTo = (measureIndex: number): void => update(select, { measureIndex });
  return (
    <>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-left"
          label="Previous measure"
          disabled={index === 0}
          onPress={() => goTo(index - 1)}
        />
        <View style={styles.place} aria-live="polite">
          <Text role="heading" variant="titleMedium" centered>
            {title}
          </Text>
          <Text variant="bodySmall" tone="textMuted" centered numberOfLines={1}>
            {`${index + 1} of ${measures.length} · ${name}`}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label="Next measure"
          disabled={index === measures.length - 1}
          onPress={() => goTo(index + 1)}
        />
        <IconButton
          filled
          icon="plus"
          label="Add measure"
          onPress={() => edit(addMeasure, 'after')}
        />
        <IconButton
          filled
          icon="dots-vertical"
          label="Measure options"
          onPress={() => setShowsOptions(true)}
        />
      </View>
      {showsOptions && (
        <MeasureOptions {...editing} title={title} onClose={() => setShowsOptions(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  place: { flex: 1 },
});
