import { strokeCount } from '../music/events';
import { column, importFile, importSnare, strokeBeats } from './testing/read';
import {
  backup,
  forward,
  note,
  rest,
  scoreXml,
  snareXml,
  tempo,
  time,
  tremolo,
  tupletSign,
} from './testing/xml';

const triplet = (length, options) => note(length, { ratio: [3, 2], ...options });
const brackets = (events) =>
  events.map(({ tuplets = [] }) =>
    tuplets.map(({ actual, start }) => (start ? `[${actual}` : actual)).join(' '),
  );

describe('tuplets', () => {
  test.each([
    [3, 2, 0.5],
    [7, 4, 0.25],
    [9, 8, 0.125],
  ])(
    '%i in the time of %i are exact though the file rounds them',
    async (actual, normal, length) => {
      const beat = note(length, {
        ratio: [actual, normal],
        duration: Math.round(256 / actual),
      }).repeat(actual);
      const { events, measures } = await importFile(
        scoreXml([{ divisions: 256, measures: [beat.repeat(4)] }]),
      );
      expect(column(events, 'beat')).toEqual(
        Array.from({ length: 4 * actual }, (_, i) => i / actual),
      );
      expect(measures[0].length).toBeUndefined();
    },
  );

  test('without brackets in the file, each ends when it is full', async () => {
    const { events } = await importSnare(
      triplet(1) +
        triplet(0.5) +
        triplet(0.5).repeat(3) +
        note(0.25, { ratio: [6, 4] }).repeat(6) +
        note(),
    );
    expect(brackets(events)).toEqual([
      '[3',
      '3',
      '[3',
      '3',
      '3',
      '[6',
      '6',
      '6',
      '6',
      '6',
      '6',
      '',
    ]);
  });

  test('the file’s own bracket is kept', async () => {
    const { events } = await importSnare(
      triplet(0.5, { signs: tupletSign('start') }) +
        triplet(0.5).repeat(4) +
        triplet(0.5, { signs: tupletSign('stop'), isRest: true }) +
        note(2),
    );
    expect(brackets(events)).toEqual(['[3', '3', '3', '3', '3', '3', '']);
  });

  test('they nest', async () => {
    const inner = (signs) => note(0.25, { ratio: [15, 8], signs });
    const { events } = await importSnare(
      inner(tupletSign('start', [3, 2]) + tupletSign('start', [5, 4])) +
        inner().repeat(3) +
        inner(tupletSign('stop')) +
        triplet(1) +
        triplet(1, { signs: tupletSign('stop') }) +
        note(2),
    );
    expect(brackets(events)).toEqual(['[3 [5', '3 5', '3 5', '3 5', '3 5', '3', '3', '']);
    expect(column(events, 'beat')).toEqual([0, 2 / 15, 4 / 15, 6 / 15, 8 / 15, 2 / 3, 4 / 3, 2]);
  });

  test('durations alone can make a triplet', async () => {
    const measures = [time(1, 4) + '<note><unpitched/><duration>1</duration></note>'.repeat(3)];
    const { events } = await importFile(scoreXml([{ divisions: 3, measures }]));
    expect(brackets(events)).toEqual(['[3', '3', '3']);
  });
});

describe('voices', () => {
  const second = (length, options) => note(length, { voice: 2, ...options });

  test('merge into one, and notes at the same moment are one stroke', async () => {
    const { events, changes } = await importSnare(
      tempo(90) + note(2) + note(2) + backup(4) + second(1) + forward(0.5) + second(0.5),
    );
    expect(strokeBeats(events)).toEqual([0, 1.5, 2]);
    expect(column(events, 'duration')).toEqual([1.5, 0.5, 2]);
    expect(changes).toEqual(['Measure 1: Voices were merged into one.']);
  });

  test('three against five keeps every stroke in place', async () => {
    const { events } = await importSnare(
      time(1, 4) + triplet(0.5).repeat(3) + backup(1) + second(0.25, { ratio: [5, 4] }).repeat(5),
    );
    expect(strokeBeats(events)).toEqual([0, 1 / 5, 1 / 3, 2 / 5, 3 / 5, 2 / 3, 4 / 5]);
    expect(events[0].tuplets).toEqual([{ actual: 15, normal: 8, start: true }]);
  });

  test('nine against eleven is rounded, and says so', async () => {
    const { events, changes } = await importSnare(
      time(1, 4) +
        note(0.125, { ratio: [9, 8] }).repeat(9) +
        backup(1) +
        second(0.125, { ratio: [11, 8] }).repeat(11),
    );
    expect(strokeBeats(events).slice(0, 3)).toEqual([0, 4 / 48, 5 / 48]);
    expect(changes).toContain('Measure 1: A rhythm too fine to write was rounded.');
  });

  test('a roll goes on under another voice’s note', async () => {
    const { events } = await importSnare(note(4, { signs: tremolo(3) }) + backup(3) + second(0.5));
    expect(events.reduce((total, event) => total + strokeCount(event), 0)).toBe(32);
  });

  test('a tied note is not struck again after another voice’s note', async () => {
    const { events } = await importSnare(
      note(2, { tie: 'start' }) + note(2, { tie: 'stop' }) + backup(3) + second(0.5),
    );
    expect(strokeBeats(events)).toEqual([0, 1]);
  });
});

test('written rests are kept, and gaps become rests that show the beat', async () => {
  const { events } = await importSnare(rest(0.75) + note(0.25) + note(0.5) + forward(1.5) + note());
  expect(events.map(({ rest: isRest, duration }) => (isRest ? -duration : duration))).toEqual([
    -0.75, 0.25, 0.5, -0.5, -1, 1,
  ]);
});

test('a file with no divisions is read by its note values', async () => {
  const { events } = await importFile(
    snareXml(note(3) + note()).replace(/<divisions>.*<\/divisions>/, ''),
  );
  expect(column(events, 'duration')).toEqual([3, 1]);
});
