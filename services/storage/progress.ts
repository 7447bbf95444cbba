import { z } from 'zod';
import { advanceChallenges, challengesOf } from '@/core/progress/challenges';
import type { Rep } from '@/core/progress/rep';
import { weekStartOf } from '@/core/progress/weeks';
import type { Change } from './folder';
import type { Slot } from './record';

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
  const byChallenge = { ...before.byChallenge };
  const rewardXp = advanceChallenges(challengesOf(weekStartOf(rep.playedAt)), byChallenge, rep);
  change.write(TOTALS, { xpTotal: before.xpTotal + rep.xp + rewardXp, byChallenge });
}
