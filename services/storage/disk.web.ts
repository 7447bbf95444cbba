import { createStore, delMany, get, keys, setMany } from 'idb-keyval';
import type { Disk } from './diskType';

const store = createStore('tapoff', 'records');
const otherTabs = new BroadcastChannel('tapoff-records');

export const disk: Disk = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  async setAll(entries) {
    await setMany(entries, store);
    otherTabs.postMessage(entries.map(([key]) => key));
  },
  removeAll: (removed) => delMany(removed, store),
  keys: () => keys<string>(store),
  inTurn: (name, job) => navigator.locks.request(`tapoff/${name}`, job),
  onOutsideWrite: (listener) => otherTabs.addEventListener('message', ({ data }) => listener(data)),
};
