import type { ReactElement } from 'react';
import { PartExcerpt } from '@/components/notation/PartExcerpt';
import { Text } from '@/components/ui/Text';
import { arrangePart, type DrumChoice } from '@/core/musicxml/arrange';
import type { Frame, ReadPart, Sound } from '@/core/musicxml/types';

/** A part of the file that is on a drum. */
export interface MappedPart {
  part: ReadPart;
  frames: Frame[];
  choice: DrumChoice;
}

interface Props extends MappedPart {
  /** Shows only the first measure that has this sound. */
  sound?: Sound;
}

const OPENING_MEASURES = 2;

/** The first measures in which a part plays, as they will be imported. */
export function PartPreview({ part, frames, choice, sound }: Props): ReactElement {
  const first = frames.findIndex(({ sourceMeasure }) =>
    part.measures[sourceMeasure - 1].some(({ sounds }) =>
      sound ? sounds.includes(sound) : sounds.length > 0,
    ),
  );
  if (first < 0) return <Text tone="textMuted">There are no notes to show.</Text>;
  const count = sound ? 1 : OPENING_MEASURES;
  // One more than is shown, so that the excerpt doesn't end on a final barline.
  const excerpt = arrangePart(part, choice, frames.slice(first, first + count + 1));
  return <PartExcerpt part={excerpt} firstIndex={0} lastIndex={count - 1} />;
}
