import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStack } from '@/app/navigation/routes';
import { ask } from '@/store/messages';
import { guardClose } from '../../editor/closeGuard';

export function askToDiscard(): Promise<boolean> {
  return ask({
    title: 'Discard this reel?',
    message: 'The video will be deleted. Any XP from the rep stays yours.',
    confirmLabel: 'Discard reel',
    cancelLabel: 'Keep it',
    destructive: true,
  });
}

/** Asks before Back, a swipe or closing the browser tab drops a reel. */
export function useDiscardGuard(isUnsaved: boolean): void {
  const stack = useStack();
  usePreventRemove(isUnsaved, async ({ data }) => {
    if (await askToDiscard()) stack.dispatch(data.action);
  });
  useEffect(() => (isUnsaved ? guardClose() : undefined), [isUnsaved]);
}
