import { meterLength } from './meter';
import { exact } from './quarters';
import type { Measure, MusicEvent, TimeSig, Tuplet } from './types';

/** A note value as printed. `base` is in quarter notes: 0.25 is a sixteenth. */
export interface NoteValue {
  base: number;
  dots: number;
}

const MAX_DOTS = 3;

export function note(beat: number, duration: number, marks?: Partial<MusicEvent>): MusicEvent {
  return {
    beat,
    duration,
    rest: false,
    sticking: null,
    accent: false,
    dynamic: null,
    rim: false,
    ...marks,
  };
}

export function rest(beat: number, duration: number, marks?: Partial<MusicEvent>): MusicEvent {
  return note(beat, duration, { ...marks, rest: true });
}

export function emptyMeasure(timeSig: TimeSig): Measure {
  return { timeSig, events: [rest(0, meterLength(timeSig))] };
}

/** The length that the event is printed with, in quarter notes: 0.5 for a triplet eighth. */
export function writtenLength({
  duration,
  tuplets = [],
}: Pick<MusicEvent, 'duration' | 'tuplets'>): number {
  return tuplets.reduce(
    (length, { actual, normal }) => exact((length * actual) / normal),
    duration,
  );
}

/** Whether two neighbours stand under one bracket. */
export function continuesTuplet(last?: Tuplet, next?: Tuplet): boolean {
  return !!next && !next.start && last?.actual === next.actual && last.normal === next.normal;
}

/** The longest plain or dotted value that fits in a written length. */
export function noteValue(length: number): NoteValue {
  // Engines differ in the last digit of log2, so the power is rounded and then checked.
  const nearest = 2 ** Math.round(Math.log2(length));
  const base = nearest > length ? nearest / 2 : nearest;
  let dots = 0;
  while (dots < MAX_DOTS && valueLength({ base, dots: dots + 1 }) <= length) dots++;
  return { base, dots };
}

export function valueLength({ base, dots }: NoteValue): number {
  return base * (2 - 2 ** -dots);
}

/** Beams or flags: 1 for an eighth, 2 for a sixteenth. */
export function beamCount({ base }: NoteValue): number {
  return Math.max(0, Math.round(-Math.log2(base)));
}

export function isRoll({ slashes, buzz }: MusicEvent): boolean {
  return Boolean(slashes || buzz);
}

/** Beams plus slashes name a roll's subdivision, and it fills the note. */
export function strokeCount(event: MusicEvent): number {
  if (!event.slashes || event.buzz) return 1;
  const length = writtenLength(event);
  const subdivision = 2 ** -(beamCount(noteValue(length)) + event.slashes);
  return Math.max(1, Math.round(length / subdivision));
}
