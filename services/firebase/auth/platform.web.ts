import {
  GoogleAuthProvider,
  OAuthProvider,
  reauthenticateWithPopup,
  revokeAccessToken,
  signInWithPopup,
} from 'firebase/auth';
import { auth } from '../client';
import { APPLE_PROVIDER_ID, type AuthPlatform } from './platformType';

const PROVIDERS = {
  // A school computer is shared, so never take the last account without asking.
  Google: new GoogleAuthProvider().setCustomParameters({ prompt: 'select_account' }),
  Apple: new OAuthProvider(APPLE_PROVIDER_ID).addScope('email'),
};

export const platform: AuthPlatform = {
  linkSettings: () => ({ url: location.origin + location.pathname, handleCodeInApp: true }),
  signInWith: (provider) => signInWithPopup(auth, PROVIDERS[provider]),
  async revokeApple(user) {
    const answer = await reauthenticateWithPopup(user, PROVIDERS.Apple);
    const token = OAuthProvider.credentialFromResult(answer)?.accessToken ?? '';
    return revokeAccessToken(auth, token).then(
      () => true,
      () => false,
    );
  },
};
