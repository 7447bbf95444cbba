import { column, importSnare } from './testing/read';
import {
  articulation,
  chord,
  direction,
  dynamic,
  grace,
  note,
  offset,
  rest,
  tempo,
  wedge,
  words,
} from './testing/xml';

describe('articulations', () => {
  test('each stays on its own note', async () => {
    const marked = ['accent', 'strong-accent', 'tenuto'].map((name) =>
      note(1, { signs: articulation(name) }),
    );
    const { events } = await importSnare(marked.join('') + note());
    expect(column(events, 'accent')).toEqual([true, true, false, false]);
    expect(column(events, 'marcato')).toEqual([null, true, null, null]);
    expect(column(events, 'tenuto')).toEqual([null, null, true, null]);
  });

  test('one on any note of a chord is the chord’s', async () => {
    const { events } = await importSnare(
      note(2) + chord(2, { signs: articulation('accent') }) + note(2),
    );
    expect(column(events, 'accent')).toEqual([true, false]);
  });

  test('what Tapoff can’t show is listed by measure', async () => {
    const staccato = note(4, { signs: articulation('staccato') });
    const { changes } = await importSnare(
      tempo(90) + staccato,
      staccato,
      note(4, { signs: '<fermata/>' }),
      staccato,
    );
    expect(changes).toEqual([
      'Measures 1–2, 4: The staccato sign was left out.',
      'Measure 3: A fermata plays in time.',
    ]);
  });
});

describe('sticking', () => {
  const TYPED = ['R', ' l ', 'B', 'Rlr', 'L.', '', 'edge', 'roll'];

  test.each([
    ['lyrics', (text) => note(0.5, { lyric: text })],
    ['staff text', (text) => words(text) + note(0.5)],
  ])('as %s', async (_, write) => {
    const { events } = await importSnare(TYPED.map(write).join(''));
    expect(column(events, 'sticking')).toEqual(['R', 'L', null, 'R', 'L', null, null, null]);
    expect(column(events, 'stickingText')).toEqual([null, 'l', 'B', 'Rlr', null, null, null, null]);
    expect(column(events, 'text')).toEqual([null, null, null, null, null, null, 'edge', 'roll']);
  });

  test('text with an offset goes to the nearest note', async () => {
    const { events } = await importSnare(
      words('R', offset(1.9)) + note().repeat(2) + words('L', offset(-1)) + note().repeat(2),
    );
    expect(column(events, 'sticking')).toEqual([null, 'L', 'R', null]);
  });

  test('letters typed in one text run on, and spare ones are listed', async () => {
    const { events, changes } = await importSnare(
      tempo(90) + note() + words('R L L R') + note().repeat(3),
    );
    expect(column(events, 'sticking')).toEqual([null, 'R', 'L', 'L']);
    expect(changes).toEqual(['Measure 1: Sticking with no note of its own was left out.']);
  });

  test('a boxed B is a rehearsal mark', async () => {
    const { measures, events } = await importSnare(
      direction('<rehearsal>A</rehearsal>') + note(4),
      direction('<words enclosure="rectangle">B</words>') + note(4),
      note(4),
    );
    expect(column(measures, 'rehearsal')).toEqual(['A', 'B', null]);
    expect(column(events, 'stickingText')).toEqual([null, null, null]);
  });
});

describe('grace notes', () => {
  test('flams and drags take no time and keep their own sticking', async () => {
    const flam = grace({ lyric: 'l' }) + note(1, { lyric: 'R' });
    const drag = (words('r') + grace()).repeat(2) + words('L') + note();
    const { events } = await importSnare(flam + drag + grace() + note(1, { lyric: 'lR' }) + note());
    expect(column(events, 'beat')).toEqual([0, 1, 2, 3]);
    expect(column(events, 'sticking')).toEqual(['R', 'L', 'R', null]);
    expect(events.map(({ graces = [] }) => column(graces, 'stickingText'))).toEqual([
      ['l'],
      ['r', 'r'],
      ['l'],
      [],
    ]);
  });

  test('they lead over a barline, but not to a rest', async () => {
    const { events, changes } = await importSnare(
      tempo(90) + note(4) + grace(),
      note(2) + grace() + rest(2),
    );
    expect(column(events, 'graces')).toEqual([null, [{}], null]);
    expect(changes).toEqual(['Measure 2: Grace notes that lead to no note were left out.']);
  });
});

describe('dynamics', () => {
  test('as a direction, on a note, or typed', async () => {
    const { events } = await importSnare(
      dynamic('ppp', offset(0.1)) +
        note() +
        note() +
        note(1, { signs: '<dynamics><sfz/></dynamics>' }) +
        words('mf') +
        note(),
    );
    expect(column(events, 'dynamic')).toEqual(['ppp', null, 'sfz', 'mf']);
  });

  test('one at the end of a long roll goes to its release', async () => {
    const { events } = await importSnare(
      dynamic('p') + dynamic('ff', offset(3.5)) + note(4),
      note(4),
    );
    expect(column(events, 'dynamic')).toEqual(['p', 'ff']);
  });

  test('hairpins cover their notes, and two in a row stay two', async () => {
    const { events } = await importSnare(
      note(2) + wedge('crescendo') + note(2),
      note() +
        wedge('crescendo') +
        wedge('stop') +
        note() +
        wedge('stop') +
        wedge('diminuendo') +
        note() +
        wedge('stop') +
        note(),
    );
    expect(column(events, 'hairpin')).toEqual([
      null,
      'crescendo',
      'crescendo',
      'crescendo',
      'diminuendo',
      null,
    ]);
    expect(column(events, 'hairpinStart')).toEqual([null, true, null, true, true, null]);
  });
});
