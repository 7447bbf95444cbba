import { useEffect, useState } from 'react';
import { useRun } from '@/store/practiceRun';
import { type Progress, useProgress } from '@/store/progress';

/** The player's level and challenges as they stood when the latest run started. */
export function useProgressAtStart(): Progress {
  const [progress, setProgress] = useState(useProgress.getState);
  useEffect(
    () =>
      useRun.subscribe((run, before) => {
        if (run.isRunning && !before.isRunning) setProgress(useProgress.getState());
      }),
    [],
  );
  return progress;
}
