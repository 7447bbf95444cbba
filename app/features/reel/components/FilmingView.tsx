import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { overlayOf } from '@/core/reel/overlay';
import type { Camera } from '@/services/media/types';
import { closeReel, recordReel, stopReel } from '@/store/reel';
import type { ReelPlan, Scene } from '@/store/reelShoot';
import { space } from '@/theme';
import { REEL_LOOK } from '../look';
import { ButtonRow } from './ButtonRow';
import { FramingControls } from './FramingControls';
import { NoCamera } from './NoCamera';
import { OverlayView } from './OverlayView';
import { ReelFrame } from './ReelFrame';
import { Viewfinder } from './Viewfinder';
import type { CameraFault } from './viewfinderType';

interface Props {
  rep: Pick<ReelPlan, 'pieceId' | 'timeline' | 'mix' | 'passes'>;
  /** Null until Record is pressed. */
  scene: Scene | null;
  onPasses: (passes: number) => void;
}

const CALLS: Record<Scene['kind'], string> = {
  sticksUp: 'Sticks up',
  playing: 'Recording',
  result: 'Hold it',
};

export function FilmingView({ rep, scene, onPasses }: Props): ReactElement {
  const { timeline, passes } = rep;
  const isFocused = useIsFocused();
  const [camera, setCamera] = useState<Camera | null>(null);
  const [fault, setFault] = useState<CameraFault | null>(null);
  const opening = useMemo(() => overlayOf(timeline, 1, REEL_LOOK), [timeline]);

  if (fault) return <NoCamera fault={fault} onRetry={() => setFault(null)} />;
  return (
    <View style={styles.view}>
      <ReelFrame>
        {(scale) => (
          <View
            accessible
            role="img"
            aria-label="Camera, with the score over it"
            style={styles.picture}
          >
            {isFocused && (
              <Viewfinder onCamera={(opened) => setCamera(() => opened)} onFault={setFault} />
            )}
            <OverlayView opening={opening} scene={scene} scale={scale} />
          </View>
        )}
      </ReelFrame>
      {scene ? (
        <>
          <Text role="status" variant="headlineMedium" centered style={styles.call}>
            {CALLS[scene.kind]}
          </Text>
          <ButtonRow>
            <Button kind="secondary" icon="replay" label="Start over" onPress={closeReel} />
            <Button
              icon="stop"
              label="Stop"
              disabled={scene.kind !== 'playing'}
              onPress={stopReel}
            />
          </ButtonRow>
        </>
      ) : (
        <FramingControls
          timeline={timeline}
          passes={passes}
          isCameraReady={camera !== null}
          onPasses={onPasses}
          onRecord={() => camera && recordReel({ ...rep, look: REEL_LOOK, camera })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, gap: space.sm },
  picture: { flex: 1 },
  call: { paddingVertical: space.md },
});
