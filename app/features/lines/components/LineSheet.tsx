import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStack } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { joinCodeSchema, lineNameSchema } from '@/core/cloud/lines';
import { reasonOf, request } from '../../online/request';
import { refreshLines } from '../hooks/useLines';

const FORMS = {
  join: {
    title: 'Join a line',
    action: 'Join',
    input: { label: 'Join code', autoCapitalize: 'characters', autoCorrect: false },
    schema: z.object({ text: joinCodeSchema }),
    send: (joinCode: string) =>
      request(({ callFunction }) => callFunction('joinLine', { joinCode })),
  },
  create: {
    title: 'Create a line',
    action: 'Create',
    input: { label: 'Line name', autoCapitalize: 'words' },
    schema: z.object({ text: lineNameSchema }),
    send: (name: string) => request(({ callFunction }) => callFunction('createLine', { name })),
  },
} as const;

export type LineForm = keyof typeof FORMS;

interface Props {
  form: LineForm;
  /** While closed, it keeps what was typed. */
  isOpen: boolean;
  onClose: () => void;
}

/** Asks for a code or a name, and leads to that line. */
export function LineSheet({ form, isOpen, onClose }: Props): ReactElement | null {
  const stack = useStack();
  const { title, action, input, schema, send } = FORMS[form];
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { text: '' },
  });
  const {
    field,
    fieldState,
    formState: { isSubmitting },
  } = useController({ control, name: 'text' });
  const submit = handleSubmit(async ({ text }) => {
    try {
      const { lineId } = await send(text);
      await refreshLines();
      onClose();
      reset();
      stack.navigate('Line', { lineId });
    } catch (error) {
      setError('text', { message: reasonOf(error as Error) });
    }
  });

  if (!isOpen) return null;
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        {...input}
        autoFocus
        autoComplete="off"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={isSubmitting ? undefined : () => submit()}
      />
      <Button label={action} busy={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
