import type { ReactElement } from 'react';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { plural } from '@/core/plural';
import { type CalibrationMethod, useCalibration } from '@/store/calibration';

export function RunProgress({ method }: { method: CalibrationMethod }): ReactElement | null {
  const run = useCalibration((calibration) => calibration.run);
  if (!run) return null;
  const tapPrompt = run.isCountingIn ? 'Get ready' : 'Tap on every click';
  const tapsHeard = `${plural(run.taps, 'tap')} heard`;
  return (
    <>
      <Text variant="headlineMedium" centered aria-live="polite">
        {method === 'taps' ? tapPrompt : 'Listening'}
      </Text>
      <Text tone="textMuted" centered>
        {method === 'taps' ? tapsHeard : 'Keep still for four clicks'}
      </Text>
      <Meter label="Test progress" share={run.progress} />
    </>
  );
}
