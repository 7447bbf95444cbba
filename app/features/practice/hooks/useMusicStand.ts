import { useFocusEffect } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useCallback } from 'react';
import { showError } from '@/store/messages';
import { usePracticeOptions } from '@/store/practiceOptions';

/** Keeps the screen awake, and in landscape if the player chose that. */
export function useMusicStand(isRunning: boolean): void {
  // A browser drops the lock whenever the page is hidden; a new tag takes it again at each Start.
  useKeepAwake(isRunning ? 'rep' : 'practice', { suppressDeactivateWarnings: true });
  const landscape = usePracticeOptions((options) => options.landscape);
  useFocusEffect(
    useCallback(() => {
      if (!landscape) return;
      lockAsync(OrientationLock.LANDSCAPE).catch(showError);
      return () => void unlockAsync();
    }, [landscape]),
  );
}
