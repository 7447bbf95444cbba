import { measureOf } from '../testing/build';
import { toggleMark } from './marks';
import { setDynamic, writeRest, writeStroke } from './notes';
import { chooseValue, removeTuplet, repeatToEnd, TUPLETS } from './rhythm';
import { after, draftOf, measuresIn, measuresOf } from './testing/drafts';

const [R, L, REST, FILL] = [[writeStroke, 'R'], [writeStroke, 'L'], [writeRest], [repeatToEnd]];
const value = (base, dots = 0) => [chooseValue, { base, dots }];
const TRIPLET = [chooseValue, TUPLETS['Eighth triplet']];

test.each([
  [
    'four taps write a measure of sixteenths',
    '. . . .',
    [value(1 / 4), R, L, FILL],
    'rlrl rlrl rlrl rlrl',
  ],
  [
    'strokes run on over the barline',
    '. . . . | . . . .',
    [{ beat: 3 }, R, L],
    '. . . r | l . . .',
  ],
  ['a rest takes its turn in a run', '. . . .', [value(1 / 4), R, REST, R], 'r.r. . . .'],
  ['triplets run on into the next beat', '. . . .', [TRIPLET, R, L, R, L], 'rlr l.. . .'],
  ['a dotted eighth leaves a sixteenth', '. . . .', [value(1 / 2, 1), R, L, R, L], 'r--l r--l . .'],
  ['a shorter note leaves rests', 'r l r l', [value(1 / 4)], 'r..- l r l'],
  ['a longer note covers what follows', 'rlrl r l r', [value(1 / 2)], 'r-rl r l r'],
  ['a value inside a tuplet stays inside it', 'rlr l r l', [value(1)], 'r-r l r l'],
  ['a tuplet takes in the notes under it', 'Rl r l r', [TRIPLET], 'Rl. r l r'],
  [
    'one tuplet replaces another',
    'rlr l r l',
    [{ beat: 1 / 3 }, [chooseValue, TUPLETS.Fivelet]],
    'rlr.. l r l',
  ],
  ['a tuplet turns back into plain notes', 'Rlr l r l', [[removeTuplet]], 'Rl l r l'],
  [
    'Fill repeats marks but not dynamics',
    '. . . .',
    [value(1 / 2), R, [toggleMark, 'Accent'], [setDynamic, 'f'], L, L, FILL],
    '(f) Rl lR ll Rl',
  ],
])('%s', (_, text, steps, expected) => {
  expect(measuresIn(after(draftOf(text), ...steps))).toStrictEqual(measuresOf(expected));
});

test('rests follow the beats of the meter', () => {
  const sevenEight = (text) => measuresOf(text, 'snare', { num: 7, den: 8 });
  expect(measuresIn(after(draftOf(sevenEight('. . .')), value(1 / 2), R))).toEqual(
    sevenEight('r. . .'),
  );
});

test.each([
  ['rlrl r l r', value(1), 3],
  ['r..- r l r', value(1), 0],
  ['rlrl r l r', TRIPLET, 1],
  ['r rlr l r', value(1, 1), 3],
  ['rlr l r l', [removeTuplet], 1],
  ['r l . l', FILL, 2],
])('an edit of "%s" counts the notes that it drops', (text, [edit, ...args], dropped) => {
  expect(edit(draftOf(text), ...args).droppedNotes).toBe(dropped);
});

test('a value that overruns the measure or the tuplet is refused', () => {
  expect(() => after(draftOf('r l r l'), { beat: 3 }, value(2))).toThrow('too long');
  expect(() => after(draftOf('rlr l r l'), { beat: 2 / 3 }, value(1))).toThrow('too long');
});

test('a measure takes no more than 256 notes and rests', () => {
  const full = measureOf(Array(256).fill(1 / 4), { timeSig: { num: 64, den: 4 } });
  expect(() => after(draftOf([full]), value(1 / 8))).toThrow('up to 256 notes and rests');
});

test('new rests leave a hairpin whole', () => {
  const shortened = after(draftOf('(p<) r l r (f) l'), value(1 / 2));
  expect(measuresIn(shortened)).toEqual(measuresOf('(p<) r. l r (f) l'));
});
