import { createStore, delMany, get, keys, setMany } from 'idb-keyval';
import type { Disk } from './diskType';

const store = createStore('tapoff', 'records');
const otherTabs = new BroadcastChannel('tapoff-records');
let keepRequest: Promise<boolean> | undefined;

export const disk: Disk = {
  async get(key) {
    // Locks, like the microphone, exist only on a secure page.
    if (!isSecureContext) throw new Error('Open Tapoff at an address that starts with https.');
    return (await get<string>(key, store)) ?? null;
  },
  async setAll(entries) {
    await setMany(entries, store);
    otherTabs.postMessage(entries.map(([key]) => key));
    // Without this, a browser that is short of space may clear a guest's only copy.
    keepRequest ??= navigator.storage.persist();
  },
  removeAll: (removed) => delMany(removed, store),
  keys: () => keys<string>(store),
  inTurn: (name, job) => navigator.locks.request(`tapoff/${name}`, job),
  onOutsideWrite: (listener) => otherTabs.addEventListener('message', ({ data }) => listener(data)),
};
