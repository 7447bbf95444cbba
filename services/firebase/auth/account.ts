import {
  sendSignInLinkToEmail,
  signInWithEmailLink,
  type User,
  type UserCredential,
} from 'firebase/auth';
import { auth } from '../client';
import { platform } from './platform';
import { APPLE_PROVIDER_ID } from './platformType';

export const signInWith = platform.signInWith;

export function sendSignInLink(email: string): Promise<void> {
  return sendSignInLinkToEmail(auth, email, platform.linkSettings());
}

export function signInWithCode(email: string, code: string): Promise<UserCredential> {
  // The SDK takes a code only inside a link, of which it reads just the query.
  const link = `${platform.linkSettings().url}?mode=signIn&apiKey=${auth.config.apiKey}&oobCode=${code}`;
  return signInWithEmailLink(auth, email, link);
}

/** Apple asks that its sign-in ends with the account. A failure there never keeps the account. */
export async function deleteUser(user: User): Promise<{ isLeftAtApple: boolean }> {
  const hasApple = user.providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID);
  // A player who signed in another way may have no means to answer Apple.
  const canAskApple =
    hasApple && (await user.getIdTokenResult()).signInProvider === APPLE_PROVIDER_ID;
  const isRevoked = canAskApple && (await platform.revokeApple(user));
  await user.delete();
  return { isLeftAtApple: hasApple && !isRevoked };
}
