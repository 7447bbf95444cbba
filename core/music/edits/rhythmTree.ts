import { continuesTuplet, writtenLength } from '../events';
import { exact, exactSum } from '../quarters';
import type { MusicEvent, Tuplet } from '../types';
import { without } from './without';

// A measure as it is printed: notes and rests, and brackets that hold more of them. Lengths are
// written ones, so an edit inside a tuplet is the same as an edit outside one.

export interface Leaf {
  length: number;
  event: MusicEvent;
}

export interface Bracket {
  length: number;
  tuplet: Tuplet;
  items: Item[];
}

export type Item = Leaf | Bracket;

export function lengthOf(items: readonly Item[]): number {
  return exactSum(items.map(({ length }) => length));
}

export function eventsIn(items: readonly Item[]): MusicEvent[] {
  return items.flatMap((item) => ('event' in item ? [item.event] : eventsIn(item.items)));
}

export function nest(events: readonly MusicEvent[], depth = 0): Item[] {
  const groups: MusicEvent[][] = [];
  events.forEach((event, index) => {
    if (!continuesTuplet(events[index - 1]?.tuplets?.[depth], event.tuplets?.[depth]))
      groups.push([]);
    groups[groups.length - 1].push(event);
  });
  return groups.map((group) => {
    const tuplet = group[0].tuplets?.[depth];
    if (!tuplet) return { length: writtenLength(group[0]), event: group[0] };
    const items = nest(group, depth + 1);
    return { length: exact((lengthOf(items) * tuplet.normal) / tuplet.actual), tuplet, items };
  });
}

function sounding(item: Item): MusicEvent[] {
  if ('event' in item) return [{ ...without(item.event, 'tuplets'), duration: item.length }];
  const { actual, normal } = item.tuplet;
  return item.items.flatMap(sounding).map((event, index) => ({
    ...event,
    duration: exact((event.duration * normal) / actual),
    tuplets: [{ actual, normal, ...(index === 0 && { start: true }) }, ...(event.tuplets ?? [])],
  }));
}

export function flatten(items: readonly Item[]): MusicEvent[] {
  let end = 0;
  return items.flatMap(sounding).map((event) => {
    const beat = end;
    end = exact(beat + event.duration);
    return { ...event, beat };
  });
}
