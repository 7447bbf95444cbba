import type { ReactElement } from 'react';
import { SegmentedField } from '@/components/ui/SegmentedField';
import type { Backing } from '@/core/sound/mix';
import { usePracticeOptions } from '@/store/practiceOptions';

export const BACKING_NAMES: Record<Backing, string> = { line: 'Full line', click: 'Click only' };

const BACKINGS = (['line', 'click'] as const).map((value) => ({
  value,
  label: BACKING_NAMES[value],
}));

export function BackingField(): ReactElement {
  const mix = usePracticeOptions((options) => options.mix);
  return (
    <SegmentedField
      label="Play along with"
      choices={BACKINGS}
      value={mix.backing}
      onChange={(backing) => usePracticeOptions.setState({ mix: { ...mix, backing } })}
    />
  );
}
