import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useStack } from '@/app/navigation/routes';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import {
  type AudioNeed,
  dismissAudioNeed,
  isDeaf,
  isOnSpeaker,
  useAudio,
  warmUpAudio,
} from '@/store/audio';
import { HeadphonesSheet } from './components/HeadphonesSheet';
import { MicrophoneNotice } from './components/MicrophoneNotice';

interface Props {
  /** False where something else needs the room more than a word about headphones. */
  advises?: boolean;
  /** Applies only around a notice. */
  style?: StyleProp<ViewStyle>;
}

const CAUTIONS: Partial<Record<AudioNeed, { icon: IconName; message: string }>> = {
  volume: {
    icon: 'volume-plus',
    message: "The microphone didn't hear the count-in. Turn the volume up and start again.",
  },
  untappedCountIn: {
    icon: 'metronome',
    message:
      'Start again, and let the count-in play once without tapping, so Tapoff can listen for it.',
  },
  recheck: { icon: 'bluetooth-audio', message: 'Your Bluetooth delay may have shifted.' },
};

function useMostImportantNotice(advises: boolean): ReactElement | null {
  const stack = useStack();
  const audio = useAudio();
  const { microphone, need } = audio;
  if (isDeaf(microphone)) return <MicrophoneNotice microphone={microphone} />;
  const caution = need && CAUTIONS[need];
  if (caution) {
    const recheck = { label: 'Recheck', onPress: () => stack.navigate('Calibration') };
    return <Notice kind="caution" {...caution} action={need === 'recheck' ? recheck : undefined} />;
  }
  return advises && isOnSpeaker(audio) ? (
    <Notice icon="headphones-off" message="No headphones. They give the truest score." />
  ) : null;
}

/**
 * For any screen that starts takes. It loads the sounds ahead of Start, shows at most one notice,
 * asks which headphones are on, and leads to Calibration.
 */
export function AudioNotices({ advises = true, style }: Props): ReactElement {
  const stack = useStack();
  const isFocused = useIsFocused();
  const need = useAudio((audio) => (isFocused ? audio.need : null));
  const notice = useMostImportantNotice(advises);

  useFocusEffect(warmUpAudio);
  useEffect(() => {
    if (need !== 'calibration') return;
    dismissAudioNeed();
    stack.navigate('Calibration');
  }, [need, stack]);

  return (
    <>
      {notice && <View style={style}>{notice}</View>}
      {need === 'headphonesNamed' && <HeadphonesSheet />}
    </>
  );
}
