import type { Measure, MusicEvent, TempoRamp, Tuplet } from '../../music/types';
import type { Sound } from '../types';

export type Ratio = Pick<Tuplet, 'actual' | 'normal'>;
export type Meter = Pick<Measure, 'timeSig' | 'grouping'>;

/** Quarter notes from the start of a measure. */
export interface Stretch {
  start: number;
  end: number;
}

/** One tuplet. All of its notes share the object. */
export interface Bracket extends Ratio, Stretch {}

/** What is printed on and around a note. */
export interface NoteMarks {
  /** Those that go on the event as they are. */
  articulation: Partial<Pick<MusicEvent, 'accent' | 'marcato' | 'tenuto'>>;
  /** Beams plus slashes: 3 is a roll in thirty-seconds, and 0 is no roll. */
  rollBeams: number;
  isBuzz: boolean;
  startsTie: boolean;
  endsTie: boolean;
  /** As printed; empty when there is none. */
  sticking: string;
}

export interface WrittenGrace {
  sound: Sound;
  sticking: string;
}

/** The time that a note or rest takes in its voice. */
export interface Timed extends Stretch {
  /** Outermost first. */
  brackets: Bracket[];
}

/** One notehead. */
export interface WrittenNote extends Timed {
  voice: string;
  sound: Sound;
  marks: NoteMarks;
  graces: WrittenGrace[];
}

/** Something printed over or under one part. A hairpin of null ends the one before. */
export type StaffMark = { beat: number } & (
  { dynamic: string } | { text: string } | { hairpin: NonNullable<MusicEvent['hairpin']> | null }
);

/** A tempo: as a number, as a multiple of the last one, or as a return to the first. */
export type TempoSign =
  | TempoRamp
  | ({ beat: number } & ({ quarterBpm: number } | { factor: number } | { isFirstTempo: true }));

/** One part's measure as the file has it, in any number of voices. */
export interface WrittenMeasure {
  number: string;
  /** Left out of the measure count, as a pickup is. */
  isImplicit: boolean;
  meter: Meter;
  /** How far its voices reach, in quarter notes. */
  length: number;
  notes: WrittenNote[];
  rests: Timed[];
  beams: Stretch[];
  staffMarks: StaffMark[];
  tempos: TempoSign[];
  rehearsal?: string;
  /** How many measures back a measure-repeat sign points from here on; 0 ends the signs. */
  repeatsBack?: number;
  /** What was left out of this part, or changed. */
  notices: string[];
  /** The same, for what concerns every part. */
  scoreNotices: string[];
}
