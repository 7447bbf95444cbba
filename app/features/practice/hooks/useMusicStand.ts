import { useKeepAwake } from 'expo-keep-awake';
import { OrientationLock } from 'expo-screen-orientation';
import { useOrientationLock } from '@/app/navigation/useOrientationLock';
import { usePracticeOptions } from '@/store/practiceOptions';

/** Keeps the screen awake, and in landscape if the player chose that. */
export function useMusicStand(isRunning: boolean): void {
  // A browser drops the lock whenever the page is hidden; a new tag takes it again at each Start.
  useKeepAwake(isRunning ? 'rep' : 'practice', { suppressDeactivateWarnings: true });
  const landscape = usePracticeOptions((options) => options.landscape);
  useOrientationLock(landscape ? OrientationLock.LANDSCAPE : null);
}
