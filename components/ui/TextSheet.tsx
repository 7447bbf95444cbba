import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  title: string;
  schema: z.ZodType<string, string>;
  submitLabel: string;
  /** While closed, it keeps what was typed. */
  isOpen: boolean;
  /** If it fails, its message shows under the field. */
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** A sheet that asks for one text. */
export function TextSheet(props: Props): ReactElement | null {
  const { title, schema, submitLabel, isOpen, onSubmit, onClose, value = '', ...input } = props;
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    values: { text: value },
  });
  const { field, fieldState, formState } = useController({ control, name: 'text' });
  const { isSubmitting } = formState;
  const submit = handleSubmit(({ text }) =>
    onSubmit(text).then(
      () => reset(),
      ({ message }: Error) => setError('text', { message }),
    ),
  );

  if (!isOpen) return null;
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        autoFocus
        {...input}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={isSubmitting ? undefined : () => submit()}
      />
      <Button label={submitLabel} busy={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
