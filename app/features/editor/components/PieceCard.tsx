import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { typeIn } from '@/core/music/edits/draft';
import { capTempo, fieldErrors } from '@/core/music/edits/finish';
import type { Editing } from '../hooks/useDraft';

export function PieceCard({ draft, update }: Editing): ReactElement {
  const errors = fieldErrors(draft);
  return (
    <Card>
      <TextField
        label="Title"
        value={draft.title}
        error={errors.title}
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(text) => update(typeIn, 'title', text)}
      />
      <TextField
        label="Written tempo (BPM)"
        value={draft.tempo}
        error={errors.tempo}
        selectTextOnFocus
        inputMode="numeric"
        returnKeyType="done"
        onChangeText={(text) => update(typeIn, 'tempo', text)}
        onBlur={() => update(capTempo)}
      />
    </Card>
  );
}
