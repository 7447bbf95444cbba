import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStack } from '@/app/navigation/routes';
import { ask } from '@/store/messages';
import { guardClose } from '../closeGuard';

/** Asks before Back, a swipe or closing the browser tab drops unsaved work. */
export function useLeaveGuard(hasUnsavedWork: boolean): void {
  const stack = useStack();
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const isDiscarded = await ask({
      title: 'Leave without saving?',
      message: 'Your changes since the last save will be lost.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (isDiscarded) stack.dispatch(data.action);
  });
  useEffect(() => (hasUnsavedWork ? guardClose() : undefined), [hasUnsavedWork]);
}
