import type { ReactElement } from 'react';
import { setDrums } from '@/core/music/edits/notes';
import { partAt, slotAt } from '@/core/music/edits/slots';
import { allDrums, drumsStruck, isUnison } from '@/core/music/kit';
import type { Editing } from '../hooks/useDraft';
import { Key, KeyRow } from './Key';

interface Props extends Editing {
  /** A key adds its drum to those struck, or takes it away, and does not replace them. */
  together?: boolean;
}

export function DrumKeys({ draft, edit, together }: Props): ReactElement {
  const part = partAt(draft);
  const slot = slotAt(draft);
  const struck = slot.rest ? [] : drumsStruck(slot, part);
  const toggled = (drum: number): number[] =>
    struck.includes(drum) ? struck.filter((each) => each !== drum) : [...struck, drum];
  const pressed = (drum: number): number[] =>
    together && toggled(drum).length > 0 ? toggled(drum) : [drum];
  return (
    <KeyRow>
      {allDrums(part).map((drum) => (
        <Key
          key={drum}
          size="figure"
          text={String(drum)}
          label={`Drum ${drum}`}
          isOn={struck.includes(drum)}
          onPress={() => edit(setDrums, pressed(drum))}
        />
      ))}
      {part.drum === 'bass' && (
        <Key
          size="figure"
          text="All"
          label="All drums"
          isOn={!slot.rest && isUnison(slot, part)}
          onPress={() => edit(setDrums, allDrums(part))}
        />
      )}
    </KeyRow>
  );
}
