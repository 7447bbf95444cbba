import type { ReactElement } from 'react';
import { Unloaded } from '@/app/features/online/Unloaded';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { JoinCodeCard } from './components/JoinCodeCard';
import { LeaveButton } from './components/LeaveButton';
import { MembersCard } from './components/MembersCard';
import { MusicCard } from './components/MusicCard';
import { refreshLines, useLines } from './hooks/useLines';

export function LineScreen({ navigation, route }: ScreenProps<'Line'>): ReactElement {
  const lines = useLines();
  const line = lines.data?.find(({ id }) => id === route.params.lineId);
  return (
    <Screen
      title={line?.name ?? 'Line'}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="refresh"
          label="Refresh"
          disabled={lines.isFetching}
          onPress={refreshLines}
        />
      }
    >
      {!lines.isSuccess && <Unloaded subject="the line" queries={[lines]} />}
      {lines.isSuccess && !line && (
        <EmptyState
          icon="account-off-outline"
          title="You're not in this line"
          message="Ask its section leader for the code to join."
        >
          <Button label="See your lines" onPress={navigation.goBack} />
        </EmptyState>
      )}
      {lines.isSuccess && line && (
        <>
          <JoinCodeCard line={line} />
          <MusicCard lineId={line.id} />
          <MembersCard line={line} />
          <LeaveButton line={line} onLeft={navigation.goBack} />
        </>
      )}
    </Screen>
  );
}
