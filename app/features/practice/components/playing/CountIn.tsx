import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { lastIndexAtOrBefore } from '@/core/sorted';
import type { RunningSet } from '@/store/practiceSet';
import { font, radius, shadow, space, usePalette } from '@/theme';
import { useTakeValue } from '../../hooks/useTakeValue';

/** The count, in the corner furthest from the first notes. */
export function CountIn({ set: { timeline, take } }: { set: RunningSet }): ReactElement | null {
  const palette = usePalette();
  const { countIn, startSeconds } = timeline;
  const beatIndex = useTakeValue(take, (now) =>
    now < startSeconds ? lastIndexAtOrBefore(countIn, now, ({ seconds }) => seconds) : -1,
  );
  if (beatIndex < 0) return null;
  return (
    <View
      role="timer"
      aria-label="Count-in"
      style={[styles.disc, { backgroundColor: palette.primary }]}
    >
      <Text tone="onPrimary" allowFontScaling={false} style={styles.count}>
        {countIn[beatIndex].count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    width: 152,
    height: 152,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: shadow.high,
  },
  count: { fontFamily: font.display, fontSize: 104, lineHeight: 120 },
});
