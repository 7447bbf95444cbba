import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import {
  type AuthCredential,
  OAuthProvider,
  reauthenticateWithCredential,
  type User,
} from 'firebase/auth';
import { EMULATORS } from '@/config/firebase';
import { auth } from '../client';
import { inTime } from '../inTime';
import { APPLE_PROVIDER_ID } from './platformType';

interface AppleAnswer {
  credential: AuthCredential;
  authorizationCode: string | null;
}

export async function askApple(): Promise<AppleAnswer> {
  const rawNonce = randomUUID();
  const { identityToken, authorizationCode } = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  const idToken = identityToken ?? undefined;
  const credential = new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken, rawNonce });
  return { credential, authorizationCode };
}

/** The SDK revokes only access tokens, and the sheet gives a code, so this calls the HTTP API. */
export async function revokeApple(user: User): Promise<boolean> {
  const { credential, authorizationCode } = await askApple();
  await reauthenticateWithCredential(user, credential);
  const { apiHost, apiKey } = auth.config;
  const api = EMULATORS.auth ? `http://${EMULATORS.auth}/${apiHost}` : `https://${apiHost}`;
  const request = fetch(`${api}/v2/accounts:revokeToken?key=${apiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Ios-Bundle-Identifier': Constants.expoConfig?.ios?.bundleIdentifier ?? '',
    },
    body: JSON.stringify({
      providerId: APPLE_PROVIDER_ID,
      tokenType: 'CODE',
      token: authorizationCode,
      idToken: await user.getIdToken(),
    }),
  });
  return inTime(request).then(
    ({ ok }) => ok,
    () => false,
  );
}
