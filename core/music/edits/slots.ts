import { lastIndexAtOrBefore } from '../../sorted';
import { noteValue, rest, valueLength, writtenLength } from '../events';
import { beatsOfMeasure } from '../meter';
import { exact } from '../quarters';
import type { Measure, MusicEvent, Part } from '../types';
import type { Cursor, Draft, PenValue } from './draft';

export type Place = Pick<Draft, 'music' | 'cursor'>;

export function partAt({ music, cursor }: Place): Part {
  return music.parts[cursor.partIndex];
}

export function measureAt(place: Place): Measure {
  return partAt(place).measures[place.cursor.measureIndex];
}

export function eventOver(events: readonly MusicEvent[], beat: number): MusicEvent {
  return events[lastIndexAtOrBefore(events, beat, (event) => event.beat)];
}

/** The event from `beat` on: itself, or what is left of a long rest. */
function from(event: MusicEvent, beat: number): MusicEvent {
  return beat === event.beat ? event : rest(beat, exact(event.beat + event.duration - beat));
}

export function slotAt(place: Place): MusicEvent {
  const { beat } = place.cursor;
  return from(eventOver(measureAt(place).events, beat), beat);
}

/** What can be tapped in the measure: each note and rest, and each beat inside a long rest. */
export function slotsAt(place: Place): MusicEvent[] {
  const beats = beatsOfMeasure(partAt(place).measures, place.cursor.measureIndex);
  return measureAt(place).events.flatMap((event) => {
    if (!event.rest || event.tuplets) return [event];
    const end = exact(event.beat + event.duration);
    const inside = beats.filter(({ start }) => start > event.beat && start < end);
    return [event, ...inside.map(({ start }) => from(event, start))];
  });
}

/** Where the chosen note or rest ends; null at the end of the piece. */
export function nextSlot(place: Place): Cursor | null {
  const { cursor } = place;
  const next = measureAt(place).events.find(({ beat }) => beat > cursor.beat);
  if (next) return { ...cursor, beat: next.beat };
  const measureIndex = cursor.measureIndex + 1;
  return measureIndex < partAt(place).measures.length ? { ...cursor, measureIndex, beat: 0 } : null;
}

export function spanOf(value: PenValue): number {
  return valueLength(value) * (value.tuplet?.normal ?? 1);
}

/** A note's value or, on a rest, the value that a note written there gets. */
export function valueAt(draft: Draft): PenValue {
  const slot = slotAt(draft);
  const length = writtenLength(slot);
  const tuplet = slot.tuplets?.at(-1);
  const penLength = tuplet ? valueLength(draft.pen) : spanOf(draft.pen);
  const value = slot.rest && penLength <= length ? draft.pen : noteValue(length);
  return tuplet ? { ...value, tuplet } : value;
}
