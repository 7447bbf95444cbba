import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice } from '@/components/ui/Segmented';
import { SegmentedStrip } from '@/components/ui/SegmentedStrip';
import { allDrums, DRUM_NAMES } from '@/core/music/kit';
import type { Part } from '@/core/music/types';
import { space } from '@/theme';
import type { Practice } from '../../hooks/usePractice';

/** A drum's own name will do, unless the piece has several parts for it. */
function partChoices(parts: Part[]): Choice<string>[] {
  return parts.map((part) => {
    const sameDrum = parts.filter(({ drum }) => drum === part.drum);
    const isNamedApart = sameDrum.every((other) => other === part || other.name !== part.name);
    const ownName = isNamedApart
      ? part.name
      : `${DRUM_NAMES[part.drum]} ${sameDrum.indexOf(part) + 1}`;
    return { value: part.id, label: sameDrum.length > 1 ? ownName : DRUM_NAMES[part.drum] };
  });
}

export function SeatPicker({ practice }: { practice: Practice }): ReactElement {
  const { piece, part, setup, change } = practice;
  const bassDrums = part.drum === 'bass' ? allDrums(part) : [];
  return (
    <View style={styles.picker}>
      <SegmentedStrip
        label="Drum"
        choices={partChoices(piece.parts)}
        value={part.id}
        onChange={(partId) => change({ partId })}
      />

      {bassDrums.length > 1 && (
        <SegmentedStrip
          label="Your bass drum"
          choices={[
            { value: null, label: 'All' },
            ...bassDrums.map((value) => ({ value, label: String(value) })),
          ]}
          value={setup.bassDrum}
          onChange={(bassDrum) => change({ bassDrum })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.xs } });
