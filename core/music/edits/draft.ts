import type { NoteValue } from '../events';
import type { Music, MusicEvent, Tuplet } from '../types';
import { eventOver, slotsAt } from './slots';
import { without } from './without';

/** The chosen slot. `beat` is in quarter notes from the start of the measure. */
export interface Cursor {
  partIndex: number;
  measureIndex: number;
  beat: number;
}

/** With a tuplet, it stands for a whole bracket of such notes. */
export interface PenValue extends NoteValue {
  tuplet?: Tuplet;
}

/** A piece while it is being edited. Drafts share whatever an edit left alone. */
export interface Draft {
  music: Music;
  /** As typed, so not always valid. They reach the music when it is saved. */
  title: string;
  tempo: string;
  cursor: Cursor;
  /** The value last chosen. Notes written over longer rests take it. */
  pen: PenValue;
  /** What the player is in the middle of: a run of strokes, or typing in a field. */
  doing: 'writing' | 'title' | 'tempo' | null;
  /** The draft that Undo goes back to. */
  before: Draft | null;
}

/** What an edit changes, and how many notes that costs. An edit that can't be made throws. */
export interface Change extends Partial<Omit<Draft, 'before'>> {
  droppedNotes?: number;
}

export function openDraft(music: Music): Draft {
  return {
    music,
    title: music.title,
    tempo: String(music.defaultTempo),
    cursor: { partIndex: 0, measureIndex: 0, beat: 0 },
    pen: { base: 1, dots: 0 },
    doing: null,
    before: null,
  };
}

export function commit(draft: Draft, change: Change): Draft {
  // Marking the note just written does not end the run.
  const doing = draft.doing === 'writing' && !change.cursor ? 'writing' : null;
  const next: Draft = { ...draft, doing, ...without(change, 'droppedNotes'), before: draft };
  // A new rhythm may have no slot just where the cursor was.
  const { beat } = eventOver(slotsAt(next), next.cursor.beat);
  return { ...next, cursor: { ...next.cursor, beat } };
}

export function undo(draft: Draft): Draft {
  return draft.before ?? draft;
}

export function select(draft: Draft, place: Partial<Cursor>): Draft {
  return { ...draft, doing: null, cursor: { ...draft.cursor, beat: 0, ...place } };
}

/** A run of typing in one field is one step to undo. */
export function typeIn(draft: Draft, field: 'title' | 'tempo', text: string): Draft {
  const typing = draft.doing === field ? draft : commit(draft, { doing: field });
  return { ...typing, [field]: text };
}

export function differ(a: Draft, b: Draft): boolean {
  return a.music !== b.music || a.title !== b.title || a.tempo !== b.tempo;
}

/** A rest that carries a dynamic or staff text is as much a loss as a note. */
export function countNotes(events: readonly MusicEvent[]): number {
  return events.filter(({ rest, dynamic, text }) => !rest || dynamic || text).length;
}
