import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path, Text } from 'react-native-svg';
import { OWN_LAYER } from '@/components/ui/ownLayer';
import { cornerAt, stepAt } from '@/core/reel/sprites';
import type { Sprite } from '@/core/reel/types';

interface Props {
  sprite: Sprite;
  fontFamily: string;
  scale: number;
  /** In rep time. */
  clock: DerivedValue<number>;
}

/** Drawn once. Frames only move it, on the UI thread. */
export const SpriteView = memo(function SpriteView(props: Props): ReactElement {
  const { sprite, fontFamily, scale, clock } = props;
  const { width, height, pathScale, inks, clipTop, clipBottom } = sprite;
  const moved = useAnimatedStyle(() => {
    const corner = cornerAt(sprite, stepAt(clock.get()));
    const { x, y } = corner ?? { x: 0, y: 0 };
    return {
      opacity: corner ? 1 : 0,
      transform: [{ translateX: x * scale }, { translateY: (y - clipTop) * scale }],
    };
  });
  return (
    <View style={[styles.clip, { top: clipTop * scale, height: (clipBottom - clipTop) * scale }]}>
      <Animated.View style={[OWN_LAYER, moved]}>
        <Svg width={width * scale} height={height * scale}>
          {inks.map(({ color, opacity, path, labels }) => (
            <G key={color} fill={color} fillOpacity={opacity}>
              <Path d={path} transform={`scale(${pathScale * scale})`} />
              {labels.map(({ text, x, y, size }, i) => (
                <Text
                  key={i}
                  x={x * scale}
                  y={y * scale}
                  fontSize={size * scale}
                  fontFamily={fontFamily}
                >
                  {text}
                </Text>
              ))}
            </G>
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { position: 'absolute', left: 0, right: 0, overflow: 'hidden' },
});
