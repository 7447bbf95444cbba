import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, usePalette } from '@/theme';

const TALL_SCREEN = 700;

interface Props {
  onBack?: () => void;
  children: ReactNode;
}

/** Tapoff's banner, filling whatever room the form below it leaves. */
export function WelcomeLayout({ onBack, children }: Props): ReactElement {
  const palette = usePalette();
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  return (
    <SafeAreaView edges={['top']} style={[styles.fill, { backgroundColor: palette.banner[0] }]}>
      <StatusBar style="light" />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: palette.background }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={styles.content}
        >
          <LinearGradient colors={palette.banner} style={styles.banner}>
            <View style={[styles.brand, !isTall && styles.brandInRow]}>
              <Mark size={isTall ? 120 : 48} />
              <Text
                role="heading"
                variant="headlineLarge"
                tone="onBanner"
                allowFontScaling={false}
                style={isTall && styles.largeName}
              >
                Tapoff
              </Text>
            </View>
            <Text tone="onBannerMuted" centered>
              {'Rep with the line.\nGet every stroke scored.'}
            </Text>
            {onBack && (
              <Touchable aria-label="Back" onPress={() => onBack()} style={styles.back}>
                <Icon name="arrow-left" color={palette.onBanner} />
              </Touchable>
            )}
          </LinearGradient>
          <SafeAreaView edges={['bottom']} style={styles.form}>
            {children}
          </SafeAreaView>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  banner: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.md,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
  brand: { alignItems: 'center', gap: space.sm },
  brandInRow: { flexDirection: 'row' },
  largeName: { fontSize: 48, lineHeight: 56 },
  back: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  form: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: 12, padding: space.lg },
});
