import { GoogleAuthProvider, OAuthProvider, signInWithPopup } from 'firebase/auth';
import { auth } from '../client';
import type { AuthPlatform } from './platformType';

const PROVIDERS = {
  // A school computer is shared, so never take the last account without asking.
  Google: new GoogleAuthProvider().setCustomParameters({ prompt: 'select_account' }),
  Apple: new OAuthProvider('apple.com').addScope('email'),
};

export const platform: AuthPlatform = {
  linkSettings: () => ({ url: location.origin + location.pathname, handleCodeInApp: true }),
  signInWith: (provider) => signInWithPopup(auth, PROVIDERS[provider]),
};
