import { useEffect } from 'react';
import { Alert } from 'react-native';
import type { QuestionDialogProps } from './questionDialogType';

/** The system's alert. iOS never shows a Modal that opens while another is up or still closing. */
export function QuestionDialog({ question, onAnswer }: QuestionDialogProps): null {
  useEffect(() => {
    const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = question;
    const [confirm, cancel] = [() => onAnswer(true), () => onAnswer(false)];
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: cancel },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: confirm },
      ],
      { cancelable: true, onDismiss: cancel },
    );
  }, [question, onAnswer]);
  return null;
}
