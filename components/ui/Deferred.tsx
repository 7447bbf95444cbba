import { type ReactNode, useDeferredValue } from 'react';

/** Draws its children after what surrounds them, so that a tap is answered without waiting for them. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
