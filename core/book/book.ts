import { DRUMS, type Piece } from '../music/types';
import { SECTIONALS } from './exercises/sectionals';
import { STROKES } from './exercises/strokes';
import { readPart } from './readPart';
import type { BookEntry, Chapter } from './types';

export const EXERCISE_CHAPTERS: Chapter[] = [STROKES, SECTIONALS];

export const BOOK: BookEntry[] = EXERCISE_CHAPTERS.flatMap(({ entries }) => entries);

export function isBookId(pieceId: string): boolean {
  return pieceId.startsWith('book-');
}

export function bookEntry(pieceId: string): BookEntry | undefined {
  return BOOK.find(({ id }) => id === pieceId);
}

export function bookPiece(id: string): Piece {
  const entry = bookEntry(id);
  if (!entry) throw new Error('This exercise is not in the book. Update Tapoff to get it.');
  const { title, startTempo, notes, timeSig = { num: 4, den: 4 } } = entry;
  return {
    id,
    title,
    defaultTempo: startTempo,
    parts: DRUMS.map((drum) =>
      readPart(typeof notes === 'string' ? notes : notes[drum], drum, timeSig),
    ),
    ownerId: 'book',
    visibility: 'private',
    lineId: null,
    sourcePieceId: null,
    updatedAt: 0,
    deleted: false,
  };
}
