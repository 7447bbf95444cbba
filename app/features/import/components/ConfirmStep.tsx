import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useStack } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import type { Piece } from '@/core/music/types';
import type { ReadScore } from '@/core/musicxml/types';
import { useImportForm } from '../hooks/useImportForm';
import { ChangeList } from './ChangeList';
import { PartList } from './PartList';

interface Props {
  score: ReadScore;
  replaced: Piece | null;
}

export function ConfirmStep({ score, replaced }: Props): ReactElement {
  const stack = useStack();
  const { form, save } = useImportForm(score, replaced);
  const title = useController({ control: form.control, name: 'title' });
  const choices = useController({ control: form.control, name: 'choices' }).field;
  const saveButton = (
    <Button
      label={replaced ? 'Replace the music' : 'Add to library'}
      onPress={save}
      busy={form.formState.isSubmitting}
      disabled={!choices.value.some(({ drum }) => drum)}
    />
  );
  return (
    <Screen title="Check the parts" onBack={stack.goBack} footer={saveButton}>
      <TextField
        label="Title"
        value={title.field.value}
        onChangeText={title.field.onChange}
        error={title.fieldState.error?.message}
      />
      <PartList score={score} choices={choices.value} onChange={choices.onChange} />
      <ChangeList score={score} choices={choices.value} />
    </Screen>
  );
}
