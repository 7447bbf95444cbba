import fc from 'fast-check';
import { noteValue, valueLength, writtenLength } from '../music/events';
import { exact } from '../music/quarters';
import { ImportError } from './importError';
import { column, importFile, strokeBeats } from './testing/read';
import * as xml from './testing/xml';

const SEED = 20_270_107;

/** The ways to divide a beat: how many notes, their printed length, and their tuplet. */
const SUBDIVISIONS = [
  [1, 1],
  [2, 0.5],
  [4, 0.25],
  [3, 0.5, [3, 2]],
  [5, 0.25, [5, 4]],
  [6, 0.25, [6, 4]],
  [7, 0.25, [7, 4]],
  [9, 0.125, [9, 8]],
];

const beat = fc
  .constantFrom(...SUBDIVISIONS)
  .chain(([count, length, ratio]) =>
    fc
      .array(fc.constantFrom('tap', 'accent', 'rest'), { minLength: count, maxLength: count })
      .map((kinds) => kinds.map((kind, i) => ({ kind, length, ratio, count, offset: i / count }))),
  );
const voice = fc
  .array(beat, { minLength: 4, maxLength: 4 })
  .map((beats) =>
    beats.flatMap((notes, i) => notes.map((each) => ({ ...each, at: exact(i + each.offset) }))),
  );

/** Durations are rounded to whole divisions, as exporters round them. */
function voiceXml(notes, number, divisions) {
  const durations = notes.map(({ count }) => Math.round(divisions / count));
  const written = notes.map(({ kind, length, ratio }, i) =>
    xml.note(length, {
      ratio,
      voice: number,
      duration: durations[i],
      isRest: kind === 'rest',
      signs: kind === 'accent' && xml.articulation('accent'),
    }),
  );
  return `${written.join('')}<backup><duration>${durations.reduce((a, b) => a + b)}</duration></backup>`;
}

function expectWritable({ parts }) {
  const lengths = parts
    .flatMap(({ measures }) => measures)
    .flatMap(({ events }) =>
      events.length === 1 && events[0].rest ? [] : events.map(writtenLength),
    );
  expect(lengths.map((length) => valueLength(noteValue(length)))).toEqual(lengths);
}

test('every stroke and accent of two voices lands exactly where it was written', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(voice, { minLength: 1, maxLength: 2 }),
      fc.constantFrom(256, 480, 10080),
      async (voices, divisions) => {
        const measures = [voices.map((notes, i) => voiceXml(notes, i + 1, divisions)).join('')];
        const { events, music } = await importFile(xml.scoreXml([{ divisions, measures }]));
        const placesOf = (...kinds) =>
          [
            ...new Set(
              column(
                voices.flat().filter(({ kind }) => kinds.includes(kind)),
                'at',
              ),
            ),
          ].sort((a, b) => a - b);
        expect(strokeBeats(events)).toEqual(placesOf('tap', 'accent'));
        expect(
          column(
            events.filter(({ accent }) => accent),
            'beat',
          ),
        ).toEqual(placesOf('accent'));
        expectWritable(music);
      },
    ),
    { seed: SEED, numRuns: 150 },
  ));

const sometimes = (...values) => fc.option(fc.constantFrom(...values), { nil: undefined, freq: 2 });
const anyLength = fc.constantFrom(0.125, 0.25, 0.375, 0.5, 0.75, 1, 1.75, 2, 4);
const anyNote = fc
  .tuple(
    anyLength,
    fc.record({
      at: fc.constantFrom('F4', 'B4', 'C5', 'G5', 'C7'),
      first: sometimes('<chord/>', '<grace/>', '<cue/>'),
      isRest: sometimes(true, false),
      head: sometimes('x', 'slash'),
      voice: sometimes(1, 2),
      duration: sometimes(1, 1441, 5040),
      ratio: sometimes([3, 2], [5, 4], [9, 4], [2, 3], [13, 8], [2, 1]),
      tie: sometimes('start', 'stop'),
      signs: sometimes(
        xml.tremolo(1),
        xml.tremolo(8),
        xml.tupletSign('start', [3, 2]).repeat(2),
        xml.tupletSign('start'),
        xml.tupletSign('stop'),
      ),
    }),
  )
  .map(([length, options]) => xml.note(length, options));
const anySign = fc.constantFrom(
  ...['R l', 'z', 'rit.', 'D.C.', 'D.S. al Coda', 'To Coda', 'Coda', 'Segno', 'Fine'].map((text) =>
    xml.words(text),
  ),
  ...[xml.START_REPEAT, xml.endRepeat(), xml.ending(1), xml.ending(2), xml.ending(1, 'stop')],
  ...[xml.time(7, 8), xml.time(2, 2), xml.tempo(60), xml.wedge('crescendo'), xml.dynamic('f')],
  xml.measureStyle('<measure-repeat type="start">1</measure-repeat>'),
);
const anyMeasures = fc.array(
  fc
    .array(
      fc.oneof(anyNote, anyNote, anySign, anyLength.map(xml.backup), anyLength.map(xml.forward)),
    )
    .map((all) => all.join('')),
  { minLength: 1, maxLength: 4 },
);

test('notes and signs in any order make valid music, or no measure is played at all', () =>
  fc.assert(
    fc.asyncProperty(anyMeasures, anyMeasures, async (tenors, basses) => {
      const file = xml.scoreXml([
        { name: 'Quads', measures: tenors },
        { name: 'Bass Drums', measures: basses },
      ]);
      const result = await importFile(file).catch((error) => error);
      if (!result.music) return expect(result.message).toBe('The score has no measures to play.');
      const [first, second] = result.music.parts.map(({ measures }) =>
        measures.map((measure) => ({ ...measure, events: [] })),
      );
      expect(first).toEqual(second);
      expectWritable(result.music);
    }),
    { seed: SEED, numRuns: 200 },
  ));

test('a file that is cut off anywhere is refused', () => {
  const file = xml.snareXml(xml.words('R') + xml.note(4), xml.note(4) + xml.endRepeat());
  return fc.assert(
    fc.asyncProperty(fc.nat(file.length - 1), (length) =>
      expect(importFile(file.slice(0, length))).rejects.toBeInstanceOf(ImportError),
    ),
    { seed: SEED },
  );
});
