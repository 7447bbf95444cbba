import type { ReelSound } from '@/core/reel/tape';
import type { Overlay } from '@/core/reel/types';

/** Films without sound until `stop` is aborted or the camera gives out. Gives the footage's URI. */
export type Camera = (stop: AbortSignal) => Promise<string>;

/** What a reel is made of. The footage starts before the sound, and they end together. */
export interface ReelParts {
  footageUri: string;
  sound: ReelSound;
  overlay: Overlay;
}

export interface Composing {
  fileName: string;
  signal: AbortSignal;
  /** From 0 to 1, where the platform tells. */
  onProgress: (share: number) => void;
}

export interface ReelFile {
  uri: string;
  name: string;
}

export interface MediaPlatform {
  /** Where `save` puts a reel, in the player's words. */
  galleryName: string;
  /** Gives the MP4's URI. The parts stay as they are, so a failure can be tried again. */
  compose: (parts: ReelParts, composing: Composing) => Promise<string>;
  /** False once the player has shut the app out of the gallery for good. */
  maySave: () => Promise<boolean>;
  /** False when the player refuses the gallery. */
  save: (file: ReelFile) => Promise<boolean>;
  canShare: () => boolean;
  share: (file: ReelFile) => Promise<void>;
  /** Removes all footage and composed video. What went to the gallery stays. */
  clear: () => void;
}
