import type { ReactElement } from 'react';
import { DRUM_NAMES } from '@/core/music/kit';
import { type Drum, DRUMS } from '@/core/music/types';
import { type Choice, Segmented } from './Segmented';

const CHOICES: Choice<Drum | undefined>[] = [
  { value: undefined, label: 'All' },
  ...DRUMS.map((drum) => ({ value: drum, label: DRUM_NAMES[drum] })),
];

interface Props {
  /** Undefined for all drums. */
  value: Drum | undefined;
  onChange: (drum: Drum | undefined) => void;
}

export function DrumFilter(props: Props): ReactElement {
  return <Segmented label="Drum" choices={CHOICES} {...props} />;
}
