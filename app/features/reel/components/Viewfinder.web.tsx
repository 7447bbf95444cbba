import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { cameraOf, canMakeReels, openFrontCamera } from '@/services/media/browserCamera';
import type { ViewfinderProps } from './viewfinderType';

const MIRROR: CSSProperties = {
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
};

/** expo-camera can't record in a browser, and does not hand out its stream. */
export function Viewfinder({ onCamera, onFault }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);

  const open = useEffectEvent(async (closed: AbortSignal) => {
    if (!canMakeReels()) return onFault('unsupported');
    const stream = await openFrontCamera().catch(({ name }: Error) =>
      onFault(name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    if (!stream) return;
    const [track] = stream.getVideoTracks();
    // The player can leave while the browser is still asking.
    if (closed.aborted || !video.current) return track.stop();
    closed.addEventListener('abort', () => {
      track.stop();
      onCamera(null);
    });
    track.onended = () => onFault('unavailable');
    video.current.srcObject = stream;
    onCamera(cameraOf(stream));
  });

  useEffect(() => {
    const closing = new AbortController();
    void open(closing.signal);
    return () => closing.abort();
  }, []);

  return <video ref={video} autoPlay muted playsInline style={MIRROR} />;
}
