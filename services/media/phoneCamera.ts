import type { CameraView } from 'expo-camera';
import { takeTurns } from '../turns';
import type { Camera } from './types';

export function cameraOf(view: CameraView): Camera {
  // iOS ignores a recording that starts while the last is still being written.
  const inTurn = takeTurns();
  return (stop) =>
    inTurn('recording', async () => {
      stop.addEventListener('abort', () => view.stopRecording());
      const footage = stop.aborted ? undefined : await view.recordAsync();
      if (!footage) throw new Error('The camera filmed nothing.');
      return footage.uri;
    });
}
