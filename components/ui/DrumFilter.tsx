import type { ReactElement } from 'react';
import { type Drum } from '@/core/music/types';
import { DRUM_CHOICES } from './drumChoices';
import { Segmented } from './Segmented';

const CHOICES = [{ value: undefined, label: 'All' }, ...DRUM_CHOICES];

interface Props {
  /** Undefined for all drums. */
  value: Drum | undefined;
  onChange: (drum: Drum | undefined) => void;
}

export function DrumFilter(props: Props): ReactElement {
  return <Segmented label="Drum" choices={CHOICES} {...props} />;
}
