import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isSameSeat, type Seat } from '@/core/progress/bests';
import type { Rep } from '@/core/progress/rep';
import { loadReps, useReps } from '@/store/reps';

/** One seat's reps of a piece, oldest first. They load again when the piece gets a new one. */
export function useSeatReps(pieceId: string, seat: Seat): UseQueryResult<Rep[]> {
  const latest = useReps(({ recent }) => recent.find((rep) => rep.pieceId === pieceId));
  return useQuery({
    queryKey: ['reps', pieceId, latest?.id],
    queryFn: () => loadReps(pieceId),
    select: (reps) => reps.filter((rep) => isSameSeat(rep, seat)),
    gcTime: 0,
  });
}
