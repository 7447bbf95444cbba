import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { valueAt } from '@/core/practice/keyframes';
import { useTakeClock } from '../../hooks/useTakeClock';
import type { MovingProps } from './movingType';

export function Moving({ take, x, y, unitPx, style, ...view }: MovingProps): ReactElement {
  const clock = useTakeClock(take);
  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: x ? valueAt(x, clock.get()) * unitPx : 0 },
      { translateY: valueAt(y, clock.get()) * unitPx },
    ],
  }));
  return <Animated.View {...view} style={[style, moved]} />;
}
