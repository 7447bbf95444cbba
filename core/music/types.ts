export const DRUMS = ['snare', 'tenors', 'bass'] as const;
export type Drum = (typeof DRUMS)[number];

export type Hand = 'R' | 'L';

export interface TimeSig {
  num: number;
  den: number;
}

/** `actual` notes in the time of `normal`. */
export interface Tuplet {
  actual: number;
  normal: number;
  /** On the bracket's first event. It ends before the next start, or where the tuplet does. */
  start?: true;
}

export interface GraceNote {
  stickingText?: string;
  /** The tenor or bass drum, when it is not the main note's. */
  drum?: number;
}

/**
 * A note or a rest. A measure is one voice: its events follow each other with no gap or overlap.
 * Each is written as one plain or dotted value, but for a rest that fills its measure.
 */
export interface MusicEvent {
  /** Quarter notes from the start of the measure. Add and compare with `quarters.ts`. */
  beat: number;
  /** Sounding length in quarter notes: a triplet eighth is 1/3. */
  duration: number;
  rest: boolean;
  sticking: Hand | null;
  /** True under a marcato too. */
  accent: boolean;
  /** The mark printed here, such as `mf` or `sfz`. A level holds until the next one. */
  dynamic: string | null;
  /** A rim shot. */
  rim: boolean;
  /** Tenors: the highest drum struck, 1-4, or 5 and 6 for the spocks. Read it with `drumsStruck`. */
  tenorDrum?: number;
  /** Every drum of a tenor double stop, or the bass drums that play, from 1 for the highest. */
  drums?: number[];
  /** Outermost first. */
  tuplets?: Tuplet[];
  /** Continues the note before: no new stroke. */
  tied?: true;
  /** A tie is drawn to the next note. After a roll or buzz, that note is still struck. */
  tieToNext?: true;
  /** One for a flam, two for a drag. */
  graces?: GraceNote[];
  /** Roll slashes on the stem. */
  slashes?: number;
  buzz?: true;
  marcato?: true;
  tenuto?: true;
  click?: 'rim' | 'stick';
  /** On every event under the hairpin. */
  hairpin?: 'crescendo' | 'diminuendo';
  /** On a hairpin's first event, so that two in a row stay two. */
  hairpinStart?: true;
  /** The sticking as printed, when that is not just `sticking`: `r`, `B`, `Rlr`. */
  stickingText?: string;
  /** Staff text, such as "edge" or a stick height. */
  text?: string;
  /** Shown but not scored: duts, sticks in, visuals. */
  cue?: true;
}

export interface TempoMark {
  beat: number;
  /** Quarter notes a minute, whatever the meter. */
  quarterBpm: number;
}

/** Ramps to the next tempo mark. With none after it, the music stays in time. */
export interface TempoRamp {
  beat: number;
  ramp: 'rit.' | 'accel.';
}

/** Every field but `events` is the same in all parts of a piece. */
export interface Measure {
  timeSig: TimeSig;
  events: MusicEvent[];
  /** Its place in the imported file, from 1. An unfolded repeat has the same one twice. */
  sourceMeasure?: number;
  /** The number printed on the player's paper. */
  number?: string;
  rehearsal?: string;
  /** In order of beat. */
  tempos?: (TempoMark | TempoRamp)[];
  /** Quarter notes, when the measure is not as long as its meter: a pickup, or what completes it. */
  length?: number;
  /** Beats as counts of the meter's unit: [2, 2, 3] in 7/8. */
  grouping?: number[];
}

export interface PartInfo {
  /** Unique within its piece. */
  id: string;
  drum: Drum;
  name: string;
}

export interface Part extends PartInfo {
  measures: Measure[];
  /** Bass: how many drums the line has. Read it with `kitSize`. */
  drumCount?: number;
}

export const STROKE_KINDS = ['hit', 'shot', 'rim', 'stick', 'buzz', 'cue'] as const;
export type StrokeKind = (typeof STROKE_KINDS)[number];

/** What a staff position and notehead of an imported file stand for. */
export interface SoundMeaning {
  stroke: StrokeKind;
  /** The tenor or bass drum. Null on a snare, and for a bass unison. */
  drumNumber: number | null;
}

/** What the user made of one part of an imported file. */
export interface PartChoice {
  /** The id that the part has in the piece. */
  partId: string;
  /** Its name in the file. */
  name: string;
  /** Null leaves the part out. */
  drum: Drum | null;
  /** Only the sounds that the user set; the others are guessed. */
  sounds: (SoundMeaning & { key: string })[];
}

/** What an imported piece remembers, so that a revised file comes in the same way. */
export interface MusicSource {
  choices: PartChoice[];
  /** Of the parts as imported. Once they are edited, it no longer matches. */
  checksum: number;
}

/** What is played: a straight list of measures, shared in length and meter by all parts. */
export interface Music {
  title: string;
  /** In the beat that a drummer counts in the first measure. */
  defaultTempo: number;
  parts: Part[];
  source?: MusicSource;
}

export const VISIBILITIES = ['private', 'line', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export interface Piece extends Music {
  id: string;
  ownerId: string;
  visibility: Visibility;
  lineId: string | null;
  sourcePieceId: string | null;
  /** Milliseconds since 1970. */
  updatedAt: number;
  deleted: boolean;
}

/** A piece as lists show it, without its measures. */
export interface PieceSummary extends Omit<Piece, 'parts'> {
  parts: PartInfo[];
  measureCount: number;
}
