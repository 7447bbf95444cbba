import { useMemo } from 'react';
import { bookEntry } from '@/core/book/book';
import { measureCount } from '@/core/music/summary';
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

  const usual = {
    drum: primaryDrum,
    bassDrum: lastBassDrum,
    goalTempo: bookEntry(piece.id)?.goalTempo,
  };
  const { goalTempo, ...setup } = setupFrom(piece, choices ?? {}, usual);
  const [part] = piece.parts.filter(({ id }) => id === setup.partId);
  const { start, end } = setup.loop;
  // The same object until it moves, so that a new tempo doesn't draw the page again.
  const steadyLoop = useMemo(() => ({ start, end }), [start, end]);

  function change({ loop, tempo, goalTempo: goal, ...seat }: SetupChanges): Choices {
    const measureIndex = (loop?.start ?? start) - 1;
    const changed: Choices = seat;
    if (loop) changed.loop = isWholePiece(loop, measureCount(piece)) ? null : loop;
    if (tempo !== undefined) changed.tempo = { tempo: clampTempo(tempo), measureIndex };
    if (goal !== undefined) changed.goal = { tempo: goal, measureIndex };
    return choose(piece.id, changed);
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
    setup: { ...setup, loop: steadyLoop, countInMeasures },
    goalTempo,
    tempoStep,
    change,
    start: (changes = {}) => run(changes, true),
    listen: (changes = {}) => run(changes, false),
  };
}
