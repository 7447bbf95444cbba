import type { Drum, TimeSig } from '../music/types';

/** An exercise or a rudiment. Its notes stay text until it is opened. */
export interface BookEntry {
  /** Reps are stored under it, so it never changes. */
  id: `book-${string}`;
  title: string;
  trains: string;
  level: 'Beginner' | 'Intermediate' | 'Advanced';
  startTempo: number;
  goalTempo: number;
  /** 4/4 when left out. */
  timeSig?: TimeSig;
  /** In the text form of docs/book.md: a part for each drum, or one that all of them play. */
  notes: Record<Drum, string> | string;
}

/** The entries that work on one skill, easiest first. */
export interface Chapter {
  skill: string;
  entries: BookEntry[];
}
