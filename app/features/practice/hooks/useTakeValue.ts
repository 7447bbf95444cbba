import { useSyncExternalStore } from 'react';
import type { Take } from '@/services/audio/take';

const CHECK_EVERY_MS = 40;

/** Asking for frames instead would make a browser redo its styles and layers for each one. */
function keepChecking(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** Something that changes now and then during a take. It renders only when it does. */
export function useTakeValue<Value extends number | string>(
  take: Take,
  valueAt: (repSeconds: number) => Value,
): Value {
  return useSyncExternalStore(keepChecking, () => valueAt(take.playedSeconds()));
}
