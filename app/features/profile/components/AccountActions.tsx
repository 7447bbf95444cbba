import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useStack } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { deleteAccount, signOut } from '@/store/account';
import { ask, showError, showMessage } from '@/store/messages';
import { useSession } from '@/store/session';
import { useUnsentWork } from '../hooks/useUnsentWork';

const DELETE_QUESTION = {
  title: 'Delete your account?',
  message:
    "Your profile, pieces, reps and XP are removed, and you leave your lines. Your state keeps the XP you earned for it. This can't be undone.",
  confirmLabel: 'Delete my account',
  destructive: true,
};

const DELETED = {
  deleted: 'Your account is deleted.',
  leftAtApple:
    'Your account is deleted. In your Apple Account settings, remove Tapoff from Sign in with Apple.',
};

function signedInAt(): number | undefined {
  return useSession.getState().account?.signedInAt;
}

export function AccountActions(): ReactElement {
  const stack = useStack();
  const unsent = useUnsentWork();
  const [isDeleting, setDeleting] = useState(false);
  const staleSignInAt = useRef<number>(undefined);

  async function confirmSignOut(): Promise<void> {
    const message = unsent
      ? `Not sent yet: ${unsent}. This device keeps your work, and sends it when you next sign in here.`
      : 'Your pieces and reps are backed up in your account.';
    if (await ask({ title: 'Sign out?', message, confirmLabel: 'Yes, sign out' })) await signOut();
  }

  const confirmDelete = useCallback(async () => {
    if (!(await ask(DELETE_QUESTION))) return;
    setDeleting(true);
    const outcome = await deleteAccount().finally(() => setDeleting(false));
    if (outcome === 'cancelled') return;
    if (outcome !== 'needsSignIn') return showMessage(DELETED[outcome]);
    staleSignInAt.current = signedInAt();
    stack.navigate('SignIn', { why: "To delete your account, first show that it's you." });
  }, [stack]);

  // Back from a fresh sign-in, the delete picks up where it stopped.
  useFocusEffect(
    useCallback(() => {
      if (staleSignInAt.current && staleSignInAt.current !== signedInAt())
        confirmDelete().catch(showError);
      staleSignInAt.current = undefined;
    }, [confirmDelete]),
  );

  return (
    <>
      <Button kind="secondary" label="Sign out" onPress={() => confirmSignOut().catch(showError)} />
      <Button
        kind="danger"
        label="Delete account"
        busy={isDeleting}
        onPress={() => confirmDelete().catch(showError)}
      />
    </>
  );
}
