import type { ReactElement } from 'react';
import { useStack } from '@/app/navigation/routes';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { syncNow, useSync } from '@/store/sync';
import { useUnsentWork } from '../hooks/useUnsentWork';

export function SyncRow(): ReactElement {
  const stack = useStack();
  const { isSyncing, problem } = useSync();
  const unsent = useUnsentWork();
  const title = unsent ? `${unsent} not sent yet` : 'All backed up';

  function status(): string {
    if (isSyncing) return 'Syncing…';
    if (problem?.kind === 'failed') return `Couldn't sync. ${problem.detail}`;
    if (problem) return "Offline. Tapoff syncs when you're back.";
    return unsent ? 'Safe on this device' : 'Up to date';
  }

  if (problem?.kind === 'signedOut')
    return (
      <Row
        icon="cloud-alert-outline"
        title={title}
        subtitle="Sign in again to keep syncing"
        onPress={() => stack.navigate('SignIn')}
      />
    );
  return (
    <Row
      icon={unsent ? 'cloud-upload-outline' : 'cloud-check-outline'}
      title={title}
      subtitle={status()}
      action={<IconButton icon="sync" label="Sync now" disabled={isSyncing} onPress={syncNow} />}
    />
  );
}
