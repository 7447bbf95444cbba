import type { WrittenNote } from '../written/types';

/** Steps to a quarter note: fine enough for sixty-fourths and their triplets. */
export const ROUNDING_GRID = 48;

/** Moves notes to the nearest step, for a rhythm that has no readable form as it stands. */
export function roundedNotes(notes: WrittenNote[], length: number): WrittenNote[] {
  const lastStep = Math.round(length * ROUNDING_GRID) - 1;
  return notes.map((note) => {
    const start = Math.min(lastStep, Math.round(note.start * ROUNDING_GRID));
    const end = Math.max(start + 1, Math.round(note.end * ROUNDING_GRID));
    return { ...note, start: start / ROUNDING_GRID, end: end / ROUNDING_GRID, brackets: [] };
  });
}
