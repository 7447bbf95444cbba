import { musicSchema } from '../music/schema';
import { BOOK, bookPiece } from './book';

test.each(BOOK.map(({ id }) => id))('every measure of %s adds up, in three parts', (id) => {
  const piece = bookPiece(id);
  expect(musicSchema.safeParse(piece).error).toBeUndefined();
  expect(piece.parts.map((part) => part.id)).toEqual(['snare', 'tenors', 'bass']);
});
