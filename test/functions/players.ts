import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  GoogleAuthProvider,
  signInWithCredential,
} from 'firebase/auth';
import {
  Bytes,
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { pieceDoc } from '@/core/cloud/testing/documents';
import { db } from '@/functions/src/database';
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

export const read = async (path) => (await db.doc(path).get()).data();

export const idsIn = async (path) => (await db.collection(path).get()).docs.map(({ id }) => id);

/** Makes a line, and has the others join it in turn. */
export async function newLine(owner, ...members) {
  const { lineId } = await owner.call('createLine', { name: 'Varsity' });
  const { joinCode } = await read(`lines/${lineId}`);
  for (const member of members) await member.call('joinLine', { joinCode });
  return { lineId, joinCode, path: `lines/${lineId}` };
}

/** Saves a piece as a device does, then shares it. */
export async function newPiece(owner, sharing = {}) {
  const id = randomUUID();
  const [path, chunksPath] = [`pieces/${id}`, `users/${owner.id}/music/${id}/chunks`];
  const change = (fields) => owner.write(path, { ...fields, changedAt: serverTimestamp() });
  const upload = (revision) =>
    owner.write(`${chunksPath}/${revision}_0`, { bytes: Bytes.fromBase64String('') });
  await upload('first');
  await change(pieceDoc(owner.id));
  await change(sharing);
  return { id, path, chunksPath, change, upload };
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
