import { column, importFile, importSnare } from '../testing/read';
import {
  direction,
  endRepeat,
  measureStyle,
  note,
  rest,
  scoreXml,
  snareXml,
  tempo,
  time,
  words,
} from '../testing/xml';

describe('meter', () => {
  test('changes, plain or added up', async () => {
    const { measures } = await importSnare(
      note(4),
      time(3, 4) + note(3),
      note(3),
      time('3+2', 8) + note(1.5) + note(),
    );
    expect(measures.map(({ timeSig: { num, den } }) => `${num}/${den}`)).toEqual([
      '4/4',
      '3/4',
      '3/4',
      '5/8',
    ]);
    expect(column(measures, 'grouping')).toEqual([null, null, null, [3, 2]]);
  });

  test('7/8 is grouped as it is beamed', async () => {
    const beamed = (count) =>
      note(0.5, { beam: 'begin' }) + note(0.5).repeat(count - 2) + note(0.5, { beam: 'end' });
    const { measures } = await importSnare(
      time(7, 8) + [3, 2, 2].map(beamed).join(''),
      rest(3.5),
      [2, 2, 3].map(beamed).join(''),
    );
    expect(column(measures, 'grouping')).toEqual([[3, 2, 2], [3, 2, 2], null]);
  });

  test('a pickup is as short in a part that rests, and keeps its printed number', async () => {
    const xml = scoreXml([
      { measures: [tempo(90) + note(), note(4), note(3)] },
      { measures: [rest(4), rest(4), rest(4)] },
    ]);
    const { music, changes } = await importFile(
      xml.replace(/number="(\d)"/g, (_, n) => `number="${n - 1}"`),
    );
    expect(column(music.parts[1].measures, 'length')).toEqual([1, null, 3]);
    expect(column(music.parts[1].measures, 'number')).toEqual(['0', '1', '2']);
    expect(changes).toEqual([]);
  });

  test('a measure that doesn’t add up is listed', async () => {
    const { changes } = await importSnare(tempo(90) + note(4), note(3), note(4) + note());
    expect(changes).toEqual([
      expect.stringMatching(/^Measure 2: .* shorter/),
      expect.stringMatching(/^Measure 3: .* longer/),
    ]);
  });

  test('a multi-measure rest is one rest in each measure', async () => {
    const { events } = await importSnare(
      time(5, 4) + measureStyle('<multiple-rest>3</multiple-rest>') + rest(4),
      rest(4),
      '',
    );
    expect(events).toMatchObject(Array(3).fill({ rest: true, duration: 5 }));
  });

  test('a part that ends early rests to the end', async () => {
    const { events, changes } = await importFile(
      scoreXml([{ measures: [tempo(90) + note(4)] }, { measures: [note(4), note(4)] }]),
    );
    expect(column(events, 'rest')).toEqual([false, true]);
    expect(changes).toEqual(['Measure 2: The part ends early, and rests from here on.']);
  });
});

describe('tempo', () => {
  const QUARTER = '<beat-unit>quarter</beat-unit>';
  const DOTTED = `${QUARTER}<beat-unit-dot/>`;
  const metronome = (inside) => direction(`<metronome>${inside}</metronome>`);
  const marks = ({ measures }) =>
    measures.map(({ tempos = [] }) => tempos.map((each) => each.quarterBpm ?? each.ramp).join());
  const importMarked = (...signs) => importSnare(...signs.map((each) => each + note(4)));

  test.each([
    [80, tempo(79.9998)],
    [120, time(6, 8) + tempo(180)],
    [120, time(12, 8) + metronome(`${DOTTED}<per-minute>c. 120</per-minute>`)],
    [110, time(2, 2) + tempo(220)],
    [172, words('BPM 172')],
    [144, words('Driving (♩ = 144)')],
    [96, time(6, 8) + words('q. = 96')],
    [100, words('accents = 12')],
    [240, tempo(300)],
  ])('starts at %i in the beat that is counted: %#', async (expected, signs) => {
    expect((await importFile(snareXml(signs))).music.defaultTempo).toBe(expected);
  });

  test('a missing or capped tempo is listed', async () => {
    expect((await importMarked('')).changes).toEqual([
      expect.stringMatching(/no opening tempo.* 100/),
    ]);
    expect((await importMarked(tempo(300))).changes).toEqual([
      expect.stringMatching(/300 is out of range/),
    ]);
  });

  test('a change keeps its beat', async () => {
    const { measures } = await importSnare(tempo(79.9998) + note(2) + tempo(132) + note(2));
    expect(measures[0].tempos).toEqual([
      { beat: 0, quarterBpm: 80 },
      { beat: 2, quarterBpm: 132 },
    ]);
  });

  test('a change of pulse and Tempo I become numbers', async () => {
    expect(
      marks(await importMarked(tempo(120), metronome(QUARTER + DOTTED), words('Tempo I'))),
    ).toEqual(['120', '180', '120']);
  });

  test('a repeat goes back to the tempo that was written there', async () => {
    const start = '<barline><repeat direction="forward"/></barline>';
    expect(marks(await importMarked(tempo(120), start, tempo(90) + endRepeat()))).toEqual([
      '120',
      '',
      '90',
      '120',
      '90',
    ]);
  });

  test('a rit. ramps only to a slower tempo', async () => {
    const piece = await importMarked(
      tempo(120),
      words('rit.'),
      tempo(90),
      words('molto rall.'),
      tempo(160),
      words('accel.'),
    );
    expect(marks(piece)).toEqual(['120', 'rit.', '90', '', '160', '']);
    expect(piece.changes).toEqual([
      'Measure 4: The rit. has no tempo to reach, so it plays in time.',
      'Measure 6: The accel. has no tempo to reach, so it plays in time.',
    ]);
  });
});
