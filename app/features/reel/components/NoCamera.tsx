import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { showError } from '@/store/messages';
import type { CameraFault } from './viewfinderType';

const IS_PHONE = Platform.OS !== 'web';
const SETTINGS = IS_PHONE ? 'Settings' : "this site's settings, beside the address bar";

const REASONS: Record<CameraFault, string> = {
  denied: `Tapoff isn't allowed to use the camera. Allow it in ${SETTINGS}.`,
  unavailable: 'The camera is missing, or another app is using it.',
  unsupported: "This browser can't make videos. Update it, or open Tapoff in another one.",
};

interface Props {
  fault: CameraFault;
  onRetry: () => void;
}

export function NoCamera({ fault, onRetry }: Props): ReactElement {
  return (
    <EmptyState icon="video-off-outline" title="Reel mode is unavailable" message={REASONS[fault]}>
      {fault === 'denied' && IS_PHONE && (
        <Button label="Open Settings" onPress={() => Linking.openSettings().catch(showError)} />
      )}
      {fault !== 'unsupported' && <Button kind="secondary" label="Try again" onPress={onRetry} />}
    </EmptyState>
  );
}
