import { type ReactElement, useState } from 'react';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { TextSheet } from '@/components/ui/TextSheet';
import { profileSchema } from '@/core/cloud/users';
import { updateProfile, useSession } from '@/store/session';
import { SyncRow } from './SyncRow';

export function AccountCard(): ReactElement {
  const { profile, account } = useSession();
  const [isRenaming, setRenaming] = useState(false);
  const close = (): void => setRenaming(false);
  return (
    <Card flush>
      <Row
        icon="account"
        title={profile.displayName}
        subtitle={account?.email ?? undefined}
        action={
          <IconButton icon="pencil-outline" label="Change name" onPress={() => setRenaming(true)} />
        }
      />
      <SyncRow />
      <TextSheet
        title="Change name"
        label="Display name"
        autoCapitalize="words"
        value={profile.displayName}
        schema={profileSchema.shape.displayName}
        submitLabel="Save"
        isOpen={isRenaming}
        onSubmit={(displayName) => updateProfile({ displayName }).then(close)}
        onClose={close}
      />
    </Card>
  );
}
