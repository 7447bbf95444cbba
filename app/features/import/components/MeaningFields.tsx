import type { ReactElement } from 'react';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { allDrums } from '@/core/music/kit';
import { MAX_BASS_DRUMS } from '@/core/music/limits';
import { type Drum, type SoundMeaning, STROKE_KINDS } from '@/core/music/types';
import { drumText, STROKE_NAMES } from '../soundWords';

interface Props {
  drum: Drum;
  meaning: SoundMeaning;
  onChange: (meaning: SoundMeaning) => void;
}

const STROKE_CHOICES = STROKE_KINDS.map((value) => ({ value, label: STROKE_NAMES[value] }));

export function MeaningFields({ drum, meaning, onChange }: Props): ReactElement {
  const numbers =
    drum === 'bass' ? [null, ...allDrums({ drum, drumCount: MAX_BASS_DRUMS })] : allDrums({ drum });
  return (
    <>
      <SegmentedField
        label="Played as"
        choices={STROKE_CHOICES}
        value={meaning.stroke}
        onChange={(stroke) => onChange({ ...meaning, stroke })}
      />
      {drum !== 'snare' && (
        <SegmentedField
          label="Drum"
          choices={numbers.map((value) => ({
            value,
            label: drumText(value, drum).replace('Drum ', ''),
          }))}
          value={meaning.drumNumber}
          onChange={(drumNumber) => onChange({ ...meaning, drumNumber })}
        />
      )}
    </>
  );
}
