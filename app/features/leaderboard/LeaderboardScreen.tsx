import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function LeaderboardScreen(): ReactElement {
  return <Screen title="Leaderboard" />;
}
