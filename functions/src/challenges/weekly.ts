import { onSchedule } from 'firebase-functions/scheduler';
import { CLOUD_FORMAT } from '@/core/cloud/format';
import { challengesOf, type Challenge } from '@/core/progress/challenges';
import { weekStartOf, type WeekStart } from '@/core/progress/weeks';
import { challenges } from '../database';

/** The week's stored challenges, which are made now if Monday's run was missed. */
export async function ensureChallenges(weekStart: WeekStart): Promise<Challenge[]> {
  const week = challenges.doc(weekStart);
  const stored = (await week.get()).data();
  if (stored) return stored.challenges;
  const made = challengesOf(weekStart);
  await week.set({ format: CLOUD_FORMAT, challenges: made });
  return made;
}

export const startWeek = onSchedule(
  { schedule: '0 0 * * 1', timeZone: 'UTC', retryCount: 3 },
  async ({ scheduleTime }) => {
    await ensureChallenges(weekStartOf(Date.parse(scheduleTime)));
  },
);
