import type { Camera } from '@/services/media/types';

export type CameraFault = 'denied' | 'unavailable' | 'unsupported';

/** A viewfinder asks for the front camera as it mounts, and fills its parent with the picture. */
export interface ViewfinderProps {
  /** Null once the camera is closed. */
  onCamera: (camera: Camera | null) => void;
  onFault: (fault: CameraFault) => void;
}
