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
import { watch } from './folders';

interface Progress extends LevelProgress {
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
