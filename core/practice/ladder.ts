import { clampTempo } from '../music/tempo';

export const DIRTY_REPS_TO_STEP_DOWN = 3;

export interface Ladder {
  tempo: number;
  goalTempo: number;
  step: number;
  /** In a row, at this tempo. */
  dirtyReps: number;
  /** What the last rep did. `top` is a clean rep at the goal, which ends the climb. */
  move: 'start' | 'up' | 'hold' | 'down' | 'top';
}

export function newLadder(tempo: number, goalTempo: number, step: number): Ladder {
  return { tempo, goalTempo, step, dirtyReps: 0, move: 'start' };
}

export function afterRep(ladder: Ladder, isClean: boolean): Ladder {
  const { tempo, goalTempo, step } = ladder;
  if (isClean && tempo >= goalTempo) return { ...ladder, move: 'top' };
  if (isClean) {
    return { ...ladder, tempo: Math.min(goalTempo, tempo + step), dirtyReps: 0, move: 'up' };
  }
  const dirtyReps = ladder.dirtyReps + 1;
  const slower = clampTempo(tempo - step);
  if (dirtyReps < DIRTY_REPS_TO_STEP_DOWN || slower === tempo) {
    return { ...ladder, dirtyReps, move: 'hold' };
  }
  return { ...ladder, tempo: slower, dirtyReps: 0, move: 'down' };
}
