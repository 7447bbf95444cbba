import { MAX_MEASURE_QUARTERS } from '../../music/limits';
import { measureLength, meterLength, pickupOffset } from '../../music/meter';
import type { Measure } from '../../music/types';
import { badMeasure } from '../importError';
import type { Frame, Notice } from '../types';
import { ROUNDING_GRID } from '../voice/rounding';
import type { WrittenMeasure } from '../written/types';
import { groupingFromBeams } from './grouping';

const WHOLE_REST = 4;

/** As long as its longest part. A lone rest fills any measure, whatever length the file gives it. */
function lengthOf(stack: WrittenMeasure[], mayBePickup: boolean): number {
  const full = meterLength(stack[0].meter.timeSig);
  const counts = ({ notes, rests, length }: WrittenMeasure): boolean =>
    notes.length > 0 || rests.length > 1 || (mayBePickup && length < Math.min(full, WHOLE_REST));
  const length = Math.max(0, ...stack.filter(counts).map((measure) => measure.length)) || full;
  if (length > MAX_MEASURE_QUARTERS) {
    throw badMeasure(
      stack[0].number,
      `is longer than the limit of ${MAX_MEASURE_QUARTERS} quarter notes`,
    );
  }
  return Math.max(1, Math.round(length * ROUNDING_GRID)) / ROUNDING_GRID;
}

/** Whether a short measure is a pickup, or makes a whole measure with one. */
function goesWithPickup(frames: Measure[], index: number): boolean {
  const completes = (other: number): boolean =>
    other < frames.length && pickupOffset(frames, other) === measureLength(frames[index]);
  return pickupOffset(frames, index) > 0 || completes(index + 1) || completes(0);
}

/** What the parts share of each measure, in the file's order. The first part sets the meter. */
export function framesOf(
  parts: WrittenMeasure[][],
  measureCount: number,
  notices: Notice[],
): Frame[] {
  const groupingsByCount = new Map<number, number[] | undefined>();
  const frames = Array.from({ length: measureCount }, (_, index): Frame => {
    const stack = parts.filter((part) => index < part.length).map((part) => part[index]);
    const [{ meter, number, isImplicit }] = stack;
    const { timeSig } = meter;
    const length = lengthOf(stack, index === 0 || isImplicit);
    const beams = stack.find((measure) => measure.beams.length > 0)?.beams ?? [];
    const grouping =
      meter.grouping ?? groupingFromBeams(timeSig, beams, groupingsByCount.get(timeSig.num));
    const rehearsal = stack.find((measure) => measure.rehearsal)?.rehearsal;
    groupingsByCount.set(timeSig.num, grouping);
    for (const measure of stack) {
      for (const text of measure.scoreNotices) notices.push({ index, text });
    }
    return {
      timeSig,
      sourceMeasure: index + 1,
      number,
      ...(length !== meterLength(timeSig) && { length }),
      ...(grouping && { grouping }),
      ...(rehearsal && { rehearsal }),
    };
  });
  const measures = frames.map((frame) => ({ ...frame, events: [] }));
  measures.forEach(({ length, timeSig }, index) => {
    if (length === undefined || goesWithPickup(measures, index)) return;
    const differs = length < meterLength(timeSig) ? 'shorter' : 'longer';
    notices.push({
      index,
      text: `The music is ${differs} than its time signature, and plays as written.`,
    });
  });
  return frames;
}
