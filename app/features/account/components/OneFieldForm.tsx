import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

interface Props extends TextFieldProps {
  schema: z.ZodType<string, string>;
  submitLabel: string;
  onSubmit: (text: string) => void;
}

export function OneFieldForm({
  schema,
  submitLabel,
  onSubmit,
  defaultValue = '',
  ...input
}: Props): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: defaultValue },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const submit = handleSubmit(({ text }) => onSubmit(text));
  return (
    <>
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        {...input}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submit()}
        error={fieldState.error?.message}
      />
      <Button label={submitLabel} onPress={submit} />
    </>
  );
}
