import { useSync } from '@/store/sync';

function counted(count: number, noun: string): string[] {
  return count === 0 ? [] : [`${count} ${noun}${count === 1 ? '' : 's'}`];
}

/** Such as "3 reps and 1 piece". Empty when the server has everything. */
export function useUnsentWork(): string {
  const { unsentReps, unsentPieces } = useSync();
  return [...counted(unsentReps, 'rep'), ...counted(unsentPieces, 'piece')].join(' and ');
}
