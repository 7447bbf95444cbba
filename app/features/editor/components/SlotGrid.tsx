import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { partAt, type Place, slotsAt } from '@/core/music/edits/slots';
import { beatsOfMeasure } from '@/core/music/meter';
import { exact } from '@/core/music/quarters';
import type { MusicEvent, Part } from '@/core/music/types';
import { radius, space, usePalette } from '@/theme';
import { countOf, describeSlot, drumsText } from '../slotWords';

interface Props {
  place: Place;
  onChoose: (beat: number) => void;
}

interface SlotProps {
  slot: MusicEvent;
  part: Part;
  count: string;
  isChosen: boolean;
  onPress: () => void;
}

function Slot({ slot, part, count, isChosen, onPress }: SlotProps): ReactElement {
  const palette = usePalette();
  const drums = drumsText(slot, part);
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
        {drums !== '' && (
          <Text variant="labelSmall" tone={quiet}>
            {drums}
          </Text>
        )}
      </Text>
    </Touchable>
  );
}

/** The chosen measure as slots to tap, in a box for each beat. */
export function SlotGrid({ place, onChoose }: Props): ReactElement {
  const palette = usePalette();
  const part = partAt(place);
  const slots = slotsAt(place);
  return (
    <View role="radiogroup" aria-label="Slots" style={styles.grid}>
      {beatsOfMeasure(part.measures, place.cursor.measureIndex).map((beat) => (
        <View key={beat.start} style={[styles.beat, { backgroundColor: palette.well }]}>
          {slots
            .filter(
              (slot) => slot.beat >= beat.start && slot.beat < exact(beat.start + beat.length),
            )
            .map((slot, i) => (
              <Slot
                key={i}
                slot={slot}
                part={part}
                count={countOf(slot, beat)}
                isChosen={slot.beat === place.cursor.beat}
                onPress={() => onChoose(slot.beat)}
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
