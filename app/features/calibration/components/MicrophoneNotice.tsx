import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { showError, showMessage } from '@/store/messages';

/** Once refused, only the player can give the permission, and a page can't open its settings. */
function leadToPermission(): void {
  if (Platform.OS === 'web') {
    showMessage(
      "Allow the microphone in this site's settings, beside the address bar. Then start again.",
    );
  } else {
    Linking.openSettings().catch(showError);
  }
}

export function MicrophoneNotice({
  microphone,
}: {
  microphone: 'denied' | 'unavailable';
}): ReactElement {
  return microphone === 'denied' ? (
    <Notice
      kind="caution"
      icon="microphone-off"
      message="Scoring off — allow microphone"
      action={{ label: 'Allow', onPress: leadToPermission }}
    />
  ) : (
    <Notice
      kind="caution"
      icon="microphone-off"
      message="Scoring off — the microphone is missing or in use"
    />
  );
}
