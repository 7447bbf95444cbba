import { create } from 'zustand';
import type { PlayedRep } from '@/core/progress/rep';
import { saveRep } from './reps';

interface Unsaved {
  reps: PlayedRep[];
  reason: string;
}

/** Reps that the device refused to store, held until it takes them. */
export const useUnsavedReps = create<Unsaved>(() => ({ reps: [], reason: '' }));

/** Saves the reps that are waiting, and any new ones. */
export async function keepReps(...played: PlayedRep[]): Promise<void> {
  const waiting = [...useUnsavedReps.getState().reps, ...played];
  useUnsavedReps.setState({ reps: [] });
  for (const rep of waiting) {
    await saveRep(rep).catch(({ message }: Error) =>
      useUnsavedReps.setState(({ reps }) => ({ reps: [...reps, rep], reason: message })),
    );
  }
}
