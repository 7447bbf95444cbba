import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { clearSticking } from '@/core/music/edits/notes';
import { chooseValue, removeTuplet, TUPLETS } from '@/core/music/edits/rhythm';
import { partAt, slotAt } from '@/core/music/edits/slots';
import { closingOnEdit, type EditingSheet } from '../hooks/useDraft';
import { DrumKeys } from './DrumKeys';
import { Key, KeyRow } from './Key';
import { ValueKey } from './ValueKey';

export function MoreKeys(props: EditingSheet): ReactElement {
  const editing = closingOnEdit(props);
  const { draft, edit } = editing;
  const slot = slotAt(draft);
  return (
    <Sheet title="More for this slot" onClose={props.onClose}>
      <Field label="Note value">
        <KeyRow>
          {[4, 2, 1 / 8].map((base) => (
            <ValueKey key={base} {...editing} base={base} />
          ))}
        </KeyRow>
      </Field>
      <Field label="Tuplet">
        <KeyRow>
          {Object.entries(TUPLETS).map(([name, value]) => (
            <Key key={name} size="wide" text={name} onPress={() => edit(chooseValue, value)} />
          ))}
          <Key
            size="wide"
            text="No tuplet"
            disabled={!slot.tuplets}
            onPress={() => edit(removeTuplet)}
          />
        </KeyRow>
      </Field>
      {partAt(draft).drum !== 'snare' && (
        <Field label="Drums struck together">
          <DrumKeys {...props} together />
        </Field>
      )}
      <Button
        kind="secondary"
        label="Remove sticking"
        disabled={!slot.sticking && !slot.stickingText}
        onPress={() => edit(clearSticking)}
      />
    </Sheet>
  );
}
