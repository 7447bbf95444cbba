import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { EMULATORS, FIREBASE_OPTIONS } from '@/config/firebase';
import { authDependencies } from './auth/dependencies';

const app = initializeApp(FIREBASE_OPTIONS);

export const auth = initializeAuth(app, authDependencies);

/**
 * Use it with `firebase/firestore/lite`. The device's own records are the cache, and the lite build
 * has none: offline it rejects, where the full build answers with an empty list or never settles.
 */
export const firestore = getFirestore(app);

export const functions = getFunctions(app);

function hostAndPort(address: string): [string, number] {
  const [host, port] = address.split(':');
  return [host, Number(port)];
}

if (EMULATORS.auth)
  connectAuthEmulator(auth, `http://${EMULATORS.auth}`, { disableWarnings: true });
if (EMULATORS.firestore) connectFirestoreEmulator(firestore, ...hostAndPort(EMULATORS.firestore));
if (EMULATORS.functions) connectFunctionsEmulator(functions, ...hostAndPort(EMULATORS.functions));
