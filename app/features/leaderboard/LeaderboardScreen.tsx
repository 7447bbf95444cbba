import { type ReactElement, useState } from 'react';
import { SignInPrompt } from '@/app/features/account/SignInPrompt';
import { queryClient } from '@/app/features/online/queryClient';
import { Unloaded } from '@/app/features/online/Unloaded';
import { useServerQuery } from '@/app/features/online/useServerQuery';
import { type ScreenProps, useStack } from '@/app/navigation/routes';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { type Choice, Segmented } from '@/components/ui/Segmented';
import { STATE_NAMES } from '@/core/cloud/states';
import type { StateStanding } from '@/core/cloud/stateTotals';
import type { Period } from '@/services/firebase/leaderboard';
import { useSession } from '@/store/session';
import { StandingRow } from './components/StandingRow';

const PERIODS: Choice<Period>[] = [
  { value: 'week', label: 'This week' },
  { value: 'allTime', label: 'All time' },
];

function refresh(): Promise<void> {
  return queryClient.resetQueries({ queryKey: ['standings'] });
}

export function LeaderboardScreen({ navigation }: ScreenProps<'Leaderboard'>): ReactElement {
  const isGuest = useSession((session) => session.isGuest);
  const [period, setPeriod] = useState<Period>('week');
  return (
    <Screen
      title="Leaderboard"
      onBack={navigation.goBack}
      actions={!isGuest && <IconButton icon="refresh" label="Refresh" onPress={refresh} />}
    >
      {isGuest ? (
        <SignInPrompt icon="podium" message="Sign in, and every rep adds to your state's XP." />
      ) : (
        <>
          <Segmented label="Period" choices={PERIODS} value={period} onChange={setPeriod} />
          <Standings period={period} />
        </>
      )}
    </Screen>
  );
}

function Standings({ period }: { period: Period }): ReactElement {
  const standings = useServerQuery(['standings', period], ({ listStandings }) =>
    listStandings(period),
  );
  if (!standings.isSuccess) return <Unloaded subject="the leaderboard" queries={[standings]} />;
  return (
    <>
      <OwnPlace standings={standings.data} />
      {standings.data.length === 0 ? (
        <EmptyState
          icon="podium"
          title="No reps yet"
          message="The first state to put one in takes the lead."
        />
      ) : (
        <Card flush>
          {standings.data.map((standing) => (
            <StandingRow key={standing.state} {...standing} />
          ))}
        </Card>
      )}
    </>
  );
}

function OwnPlace({ standings }: { standings: StateStanding[] }): ReactElement {
  const stack = useStack();
  const state = useSession(({ profile }) => profile.state);
  if (!state) {
    return (
      <Notice
        message="Pick your state, and your XP counts toward it."
        action={{ label: 'Profile', onPress: () => stack.popTo('Tabs', { screen: 'Profile' }) }}
      />
    );
  }
  const rank = standings.find((standing) => standing.state === state)?.rank;
  const name = STATE_NAMES[state];
  return (
    <Notice
      icon="map-marker-outline"
      message={rank ? `${name} is No. ${rank}.` : `Play a rep to put ${name} on the board.`}
    />
  );
}
