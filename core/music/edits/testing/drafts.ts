import { readPart } from '../../../book/readPart';
import { FOUR_FOUR, musicOf } from '../../testing/build';
import { commit, openDraft, select } from '../draft';

/** Measures in the book's text form. */
export const measuresOf = (text, drum = 'snare', timeSig = FOUR_FOUR) =>
  readPart(text, drum, timeSig).measures;

export const draftOf = (measures, drum = 'snare') =>
  openDraft(
    musicOf({ [drum]: typeof measures === 'string' ? measuresOf(measures, drum) : measures }),
  );

/** Each step is a place to choose, or an edit followed by its arguments. */
export const after = (draft, ...steps) =>
  steps.reduce(
    (last, step) =>
      Array.isArray(step) ? commit(last, step[0](last, ...step.slice(1))) : select(last, step),
    draft,
  );

export const measuresIn = (draft, partIndex = 0) => draft.music.parts[partIndex].measures;
