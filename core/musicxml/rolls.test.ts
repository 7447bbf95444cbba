import { strokeCount } from '../music/events';
import { column, importSnare } from './testing/read';
import {
  articulation,
  backup,
  endRepeat,
  note,
  START_REPEAT,
  tempo,
  tremolo,
  words,
} from './testing/xml';

test('slashes name the subdivision', async () => {
  const rolls = [
    [0.25, 1],
    [0.75, 2],
    [2, 3],
  ].map(([length, slashes]) => note(length, { signs: tremolo(slashes) }));
  const { events } = await importSnare(rolls.join('') + note());
  expect(column(events, 'slashes')).toEqual([1, 2, 3, null]);
  expect(events.map(strokeCount)).toEqual([2, 6, 16, 1]);
});

test('a buzz is an unmeasured tremolo, a symbol or the letter z', async () => {
  const { events } = await importSnare(
    note(1, { signs: tremolo(0, 'unmeasured') }) +
      note(1, { signs: articulation('other-articulation smufl="buzzRoll"') }) +
      words('Z') +
      note() +
      note(),
  );
  expect(column(events, 'buzz')).toEqual([true, true, true, null]);
  expect(events.filter(({ slashes, text }) => slashes ?? text)).toEqual([]);
});

test('a roll between two notes keeps its strokes', async () => {
  const half = (type) => note(4, { ratio: [2, 1], signs: tremolo(2, type) });
  const { events } = await importSnare(half('start') + half('stop'));
  expect(events.map(strokeCount)).toEqual([8, 8]);
  expect(column(events, 'tuplets')).toEqual([null, null]);
});

test('a plain tie is one stroke, over a barline too', async () => {
  const { events } = await importSnare(
    note(2) + note(2, { tie: 'start' }),
    note(2, { tie: 'stop' }) + note(2, { tie: 'start' }),
  );
  expect(column(events, 'tieToNext')).toEqual([null, true, null, null]);
  expect(column(events, 'tied')).toEqual([null, null, true, null]);
});

test.each([tremolo(3), tremolo(0, 'unmeasured')])(
  'a tied roll rolls on, and its release is struck: %s',
  async (signs) => {
    const { events } = await importSnare(
      note(1, { signs, tie: 'start' }) +
        note(1, { signs, tie: ['stop', 'start'] }) +
        note(1, { tie: ['stop', 'start'] }) +
        note(1, { tie: 'stop' }),
    );
    expect(column(events, 'tieToNext')).toEqual([true, true, true, null]);
    expect(column(events, 'tied')).toEqual([null, null, null, true]);
  },
);

test('a tie into a repeat holds only the first time', async () => {
  const { events } = await importSnare(
    note(4, { tie: 'start' }),
    START_REPEAT + note(4, { tie: 'stop' }) + endRepeat(),
  );
  expect(column(events, 'tied')).toEqual([null, true, null]);
});

test('hidden notes that play a roll back are left out', async () => {
  const hidden = note(1, { voice: 2, attributes: 'print-object="no"' });
  const { events, changes } = await importSnare(
    tempo(90) + note(4, { signs: tremolo(3) }) + backup(4) + hidden.repeat(4),
  );
  expect(column(events, 'duration')).toEqual([4]);
  expect(changes).toEqual(['Measure 1: Hidden notes were left out.']);
});
