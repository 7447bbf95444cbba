import { GoogleSignin } from '@react-native-google-signin/google-signin';
import Constants from 'expo-constants';
import { type AuthCredential, GoogleAuthProvider, signInWithCredential } from 'firebase/auth';
import { FIREBASE_OPTIONS, GOOGLE_CLIENT_IDS } from '@/config/firebase';
import { auth } from '../client';
import { askApple, revokeApple } from './appleSheet';
import type { AuthPlatform } from './platformType';

async function googleCredential(): Promise<AuthCredential | null> {
  GoogleSignin.configure(GOOGLE_CLIENT_IDS);
  await GoogleSignin.hasPlayServices();
  const { data } = await GoogleSignin.signIn();
  // Firebase keeps the session. Google's own would choose this account for the next player too.
  await GoogleSignin.signOut();
  return data && GoogleAuthProvider.credential(data.idToken);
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
    const credential =
      provider === 'Google' ? await googleCredential() : (await askApple()).credential;
    return credential && signInWithCredential(auth, credential);
  },
  revokeApple,
};
