import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  GoogleAuthProvider,
  signInWithCredential,
} from 'firebase/auth';
import { connectFirestoreEmulator, doc, getFirestore, setDoc } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { address, EMULATOR_HOST, TEST_SUITE } from '../emulators/settings';

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** A new account with a profile, signed in through the client SDK. */
export async function newPlayer(profile = {}) {
  const app = initializeApp({ projectId: TEST_SUITE.projectId, apiKey: 'demo-key' }, randomUUID());
  const [auth, firestore, functions] = [getAuth(app), getFirestore(app), getFunctions(app)];
  connectAuthEmulator(auth, `http://${address(TEST_SUITE, 'auth')}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, EMULATOR_HOST, TEST_SUITE.ports.firestore);
  connectFunctionsEmulator(functions, EMULATOR_HOST, TEST_SUITE.ports.functions);
  const token = JSON.stringify({ sub: app.name });
  const { user } = await signInWithCredential(auth, GoogleAuthProvider.credential(token));

  const write = (path, data) =>
    setDoc(doc(firestore, path), { format: 1, ...data }, { merge: true });
  const call = async (name, input) => (await httpsCallable(functions, name)(input)).data;
  await write(`users/${user.uid}`, { displayName: 'Snare Test', primaryDrum: 'snare', ...profile });
  return { id: user.uid, auth, write, call };
}

/** Runs `check` until it passes, while the triggers do their work. */
export async function eventually(check) {
  const deadline = Date.now() + 90_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(100);
    }
  }
}
