import Constants from 'expo-constants';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';
import { radius, space, usePalette } from '@/theme';

export function Nameplate(): ReactElement {
  const { banner } = usePalette();
  return (
    <LinearGradient colors={banner} start={[0, 0]} end={[1, 1]} style={styles.plate}>
      <Mark size={72} />
      <Text variant="headlineMedium" tone="onBanner">
        Tapoff
      </Text>
      <Text variant="bodyMedium" tone="onBannerMuted" selectable>
        Version {Constants.expoConfig?.version}
      </Text>
      <Text tone="onBanner" centered>
        Free, with no ads and no tracking.
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.lg,
    paddingTop: space.md,
    borderRadius: radius.lg,
  },
});
