import { unwritableEvents } from '../music/edits/testing/writable';
import { drumsStruck } from '../music/kit';
import { musicSchema } from '../music/schema';
import { MAX_TEMPO } from '../music/tempo';
import { BOOK, bookPiece, EXERCISE_CHAPTERS, RUDIMENT_CHAPTERS } from './book';

const LEVELS = ['Beginner', 'Intermediate', 'Advanced'];

const notesOf = ({ measures }) =>
  measures.flatMap(({ events }) => events).filter(({ rest }) => !rest);

test.each(BOOK)(
  'every measure of $title adds up and can be printed',
  ({ id, startTempo, goalTempo }) => {
    const piece = bookPiece(id);
    expect(musicSchema.safeParse(piece).error).toBeUndefined();
    expect(unwritableEvents(piece)).toEqual([]);
    expect(piece.parts.map((part) => part.id)).toEqual(['snare', 'tenors', 'bass']);
    expect(goalTempo).toBeGreaterThan(startTempo);
    expect(goalTempo).toBeLessThanOrEqual(MAX_TEMPO);
  },
);

test.each(EXERCISE_CHAPTERS.flatMap(({ entries }) => entries))(
  'in $title the tenors move around, and the basses split on a line of five',
  ({ id }) => {
    const [, tenors, bass] = bookPiece(id).parts;
    const splits = new Set(notesOf(bass).flatMap(({ drums = [] }) => drums));
    expect(
      new Set(notesOf(tenors).flatMap((note) => drumsStruck(note, tenors))).size,
    ).toBeGreaterThanOrEqual(4);
    expect(splits.size).toBeGreaterThanOrEqual(4);
    expect(Math.max(...splits)).toBeLessThanOrEqual(5);
  },
);

test('no two entries share an id or a title, and Eights is first', () => {
  expect(new Set(BOOK.flatMap(({ id, title }) => [id, title])).size).toBe(2 * BOOK.length);
  expect(BOOK[0]).toMatchObject({ id: 'book-eights', title: 'Eights' });
});

test.each([...EXERCISE_CHAPTERS, ...RUDIMENT_CHAPTERS])(
  '$skill runs from easy to hard',
  ({ entries }) => {
    const ranks = entries.map(({ level }) => LEVELS.indexOf(level));
    expect(ranks).toEqual([...ranks].sort());
  },
);

test('an id that is not in the book is refused', () => {
  expect(() => bookPiece('book-nothing')).toThrow('not in the book');
});
