import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

export function dayText(timeMs: number): string {
  return format(timeMs, isThisYear(timeMs) ? 'MMM d' : 'PP');
}
