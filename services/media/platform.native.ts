import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { soundSeconds } from '@/core/reel/tape';
import { REEL_HEIGHT, REEL_WIDTH } from '@/core/reel/types';
import { wavOf } from '@/core/reel/wav';
import { composeReel } from '@/modules/reel-composer';
import type { MediaPlatform } from './types';

const REELS_FOLDER = 'Reels';
/** Where expo-camera films. It leaves a file there, and gives no URI, when a recording fails. */
const FOOTAGE_FOLDER = 'Camera';
const ADD_ONLY = true;

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

export const media: MediaPlatform = {
  galleryName: 'gallery',

  async compose({ footageUri, sound, overlay }, { fileName }) {
    // Each try has its own folder, because one that was discarded may still be running.
    const folder = new Directory(Paths.cache, REELS_FOLDER, randomUUID());
    const [wav, output] = [new File(folder, 'sound.wav'), new File(folder, fileName)];
    try {
      folder.create({ intermediates: true });
      wav.write(wavOf(sound));
      await composeReel({
        footageUri,
        soundUri: wav.uri,
        outputUri: output.uri,
        lengthSeconds: soundSeconds(sound),
        width: REEL_WIDTH,
        height: REEL_HEIGHT,
        overlay,
      });
      return output.uri;
    } catch (error) {
      remove(folder);
      throw error;
    }
  },

  async maySave() {
    const { granted, canAskAgain } = await getPermissionsAsync(ADD_ONLY);
    return granted || canAskAgain;
  },

  async save({ uri }) {
    const { granted } = await requestPermissionsAsync(ADD_ONLY);
    if (granted) await Asset.create(uri);
    return granted;
  },

  canShare: () => true,
  share: ({ uri }) => shareAsync(uri, { mimeType: 'video/mp4', UTI: 'public.mpeg-4' }),

  clear() {
    for (const name of [REELS_FOLDER, FOOTAGE_FOLDER]) remove(new Directory(Paths.cache, name));
  },
};
