import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function CalibrationScreen(): ReactElement {
  return <Screen title="Calibration" />;
}
