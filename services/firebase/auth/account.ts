import { sendSignInLinkToEmail, signInWithEmailLink, type UserCredential } from 'firebase/auth';
import { auth } from '../client';
import { platform } from './platform';

export const signInWith = platform.signInWith;

export function sendSignInLink(email: string): Promise<void> {
  return sendSignInLinkToEmail(auth, email, platform.linkSettings());
}

export function signInWithCode(email: string, code: string): Promise<UserCredential> {
  // The SDK takes a code only inside a link, of which it reads just the query.
  const link = `${platform.linkSettings().url}?mode=signIn&apiKey=${auth.config.apiKey}&oobCode=${code}`;
  return signInWithEmailLink(auth, email, link);
}
