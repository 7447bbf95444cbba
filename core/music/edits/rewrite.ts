import { MAX_EVENTS_IN_MEASURE } from '../limits';
import { measureLength } from '../meter';
import type { Measure, Music, MusicEvent } from '../types';
import { countNotes } from './draft';
import { eventsIn, flatten, type Item } from './rhythmTree';
import { excerpt, measureRow, type Row } from './rows';
import { eventOver, measureAt, partAt, type Place } from './slots';
import { mendTies } from './ties';

export interface Rewritten {
  music: Music;
  droppedNotes: number;
}

export function withEvents(
  measures: readonly Measure[],
  index: number,
  events: MusicEvent[],
): Measure[] {
  if (events.length > MAX_EVENTS_IN_MEASURE) {
    throw new Error(`A measure holds up to ${MAX_EVENTS_IN_MEASURE} notes and rests.`);
  }
  const changed = measures.map((measure, at) => (at === index ? { ...measure, events } : measure));
  return mendTies(changed, index);
}

/** The music with other events in the chosen part's measure. */
export function putEvents({ music, cursor }: Place, events: MusicEvent[]): Music {
  const parts = music.parts.map((part, index) =>
    index === cursor.partIndex
      ? { ...part, measures: withEvents(part.measures, cursor.measureIndex, events) }
      : part,
  );
  return { ...music, parts };
}

/** Parts a long rest at the cursor, so that an event starts there. */
export function openSlot(place: Place): Place {
  const { cursor } = place;
  const measure = measureAt(place);
  if (eventOver(measure.events, cursor.beat).beat === cursor.beat) return place;
  const row = measureRow(partAt(place).measures, cursor.measureIndex);
  const after = excerpt(row, cursor.beat, measureLength(measure));
  return { cursor, music: putEvents(place, flatten([...excerpt(row, 0, cursor.beat), ...after])) };
}

export function countDropped(before: readonly Item[], after: readonly Item[]): number {
  const kept = new Set(eventsIn(after));
  return countNotes(eventsIn(before).filter((event) => !kept.has(event)));
}

/** Gives the chosen measure a new rhythm of the same length. */
export function rewrite(place: Place, change: (row: Row, chosen: MusicEvent) => Item[]): Rewritten {
  const opened = openSlot(place);
  const row = measureRow(partAt(opened).measures, place.cursor.measureIndex);
  const items = change(row, eventOver(measureAt(opened).events, place.cursor.beat));
  return { music: putEvents(opened, flatten(items)), droppedNotes: countDropped(row.items, items) };
}
