import { useEffect, useState } from 'react';
import { isSameSeat, type Seat } from '@/core/progress/bests';
import type { Rep } from '@/core/progress/rep';
import { loadReps, useReps } from '@/store/reps';

/** Both are null while the reps load. */
interface LoadedReps {
  reps: Rep[] | null;
  error: Error | null;
}

/** One seat's reps of a piece, oldest first. They load again when the piece gets a new one. */
export function useSeatReps(pieceId: string, { partId, bassDrum }: Seat): LoadedReps {
  const latest = useReps(({ recent }) => recent.find((rep) => rep.pieceId === pieceId));
  const [loaded, setLoaded] = useState<LoadedReps>({ reps: null, error: null });
  useEffect(() => {
    let isCurrent = true;
    const isOfSeat = (rep: Rep): boolean => isSameSeat(rep, { partId, bassDrum });
    loadReps(pieceId).then(
      (reps) => isCurrent && setLoaded({ reps: reps.filter(isOfSeat), error: null }),
      (error: Error) => isCurrent && setLoaded({ reps: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [pieceId, partId, bassDrum, latest?.id]);
  return loaded;
}
