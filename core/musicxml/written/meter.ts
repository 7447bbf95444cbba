import { MAX_METER_COUNT } from '../../music/limits';
import { sum } from '../../statistics';
import { childrenNamed, type XmlElement } from '../file/xml';
import { badMeasure } from '../importError';
import type { Meter } from './types';

export const COMMON_TIME: Meter = { timeSig: { num: 4, den: 4 } };

const UNITS = [1, 2, 4, 8, 16, 32, 64];

/** A `<time>`: plain, added up as in 2+2+3/8, or joined as in 3/8 + 2/4. Null for free time. */
export function readMeter(time: XmlElement, measureNumber: string): Meter | null {
  const units = childrenNamed(time, 'beat-type').map(({ text }) => Number(text));
  if (units.length === 0) return null;
  const den = units.reduce((a, b) => Math.max(a, b));
  const groups = childrenNamed(time, 'beats').flatMap(({ text }, i) =>
    text.split('+').map((count) => (Number(count) * den) / units[i]),
  );
  const num = sum(groups);
  const isCountable = num > 0 && groups.every((count) => Number.isInteger(count) && count > 0);
  if (!isCountable || num > MAX_METER_COUNT || !UNITS.includes(den)) {
    throw badMeasure(measureNumber, "has a time signature that Tapoff can't count");
  }
  return { timeSig: { num, den }, ...(groups.length > 1 && den >= 8 && { grouping: groups }) };
}
