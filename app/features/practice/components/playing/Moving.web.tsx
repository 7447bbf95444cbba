import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import type { Keyframes } from '@/core/practice/keyframes';
import { clamp } from '@/core/statistics';
import { RESYNC_EVERY_MS } from '../../hooks/useTakeClock';
import type { MovingProps } from './movingType';

const UNSEEN_DRIFT_MS = 4;

/** The animation's own time is rep time. */
function animate(
  element: Element,
  { seconds, values }: Keyframes,
  styleAt: (value: number) => Keyframe,
): Animation {
  const lengthSeconds = seconds[seconds.length - 1] - seconds[0];
  let offset = 0;
  const frames = values.map((value, i) => {
    // Browsers refuse an offset that rounding has put before the last.
    offset = clamp((seconds[i] - seconds[0]) / lengthSeconds || 0, offset, 1);
    return { ...styleAt(value), offset };
  });
  return element.animate(frames, {
    delay: 1000 * seconds[0],
    duration: 1000 * lengthSeconds,
    fill: 'both',
  });
}

/** Reanimated would share the listener's thread here. Web Animations run on the compositor's. */
export function Moving({ take, x, y, unitPx, ...view }: MovingProps): ReactElement {
  const ref = useRef<View & Element>(null);
  useLayoutEffect(() => {
    const element = ref.current;
    if (!element) return;
    const animations = [
      animate(element, y, (at) => ({ transform: `translateY(${at * unitPx}px)` })),
    ];
    if (x) animations.push(animate(element, x, (at) => ({ translate: `${at * unitPx}px` })));

    let originMs = Infinity;
    const followTake = (): void => {
      const heardOriginMs = performance.now() - 1000 * take.playedSeconds();
      if (Math.abs(heardOriginMs - originMs) < UNSEEN_DRIFT_MS) return;
      originMs = heardOriginMs;
      for (const animation of animations) animation.startTime = originMs;
    };
    followTake();
    const timer = setInterval(followTake, RESYNC_EVERY_MS);
    return () => {
      clearInterval(timer);
      for (const animation of animations) animation.cancel();
    };
  }, [take, x, y, unitPx]);
  return <View ref={ref} {...view} />;
}
