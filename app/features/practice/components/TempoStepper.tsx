import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { tempoUnit } from '@/core/music/meter';
import { MAX_TEMPO, MIN_TEMPO } from '@/core/music/tempo';
import type { TimeSig } from '@/core/music/types';
import { usePalette } from '@/theme';

interface Props {
  tempo: number;
  timeSig: TimeSig;
  onStep: (direction: 1 | -1) => void;
  /** The tempo's figure. */
  children: ReactNode;
}

/** By length in quarter notes. */
const COUNTED_NOTES: Partial<Record<number, { name: string; icon: IconName }>> = {
  0.375: { name: 'Dotted sixteenth', icon: 'music-note-sixteenth-dotted' },
  0.75: { name: 'Dotted eighth', icon: 'music-note-eighth-dotted' },
  1: { name: 'Quarter', icon: 'music-note-quarter' },
  1.5: { name: 'Dotted quarter', icon: 'music-note-quarter-dotted' },
  2: { name: 'Half', icon: 'music-note-half' },
  4: { name: 'Whole', icon: 'music-note-whole' },
};

export function TempoStepper({ tempo, timeSig, onStep, children }: Props): ReactElement {
  const palette = usePalette();
  const counted = COUNTED_NOTES[tempoUnit(timeSig)];
  return (
    <View style={styles.row}>
      <IconButton
        filled
        icon="minus"
        label="Tempo down"
        disabled={tempo <= MIN_TEMPO}
        onPress={() => onStep(-1)}
      />
      {counted && (
        <View accessible role="img" aria-label={`${counted.name} notes a minute`}>
          <Icon name={counted.icon} color={palette.text} />
        </View>
      )}
      {children}
      <IconButton
        filled
        icon="plus"
        label="Tempo up"
        disabled={tempo >= MAX_TEMPO}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 2 } });
