import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { profileSchema } from '@/core/cloud/users';
import { updateProfile, useSession } from '@/store/session';
import { SyncRow } from './SyncRow';

const nameSchema = profileSchema.pick({ displayName: true });

export function AccountCard(): ReactElement {
  const { profile, account } = useSession();
  const [isRenaming, setRenaming] = useState(false);
  // The form outlives its sheet, so closing it by mistake loses no typing.
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(nameSchema),
    values: { displayName: profile.displayName },
  });
  const { field, fieldState } = useController({ control, name: 'displayName' });
  const close = (): void => setRenaming(false);
  const save = handleSubmit((fields) =>
    updateProfile(fields).then(close, ({ message }: Error) => setError('displayName', { message })),
  );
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
      {isRenaming && (
        <Sheet title="Change name" onClose={close}>
          <TextField
            autoFocus
            label="Display name"
            autoCapitalize="words"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => save()}
            error={fieldState.error?.message}
          />
          <Button label="Save" onPress={save} />
        </Sheet>
      )}
    </Card>
  );
}
