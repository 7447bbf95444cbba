import { Fragment, type ReactNode, useEffect } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { HAS_ACCOUNTS } from '@/config/firebase';
import { openSession, useSession } from '@/store/session';
import { SignInFlow } from './components/SignInFlow';
import { useCatchUp } from './hooks/useCatchUp';
import { useSignInLink } from './hooks/useSignInLink';
import { MoveGuestScreen } from './MoveGuestScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';

/** Holds the app back until it knows who is playing, and their data is open. */
export function Gate({ children }: { children: ReactNode }): ReactNode {
  const { isOpen, openError, userId, isGuest, hasChosenGuest, isMoveOffered, profile } =
    useSession();
  useEffect(() => void openSession(), []);
  useSignInLink();
  useCatchUp();

  if (openError) {
    return (
      <Screen title="Tapoff">
        <EmptyState
          icon="database-alert-outline"
          title="Couldn't open your data"
          message={openError.message}
        >
          <Button label="Try again" onPress={openSession} />
        </EmptyState>
      </Screen>
    );
  }
  if (!isOpen) return null;
  if (isGuest && !hasChosenGuest && HAS_ACCOUNTS) return <SignInFlow />;
  if (!isGuest && !profile.displayName) return <ProfileSetupScreen />;
  if (isMoveOffered) return <MoveGuestScreen />;
  return <Fragment key={userId}>{children}</Fragment>;
}
