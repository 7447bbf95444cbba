import type { MeasureLabel } from '@/core/music/measureLabels';
import { loopName } from '@/core/timeline/loop';
import type { Loop } from '@/core/timeline/types';

export function loopTitle(loop: Loop, labels: MeasureLabel[]): string {
  return `Loop of ${loop.end > labels.length ? 'measures since removed' : loopName(labels, loop)}`;
}
