import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { setDynamic } from '@/core/music/edits/notes';
import { slotAt } from '@/core/music/edits/slots';
import { closingOnEdit, type EditingSheet } from '../hooks/useDraft';
import { Key, KeyRow } from './Key';

const DYNAMICS = ['pp', 'p', 'mp', 'mf', 'f', 'ff'];

export function DynamicKeys(props: EditingSheet): ReactElement {
  const { draft, edit } = closingOnEdit(props);
  const { dynamic } = slotAt(draft);
  return (
    <Sheet title="Dynamic" onClose={props.onClose}>
      <KeyRow>
        {DYNAMICS.map((level) => (
          <Key
            key={level}
            size="figure"
            text={level}
            isOn={level === dynamic}
            onPress={() => edit(setDynamic, level)}
          />
        ))}
      </KeyRow>
      <Button
        kind="secondary"
        label="Remove dynamic"
        disabled={!dynamic}
        onPress={() => edit(setDynamic, null)}
      />
    </Sheet>
  );
}
