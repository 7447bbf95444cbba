import { DRUMS, type Piece } from '../music/types';
import { CADENCES } from './exercises/cadences';
import { DIDDLES } from './exercises/diddles';
import { FLAMS } from './exercises/flams';
import { GRIDS } from './exercises/grids';
import { ROLLS } from './exercises/rolls';
import { SECTIONALS } from './exercises/sectionals';
import { STROKES } from './exercises/strokes';
import { TIMING } from './exercises/timing';
import { readPart } from './readPart';
import { DIDDLE_RUDIMENTS } from './rudiments/diddles';
import { DRAG_RUDIMENTS } from './rudiments/drags';
import { FLAM_RUDIMENTS } from './rudiments/flams';
import { ROLL_RUDIMENTS } from './rudiments/rolls';
import type { BookEntry, Chapter } from './types';

export const EXERCISE_CHAPTERS: Chapter[] = [
  STROKES,
  TIMING,
  ROLLS,
  DIDDLES,
  GRIDS,
  FLAMS,
  SECTIONALS,
  CADENCES,
];

export const RUDIMENT_CHAPTERS: Chapter[] = [
  ROLL_RUDIMENTS,
  DIDDLE_RUDIMENTS,
  FLAM_RUDIMENTS,
  DRAG_RUDIMENTS,
];

export const BOOK: BookEntry[] = [...EXERCISE_CHAPTERS, ...RUDIMENT_CHAPTERS].flatMap(
  ({ entries }) => entries,
);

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
