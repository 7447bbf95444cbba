import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { type MeasureLabel, rangeText } from '@/core/music/measureLabels';
import type { Loop } from '@/core/timeline/types';

export function loopName({ start, end }: Loop, labels: MeasureLabel[]): string {
  if (end > labels.length) return 'Measures since removed';
  return `${start === end ? 'Measure' : 'Measures'} ${rangeText(labels[start - 1], labels[end - 1])}`;
}

export function dayText(timeMs: number): string {
  return format(timeMs, isThisYear(timeMs) ? 'MMM d' : 'PP');
}

export function repCountText(count: number): string {
  return count === 1 ? '1 rep' : `${count.toLocaleString('en-US')} reps`;
}
