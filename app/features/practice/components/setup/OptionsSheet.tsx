import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { Sheet } from '@/components/ui/Sheet';
import { SliderField } from '@/components/ui/SliderField';
import { NOTATION_SCALES, usePracticeOptions } from '@/store/practiceOptions';
import type { Practice } from '../../hooks/usePractice';
import { BackingField } from './BackingField';
import { RepOptions } from './RepOptions';
import { SoundOptions } from './SoundOptions';

interface Props {
  practice: Practice;
  onClose: () => void;
}

const ORIENTATIONS = [
  { value: false, label: 'Follow the phone' },
  { value: true, label: 'Landscape' },
];

export function OptionsSheet({ practice, onClose }: Props): ReactElement {
  const { notationScale, landscape } = usePracticeOptions();
  return (
    <Sheet title="Practice options" onClose={onClose}>
      <BackingField />
      <RepOptions practice={practice} />
      <SoundOptions />
      <SliderField
        label="Notation size"
        value={Math.round(100 * notationScale)}
        min={100 * NOTATION_SCALES.min}
        max={100 * NOTATION_SCALES.max}
        step={10}
        onChange={(percent) => usePracticeOptions.setState({ notationScale: percent / 100 })}
      />
      {Platform.OS !== 'web' && (
        <SegmentedField
          label="Screen"
          choices={ORIENTATIONS}
          value={landscape}
          onChange={(chosen) => usePracticeOptions.setState({ landscape: chosen })}
        />
      )}
    </Sheet>
  );
}
