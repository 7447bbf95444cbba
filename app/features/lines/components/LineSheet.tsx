import type { ReactElement } from 'react';
import { reasonOf, request } from '@/app/features/online/request';
import { useStack } from '@/app/navigation/routes';
import { TextSheet } from '@/components/ui/TextSheet';
import { joinCodeSchema, lineNameSchema } from '@/core/cloud/lines';
import { refreshLines } from '../hooks/useLines';

const FORMS = {
  join: {
    title: 'Join a line',
    submitLabel: 'Join',
    label: 'Join code',
    autoCapitalize: 'characters',
    autoCorrect: false,
    schema: joinCodeSchema,
    send: (joinCode: string) =>
      request(({ callFunction }) => callFunction('joinLine', { joinCode })),
  },
  create: {
    title: 'Create a line',
    submitLabel: 'Create',
    label: 'Line name',
    autoCapitalize: 'words',
    schema: lineNameSchema,
    send: (name: string) => request(({ callFunction }) => callFunction('createLine', { name })),
  },
} as const;

export type LineForm = keyof typeof FORMS;

interface Props {
  form: LineForm;
  isOpen: boolean;
  onClose: () => void;
}

/** Asks for a code or a name, and leads to that line. */
export function LineSheet({ form, isOpen, onClose }: Props): ReactElement {
  const stack = useStack();
  const { send, ...sheet } = FORMS[form];

  async function enter(text: string): Promise<void> {
    const { lineId } = await send(text).catch((cause: Error) => {
      throw new Error(reasonOf(cause), { cause });
    });
    await refreshLines();
    onClose();
    stack.navigate('Line', { lineId });
  }

  return (
    <TextSheet {...sheet} autoComplete="off" isOpen={isOpen} onSubmit={enter} onClose={onClose} />
  );
}
