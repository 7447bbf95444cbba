import { strokeCount } from '../../music/events';
import { bookPiece, RUDIMENT_CHAPTERS } from '../book';

/** The Percussive Arts Society's 40, led by the right hand. Small letters are grace notes. */
const STANDARD = {
  'Single Stroke Roll': 'RLRLRLRL',
  'Single Stroke Four': 'RLRL',
  'Single Stroke Seven': 'RLRLRLR',
  'Multiple Bounce Roll': 'RzLzRzLzRzLzRzLzRzLzRzLzR',
  'Triple Stroke Roll': 'RRRLLL',
  'Double Stroke Open Roll': 'RRLLRRLL',
  'Five Stroke Roll': 'RRLLR',
  'Six Stroke Roll': 'RLLRRL',
  'Seven Stroke Roll': 'RRLLRRL',
  'Nine Stroke Roll': 'RRLLRRLLR',
  'Ten Stroke Roll': 'RRLLRRLLRL',
  'Eleven Stroke Roll': 'RRLLRRLLRRL',
  'Thirteen Stroke Roll': 'RRLLRRLLRRLLR',
  'Fifteen Stroke Roll': 'RRLLRRLLRRLLRRL',
  'Seventeen Stroke Roll': 'RRLLRRLLRRLLRRLLR',
  'Single Paradiddle': 'RLRR LRLL',
  'Double Paradiddle': 'RLRLRR LRLRLL',
  'Triple Paradiddle': 'RLRLRLRR LRLRLRLL',
  'Single Paradiddle-diddle': 'RLRRLL RLRRLL RLRRLL R',
  Flam: 'lR rL',
  'Flam Accent': 'lRLR rLRL',
  'Flam Tap': 'lRR rLL',
  Flamacue: 'lRLRL lR',
  'Flam Paradiddle': 'lRLRR rLRLL',
  'Single Flammed Mill': 'lRRLR rLLRL',
  'Flam Paradiddle-diddle': 'lRLRRLL rLRLLRR',
  Pataflafla: 'lRLRrL',
  'Swiss Army Triplet': 'lRRL lRRL lRRL lR',
  'Inverted Flam Tap': 'lRL rLR',
  'Flam Drag': 'lRLLR rLRRL',
  Drag: 'llR rrL',
  'Single Drag Tap': 'llRL rrLR',
  'Double Drag Tap': 'llRllRL rrLrrLR',
  'Lesson 25': 'llRLR',
  'Single Dragadiddle': 'RRLRR LLRLL',
  'Drag Paradiddle #1': 'RllRLRR LrrLRLL',
  'Drag Paradiddle #2': 'RllRllRLRR LrrLrrLRLL',
  'Single Ratamacue': 'llRLRL rrLRLR',
  'Double Ratamacue': 'llRllRLRL rrLrrLRLR',
  'Triple Ratamacue': 'llRllRllRLRL rrLrrLrrLRLR',
};

const RUDIMENTS = RUDIMENT_CHAPTERS.flatMap(({ entries }) => entries);

const mirrored = (sticking) =>
  sticking.replace(/[rl]/gi, (hand) => ({ R: 'L', L: 'R', r: 'l', l: 'r' })[hand]);

function lettersOf(note) {
  const graces = mirrored(note.sticking)
    .toLowerCase()
    .repeat(note.graces?.length ?? 0);
  return graces + note.sticking.repeat(strokeCount(note)) + (note.buzz ? 'z' : '');
}

test('the book has the 40 standard rudiments', () => {
  expect(RUDIMENTS).toHaveLength(40);
  expect(RUDIMENTS.map(({ title }) => title).sort()).toEqual(Object.keys(STANDARD).sort());
});

test.each(RUDIMENTS)('$title has the standard sticking, off either hand', ({ id, title }) => {
  const standard = STANDARD[title].replaceAll(' ', '');
  for (const { measures } of bookPiece(id).parts) {
    const notes = measures.flatMap(({ events }) => events).filter(({ rest }) => !rest);
    expect(notes.map(lettersOf).join('')).toMatch(
      new RegExp(`^${standard}(${standard}|${mirrored(standard)})*$`),
    );
  }
});
