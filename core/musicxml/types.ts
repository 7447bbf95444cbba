import type { Drum, Measure, MusicEvent } from '../music/types';

/** One way that a part writes a note: an instrument, on a staff position, with a notehead. */
export interface Sound {
  /** The same in every export of the score. */
  key: string;
  /** The instrument's name, such as "Rim Shot". Empty when the file gives none. */
  name: string;
  /** Lines and spaces above the middle line: C5 is 1. */
  height: number;
  /** MusicXML's name for the notehead, or `cue` or `hidden` for such a note. */
  head: string;
}

/** Something that was left out or changed. */
export interface Notice {
  /** Its measure's place in the file, from 0. */
  index: number;
  text: string;
}

/** A note or rest whose sounds have no meaning yet. */
export interface ReadEvent {
  /** Its rhythm and marks. `tied` and `tieToNext` are as written, and need not pair up. */
  event: MusicEvent;
  sounds: Sound[];
  /** One for each grace note. */
  graceSounds: Sound[];
}

export interface ReadPart {
  /** Its MusicXML id. */
  sourceId: string;
  name: string;
  suggestedDrum: Drum | null;
  isPercussion: boolean;
  /** The name of every instrument of its kit, played or not. */
  kitNames: string[];
  /** Highest first. */
  sounds: Sound[];
  /** In the file's order, repeats not unfolded. */
  measures: ReadEvent[][];
  notices: Notice[];
}

/** What all parts share of one measure. */
export interface Frame extends Omit<Measure, 'events'> {
  sourceMeasure: number;
  number: string;
}

/** A file as read, before the user says which part is which drum. */
export interface ReadScore {
  title: string;
  defaultTempo: number;
  /** In playing order, repeats unfolded. */
  frames: Frame[];
  /** As printed, in the file's order. */
  measureNumbers: string[];
  parts: ReadPart[];
  /** Those that concern every part. */
  notices: Notice[];
}
