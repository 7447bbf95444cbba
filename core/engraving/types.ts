import type { Measure, Part } from '../music/types';

// Every length is in staff spaces. x runs right and y runs down.

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** What a shape stands for. Drawing does not depend on it. */
export type Role =
  | 'staff'
  | 'barline'
  | 'clef'
  | 'meter'
  | 'measureNumber'
  | 'head'
  | 'rest'
  | 'dot'
  | 'ledger'
  | 'stem'
  | 'flag'
  | 'beam'
  | 'roll'
  | 'grace'
  | 'slur'
  | 'tie'
  | 'articulation'
  | 'tuplet'
  | 'bracket'
  | 'sticking'
  | 'dynamic'
  | 'hairpin'
  | 'staffText'
  | 'rehearsal'
  | 'frame'
  | 'tempo';

interface Inked {
  role: Role;
  box: Box;
  /** Belongs to another player's bass drum. */
  faint: boolean;
}

/** A filled outline: SVG path data with the commands M, m, l, q, c and z only. */
export interface PathShape extends Inked {
  kind: 'path';
  d: string;
}

/** Archivo SemiBold, `size` to the em, starting at `x` on the baseline `y`. */
export interface TextShape extends Inked {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  size: number;
}

export type Shape = PathShape | TextShape;

export interface PageOptions {
  widthSpaces: number;
  /** The measures to show, from 0 and inclusive. The whole part by default. */
  firstIndex?: number;
  lastIndex?: number;
  /** The player's bass drum. The others are drawn faint. */
  bassDrum?: number | null;
}

export interface PageMeasure {
  /** Its place in the part. */
  index: number;
  measure: Measure;
  /** Its number on the player's paper. */
  label: string;
  showsMeter: boolean;
}

export interface PageLine {
  firstIndex: number;
  lastIndex: number;
  /** From the top of the page. Lines touch: each holds its own margins above and below. */
  y: number;
  height: number;
}

export interface Page {
  part: Part;
  bassDrum: number | null;
  measures: PageMeasure[];
  width: number;
  height: number;
  lines: PageLine[];
}

export interface EngravedMeasure {
  index: number;
  /** Its opening barline, or the end of the clef at the start of a line. */
  left: number;
  /** Its closing barline. */
  right: number;
  /** The centre of each event's head. For a rest that fills the measure, where beat 1 would be. */
  eventXs: number[];
}

/** Positions are from the line's own top left corner. */
export interface EngravedLine {
  width: number;
  height: number;
  shapes: Shape[];
  staffTop: number;
  staffBottom: number;
  /** The centre of a clear lane under the staff, `MARK_LANE_HEIGHT` high, for timing marks. */
  markY: number;
  measures: EngravedMeasure[];
}
