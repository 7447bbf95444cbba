import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { TAP_ALONG_FAULTS } from '@/core/listening/tapAlong';
import type { CalibrationFault, CalibrationOutcome } from '@/store/calibration';
import { ROUTE_LOOKS } from '../routeLooks';

const FAULTS: Record<CalibrationFault, string> = {
  ...TAP_ALONG_FAULTS,
  unheard: "The microphone didn't hear the clicks. Turn the volume up and try again.",
  cutShort: 'The sound was cut off before the test ended. Try again.',
};

export function OutcomeNotice({ outcome }: { outcome: CalibrationOutcome }): ReactElement {
  if ('fault' in outcome) return <Notice kind="bad" message={FAULTS[outcome.fault]} />;
  const { title } = ROUTE_LOOKS[outcome.route.kind];
  return (
    <Notice
      kind="good"
      message={`${title} calibrated: ${Math.round(outcome.latencyMs)}\u00a0ms.`}
    />
  );
}
