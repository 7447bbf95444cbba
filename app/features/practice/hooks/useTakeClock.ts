import { useEffect } from 'react';
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import type { Take } from '@/services/audio/take';

export const RESYNC_EVERY_MS = 100;

function offsetFromWallClock(take: Take): number {
  return take.playedSeconds() - Date.now() / 1000;
}

/** The take's rep time for animations. It runs on the UI thread, and follows the audio clock. */
export function useTakeClock(take: Take): SharedValue<number> {
  const offset = useSharedValue(offsetFromWallClock(take));
  const seconds = useSharedValue(take.playedSeconds());
  useFrameCallback(() => seconds.set(Date.now() / 1000 + offset.get()));
  useEffect(() => {
    const timer = setInterval(() => offset.set(offsetFromWallClock(take)), RESYNC_EVERY_MS);
    return () => clearInterval(timer);
  }, [take, offset]);
  return seconds;
}
