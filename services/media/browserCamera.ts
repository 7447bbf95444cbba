import { REEL_HEIGHT, REEL_WIDTH } from '@/core/reel/types';
import { holdFile } from './browserFiles';
import type { Camera } from './types';

/** A browser takes the size as if the device lay on its side, and turns the picture itself. */
const FRONT: MediaTrackConstraints = {
  facingMode: 'user',
  width: REEL_HEIGHT,
  height: REEL_WIDTH,
  frameRate: 30,
};
const BITS_PER_SECOND = 5_000_000;

export function canMakeReels(): boolean {
  return ['MediaRecorder', 'VideoEncoder', 'AudioEncoder'].every((name) => name in window);
}

export function openFrontCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: FRONT });
}

export function cameraOf(stream: MediaStream): Camera {
  return (stop) =>
    new Promise((resolve, reject) => {
      const recorder = new MediaRecorder(stream, { videoBitsPerSecond: BITS_PER_SECOND });
      recorder.ondataavailable = ({ data }) => resolve(holdFile(data));
      recorder.onerror = ({ error }) => reject(error);
      recorder.start();
      stop.addEventListener('abort', () => recorder.stop());
    });
}
