import { CameraView, useCameraPermissions } from 'expo-camera';
import { OrientationLock } from 'expo-screen-orientation';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useOrientationLock } from '@/app/navigation/useOrientationLock';
import { cameraOf } from '@/services/media/phoneCamera';
import type { ViewfinderProps } from './viewfinderType';

export function Viewfinder({ onCamera, onFault }: ViewfinderProps): ReactElement | null {
  const view = useRef<CameraView>(null);
  const [permission] = useCameraPermissions({ request: true });
  const onDenied = useEffectEvent(() => onFault('denied'));
  const onClosed = useEffectEvent(() => onCamera(null));

  useOrientationLock(OrientationLock.PORTRAIT_UP);
  useEffect(() => {
    if (permission?.granted === false) onDenied();
  }, [permission]);
  useEffect(() => () => onClosed(), []);

  if (!permission?.granted) return null;
  return (
    <CameraView
      ref={view}
      facing="front"
      mode="video"
      // The sound comes from the microphone that scores the rep.
      mute
      mirror
      videoQuality="720p"
      // Stabilizing delays the picture, and the phone is on a stand.
      videoStabilizationMode="off"
      onCameraReady={() => onCamera(view.current && cameraOf(view.current))}
      onMountError={() => onFault('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}
