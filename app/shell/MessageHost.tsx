import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { answer, useMessages } from '@/store/messages';
import { COLUMN_WIDTH, HEADER_HEIGHT } from '@/theme';
import { QuestionDialog } from './QuestionDialog';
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
      {question && <QuestionDialog question={question} onAnswer={answer} />}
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
