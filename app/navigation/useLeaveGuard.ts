import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { ask, type Question } from '@/store/messages';
import { guardClose } from './closeGuard';
import { useStack } from './routes';

const LEAVE_UNSAVED: Question = {
  title: 'Leave without saving?',
  message: 'Your changes since the last save will be lost.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Asks before Back, a swipe or closing the browser tab drops unsaved work. */
export function useLeaveGuard(hasUnsavedWork: boolean, question: Question = LEAVE_UNSAVED): void {
  const stack = useStack();
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (await ask(question)) stack.dispatch(data.action);
  });
  useEffect(() => (hasUnsavedWork ? guardClose() : undefined), [hasUnsavedWork]);
}
