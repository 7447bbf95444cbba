import type { Measure } from './types';

/** A measure as the player's paper names it. */
export interface MeasureLabel {
  number: string;
  /** Which time through a repeat this is, from 1. */
  time: number;
}

export function measureLabels(measures: readonly Measure[]): MeasureLabel[] {
  const timesPlayed = new Map<number, number>();
  return measures.map(({ number, sourceMeasure }, index) => {
    if (sourceMeasure === undefined) return { number: number ?? String(index + 1), time: 1 };
    const time = (timesPlayed.get(sourceMeasure) ?? 0) + 1;
    timesPlayed.set(sourceMeasure, time);
    return { number: number ?? String(sourceMeasure), time };
  });
}

function ordinal(count: number): string {
  const isTeen = Math.floor((count % 100) / 10) === 1;
  return `${count}${(!isTeen && ['st', 'nd', 'rd'][(count % 10) - 1]) || 'th'}`;
}

function withTime(numbers: string, time: number): string {
  return time > 1 ? `${numbers}, ${ordinal(time)} time` : numbers;
}

/** "5" or "5, 2nd time". */
export function labelText({ number, time }: MeasureLabel): string {
  return withTime(number, time);
}

/** "5", "5–6, 2nd time" or "7 to 2, 2nd time". */
export function rangeText(first: MeasureLabel, last: MeasureLabel): string {
  if (first.time !== last.time) return `${labelText(first)} to ${labelText(last)}`;
  if (first.number === last.number) return labelText(first);
  return withTime(`${first.number}–${last.number}`, first.time);
}
