import { useLinkingURL } from 'expo-linking';
import { useEffect, useRef } from 'react';
import { codeInLink } from '@/services/firebase/auth/code';
import { forgetLink } from '@/services/firebase/auth/forgetLink';
import { showMessage } from '@/store/messages';
import { useSession } from '@/store/session';
import { signInWithCode, useSignIn } from '@/store/signIn';

const ASKED_ELSEWHERE =
  'This link was asked for in another browser or app. Copy it from the email and paste it there.';

async function openLink(code: string): Promise<void> {
  const { linkEmail, isGuest, hasChosenGuest } = useSession.getState();
  forgetLink();
  if (linkEmail) await signInWithCode(linkEmail, code);
  else if (isGuest) useSignIn.setState({ reason: ASKED_ELSEWHERE });
  const { reason } = useSignIn.getState();
  const isPastSignIn = !isGuest || hasChosenGuest;
  if (reason && isPastSignIn) showMessage(reason);
}

/** Finishes signing in when the emailed link opens the app. */
export function useSignInLink(): void {
  const code = codeInLink(useLinkingURL() ?? '');
  const isOpen = useSession((session) => session.isOpen);
  const usedCode = useRef<string>(null);
  useEffect(() => {
    if (!isOpen || !code || code === usedCode.current) return;
    usedCode.current = code;
    void openLink(code);
  }, [isOpen, code]);
}
