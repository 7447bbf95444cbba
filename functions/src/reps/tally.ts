import { hoursToSeconds } from 'date-fns';
import type { RepDoc, SentRepDoc } from '@/core/cloud/reps';
import type { UserTotals } from '@/core/cloud/users';
import {
  advanceChallenges,
  type Challenge,
  type ChallengeProgress,
} from '@/core/progress/challenges';
import { isPossibleRep } from '@/core/progress/possible';
import { levelOf, repXp } from '@/core/progress/xp';

/** Playing time allowed beyond the account's age, for the reps that a guest brings along. */
export const GUEST_ALLOWANCE_SECONDS = hoursToSeconds(100);

/** With its count-in, no rep is over sooner. */
const SHORTEST_REP_SECONDS = 1;

/** Before Tapoff existed. */
const EARLIEST_REP_MS = Date.UTC(2025, 0, 1);

export interface WeekTally {
  challenges: Challenge[];
  progress: Record<string, ChallengeProgress>;
  /** From the reps being counted and their rewards. */
  gainedXp: number;
}

/** A date that only a wrong clock could give becomes now. */
export function believableDate(playedAt: number, nowMs: number): number {
  return playedAt < EARLIEST_REP_MS || playedAt > nowMs ? nowMs : playedAt;
}

/** Adds a rep to its user's totals and week. An impossible rep is kept, and earns nothing. */
export function tallyRep(
  rep: SentRepDoc,
  totals: UserTotals,
  week: WeekTally,
  nowMs: number,
): RepDoc {
  const sequence = ++totals.repCount;
  const playedSeconds = totals.playedSeconds + Math.max(rep.lengthSeconds, SHORTEST_REP_SECONDS);
  const possibleSeconds = (nowMs - totals.createdAt) / 1000 + GUEST_ALLOWANCE_SECONDS;
  if (!isPossibleRep(rep) || playedSeconds > possibleSeconds) return { ...rep, sequence, xp: 0 };

  const xp = repXp(rep);
  const gainedXp = xp + advanceChallenges(week.challenges, week.progress, rep);
  week.gainedXp += gainedXp;
  totals.xpTotal += gainedXp;
  totals.level = levelOf(totals.xpTotal);
  totals.playedSeconds = playedSeconds;
  return { ...rep, sequence, xp };
}
