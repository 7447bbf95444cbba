import type { UserCredential } from 'firebase/auth';
import { create } from 'zustand';
import type { Provider } from '@/services/firebase/auth/platformType';
import { reasonFor } from '@/services/firebase/auth/reasons';
import { type Firebase, loadFirebase } from '@/services/firebase/load';
import { hasWork } from '@/services/storage/guest';
import { folderOf, GUEST_ID } from './folders';
import { updateAccess, useSession } from './session';

interface SignIn {
  /** The request under way. */
  waiting: { label: string } | null;
  /** Why the last one failed. */
  reason: string | null;
}

const IDLE: SignIn = { waiting: null, reason: null };

export const useSignIn = create(() => IDLE);

/** Loads Firebase ahead of the tap. If that fails, the attempt itself gives the reason. */
export function prepareSignIn(): void {
  loadFirebase().catch(() => undefined);
}

/** Stops waiting. Firebase can't abort a request, so its answer is ignored when it comes. */
export function cancelSignIn(): void {
  useSignIn.setState(IDLE);
}

async function attempt(
  label: string,
  job: (firebase: Firebase, isWanted: () => boolean) => Promise<void>,
): Promise<void> {
  const waiting = { label };
  const isWanted = (): boolean => useSignIn.getState().waiting === waiting;
  useSignIn.setState({ waiting, reason: null });
  let reason = null;
  try {
    const firebase = await loadFirebase();
    if (isWanted()) await job(firebase, isWanted);
  } catch (error) {
    reason = reasonFor(error);
  }
  if (isWanted()) useSignIn.setState({ waiting: null, reason });
}

function signIn(request: (firebase: Firebase) => Promise<UserCredential | null>): Promise<void> {
  return attempt('Signing you in', async (firebase, isWanted) => {
    const user = (await request(firebase))?.user;
    if (!user) return;
    const { userId, isGuestUnder13 } = useSession.getState();
    const isNewPlayer = user.uid !== userId;
    if (!isWanted()) return isNewPlayer ? firebase.auth.signOut() : undefined;
    await updateAccess({
      account: { userId: user.uid, email: user.email, signedInAt: Date.now() },
      linkEmail: null,
      isMoveOffered: isNewPlayer && !isGuestUnder13 && (await hasWork(folderOf(GUEST_ID))),
    });
  });
}

export function emailSignInLink(email: string): Promise<void> {
  return attempt('Sending your link', async (firebase, isWanted) => {
    await firebase.sendSignInLink(email);
    if (isWanted()) await updateAccess({ linkEmail: email });
  });
}

export function signInWithCode(email: string, code: string): Promise<void> {
  return signIn((firebase) => firebase.signInWithCode(email, code));
}

export function signInWith(provider: Provider): Promise<void> {
  return signIn((firebase) => firebase.signInWith(provider));
}

export function practiceAsGuest(isUnder13: boolean): Promise<void> {
  // Guests share one set of records, so once a child has used them they stay a child's.
  const isGuestUnder13 = useSession.getState().isGuestUnder13 || isUnder13;
  return updateAccess({ hasChosenGuest: true, isGuestUnder13, linkEmail: null });
}
