import type { MediaStore } from './mediaStoreType';

/** There is none, unless the MEDIA_STORE setting names a module to bundle in place of this one. */
export const mediaStore: MediaStore | null = null;
