import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { QuestionDialogProps } from './questionDialogType';

export function QuestionDialog({ question, onAnswer }: QuestionDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = question;
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      <Text>{message}</Text>
      <Button
        kind={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
      <Button kind="secondary" label={cancelLabel} onPress={() => onAnswer(false)} />
    </Sheet>
  );
}
