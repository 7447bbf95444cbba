import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { fetchChanges, sendChanges } from '@/services/firebase/sync/sync';
import { openFolder } from '@/services/storage/folder';
import * as library from '@/services/storage/library';
import { enqueue, recordRep } from '@/services/storage/outbox';
import { memoryDisk } from '@/services/storage/testing/memoryDisk';
import { EMULATOR_HOST, TEST_SUITE } from '../emulators/settings';

setLogLevel('silent');

const connections = new AsyncLocalStorage();
const realFetch = globalThis.fetch;

// The lite SDK makes one `fetch` for each request, so a sync's faults go in here.
globalThis.fetch = async (url, options) => {
  const connection = connections.getStore();
  if (!connection) return realFetch(url, options);
  const { fault, at = 0, requests } = connection;
  const method = url.match(/:([a-zA-Z]+)(\?|$)/)[1];
  const commitsSoFar = requests.filter((request) => request.method === 'commit').length;
  if (fault === 'dropped' && requests.length >= at) throw new TypeError('fetch failed');
  const response = await realFetch(url, options);
  const answer = await response.clone().json();
  requests.push({ method, reads: method === 'commit' ? 0 : answer.length });
  if (fault === 'replyLost' && method === 'commit' && commitsSoFar >= at)
    throw new TypeError('fetch failed');
  return response;
};

/** A phone signed in to an account: the app's own storage and sync, on a disk in memory. */
export function newDevice(userId, projectId = TEST_SUITE.projectId) {
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  connectFirestoreEmulator(firestore, EMULATOR_HOST, TEST_SUITE.ports.firestore, {
    mockUserToken: { sub: userId },
  });
  const disk = memoryDisk();
  const messages = [];
  const notify = (message) => messages.push(message);
  // Opened afresh for each use, so that nothing but the disk outlives a step.
  const open = () => openFolder(disk, userId, { onDamage: notify, onWrite: () => undefined });
  const changeEntry = (id, update, music) =>
    open().change(async (change) =>
      library.putEntry(change, update(await library.findEntry(change, id)), music),
    );

  return {
    userId,
    disk,
    messages,
    open,
    /** Fails from request, commit or disk write number `at`. Returns the requests that it made. */
    async sync({ fault, at } = {}) {
      const context = { userId, folder: open(), firestore, isSignedIn: () => true, notify };
      const requests = [];
      disk.writesLeft = fault === 'killed' ? at : Infinity;
      await connections
        .run({ fault, at, requests }, () => sendChanges(context).then(() => fetchChanges(context)))
        .finally(() => (disk.writesLeft = Infinity));
      return requests;
    },
    play: (rep) =>
      open().change(async (change) => enqueue(change, await recordRep(change, { ...rep, userId }))),
    async add(music) {
      const entry = library.newEntry(music, {
        id: randomUUID(),
        ownerId: userId,
        sourcePieceId: null,
      });
      await open().change((change) => library.putEntry(change, entry, music));
      return entry.summary.id;
    },
    save: (id, music) =>
      changeEntry(id, (entry) => library.withMusic(entry, music, randomUUID()), music),
    share: (id, sharing) =>
      changeEntry(id, (entry) => library.withSharing(entry, { ...library.PRIVATE, ...sharing })),
    entry: (id) => library.findEntry(open(), id),
    music: async (id) => library.readMusic(open(), await library.findEntry(open(), id)),
    titles: async () =>
      (await open().read(library.LIBRARY)).map(({ summary }) => summary.title).sort(),
  };
}
