import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { useProgress } from '@/store/progress';
import { useSession } from '@/store/session';
import { COLUMN_WIDTH, radius, space, usePalette } from '@/theme';
import { Ring } from './Ring';

export function Banner(): ReactElement {
  const palette = usePalette();
  const name = useSession(({ profile }) => profile.displayName);
  const { level, xpTotal, earnedXp, neededXp } = useProgress();
  const share = earnedXp / neededXp;
  const trackColor = `${palette.onBanner}33`;
  return (
    <LinearGradient colors={palette.banner} style={styles.banner}>
      <View style={styles.column}>
        <View style={styles.words}>
          <Text role="heading" variant="headlineMedium" tone="onBanner" maxFontSizeMultiplier={1.2}>
            {name ? `Sticks out, ${name.split(' ')[0]}` : 'Sticks out'}
          </Text>
          <Meter
            label={`Progress to level ${level + 1}`}
            share={share}
            color={palette.brass}
            trackColor={trackColor}
          />
          <View style={styles.figures}>
            <Text variant="titleSmall" tone="onBanner">
              {`${xpTotal.toLocaleString()} XP`}
            </Text>
            <Text variant="bodyMedium" tone="onBannerMuted">
              {`${(neededXp - earnedXp).toLocaleString()} to level ${level + 1}`}
            </Text>
          </View>
        </View>
        <View accessible role="img" aria-label={`Level ${level}`}>
          <Ring
            size={84}
            thickness={7}
            share={share}
            color={palette.brass}
            trackColor={trackColor}
          />
          <View style={[StyleSheet.absoluteFill, styles.level]}>
            <Text variant="labelSmall" tone="onBannerMuted" maxFontSizeMultiplier={1.2}>
              Level
            </Text>
            <Text variant="headlineMedium" tone="onBanner" maxFontSizeMultiplier={1.2}>
              {level}
            </Text>
          </View>
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
  },
  level: { alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, gap: space.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
