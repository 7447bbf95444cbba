import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, space, usePalette } from '@/theme';
import { Deferred } from './Deferred';
import { Header, type HeaderProps } from './Header';

interface Props extends HeaderProps {
  children?: ReactNode;
  /** Stays in view below the content: the screen's main action. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself. */
  scrolls?: boolean;
}

export function Screen({ children, footer, scrolls = true, ...header }: Props): ReactElement {
  const palette = usePalette();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <SafeAreaView
      edges={isAboveTabBar ? ['top', 'left', 'right'] : undefined}
      style={[styles.fill, { backgroundColor: palette.background }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <Header {...header} />
        <Deferred>
          {scrolls ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Deferred>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.md, padding: space.md, paddingTop: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
});
