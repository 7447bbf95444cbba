import { exact } from './quarters';
import type { Measure, TimeSig } from './types';

type Meter = Pick<Measure, 'timeSig' | 'grouping'>;

/** One counted beat, in quarter notes from the start of its measure. */
export interface Beat {
  start: number;
  length: number;
  /** Its place in a full measure, from 1. */
  count: number;
}

export function meterLength({ num, den }: TimeSig): number {
  return exact((4 * num) / den);
}

export function measureLength(measure: Pick<Measure, 'timeSig' | 'length'>): number {
  return measure.length ?? meterLength(measure.timeSig);
}

function isCompound({ num, den }: TimeSig): boolean {
  return den >= 8 && num % 3 === 0;
}

/** The note that the tempo counts, in quarter notes. Uneven meters such as 7/8 count quarters. */
export function tempoUnit(timeSig: TimeSig): number {
  const unit = 4 / timeSig.den;
  if (isCompound(timeSig)) return 3 * unit;
  return Math.max(unit, 1);
}

/** Beats as counts of the meter's unit. Unless the music says otherwise, 7/8 is 2+2+3. */
export function beatGrouping({ timeSig, grouping }: Meter): number[] {
  if (grouping) return grouping;
  const { num, den } = timeSig;
  if (isCompound(timeSig)) return Array<number>(num / 3).fill(3);
  if (den < 8) return Array<number>(num).fill(1);
  const size = num % (den / 4) === 0 ? den / 4 : 2;
  const evenBeats = Math.max(0, Math.floor(num / size) - 1);
  return [...Array<number>(evenBeats).fill(size), num - evenBeats * size];
}

/** How far into a full measure a pickup begins; 0 for every other measure. */
export function pickupOffset(measures: readonly Measure[], index: number): number {
  const lacking = exact(meterLength(measures[index].timeSig) - measureLength(measures[index]));
  if (lacking <= 0) return 0;
  if (index === 0) return lacking;
  // A measure split at a repeat sign: the second half leads into the next downbeat.
  const completes =
    measures[index - 1].length === lacking && pickupOffset(measures, index - 1) === 0;
  return completes ? lacking : 0;
}

/**
 * The beats that cover `length` quarter notes, starting `offset` into the meter.
 * The first has a negative start when the span begins inside it.
 */
export function beatsOver(meter: Meter, offset: number, length: number): Beat[] {
  const groups = beatGrouping(meter);
  const beats: Beat[] = [];
  for (let start = 0 - offset, i = 0; start < length; i = (i + 1) % groups.length) {
    const beatLength = exact((4 * groups[i]) / meter.timeSig.den);
    const end = exact(start + beatLength);
    if (end > 0) beats.push({ start, length: beatLength, count: i + 1 });
    start = end;
  }
  return beats;
}

export function beatsOfMeasure(measures: readonly Measure[], index: number): Beat[] {
  const measure = measures[index];
  return beatsOver(measure, pickupOffset(measures, index), measureLength(measure));
}
