import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { profileSchema } from '@/core/cloud/users';
import { signOut } from '@/store/account';
import { showError } from '@/store/messages';
import { updateProfile, useSession } from '@/store/session';
import { syncNow, useSync } from '@/store/sync';
import { DrumField, StateField } from './components/ProfileFields';

const setupSchema = profileSchema.pick({ displayName: true, primaryDrum: true, state: true });

function leave(): void {
  signOut().catch(showError);
}

export function ProfileSetupScreen(): ReactElement {
  return useSession(({ isProfileFetched }) => isProfileFetched) ? (
    <SetupForm />
  ) : (
    <FindingProfile />
  );
}

function FindingProfile(): ReactElement {
  const { problem, isSyncing } = useSync();
  const cancel = <Button kind="secondary" label="Cancel" onPress={leave} />;
  return (
    <Screen title="Tapoff">
      {problem ? (
        <EmptyState
          icon="cloud-off-outline"
          title="Couldn't load your profile"
          message={
            problem.kind === 'failed' ? problem.detail : 'Check your connection, then try again.'
          }
        >
          <Button label="Try again" busy={isSyncing} onPress={syncNow} />
          {cancel}
        </EmptyState>
      ) : (
        <Loading label="Loading your profile">{cancel}</Loading>
      )}
    </Screen>
  );
}

function SetupForm(): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(setupSchema),
    defaultValues: useSession(({ profile }) => profile),
  });
  const { field: name, fieldState } = useController({ control, name: 'displayName' });
  const { field: drum } = useController({ control, name: 'primaryDrum' });
  const { field: state } = useController({ control, name: 'state' });
  const save = handleSubmit((fields) => updateProfile(fields).catch(showError));
  return (
    <Screen title="Set up your profile" footer={<Button label="Start practicing" onPress={save} />}>
      <Text tone="textMuted">Your line sees your name and drum. The rest stays private.</Text>
      <Card>
        <TextField
          label="Display name"
          autoCapitalize="words"
          value={name.value}
          onChangeText={name.onChange}
          error={fieldState.error?.message}
        />
        <DrumField value={drum.value} onChange={drum.onChange} />
        <StateField value={state.value} onChange={state.onChange} />
        <Text variant="bodyMedium" tone="textMuted">
          Pick a state, and your XP counts toward it on the leaderboard.
        </Text>
      </Card>
      <Button kind="quiet" label="Use another account" onPress={leave} />
    </Screen>
  );
}
