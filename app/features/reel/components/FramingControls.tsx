import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AudioNotices } from '@/app/features/calibration/AudioNotices';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { MAX_REEL_MINUTES, mostPasses, reelSeconds } from '@/core/reel/length';
import type { Timeline } from '@/core/timeline/types';
import { isDeaf, useAudio } from '@/store/audio';
import { useReel } from '@/store/reel';
import { RepNotice } from './RepNotice';

interface Props {
  timeline: Timeline;
  passes: number;
  isCameraReady: boolean;
  onPasses: (passes: number) => void;
  onRecord: () => void;
}

function clockText(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function FramingControls(props: Props): ReactElement {
  const { timeline, passes, isCameraReady, onPasses, onRecord } = props;
  const hasCameraFailed = useReel(({ stage }) => stage.name === 'framing' && stage.hasCameraFailed);
  const microphone = useAudio((audio) => audio.microphone);
  const length = clockText(reelSeconds(timeline, passes));
  return (
    <>
      {hasCameraFailed && (
        <Notice
          kind="bad"
          message="The camera stopped. Finished passes count. If the device is full, free some space and record again."
        />
      )}
      <RepNotice />
      <AudioNotices />
      <View>
        <Stepper
          label="Passes"
          value={passes}
          min={1}
          max={mostPasses(timeline)}
          onChange={onPasses}
        />
        <Text variant="bodySmall" tone="textMuted">
          {isDeaf(microphone)
            ? "A reel can't be recorded without the microphone."
            : `Runs ${length}. The limit is ${MAX_REEL_MINUTES} minutes.`}
        </Text>
      </View>
      <Button
        icon="record-circle-outline"
        label="Record"
        disabled={!isCameraReady}
        onPress={onRecord}
      />
    </>
  );
}
