import type { ReactElement } from 'react';
import { type Drum } from '@/core/music/types';
import { Segmented } from './Segmented';
import { DRUM_CHOICES } from './drumChoices';

const CHOICES = [{ value: undefined, label: 'All' }, ...DRUM_CHOICES];

interface Props {
  /** Undefined for all drums. */
  value: Drum | undefined;
  onChange: (drum: Drum | undefined) => void;
}

export function DrumFilter(props: Props): ReactElement {
  return <Segmented label="Drum" choices={CHOICES} {...props} />;
}
