import { isOffline } from '@/services/firebase/errors';
import { type Firebase, loadFirebase } from '@/services/firebase/load';
import { useSession } from '@/store/session';

export type Request<Result> = (firebase: Firebase, userId: string) => Promise<Result>;

/** Runs a request as the account that is open on this device. */
export async function request<Result>(run: Request<Result>): Promise<Result> {
  const firebase = await loadFirebase();
  const { userId } = useSession.getState();
  if (firebase.auth.currentUser?.uid !== userId) {
    throw new Error('Your sign-in has ended. Sign in again from Profile.');
  }
  return run(firebase, userId);
}

/** Why a request failed, worded for the player. */
export function reasonOf(error: Error): string {
  if (isOffline(error)) return 'Check your connection, then try again.';
  // The SDK adds the HTTP status to a function's own words.
  return error.message.replace(/ \[\d+\]$/, '');
}
