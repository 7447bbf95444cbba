import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { answer, dismissMessage, useMessages } from '@/store/messages';

/** Shows what `showMessage` and `ask` were given, over any screen. */
export function MessageHost(): ReactElement {
  const message = useMessages(({ messages }) => messages.at(0));
  const question = useMessages(({ questions }) => questions.at(0));
  return (
    <>
      {message !== undefined && (
        <Snackbar
          key={message}
          visible
          onDismiss={dismissMessage}
          wrapperStyle={styles.clearOfTabs}
        >
          {message}
        </Snackbar>
      )}
      {question && (
        <Sheet title={question.title} onClose={() => answer(false)}>
          <Text>{question.message}</Text>
          <Button
            kind={question.destructive ? 'danger' : 'primary'}
            label={question.confirmLabel}
            onPress={() => answer(true)}
          />
          <Button
            kind="secondary"
            label={question.cancelLabel ?? 'Cancel'}
            onPress={() => answer(false)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ clearOfTabs: { bottom: 72, pointerEvents: 'none' } });
