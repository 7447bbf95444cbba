import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import type { Choices } from '@/core/practice/choices';
import { persistedStore } from './persisted';

interface PracticeChoices {
  byPiece: Partial<Record<string, Choices>>;
  /** A bass drummer plays the same drum in every piece. */
  lastBassDrum: number | null;
}

const bassDrum = z.int().min(1).nullable();
const placedTempo = z.object({ tempo: z.number().positive(), measureIndex: z.int().min(0) });
const choices = z
  .object({
    partId: z.string(),
    bassDrum,
    loop: z.object({ start: z.int(), end: z.int() }).nullable(),
    tempo: placedTempo,
    goal: placedTempo,
  })
  .partial();

export const usePracticeChoices = persistedStore<PracticeChoices>({
  name: 'practiceChoices',
  scope: 'account',
  schema: z.object({ byPiece: z.record(z.string(), choices), lastBassDrum: bassDrum }),
  initial: { byPiece: {}, lastBassDrum: null },
});

/** Returns all of the piece's choices. */
export function choose(pieceId: string, changes: Choices): Choices {
  const { byPiece, lastBassDrum } = usePracticeChoices.getState();
  const choices = { ...byPiece[pieceId], ...changes };
  if (shallow(choices, byPiece[pieceId] ?? {})) return choices;
  usePracticeChoices.setState({
    byPiece: { ...byPiece, [pieceId]: choices },
    lastBassDrum: changes.bassDrum === undefined ? lastBassDrum : changes.bassDrum,
  });
  return choices;
}
