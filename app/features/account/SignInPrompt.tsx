import type { ReactElement } from 'react';
import { useStack } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { HAS_ACCOUNTS } from '@/config/firebase';

interface Props {
  icon: IconName;
  /** What an account brings on this screen. */
  message: string;
}

/** Fills a screen that a guest can't use. */
export function SignInPrompt({ icon, message }: Props): ReactElement {
  const stack = useStack();
  if (!HAS_ACCOUNTS) {
    return (
      <EmptyState
        icon={icon}
        title="Accounts are off"
        message="This copy of Tapoff has no server. The book, your library and scoring all work."
      />
    );
  }
  return (
    <EmptyState icon={icon} title="This takes an account" message={message}>
      <Button label="Sign in" onPress={() => stack.navigate('SignIn')} />
    </EmptyState>
  );
}
