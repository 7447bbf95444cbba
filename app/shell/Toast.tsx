import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { dismissMessage } from '@/store/messages';
import { radius } from '@/theme';

const NOTICING_MS = 2500;
const READING_MS_PER_LETTER = 60;

/** A message that stays for as long as it takes to read. */
export function Toast({ message }: { message: string }): ReactElement {
  const reducesMotion = useReducedMotion();
  // Elsewhere the snackbar is a live region.
  useAnnouncement(Platform.OS === 'ios' ? message : undefined);
  return (
    <Snackbar
      visible
      duration={NOTICING_MS + READING_MS_PER_LETTER * message.length}
      onDismiss={() => dismissMessage(message)}
      theme={{ animation: { scale: reducesMotion ? 0 : 1 } }}
      wrapperStyle={styles.inColumn}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  inColumn: { position: 'relative', paddingBottom: 0, pointerEvents: 'none' },
  toast: { marginTop: 0, borderRadius: radius.md },
});
