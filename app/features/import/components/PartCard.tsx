import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { type Choice, Segmented } from '@/components/ui/Segmented';
import { DRUM_NAMES } from '@/core/music/kit';
import { type Drum, DRUMS, type PartChoice } from '@/core/music/types';
import type { Frame, ReadPart } from '@/core/musicxml/types';
import { PartPreview } from './PartPreview';
import { SoundKey } from './SoundKey';

interface Props {
  part: ReadPart;
  frames: Frame[];
  choice: PartChoice;
  onChange: (choice: PartChoice) => void;
}

const DRUM_CHOICES: Choice<Drum | null>[] = [
  ...DRUMS.map((drum) => ({ value: drum, label: DRUM_NAMES[drum] })),
  { value: null, label: 'Skip' },
];

export function PartCard({ part, frames, choice, onChange }: Props): ReactElement {
  const { name, drum } = choice;
  const mapped = drum && { part, frames, choice: { ...choice, drum } };
  return (
    <Card title={name}>
      <Segmented
        label={`Drum for ${name}`}
        choices={DRUM_CHOICES}
        value={drum}
        // What a note means on one drum says nothing about another.
        onChange={(chosen) => chosen !== drum && onChange({ ...choice, drum: chosen, sounds: [] })}
      />
      {mapped && <PartPreview {...mapped} />}
      {mapped && part.sounds.length > 0 && (
        <SoundKey {...mapped} onChange={(sounds) => onChange({ ...choice, sounds })} />
      )}
    </Card>
  );
}
