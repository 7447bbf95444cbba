import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { type Progress, useProgress } from '@/store/progress';

/** The challenges done and the level reached since an earlier moment. */
export function Milestones({ since }: { since: Progress }): ReactElement | null {
  const { level, challenges } = useProgress();
  const doneBefore = since.challenges.filter(({ completed }) => completed).map(({ id }) => id);
  const lines = challenges
    .filter(({ id, completed }) => completed && !doneBefore.includes(id))
    .map(({ title, xpReward }) => `Challenge done: ${title} (+${xpReward}\u00a0XP).`);
  if (level > since.level) lines.push(`You reached level ${level}.`);
  return lines.length > 0 ? <Notice kind="earned" message={lines.join('\n')} /> : null;
}
