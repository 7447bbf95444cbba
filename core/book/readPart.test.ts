import { FOUR_FOUR } from '../music/testing/build';
import { readPart } from './readPart';

const eventsOf = (text, drum = 'snare', timeSig = FOUR_FOUR) =>
  readPart(text, drum, timeSig).measures.flatMap(({ events }) => events);
const column = (events, field) => events.map((event) => event[field]);

test('slots share their beat, and dashes lengthen a note or a rest', () => {
  const events = eventsOf('r--l .-rl r-l rlr,l');
  expect(column(events, 'duration')).toEqual([
    3 / 4,
    1 / 4,
    1 / 2,
    1 / 4,
    1 / 4,
    2 / 3,
    1 / 3,
    1 / 6,
    1 / 6,
    1 / 6,
    1 / 2,
  ]);
  expect(events.filter(({ rest }) => rest)).toMatchObject([{ beat: 1 }]);
  expect(
    column(
      events.filter(({ tuplets }) => tuplets?.[0].start),
      'beat',
    ),
  ).toEqual([2, 3]);
});

test('three slots are a triplet in a plain beat, and eighths in a dotted one', () => {
  const [first, , , last] = eventsOf('rlr lrl', 'snare', { num: 5, den: 8 });
  expect(first.tuplets).toEqual([{ actual: 3, normal: 2, start: true }]);
  expect([last.duration, last.tuplets]).toEqual([1 / 2, undefined]);
});

test.each([
  ['l', { sticking: 'L', accent: false }],
  ['fRx', { sticking: 'R', accent: true, rim: true, graces: [{}] }],
  ['dr/', { graces: [{}, {}], slashes: 1 }],
  ['lz', { buzz: true }],
  ['rk', { click: 'rim', rim: false }],
  ['B^', { sticking: null, stickingText: 'B', marcato: true }],
])('%s is read with its marks', (word, marks) => {
  expect(eventsOf(`${word} . . .`)[0]).toMatchObject(marks);
});

test('drums are named for a beat or for each note, and hold until the next', () => {
  expect(column(eventsOf('r rl:13 r b:[24]', 'tenors'), 'tenorDrum')).toEqual([2, 1, 3, 3, 2]);
  expect(column(eventsOf('r rl:4 r r:u', 'bass'), 'drums')).toEqual([
    undefined,
    [4],
    [4],
    [4],
    undefined,
  ]);
});

test('a hairpin runs to the next dynamic', () => {
  const events = eventsOf('(p<) r l (f) r l');
  expect(column(events, 'dynamic')).toEqual(['p', null, 'f', null]);
  expect(column(events, 'hairpin')).toEqual(['crescendo', 'crescendo', undefined, undefined]);
});

test.each([
  ['r l r', '"r l r" must have 4 beats.'],
  ['r l r q', '"q" is not a rhythm.'],
  ['rlrl:12 l r l', '":12" must name one drum, or one for each of 4 notes.'],
])('"%s" is refused', (text, message) => {
  expect(() => eventsOf(text, 'tenors')).toThrow(message);
});
