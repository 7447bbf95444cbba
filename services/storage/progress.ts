import { z } from 'zod';
import { advanceChallenge, challengesOf, NO_PROGRESS } from '@/core/progress/challenges';
import type { Rep } from '@/core/progress/rep';
import { weekStartOf } from '@/core/progress/weeks';
import type { Change, Slot } from './folder';

const totalsSchema = z.object({
  xpTotal: z.int(),
  byChallenge: z.record(z.string(), z.object({ value: z.int(), completed: z.boolean() })),
});

export type Totals = z.infer<typeof totalsSchema>;

/** The server's figures when the outbox was last empty, plus each rep played here since. */
export const TOTALS: Slot<Totals> = {
  key: 'totals',
  label: 'your XP',
  schema: totalsSchema,
  empty: { xpTotal: 0, byChallenge: {} },
  hasSpare: true,
};

export async function addToProgress(change: Change, rep: Rep): Promise<void> {
  const before = await change.read(TOTALS);
  const after = { xpTotal: before.xpTotal + rep.xp, byChallenge: { ...before.byChallenge } };
  for (const challenge of challengesOf(weekStartOf(rep.playedAt))) {
    const progress = before.byChallenge[challenge.id] ?? NO_PROGRESS;
    const advanced = advanceChallenge(challenge, progress, rep);
    after.byChallenge[challenge.id] = advanced;
    if (advanced.completed && !progress.completed) after.xpTotal += challenge.xpReward;
  }
  change.write(TOTALS, after);
}
