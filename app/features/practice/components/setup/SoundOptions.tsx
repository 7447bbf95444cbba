import type { ReactElement } from 'react';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { SliderField } from '@/components/ui/SliderField';
import type { Mix } from '@/core/sound/mix';
import { usePracticeOptions } from '@/store/practiceOptions';

const SUBDIVISIONS = [
  { value: 'beats', label: 'Beats' },
  { value: 'eighths', label: '8ths' },
  { value: 'triplets', label: 'Triplets' },
  { value: 'sixteenths', label: '16ths' },
] as const;

const LEVELS = [
  { name: 'clickLevel', label: 'Click level' },
  { name: 'lineLevel', label: 'Line level' },
  { name: 'ownLevel', label: 'Your part' },
] as const;

export function SoundOptions(): ReactElement {
  const mix = usePracticeOptions((options) => options.mix);
  const change = (changes: Partial<Mix>): void =>
    usePracticeOptions.setState({ mix: { ...mix, ...changes } });
  return (
    <>
      <SegmentedField
        label="Click"
        choices={SUBDIVISIONS}
        value={mix.subdivision}
        onChange={(subdivision) => change({ subdivision })}
      />
      {LEVELS.filter(({ name }) => mix.backing === 'line' || name === 'clickLevel').map(
        ({ name, label }) => (
          <SliderField
            key={name}
            label={label}
            value={Math.round(100 * mix[name])}
            min={0}
            max={100}
            step={10}
            onChange={(percent) => change({ [name]: percent / 100 })}
          />
        ),
      )}
    </>
  );
}
