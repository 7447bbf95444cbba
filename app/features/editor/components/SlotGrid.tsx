import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { select } from '@/core/music/edits/draft';
import { partAt, slotsAt } from '@/core/music/edits/slots';
import { beatsOfMeasure } from '@/core/music/meter';
import { exact } from '@/core/music/quarters';
import type { MusicEvent, Part } from '@/core/music/types';
import { radius, space, usePalette } from '@/theme';
import type { Editing } from '../hooks/useDraft';
import { countOf, describeSlot, drumsText } from '../slotWords';

interface SlotProps {
  slot: MusicEvent;
  part: Part;
  count: string;
  isChosen: boolean;
  onPress: () => void;
}

function Slot({ slot, part, count, isChosen, onPress }: SlotProps): ReactElement {
  const palette = usePalette();
  const quiet = isChosen ? 'onPrimary' : 'textMuted';
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${count && `${count}: `}${describeSlot(slot, part)}`}
      onPress={onPress}
      style={[styles.slot, isChosen && { backgroundColor: palette.primary }]}
    >
      <Text variant="bodySmall" tone={quiet}>
        {count || '·'}
      </Text>
      <Text variant="titleMedium" tone={slot.rest || isChosen ? quiet : 'text'}>
        {slot.accent && '>'}
        {slot.rest ? '–' : (slot.sticking ?? '•')}
        <Text variant="labelSmall" tone={quiet}>
          {drumsText(slot, part)}
        </Text>
      </Text>
    </Touchable>
  );
}

/** The chosen measure as slots to tap, in a box for each beat. */
export function SlotGrid({ draft, update }: Editing): ReactElement {
  const palette = usePalette();
  const part = partAt(draft);
  const slots = slotsAt(draft);
  return (
    <View role="radiogroup" aria-label="Slots" style={styles.grid}>
      {beatsOfMeasure(part.measures, draft.cursor.measureIndex).map((beat) => (
        <View key={beat.start} style={[styles.beat, { backgroundColor: palette.well }]}>
          {slots
            .filter(
              (slot) => slot.beat >= beat.start && slot.beat < exact(beat.start + beat.length),
            )
            .map((slot) => (
              <Slot
                key={slot.beat}
                slot={slot}
                part={part}
                count={countOf(slot, beat)}
                isChosen={slot.beat === draft.cursor.beat}
                onPress={() => update(select, { beat: slot.beat })}
              />
            ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  beat: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    minWidth: '49%',
    maxWidth: '100%',
    minHeight: 48,
    borderRadius: radius.sm,
  },
  slot: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
