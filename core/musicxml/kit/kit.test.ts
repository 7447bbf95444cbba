import { column, importFile, read } from '../testing/read';
import { chord, grace, note, scoreXml } from '../testing/xml';
import { soundMeanings } from './meanings';

/** A part with one note a measure, each given as "position/instrument name/notehead". */
async function importNotes(name, notes, unplayed = []) {
  const sounds = notes.map((each) => each.split('/'));
  const kit = [...sounds.map(([, instrument = '']) => instrument), ...unplayed];
  const measures = sounds.map(([at, , head], instrument) => note(4, { at, instrument, head }));
  const { events, music, score } = await importFile(scoreXml([{ name, kit, measures }]));
  const meanings = [...soundMeanings(score.parts[0], music.parts[0].drum, []).values()];
  return {
    events,
    part: music.parts[0],
    guessCount: meanings.filter(({ isGuess }) => isGuess).length,
  };
}

describe('finding the battery', () => {
  async function drumOf(name, options, kit) {
    const { parts } = await read(scoreXml([{ name, kit, measures: [note(4, options)] }]));
    return parts[0].suggestedDrum;
  }

  test.each([
    ['snare', ['Snare Drum', 'Snareline', 'MDL Snare Line', 'Caisse claire', 'S.D.']],
    ['tenors', ['Tenor\nDrums', 'Tenorline', 'Quads', 'Quints', 'Tenors', 'Marching Toms']],
    ['bass', ['Bass Drums', 'MDL Bass Line 5', 'Basses', 'BassLine', 'B. Dr.']],
    [null, ['Drum Set', 'Cymbals', 'Timpani', 'Percussion']],
  ])('%s on a percussion staff', async (drum, names) => {
    for (const name of names) expect([name, await drumOf(name)]).toEqual([name, drum]);
  });

  test.each(['Tenor Trombone', 'Electric Bass', 'Tenor', 'Bass', 'Bassoon', 'Brass Quintet'])(
    '%s is left alone',
    async (name) => {
      expect(await drumOf(name, { isPitched: true })).toBeNull();
    },
  );

  test('only a vague name gives way to the instruments played', async () => {
    expect(await drumOf('Percussion 1', { instrument: 0 }, ['Snare', 'Bass Drum'])).toBe('snare');
    expect(await drumOf('Drum Set', { instrument: 0 }, ['Snare', 'Bass Drum'])).toBeNull();
  });
});

describe('strokes', () => {
  const kind = ({ rim, click, buzz, cue }) =>
    [rim && 'shot', click, buzz && 'buzz', cue && 'cue'].filter(Boolean).join() || 'hit';

  test.each([
    ['C5/Battery Snare', 'hit', 0],
    ['C5/Rim Shot', 'shot', 0],
    ['C5/Rim Click/x', 'rim', 0],
    ['C5/Side Stick/x', 'rim', 0],
    ['C5/Stick Click/x', 'stick', 0],
    ['C5/Buzz/diamond', 'buzz', 0],
    ['G4/Dut', 'cue', 0],
    ['G4/Sticks In', 'cue', 0],
    ['F4/Metronome', 'cue', 0],
    ['D5/Backstick or Visual', 'cue', 1],
    ['E5/Cowbell', 'rim', 1],
    ['C5', 'hit', 0],
    ['C5//x', 'shot', 1],
    ['C5/Snare Drum/x', 'shot', 1],
    ['C5//diamond', 'hit', 1],
  ])('%s is a %s, with %i guesses', async (written, expected, guesses) => {
    const { events, guessCount } = await importNotes('Snare', [written]);
    expect([kind(events[0]), guessCount]).toEqual([expected, guesses]);
  });

  test('a cue note is a cue, unless a stroke comes with it', async () => {
    const cue = note(2, { first: '<cue/>' });
    const { events } = await importFile(scoreXml([{ measures: [cue + cue + chord(2)] }]));
    expect(events.map(kind)).toEqual(['cue', 'hit']);
  });
});

describe('tenors', () => {
  test.each([
    [
      ['E5', 'C5', 'A4', 'F4', 'G5', 'A5'],
      [1, 2, 3, 4, 5, 6],
    ],
    [
      ['C5', 'F4'],
      [2, 4],
    ],
    [
      ['D5', 'B4', 'G4', 'E4', 'F5'],
      [1, 2, 3, 4, 5],
    ],
  ])('%s are drums %s, as a guess', async (positions, drums) => {
    const { events, guessCount } = await importNotes('Quads', positions);
    expect(column(events, 'tenorDrum')).toEqual(drums);
    expect(guessCount).toBe(drums.length);
  });

  test('spocks go by height, and a click between the drums moves none', async () => {
    const { events, guessCount } = await importNotes('Quads', [
      'A5/Spock 1',
      'G5/Spock 2',
      'A4/Rim Shot Drum 3',
      'B4/Mallet Click',
    ]);
    expect(column(events, 'tenorDrum').slice(0, 3)).toEqual([6, 5, 3]);
    expect(column(events, 'rim')).toEqual([false, false, true, false]);
    expect(guessCount).toBe(0);
  });

  test('a double stop names both drums, and a flam the drum of its grace note', async () => {
    const measures = [
      note(2, { at: 'F4' }) +
        chord(2, { at: 'E5' }) +
        grace({ at: 'A4' }) +
        note() +
        grace() +
        note(),
    ];
    const { events } = await importFile(scoreXml([{ name: 'Quads', measures }]));
    expect(column(events, 'drums')).toEqual([[1, 4], null, null]);
    expect(column(events, 'graces')).toEqual([null, [{ drum: 3 }], [{}]]);
  });
});

describe('basses', () => {
  const kitOf = (count) => Array.from({ length: count }, (_, i) => `Bass Drum ${i + 1}`);

  test.each([
    [
      'a kit that counts from the lowest',
      ['F4/Bass Drum 1', 'E5/Bass Drum 4'],
      kitOf(5),
      [[5], [2]],
      5,
    ],
    ['one drum of such a kit', ['F4/Bass Drum 1'], kitOf(5), [[5]], 5],
    [
      'a kit of ten from the highest',
      ['F5/Hit Drum 2', 'D4/Hit Drum 10', 'B4/Hit Unison'],
      kitOf(10),
      [[2], [10], null],
      10,
    ],
    ['the usual spaces', ['G5', 'C5', 'F4', 'B4', 'B4//slash'], [], [[1], [3], [5], null, null], 5],
    ['other heights', ['D5', 'B4', 'G4', 'E4'], [], [[1], [2], [3], [4]], 4],
    ['a concert bass drum', ['E4/Bass Drum 1'], ['Acoustic Bass Drum'], [null], undefined],
  ])('%s', async (_, notes, unplayed, drums, drumCount) => {
    const { events, part } = await importNotes('Bass Drums', notes, unplayed);
    expect(column(events, 'drums')).toEqual(drums);
    expect(part.drumCount).toBe(drumCount);
  });

  test('a chord of every drum is a unison', async () => {
    const stack = (...positions) =>
      note(2, { at: 'G5' }) + positions.map((at) => chord(2, { at })).join('');
    const { events } = await importFile(
      scoreXml([{ name: 'Basses', measures: [stack('E5', 'C5', 'A4', 'F4') + stack('F4')] }]),
    );
    expect(column(events, 'drums')).toEqual([null, [1, 5]]);
  });
});
