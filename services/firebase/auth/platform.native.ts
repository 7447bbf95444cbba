import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import {
  type AuthCredential,
  GoogleAuthProvider,
  OAuthProvider,
  signInWithCredential,
} from 'firebase/auth';
import { FIREBASE_OPTIONS, GOOGLE_CLIENT_IDS } from '@/config/firebase';
import { auth } from '../client';
import type { AuthPlatform } from './platformType';

async function googleCredential(): Promise<AuthCredential | null> {
  GoogleSignin.configure(GOOGLE_CLIENT_IDS);
  await GoogleSignin.hasPlayServices();
  const { data } = await GoogleSignin.signIn();
  // Firebase keeps the session. Google's own would choose this account for the next player too.
  await GoogleSignin.signOut();
  return data && GoogleAuthProvider.credential(data.idToken);
}

async function appleCredential(): Promise<AuthCredential> {
  const rawNonce = randomUUID();
  const { identityToken } = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  return new OAuthProvider('apple.com').credential({
    idToken: identityToken ?? undefined,
    rawNonce,
  });
}

export const platform: AuthPlatform = {
  linkSettings() {
    const { ios, android } = Constants.expoConfig ?? {};
    return {
      url: `https://${FIREBASE_OPTIONS.authDomain}`,
      handleCodeInApp: true,
      iOS: { bundleId: ios?.bundleIdentifier ?? '' },
      android: { packageName: android?.package ?? '' },
    };
  },
  async signInWith(provider) {
    const credential = await (provider === 'Google' ? googleCredential() : appleCredential());
    return credential && signInWithCredential(auth, credential);
  },
};
