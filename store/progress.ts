import { create } from 'zustand';
import {
  type Challenge,
  type ChallengeProgress,
  challengesOf,
  NO_PROGRESS,
} from '@/core/progress/challenges';
import { type WeekStart, weekStartOf } from '@/core/progress/weeks';
import { type LevelProgress, levelProgress } from '@/core/progress/xp';
import { TOTALS, type Totals } from '@/services/storage/progress';
import { currentFolder, watch } from './folders';

export interface Progress extends LevelProgress {
  xpTotal: number;
  weekStart: WeekStart;
  /** This week's three. */
  challenges: (Challenge & ChallengeProgress)[];
}

function progressNow({ xpTotal, byChallenge }: Totals): Progress {
  const weekStart = weekStartOf(Date.now());
  const challenges = challengesOf(weekStart).map((challenge) => ({
    ...challenge,
    ...(byChallenge[challenge.id] ?? NO_PROGRESS),
  }));
  return { xpTotal, ...levelProgress(xpTotal), weekStart, challenges };
}

export const useProgress = create<Progress>(() => progressNow(TOTALS.empty));

watch('account', TOTALS, (totals) => useProgress.setState(progressNow(totals)));

/** Moves on to the new challenges once the week has ended. */
export async function refreshWeek(): Promise<void> {
  if (useProgress.getState().weekStart === weekStartOf(Date.now())) return;
  useProgress.setState(progressNow(await currentFolder().read(TOTALS)));
}
