import { HAS_ACCOUNTS } from '@/config/firebase';
import { offerJson } from '@/services/files/offerJson';
import { reasonFor } from '@/services/firebase/auth/reasons';
import { codeOf } from '@/services/firebase/errors';
import { loadFirebase } from '@/services/firebase/load';
import { disk } from '@/services/storage/disk';
import { exportText } from '@/services/storage/export';
import { moveGuest } from '@/services/storage/guest';
import { folderOf, GUEST_ID } from './folders';
import { accountSettings } from './persisted';
import { updateAccess, useSession } from './session';

const SIGNED_OUT = { account: null, hasChosenGuest: false, linkEmail: null, isMoveOffered: false };
const STALE_SIGN_IN = ['auth/requires-recent-login', 'auth/user-token-expired'];

export async function answerMoveOffer(isAccepted: boolean): Promise<void> {
  const { userId } = useSession.getState();
  if (isAccepted)
    await moveGuest(folderOf(GUEST_ID), { userId, folder: folderOf(userId) }, accountSettings);
  await updateAccess({ isMoveOffered: false });
}

/** The account's records stay on the device, so unsent work goes at its next sign-in. */
export async function signOut(): Promise<void> {
  const firebase = HAS_ACCOUNTS ? await loadFirebase() : null;
  await updateAccess(SIGNED_OUT);
  await firebase?.auth.signOut();
}

/** `leftAtApple` is deleted too, but Apple still lists Tapoff among the player's apps. */
type Deletion = 'deleted' | 'leftAtApple' | 'needsSignIn' | 'cancelled';

async function deleteOnServer(userId: string): Promise<Deletion> {
  try {
    const { auth, deleteUser } = await loadFirebase();
    if (auth.currentUser?.uid !== userId) return 'needsSignIn';
    const { isLeftAtApple } = await deleteUser(auth.currentUser);
    return isLeftAtApple ? 'leftAtApple' : 'deleted';
  } catch (cause) {
    if (STALE_SIGN_IN.includes(codeOf(cause))) return 'needsSignIn';
    const reason = reasonFor(cause);
    if (!reason) return 'cancelled';
    throw new Error(`Your account was not deleted. ${reason}`, { cause });
  }
}

export async function deleteAccount(): Promise<Deletion> {
  const { userId } = useSession.getState();
  const outcome = await deleteOnServer(userId);
  if (outcome === 'needsSignIn' || outcome === 'cancelled') return outcome;
  await updateAccess(SIGNED_OUT);
  // After any sync under way, which would write some of it back.
  await disk.inTurn('sync', folderOf(userId).erase);
  return outcome;
}

export async function exportData(): Promise<void> {
  const { userId, account } = useSession.getState();
  const text = await exportText(folderOf(userId), { userId, email: account?.email ?? null });
  await offerJson('tapoff-data.json', text);
}
