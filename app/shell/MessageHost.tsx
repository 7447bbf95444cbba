import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { answer, useMessages } from '@/store/messages';
import { COLUMN_WIDTH, HEADER_HEIGHT } from '@/theme';
import { Toast } from './Toast';

/** Shows what `showMessage` and `ask` were given, over any screen. */
export function MessageHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const messages = useMessages((state) => state.messages);
  const question = useMessages(({ questions }) => questions.at(0));
  return (
    <>
      <View style={[styles.toasts, { top: insets.top + HEADER_HEIGHT }]}>
        {messages.map((message) => (
          <Toast key={message} message={message} />
        ))}
      </View>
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

// Under the header, since every screen keeps its main controls at the bottom.
const styles = StyleSheet.create({
  toasts: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    pointerEvents: 'none',
  },
});
