import type { Hand, Music, MusicEvent, Part } from '../music/types';

/** Places in the piece's straight list of measures, from 1, both included. */
export interface Loop {
  start: number;
  end: number;
}

/** What the player chose to practice. */
export interface RepSetup {
  partId: string;
  /** One drum of a bass line, or null for the whole part. */
  bassDrum: number | null;
  /** The tempo of the loop's first measure, in the beat that a drummer counts. */
  tempo: number;
  loop: Loop;
  countInMeasures: number;
}

export interface TimedBeat {
  seconds: number;
  lengthSeconds: number;
  /** 1 for a quarter, 1.5 for a dotted quarter. */
  lengthQuarters: number;
  /** Its place in the measure, from 1. */
  count: number;
}

export interface TimedMeasure {
  /** Its index in the part's measures. */
  index: number;
  startSeconds: number;
  endSeconds: number;
}

/** One stroke: a note, or one of the strokes that a diddle or roll stands for. */
export interface TimedStroke {
  seconds: number;
  /** Its share of the note's length. */
  lengthSeconds: number;
  measureIndex: number;
  eventIndex: number;
  event: MusicEvent;
  /** Its place among the note's strokes, from 0. Grace notes and accents belong to the first. */
  strokeIndex: number;
  strokeCount: number;
  /** Null unless the sticking says. */
  hand: Hand | null;
}

export interface PlayerStroke extends TimedStroke {
  /** Too close to the last scored stroke to be heard apart: never missed and never extra. */
  free: boolean;
}

/**
 * One rep's clock. **Rep time** is zero at the first click of the count-in. The loop is held once,
 * in **pass time**: pass `p` (from 0) begins at rep time `startSeconds + p * passSeconds`.
 */
export interface Timeline {
  music: Music;
  setup: RepSetup;
  part: Part;
  /** In rep time. With a pickup, the loop's first beats finish the count. */
  countIn: TimedBeat[];
  startSeconds: number;
  /** The loop and, where it would break the meter, the silent beats that make it whole. */
  passSeconds: number;
  /** In pass time, as are the fields below. */
  beats: TimedBeat[];
  measures: TimedMeasure[];
  /** What the player strikes, in order. Cues and the other bass drums are left out. */
  strokes: PlayerStroke[];
  /** The pass time of a position in one of the loop's measures. */
  secondsAt: (measureIndex: number, beat: number) => number;
}
