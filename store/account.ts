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

export async function deleteAccount(): Promise<'deleted' | 'needsSignIn'> {
  const { userId } = useSession.getState();
  try {
    const { currentUser } = (await loadFirebase()).auth;
    if (currentUser?.uid !== userId) return 'needsSignIn';
    await currentUser.delete();
  } catch (cause) {
    if (STALE_SIGN_IN.includes(codeOf(cause))) return 'needsSignIn';
    throw new Error(`Your account was not deleted. ${reasonFor(cause)}`, { cause });
  }
  await updateAccess(SIGNED_OUT);
  // After any sync under way, which would write some of it back.
  await disk.inTurn('sync', folderOf(userId).erase);
  return 'deleted';
}

export async function exportData(): Promise<void> {
  const { userId, account } = useSession.getState();
  const text = await exportText(folderOf(userId), { userId, email: account?.email ?? null });
  await offerJson('tapoff-data.json', text);
}
