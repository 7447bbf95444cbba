import { titleSchema } from '../schema';
import { MAX_TEMPO, MIN_TEMPO, parseTempo } from '../tempo';
import type { Music } from '../types';
import type { Draft } from './draft';
import { withTempo } from './tempos';

const NO_TEMPO = `Enter a tempo from ${MIN_TEMPO} to ${MAX_TEMPO}.`;

export function fieldErrors({ title, tempo }: Draft): { title?: string; tempo?: string } {
  return {
    title: titleSchema.safeParse(title).error?.issues[0].message,
    tempo: parseTempo(tempo) === null ? NO_TEMPO : undefined,
  };
}

/** Puts in the field the tempo that its text stands for: "999" becomes "240". */
export function capTempo(draft: Draft): Draft {
  return { ...draft, tempo: String(parseTempo(draft.tempo) ?? draft.tempo) };
}

/** The music to save. It throws when a field is not valid. */
export function finish(draft: Draft): Music {
  const errors = fieldErrors(draft);
  const tempo = parseTempo(draft.tempo);
  if (errors.title || tempo === null) throw new Error(errors.title ?? errors.tempo);
  return withTempo({ ...draft.music, title: titleSchema.parse(draft.title) }, tempo);
}
