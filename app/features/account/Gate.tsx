import { type ReactNode, useEffect, useState } from 'react';
import { showError } from '@/store/messages';
import { openSession } from '@/store/session';

/** Holds the app back until the player's data is open. */
export function Gate({ children }: { children: ReactNode }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    openSession().then(() => setOpen(true), showError);
  }, []);
  return isOpen && children;
}
