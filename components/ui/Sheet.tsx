import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, radius, shadow, space, usePalette } from '@/theme';
import { Deferred } from './Deferred';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel over the bottom of the screen. It shows for as long as it is mounted. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: palette.scrim, paddingTop: insets.top + space.lg },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Deferred>
          <View
            style={[
              styles.sheet,
              { backgroundColor: palette.surface, paddingBottom: insets.bottom },
            ]}
          >
            <View style={styles.heading}>
              <Text role="heading" variant="headlineSmall" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </View>
        </Deferred>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    boxShadow: shadow.high,
  },
  heading: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.md },
  title: { flex: 1, marginVertical: space.sm },
  content: { gap: space.md, padding: space.md, paddingTop: 0 },
});
