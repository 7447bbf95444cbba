import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { REEL_HEIGHT, REEL_WIDTH } from '@/core/reel/types';
import { radius, shadow } from '@/theme';
import { REEL_LOOK } from '../look';

/** The largest picture of a reel's shape that fits. `scale` is points to a pixel of the video. */
export function ReelFrame({ children }: { children: (scale: number) => ReactNode }): ReactElement {
  const [scale, setScale] = useState(0);
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / REEL_WIDTH, layout.height / REEL_HEIGHT))
      }
    >
      <View style={[styles.frame, { width: scale * REEL_WIDTH, height: scale * REEL_HEIGHT }]}>
        {children(scale)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 240, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.lg,
    boxShadow: shadow.middle,
    backgroundColor: REEL_LOOK.ink,
  },
});
