export type Verdict = 'hit' | 'early' | 'late' | 'missed' | 'free';

/** What became of one written stroke in one pass. */
export interface StrokeResult {
  /** From 0. */
  pass: number;
  /** Its index in `Timeline.strokes`. */
  strokeIndex: number;
  verdict: Verdict;
  /** Played minus written: negative is early. Null when nothing was matched. */
  errorMs: number | null;
}

/** One measure of the loop, over all passes. */
export interface MeasureResult {
  /** Its index in the part's measures. */
  index: number;
  notes: number;
  /** Null when the player has no notes in it. */
  scorePct: number | null;
}

/** hits + early + late + missed = notes. */
export interface RepCounts {
  notes: number;
  hits: number;
  early: number;
  late: number;
  missed: number;
  extra: number;
  scorePct: number;
}

/** Why a rep earns nothing: no whole pass, no notes for this player, or nothing heard. */
export type Uncounted = 'unfinished' | 'noNotes' | 'silent';

export interface RepResult extends RepCounts {
  /** The whole passes that were scored. */
  passes: number;
  uncounted: Uncounted | null;
  xp: number;
  clean: boolean;
  /** The mean error; negative is early. Null with no matched stroke. */
  leanMs: number | null;
  /** The errors' standard deviation. Null with under two matched strokes. */
  spreadMs: number | null;
  strokes: StrokeResult[];
  measures: MeasureResult[];
}

export type FindingKind = 'hand' | 'accent' | 'diddle' | 'entrance' | 'drift' | 'measures' | 'lean';

/** One thing to fix, in a sentence for the player. */
export interface Finding {
  kind: FindingKind;
  text: string;
}
