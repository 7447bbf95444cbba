import { useFocusEffect } from '@react-navigation/native';
import { lockAsync, type OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useCallback } from 'react';
import { showError } from '@/store/messages';

/** Holds the screen one way round while it is in view. Null lets it follow the phone. */
export function useOrientationLock(lock: OrientationLock | null): void {
  useFocusEffect(
    useCallback(() => {
      if (lock === null) return;
      lockAsync(lock).catch(showError);
      return () => void unlockAsync();
    }, [lock]),
  );
}
