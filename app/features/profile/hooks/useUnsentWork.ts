import { plural } from '@/core/plural';
import { useSync } from '@/store/sync';

/** Such as "3 reps and 1 piece". Empty when the server has everything. */
export function useUnsentWork(): string {
  const { unsentReps, unsentPieces } = useSync();
  return Object.entries({ rep: unsentReps, piece: unsentPieces })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => plural(count, noun))
    .join(' and ');
}
