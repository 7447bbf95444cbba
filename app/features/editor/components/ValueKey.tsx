import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { chooseValue } from '@/core/music/edits/rhythm';
import { valueAt } from '@/core/music/edits/slots';
import type { Editing } from '../hooks/useDraft';
import { valueName } from '../slotWords';
import { Key } from './Key';

interface Props extends Editing {
  /** In quarter notes. */
  base: number;
  icon?: IconName;
}

export function ValueKey({ draft, edit, base, icon }: Props): ReactElement {
  return (
    <Key
      text={icon ? `1/${4 / base}` : valueName(base)}
      label={valueName(base)}
      icon={icon}
      size={icon ? 'small' : 'wide'}
      isOn={valueAt(draft).base === base}
      onPress={() => edit(chooseValue, { base, dots: 0 })}
    />
  );
}
