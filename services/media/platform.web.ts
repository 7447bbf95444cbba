import { download } from '../files/download';
import { blobAt, clearFiles, holdFile } from './browserFiles';
import type { MediaPlatform } from './types';

const MP4 = { type: 'video/mp4' };

export const media: MediaPlatform = {
  galleryName: 'downloads',

  async compose(parts, composing) {
    // The video library is large, and most visits make no reel.
    const { composeInBrowser } = await import('./browserComposer');
    return holdFile(new Blob([await composeInBrowser(parts, composing)], MP4));
  },

  maySave: async () => true,

  async save({ uri, name }) {
    download(uri, name);
    return true;
  },

  canShare: () =>
    'canShare' in navigator && navigator.canShare({ files: [new File([], 'reel.mp4', MP4)] }),

  async share({ uri, name }) {
    const files = [new File([await blobAt(uri)], name, MP4)];
    await navigator.share({ files }).catch((error: Error) => {
      // Closing the share sheet is no failure.
      if (error.name !== 'AbortError') throw error;
    });
  },

  clear: clearFiles,
};
