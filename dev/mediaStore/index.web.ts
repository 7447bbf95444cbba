import { createStore, del, get, set } from 'idb-keyval';
import { blobAt, holdFile } from '@/services/media/browserFiles';
import type { MediaStore } from '@/services/media/mediaStoreType';

const files = createStore('tapoff-media', 'files');

/** Keeps files in the browser's IndexedDB. */
export const mediaStore: MediaStore = {
  async save(uri) {
    const id = crypto.randomUUID();
    await set(id, await blobAt(uri), files);
    return id;
  },
  async get(id) {
    const blob = await get<Blob>(id, files);
    return blob ? holdFile(blob) : null;
  },
  remove: (id) => del(id, files),
};
