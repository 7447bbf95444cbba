import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onReconnect } from '@/services/network';
import { showError } from '@/store/messages';
import { refreshWeek } from '@/store/progress';
import { useSession } from '@/store/session';
import { syncNow } from '@/store/sync';

function catchUp(): void {
  refreshWeek().catch(showError);
  void syncNow();
}

/** Syncs at start, at each sign-in, on coming back to the app, and when the connection returns. */
export function useCatchUp(): void {
  const isOpen = useSession((session) => session.isOpen);
  const signedInAt = useSession(({ account }) => account?.signedInAt);
  useEffect(() => {
    if (!isOpen) return;
    catchUp();
    const stopListening = onReconnect(catchUp);
    const appState = AppState.addEventListener(
      'change',
      (state) => state === 'active' && catchUp(),
    );
    return () => {
      stopListening();
      appState.remove();
    };
  }, [isOpen, signedInAt]);
}
