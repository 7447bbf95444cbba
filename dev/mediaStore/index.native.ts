import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { MediaStore } from '@/services/media/mediaStoreType';

const folder = new Directory(Paths.document, 'media');

/** Keeps files in the app's documents folder. */
export const mediaStore: MediaStore = {
  async save(uri) {
    const file = new File(uri);
    const id = randomUUID() + file.extension;
    folder.create({ idempotent: true });
    await file.copy(new File(folder, id));
    return id;
  },
  async get(id) {
    const file = new File(folder, id);
    return file.exists ? file.uri : null;
  },
  async remove(id) {
    const file = new File(folder, id);
    if (file.exists) file.delete();
  },
};
