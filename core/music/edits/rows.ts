import { lastIndexAtOrBefore } from '../../sorted';
import { noteValue, rest, valueLength } from '../events';
import { beatsOfMeasure } from '../meter';
import { exact } from '../quarters';
import type { Measure, MusicEvent } from '../types';
import { type Bracket, eventsIn, type Item, type Leaf, nest } from './rhythmTree';

/** What a measure or one bracket holds. */
export interface Row {
  items: Item[];
  /** Where its beats begin and end. No new rest crosses one. */
  beatEdges: number[];
}

/** A 128th note. */
const SHORTEST_REST = 1 / 32;

export function measureRow(measures: readonly Measure[], index: number): Row {
  const beats = beatsOfMeasure(measures, index);
  const ends = beats.map(({ start, length }) => exact(start + length));
  return { items: nest(measures[index].events), beatEdges: [beats[0].start, ...ends] };
}

export function bracketRow({ items }: Bracket): Row {
  return { items, beatEdges: [0] };
}

/** It stays under the hairpin of what it replaces, so that the hairpin is not cut in two. */
export function silence(length: number, replaced?: MusicEvent): Leaf {
  return { length, event: rest(0, length, replaced?.hairpin && { hairpin: replaced.hairpin }) };
}

function firstRestLength({ beatEdges }: Row, from: number, to: number): number {
  const beat = lastIndexAtOrBefore(beatEdges, from, (edge) => edge);
  const beatEnd = beatEdges[beat + 1] ?? Infinity;
  const offset = exact(from - beatEdges[beat]);
  const room = exact(Math.min(to, beatEnd) - from);
  if (offset % SHORTEST_REST || room % SHORTEST_REST) {
    throw new Error('That would leave a gap that no rest can fill.');
  }
  if (offset === 0 && beatEnd <= to) return valueLength(noteValue(room));
  let length = noteValue(room).base;
  while (offset % length) length /= 2;
  return length;
}

function rests(row: Row, from: number, to: number, replaced?: MusicEvent): Leaf[] {
  if (from >= to) return [];
  const length = firstRestLength(row, from, to);
  return [silence(length, replaced), ...rests(row, exact(from + length), to, replaced)];
}

/**
 * The row between two places. A note that runs past `to` is shortened. Rests stand for whatever
 * else is cut through, and for any time after the row's end.
 */
export function excerpt(row: Row, from: number, to: number): Item[] {
  let end = 0;
  const kept = row.items.flatMap((item): Item[] => {
    const start = end;
    end = exact(start + item.length);
    if (start >= from && end <= to) return [item];
    const [event] = eventsIn([item]);
    if (start >= from && start < to && 'event' in item) {
      const length = event.rest
        ? firstRestLength(row, start, to)
        : valueLength(noteValue(exact(to - start)));
      return [{ length, event }, ...rests(row, exact(start + length), to, event)];
    }
    return rests(row, Math.max(start, from), Math.min(end, to), event);
  });
  return [...kept, ...rests(row, Math.max(end, from), to)];
}
