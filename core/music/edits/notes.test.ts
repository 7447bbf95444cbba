import { measureOf } from '../testing/build';
import { MARKS, toggleMark } from './marks';
import { clearSticking, setDrums, writeRest, writeStroke } from './notes';
import { chooseValue } from './rhythm';
import { after, draftOf, measuresIn, measuresOf } from './testing/drafts';

test.each([
  ['Accent', 'r L r l'],
  ['Shot', 'r lx r l'],
  ['Flam', 'r fl r l'],
  ['Diddle', 'r l/ r l'],
  ['Buzz', 'r lz r l'],
])('%s goes on the chosen note alone, and comes off again', (mark, expected) => {
  const marked = after(draftOf('r l r l'), { beat: 1 }, [toggleMark, mark]);
  expect(measuresIn(marked)).toStrictEqual(measuresOf(expected));
  expect(measuresIn(after(marked, [toggleMark, mark]))).toStrictEqual(measuresOf('r l r l'));
});

test('a buzz replaces a diddle, and a shot a rim click', () => {
  const draft = after(draftOf('r/k l r l'), [toggleMark, 'Buzz'], [toggleMark, 'Shot']);
  expect(measuresIn(draft)).toStrictEqual(measuresOf('rzx l r l'));
});

test('a rest keeps the dynamic and sheds the stroke', () => {
  const draft = after(draftOf('(ff) fRx/^:[12] l:2 r l', 'tenors'), [writeRest]);
  expect(measuresIn(draft)[0].events[0]).toStrictEqual(
    measureOf([[1, { rest: true, dynamic: 'ff' }]]).events[0],
  );
});

test('a new note stays on the drum of the one before', () => {
  const steps = [
    [writeStroke, 'R'],
    [setDrums, [3]],
    [writeStroke, 'L'],
    [writeStroke, 'R'],
    [setDrums, [1, 2, 3, 4, 5]],
  ];
  expect(measuresIn(after(draftOf('. . . .', 'bass'), ...steps))).toStrictEqual(
    measuresOf('r:3 l r:u .', 'bass'),
  );
});

test('a sticking replaces the one as printed, or is taken away', () => {
  const [sticked, cleared] = [[writeStroke, 'R'], [clearSticking]].map(
    (step) => measuresIn(after(draftOf('b l r l'), step))[0].events[0],
  );
  expect(sticked).toStrictEqual(measureOf([[1, { sticking: 'R' }]]).events[0]);
  expect(cleared).toStrictEqual(measureOf([1]).events[0]);
});

test('what no key changes stays on an edited note', () => {
  const kept = { text: 'edge', tenuto: true, cue: true, hairpin: 'crescendo', hairpinStart: true };
  const draft = after(
    draftOf([measureOf([[2, kept], 2])]),
    [chooseValue, { base: 1, dots: 1 }],
    [writeStroke, 'L'],
    ...MARKS.map((mark) => [toggleMark, mark]),
  );
  expect(measuresIn(draft)[0].events[0]).toMatchObject(kept);
});

describe('a tie over the barline', () => {
  const tied = draftOf([measureOf([[4, { tieToNext: true }]]), measureOf([[4, { tied: true }]])]);
  const ends = (draft) =>
    measuresIn(draft).flatMap(({ events }) =>
      events.filter((event) => event.tied || event.tieToNext),
    );

  test('outlasts an accent on its first note', () => {
    expect(ends(after(tied, [toggleMark, 'Accent']))).toHaveLength(2);
  });

  test.each([
    ['its first note becomes a rest', [[writeRest]]],
    ['its first note is shortened', [[chooseValue, { base: 1, dots: 0 }]]],
    ['its second note becomes a rest', [{ measureIndex: 1 }, [writeRest]]],
    ['its second note is given a hand', [{ measureIndex: 1 }, [writeStroke, 'R']]],
  ])('goes when %s', (_, steps) => {
    expect(ends(after(tied, ...steps))).toEqual([]);
  });

  test('leads to a struck release once its first note is a buzz', () => {
    expect(ends(after(tied, [toggleMark, 'Buzz']))).toMatchObject([
      { buzz: true, tieToNext: true },
    ]);
  });
});
