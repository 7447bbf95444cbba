import { useMemo } from 'react';
import { bookEntry } from '@/core/book/book';
import { clampTempo } from '@/core/music/tempo';
import type { Part, Piece } from '@/core/music/types';
import { type Choices, setupFrom } from '@/core/practice/choices';
import { newLadder } from '@/core/practice/ladder';
import { isWholePiece } from '@/core/timeline/loop';
import type { Loop, RepSetup } from '@/core/timeline/types';
import { choose, usePracticeChoices } from '@/store/practiceChoices';
import { usePracticeOptions } from '@/store/practiceOptions';
import { startRun } from '@/store/practiceRun';
import { useSession } from '@/store/session';

export interface SetupChanges {
  partId?: string;
  bassDrum?: number | null;
  loop?: Loop;
  tempo?: number;
  goalTempo?: number;
}

/** One piece as the player has set it up, and what they can do with it. */
export interface Practice {
  piece: Piece;
  part: Part;
  setup: RepSetup;
  goalTempo: number;
  tempoStep: number;
  change: (changes: SetupChanges) => void;
  /** Both make the changes first. `listen` plays the part with no scoring. */
  start: (changes?: SetupChanges) => void;
  listen: (changes?: SetupChanges) => void;
}

export function usePractice(piece: Piece): Practice {
  const choices = usePracticeChoices(({ byPiece }) => byPiece[piece.id]);
  const lastBassDrum = usePracticeChoices((all) => all.lastBassDrum);
  const countInMeasures = usePracticeOptions((options) => options.countInMeasures);
  const primaryDrum = useSession(({ profile }) => profile.primaryDrum);
  const tempoStep = useSession(({ profile }) => profile.tempoStep);

  const usual = useMemo(
    () => ({
      drum: primaryDrum,
      bassDrum: lastBassDrum,
      goalTempo: bookEntry(piece.id)?.goalTempo,
    }),
    [primaryDrum, lastBassDrum, piece.id],
  );
  const { goalTempo, ...setup } = useMemo(
    () => setupFrom(piece, choices ?? {}, usual),
    [piece, choices, usual],
  );
  const [part] = piece.parts.filter(({ id }) => id === setup.partId);

  function change({ loop, tempo, goalTempo: goal, ...seat }: SetupChanges): Choices {
    const measureIndex = (loop ?? setup.loop).start - 1;
    const changed: Choices = { ...choices, ...seat };
    if (loop) changed.loop = isWholePiece(loop, part.measures.length) ? null : loop;
    if (tempo !== undefined) changed.tempo = { tempo: clampTempo(tempo), measureIndex };
    if (goal !== undefined) changed.goal = { tempo: goal, measureIndex };
    choose(piece.id, changed);
    return changed;
  }

  function run(changes: SetupChanges, scored: boolean): void {
    const { goalTempo: goal, ...chosen } = setupFrom(piece, change(changes), usual);
    const { mix, mode, passes } = usePracticeOptions.getState();
    startRun({
      piece,
      setup: { ...chosen, countInMeasures },
      scored,
      mix: scored ? mix : { ...mix, backing: 'line', ownLevel: 1, lineLevel: mix.lineLevel / 2 },
      passes: scored && mode !== 'loop' ? passes : null,
      ladder: scored && mode === 'ladder' ? newLadder(chosen.tempo, goal, tempoStep) : null,
    });
  }

  return {
    piece,
    part,
    setup: { ...setup, countInMeasures },
    goalTempo,
    tempoStep,
    change,
    start: (changes = {}) => run(changes, true),
    listen: (changes = {}) => run(changes, false),
  };
}
