/* eslint-disable @typescript-eslint/no-require-imports -- each start needs fresh modules */
import { memoryDisk } from '@/services/storage/testing/memoryDisk';

/** Signs in whoever gives a code, with their email as their id, and syncs nothing. */
export function firebaseStandIn() {
  const auth = { currentUser: null, signOut: async () => (auth.currentUser = null) };
  return {
    auth,
    sendChanges: jest.fn(async () => undefined),
    fetchChanges: jest.fn(async () => true),
    signInWithCode: async (email) => ({ user: (auth.currentUser = { uid: email, email }) }),
  };
}

/** The stores as a cold start leaves them, on a disk that holds `texts`. */
export async function startApp(texts = new Map(), firebase = firebaseStandIn()) {
  const disk = memoryDisk(texts);
  jest.resetModules();
  jest.doMock('@/services/storage/disk', () => ({ disk }));
  jest.doMock('@/config/firebase', () => ({ HAS_ACCOUNTS: true }));
  jest.doMock('@/services/firebase/load', () => ({ loadFirebase: async () => firebase }));
  jest.doMock('@/services/files/offerJson', () => ({}));
  jest.doMock('expo-crypto', () => require('node:crypto'));
  const { z } = require('zod');
  const settings = (scope) =>
    require('../persisted').persistedStore({
      name: 'size',
      scope,
      schema: z.object({ size: z.number() }),
      initial: { size: 1 },
    });
  const app = {
    disk,
    firebase,
    useDeviceSize: settings('device'),
    useAccountSize: settings('account'),
    ...require('../account'),
    ...require('../library'),
    ...require('../messages'),
    ...require('../progress'),
    ...require('../reps'),
    ...require('../session'),
    ...require('../signIn'),
    ...require('../sync'),
    titles: () =>
      app.useLibrary
        .getState()
        .pieces.map(({ title }) => title)
        .sort(),
    xp: () => app.useProgress.getState().xpTotal,
    messages: () => app.useMessages.getState().messages,
  };
  await app.openSession();
  return app;
}
