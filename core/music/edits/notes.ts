import { drumFields, drumsStruck } from '../kit';
import type { Hand, Music, MusicEvent, Part } from '../types';
import type { Change, Draft } from './draft';
import { openSlot, putEvents } from './rewrite';
import { setValue } from './rhythm';
import { measureAt, nextSlot, partAt, type Place, slotAt, valueAt } from './slots';
import { without } from './without';

type EventChange = (event: MusicEvent) => MusicEvent;

/** All that a note has and a rest has not. */
const STROKE_FIELDS = [
  'tenorDrum',
  'drums',
  'tied',
  'tieToNext',
  'graces',
  'slashes',
  'buzz',
  'marcato',
  'tenuto',
  'click',
  'stickingText',
  'cue',
] as const;

function changeEvent(place: Place, change: EventChange): Music {
  const opened = openSlot(place);
  const events = measureAt(opened).events.map((event) =>
    event.beat === place.cursor.beat ? change(event) : event,
  );
  return putEvents(opened, events);
}

/** Cuts a rest to the value that the keys show. */
function cutToPen(draft: Draft): Place {
  const slot = slotAt(draft);
  if (!slot.rest) return draft;
  const value = slot.tuplets ? without(valueAt(draft), 'tuplet') : valueAt(draft);
  return { cursor: draft.cursor, music: setValue(draft, value).music };
}

function onDrums(event: MusicEvent, drums: number[], part: Part): MusicEvent {
  return { ...without(event, 'tenorDrum', 'drums'), ...drumFields(drums, part) };
}

/** A new note stays on the drum of the note before it. */
function lastDrums(place: Place): number[] {
  const part = partAt(place);
  const { measureIndex, beat } = place.cursor;
  const earlier = measureAt(place).events.filter((event) => event.beat < beat);
  const nearby = [...(part.measures[measureIndex - 1]?.events ?? []), ...earlier];
  return drumsStruck(nearby.filter(({ rest }) => !rest).at(-1) ?? slotAt(place), part);
}

/** Changes the chosen note. A rest becomes a note first. */
export function changeNote(draft: Draft, change: EventChange): Change {
  const sounded: EventChange = (event) =>
    event.rest ? onDrums({ ...event, rest: false }, lastDrums(draft), partAt(draft)) : event;
  return { music: changeEvent(cutToPen(draft), (event) => change(sounded(event))) };
}

/** The first stroke of a run goes in the chosen slot, and each later one in the next. */
function writeOn(draft: Draft, write: (moved: Draft) => Change): Change {
  const cursor = draft.doing === 'writing' ? nextSlot(draft) : draft.cursor;
  if (!cursor) throw new Error('That was the last slot. Add a measure to write on.');
  return { ...write({ ...draft, cursor }), cursor, doing: 'writing' };
}

export function writeStroke(draft: Draft, sticking: Hand): Change {
  return writeOn(draft, (moved) =>
    changeNote(moved, (event) => ({ ...without(event, 'stickingText', 'tied'), sticking })),
  );
}

export function writeRest(draft: Draft): Change {
  const silenced: EventChange = (event) => ({
    ...without(event, ...STROKE_FIELDS),
    rest: true,
    sticking: null,
    accent: false,
    rim: false,
  });
  return writeOn(draft, (moved) => ({ music: changeEvent(cutToPen(moved), silenced) }));
}

export function clearSticking(draft: Draft): Change {
  return changeNote(draft, (event) => ({ ...without(event, 'stickingText'), sticking: null }));
}

export function setDrums(draft: Draft, drums: number[]): Change {
  return changeNote(draft, (event) => onDrums(event, drums, partAt(draft)));
}

export function setDynamic(draft: Draft, dynamic: string | null): Change {
  return { music: changeEvent(draft, (event) => ({ ...event, dynamic })) };
}
