import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { DRUM_CHOICES } from '@/components/ui/drumChoices';
import { Segmented } from '@/components/ui/Segmented';
import { type PartChoice } from '@/core/music/types';
import type { Frame, ReadPart } from '@/core/musicxml/types';
import { PartPreview } from './PartPreview';
import { SoundKey } from './SoundKey';

interface Props {
  part: ReadPart;
  frames: Frame[];
  choice: PartChoice;
  onChange: (choice: PartChoice) => void;
}

const CHOICES = [...DRUM_CHOICES, { value: null, label: 'Skip' }];

export function PartCard({ part, frames, choice, onChange }: Props): ReactElement {
  const { name, drum } = choice;
  const mapped = drum && { part, frames, choice: { ...choice, drum } };
  return (
    <Card title={name}>
      <Segmented
        label={`Drum for ${name}`}
        choices={CHOICES}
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
