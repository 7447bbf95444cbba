import { column, importFile, importSnare, strokeBeats } from '../testing/read';
import {
  direction,
  ending,
  endRepeat,
  measureStyle,
  note,
  rest,
  scoreXml,
  START_REPEAT,
  tempo,
  words,
} from '../testing/xml';

const END = endRepeat();
const SEGNO = direction('<segno/>');
const CODA = direction('<coda/>');
const under = (number) => ending(number) + ending(number, 'stop');

async function play(signs) {
  const { measures, events, changes } = await importSnare(
    ...signs.map((each) => tempo(90) + note(4) + each),
  );
  return {
    order: column(measures, 'number').join(''),
    changes,
    text: column(events, 'text').join(''),
  };
}

test.each([
  ['a repeat from the top', ['', END, ''], '12123'],
  ['a counted repeat', ['', START_REPEAT + endRepeat(3), ''], '12223'],
  ['a count that is only typed', [START_REPEAT + words('Play 3x'), END], '121212'],
  ['a repeat inside a repeat', [START_REPEAT, START_REPEAT + END, END], '12231223'],
  ['two endings', ['', under(1) + END, under(2), ''], '12134'],
  ['an ending for several passes', ['', under('1, 2') + END, under(3)], '121213'],
  ['a first ending alone', ['', under(1) + END, ''], '1213'],
  ['a bracket that stops short of its repeat', ['', under(1), END, ending(2)], '12314'],
  [
    'a repeat that starts in a second ending',
    ['', under(1) + END, START_REPEAT + under(2), END],
    '1213434',
  ],
  [
    'two repeats with endings',
    ['', under(1) + END, under(2), START_REPEAT, under(1) + END, under(2)],
    '12134546',
  ],
  ['D.C. al Fine', ['', '<sound fine="yes"/>', '<sound dacapo="yes"/>'], '12312'],
  ['D.C. with no second repeat', ['', under(1) + END, under(2), words('D.C.')], '12134134'],
  [
    'D.S. al Coda',
    ['', '<sound segno="s"/>', '<sound tocoda="c"/>', '<sound dalsegno="s"/>', '<sound coda="c"/>'],
    '1234235',
  ],
  ['D.S. al Coda in words', ['', SEGNO, words('To Coda'), words('D.S. al Coda'), CODA], '1234235'],
  [
    'two coda signs, and a repeat in the coda',
    [CODA, words('D.C. al Coda'), CODA + START_REPEAT + END],
    '12133',
  ],
])('%s', async (_, signs, order) => {
  expect(await play(signs)).toEqual({ order, changes: [], text: '' });
});

test.each([
  [['', words('D.S.')], '12', /^Measure 2: A D.S. has no sign/],
  [[words('To Coda'), words('D.C. al Coda')], '1212', /^Measure 1: The file marks no coda/],
  [[END, END], '11212', /^Measure 2: A repeat has no start sign/],
  [[words('Fine'), words('D.C. al Fine'), ''], '121', /^Measure 3: No repeat or jump leads here/],
  [[words('4x')], '1', /^Measure 1: The typed count “4x”/],
])('signs that don’t add up are listed: %#', async (signs, order, change) => {
  expect(await play(signs)).toMatchObject({ order, changes: [expect.stringMatching(change)] });
});

test('a jump that is printed only over the top staff moves the battery too', async () => {
  const flute = { name: 'Flute', measures: [rest(4), rest(4) + words('D.C.')] };
  const { measures } = await importFile(scoreXml([flute, { measures: [note(4), note(4)] }]));
  expect(column(measures, 'sourceMeasure')).toEqual([1, 2, 1, 2]);
});

describe('measure-repeat signs', () => {
  const repeatLast = (count) =>
    measureStyle(`<measure-repeat type="start">${count}</measure-repeat>`) + rest(4);
  const beats = ({ measures }) => measures.map(({ events }) => strokeBeats(events).join(''));

  test('repeat one or two measures until they stop', async () => {
    const stop = measureStyle('<measure-repeat type="stop"/>') + rest(4);
    const piece = await importSnare(
      note(4),
      note(2).repeat(2),
      repeatLast(2),
      rest(4),
      repeatLast(1),
      stop,
    );
    expect(beats(piece)).toEqual(['0', '02', '0', '02', '02', '']);
  });

  test('that never stop end at the next written note', async () => {
    const piece = await importSnare(
      note(4, { lyric: 'L' }),
      repeatLast(1),
      rest(4),
      note(2).repeat(2),
      rest(4),
    );
    expect(beats(piece)).toEqual(['0', '0', '0', '02', '']);
    expect(piece.events[2].sticking).toBe('L');
  });
});
