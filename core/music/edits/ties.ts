import { isRoll } from '../events';
import type { Measure, MusicEvent } from '../types';
import { without } from './without';

function holdsInto(event?: MusicEvent): boolean {
  return !!event?.tieToNext && !isRoll(event);
}

function mended(event: MusicEvent, last?: MusicEvent, next?: MusicEvent): MusicEvent {
  const start = event.tied && !holdsInto(last) ? without(event, 'tied') : event;
  const isJoined = next && !next.rest && (next.tied || isRoll(event) || isRoll(next));
  return event.tieToNext && !isJoined ? without(start, 'tieToNext') : start;
}

/**
 * Takes away the ties in and beside a measure that have lost an end.
 * Left alone, a note tied from nothing would be printed but never played.
 */
export function mendTies(measures: readonly Measure[], changedIndex: number): Measure[] {
  return measures.map((measure, index) => {
    if (Math.abs(index - changedIndex) > 1) return measure;
    const line = [
      measures[index - 1]?.events.at(-1),
      ...measure.events,
      measures[index + 1]?.events[0],
    ];
    const events = measure.events.map((event, at) => mended(event, line[at], line[at + 2]));
    return { ...measure, events };
  });
}
