import type { ReactElement } from 'react';
import { DRUM_CHOICES } from '@/components/ui/drumChoices';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { Select } from '@/components/ui/Select';
import { STATE_CODES, STATE_NAMES } from '@/core/cloud/states';
import type { Profile } from '@/core/cloud/users';

const NO_STATE = 'none';
const STATE_CHOICES = [
  { value: NO_STATE, label: 'No state' } as const,
  ...STATE_CODES.map((state) => ({ value: state, label: STATE_NAMES[state] })),
];

interface Props<Name extends keyof Profile> {
  value: Profile[Name];
  onChange: (value: Profile[Name]) => void;
}

export function DrumField(props: Props<'primaryDrum'>): ReactElement {
  return <SegmentedField label="Your drum" choices={DRUM_CHOICES} {...props} />;
}

export function StateField({ value, onChange }: Props<'state'>): ReactElement {
  return (
    <Select
      label="Your state"
      choices={STATE_CHOICES}
      value={value ?? NO_STATE}
      onChange={(state) => onChange(state === NO_STATE ? null : state)}
    />
  );
}
