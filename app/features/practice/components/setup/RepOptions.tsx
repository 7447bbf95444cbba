import type { ReactElement } from 'react';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { SliderField } from '@/components/ui/SliderField';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { MAX_TEMPO } from '@/core/music/tempo';
import { DIRTY_REPS_TO_STEP_DOWN } from '@/core/practice/ladder';
import { MAX_PASSES, usePracticeOptions } from '@/store/practiceOptions';
import type { Practice } from '../../hooks/usePractice';

const MODES = [
  { value: 'loop', label: 'Loop' },
  { value: 'sets', label: 'Sets' },
  { value: 'ladder', label: 'Tempo ladder' },
] as const;

const COUNT_INS = [
  { value: 1, label: 'One measure' },
  { value: 2, label: 'Two measures' },
];

export function RepOptions({ practice }: { practice: Practice }): ReactElement {
  const { mode, passes, countInMeasures } = usePracticeOptions();
  const explanations = {
    loop: 'Plays until you stop playing or tap Stop.',
    sets: 'Stops after each set, shows your score, and counts in the next. No touch needed.',
    ladder: `Goes up ${practice.tempoStep} after each clean set, and down after ${DIRTY_REPS_TO_STEP_DOWN} dirty ones. No touch needed.`,
  };
  return (
    <>
      <SegmentedField
        label="Reps"
        choices={MODES}
        value={mode}
        onChange={(chosen) => usePracticeOptions.setState({ mode: chosen })}
      >
        <Text variant="bodyMedium" tone="textMuted">
          {explanations[mode]}
        </Text>
      </SegmentedField>
      {mode !== 'loop' && (
        <Stepper
          label="Passes in a set"
          value={passes}
          min={1}
          max={MAX_PASSES}
          onChange={(chosen) => usePracticeOptions.setState({ passes: chosen })}
        />
      )}
      {mode === 'ladder' && (
        <SliderField
          label="Goal tempo"
          value={practice.goalTempo}
          min={practice.setup.tempo}
          max={MAX_TEMPO}
          step={practice.tempoStep}
          onChange={(goalTempo) => practice.change({ goalTempo })}
        />
      )}
      <SegmentedField
        label="Count-in"
        choices={COUNT_INS}
        value={countInMeasures}
        onChange={(chosen) => usePracticeOptions.setState({ countInMeasures: chosen })}
      />
    </>
  );
}
