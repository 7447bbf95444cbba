import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { type Choice, Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import type { RouteKind } from '@/services/audio/outputs';
import { isDeaf, useAudio, warmUpAudio } from '@/store/audio';
import {
  type CalibrationMethod,
  leaveCalibration,
  monitorMicrophone,
  startCalibration,
  useCalibration,
} from '@/store/calibration';
import { routeOf, useLatencies } from '@/store/latencies';
import { InputLevel } from './components/InputLevel';
import { MicrophoneNotice } from './components/MicrophoneNotice';
import { OutcomeNotice } from './components/OutcomeNotice';
import { RouteCard } from './components/RouteCard';
import { RunProgress } from './components/RunProgress';

const METHODS: Choice<CalibrationMethod>[] = [
  { value: 'taps', label: 'Tap along' },
  { value: 'clicks', label: 'Earbud to mic' },
];

const INSTRUCTIONS = {
  taps: 'After four counts, play one firm tap on every click, on your drum or pad. It takes 15 seconds.',
  clicks:
    "Turn the volume up and hold one earbud against the microphone for four clicks. This is the exact way: your own rushing or dragging can't creep in.",
  speaker:
    "Tapoff measures the speaker's delay from every count-in. Run the test to check that the microphone hears it.",
};

export function CalibrationScreen({ navigation }: ScreenProps<'Calibration'>): ReactElement {
  const { output, microphone } = useAudio();
  const isRunning = useCalibration(({ run }) => run !== null);
  const outcome = useCalibration((calibration) => calibration.outcome);
  const knownKind = useLatencies((latencies) => output && routeOf(output, latencies)?.kind);
  const [chosenKind, chooseKind] = useState<RouteKind | null>(null);
  const [chosenMethod, chooseMethod] = useState<CalibrationMethod>('taps');

  useFocusEffect(warmUpAudio);
  useFocusEffect(useCallback(() => leaveCalibration, []));

  const kind = output?.kind ?? chosenKind ?? knownKind ?? 'wired';
  const isSpeaker = kind === 'speaker';
  const method = isSpeaker ? 'clicks' : chosenMethod;
  const isDone = outcome !== null && 'latencyMs' in outcome;

  const footer = isRunning ? (
    <Button kind="secondary" icon="stop" label="Stop the test" onPress={monitorMicrophone} />
  ) : (
    <>
      {isDeaf(microphone) && <MicrophoneNotice microphone={microphone} />}
      {outcome && <OutcomeNotice outcome={outcome} />}
      {isDone && <Button label="Done" onPress={navigation.goBack} />}
      <Button
        kind={isDone ? 'quiet' : 'primary'}
        label={outcome ? 'Test again' : 'Start the test'}
        onPress={() => startCalibration(method, kind)}
      />
    </>
  );

  return (
    <Screen title="Calibration" onBack={navigation.goBack} footer={footer}>
      <Text tone="textMuted">
        Sound reaches you a little late. Measure that delay, and it never counts against you.
      </Text>
      {output && (
        <RouteCard
          route={{ ...output, kind }}
          onChoose={output.kind || isRunning ? undefined : chooseKind}
        />
      )}
      <Card>
        {isRunning ? (
          <RunProgress method={method} />
        ) : (
          <>
            {!isSpeaker && (
              <Segmented label="Test" choices={METHODS} value={method} onChange={chooseMethod} />
            )}
            <Text>{INSTRUCTIONS[isSpeaker ? 'speaker' : method]}</Text>
          </>
        )}
        <InputLevel />
      </Card>
    </Screen>
  );
}
