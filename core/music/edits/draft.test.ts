import fc from 'fast-check';
import { bookPiece } from '../../book/book';
import { allDrums } from '../kit';
import { musicSchema } from '../schema';
import { measureOf, musicOf } from '../testing/build';
import { DRUMS } from '../types';
import { commit, countNotes, differ, openDraft, select, typeIn, undo } from './draft';
import { finish } from './finish';
import { MARKS, toggleMark } from './marks';
import { addMeasure, clearMeasure, copyMeasure, removeMeasure, setTimeSig } from './measures';
import { clearSticking, setDrums, setDynamic, writeRest, writeStroke } from './notes';
import { addPart, newMusic, removePart } from './parts';
import { chooseValue, removeTuplet, repeatToEnd, TUPLETS } from './rhythm';
import { partAt, slotsAt } from './slots';
import { unwritableEvents } from './testing/writable';

const THREE = { actual: 3, normal: 2 };
const FIRST = { ...THREE, start: true };

/** What only an import can hold: a pickup, nested tuplets, ties, a repeat and tempo changes. */
const IMPORTED = musicOf(
  {
    tenors: [
      measureOf([1 / 4, [1, { slashes: 3, tieToNext: true }]], {
        length: 1.25,
        sourceMeasure: 1,
        number: '0',
        tempos: [{ beat: 0, quarterBpm: 120.4 }],
      }),
      measureOf(
        [
          [2 / 3, { tuplets: [FIRST], marcato: true, accent: true }],
          [2 / 9, { tuplets: [THREE, FIRST], stickingText: 'r', sticking: 'R' }],
          [2 / 9, { tuplets: [THREE, THREE], drums: [1, 2], tenorDrum: 1 }],
          [2 / 9, { tuplets: [THREE, THREE], rest: true }],
          [2 / 3, { tuplets: [THREE], tieToNext: true }],
          [2, { tied: true, tieToNext: true }],
        ],
        { sourceMeasure: 2, number: '1', rehearsal: 'A', tempos: [{ beat: 2, ramp: 'rit.' }] },
      ),
      measureOf(
        [
          [1.5, { tied: true }],
          [2, { rest: true, text: 'sticks in' }],
        ],
        { timeSig: { num: 7, den: 8 }, grouping: [3, 2, 2], sourceMeasure: 3, number: '2' },
      ),
      measureOf([[5, { rest: true }]], {
        timeSig: { num: 5, den: 4 },
        sourceMeasure: 2,
        number: '1',
        tempos: [{ beat: 4, quarterBpm: 80 }],
      }),
    ],
  },
  { source: { choices: [], checksum: 7 } },
);

const STARTS = [IMPORTED, newMusic('bass'), musicSchema.parse(bookPiece('book-double-ratamacue'))];
const REFUSAL = /too long|no rest can fill|last slot|Fill repeats|pickup|at least one|up to \d+/;

const oneOf = fc.constantFrom;
const edit = (run, ...args) => fc.tuple(fc.constant(run), ...args);
const strikeDrums = (draft, count) => setDrums(draft, allDrums(partAt(draft)).slice(-count));
const removeChosenPart = (draft) => removePart(draft, draft.cursor.partIndex);

const anyStep = fc.record({
  place: fc.option(fc.tuple(fc.nat(), fc.nat(), fc.nat()), { freq: 2 }),
  call: fc.oneof(
    {
      weight: 4,
      arbitrary: edit(
        chooseValue,
        fc.record({ base: oneOf(4, 2, 1, 1 / 2, 1 / 4, 1 / 8), dots: oneOf(0, 1) }),
      ),
    },
    { weight: 2, arbitrary: edit(chooseValue, oneOf(...Object.values(TUPLETS))) },
    { weight: 4, arbitrary: edit(writeStroke, oneOf('R', 'L')) },
    { weight: 2, arbitrary: edit(toggleMark, oneOf(...MARKS)) },
    edit(setDynamic, oneOf('ff', null)),
    edit(strikeDrums, fc.nat(5)),
    edit(addMeasure, oneOf('before', 'after')),
    edit(setTimeSig, fc.record({ num: fc.integer({ min: 1, max: 13 }), den: oneOf(2, 4, 8, 16) })),
    edit(addPart, oneOf(...DRUMS)),
    ...[
      writeRest,
      clearSticking,
      removeTuplet,
      repeatToEnd,
      copyMeasure,
      clearMeasure,
      removeMeasure,
      removeChosenPart,
    ].map((run) => edit(run)),
  ),
});

function goTo(draft, [part, measure, slot]) {
  const { parts } = draft.music;
  const moved = select(draft, {
    partIndex: part % parts.length,
    measureIndex: measure % parts[0].measures.length,
  });
  const slots = slotsAt(moved);
  return select(moved, { beat: slots[slot % slots.length].beat });
}

function attempt(draft, [run, ...args]) {
  try {
    return run(draft, ...args);
  } catch (error) {
    if (REFUSAL.test(error.message)) return {};
    throw error;
  }
}

const eventsOf = ({ measures }) => measures.flatMap(({ events }) => events);
const noteCount = ({ music }) => countNotes(music.parts.flatMap(eventsOf));
const looseTies = (part) =>
  eventsOf(part).filter(
    (event, at, all) =>
      (event.tied && !all[at - 1]?.tieToNext) || (event.tieToNext && all[at + 1]?.rest !== false),
  );
const frameOf = ({ measures }) =>
  JSON.stringify(measures.map((measure) => ({ ...measure, events: null })));

test('any run of edits leaves a valid piece, owns up to each dropped note, and can be undone', () => {
  const runs = fc.property(
    fc.nat(STARTS.length - 1),
    fc.array(anyStep, { maxLength: 30, size: 'max' }),
    (start, steps) => {
      const original = JSON.stringify(STARTS[start]);
      let draft = openDraft(STARTS[start]);
      for (const { place, call } of steps) {
        const chosen = place ? goTo(draft, place) : draft;
        const change = attempt(chosen, call);
        draft = commit(chosen, change);

        const music = finish(draft);
        expect(musicSchema.safeParse(music).error).toBeUndefined();
        expect([...unwritableEvents(music), ...music.parts.flatMap(looseTies)]).toEqual([]);
        expect(new Set(music.parts.map(frameOf)).size).toBe(1);
        const askedFor = [writeRest, setDynamic].includes(call[0]) ? 1 : 0;
        expect(noteCount(chosen) - noteCount(draft)).toBeLessThanOrEqual(
          change.droppedNotes ?? askedFor,
        );
      }
      expect(JSON.stringify(finish(steps.reduce(undo, draft)))).toBe(original);
    },
  );
  fc.assert(runs, { seed: 7, numRuns: 120 });
});

test('opening and saving an imported piece changes nothing', () => {
  const opened = openDraft(IMPORTED);
  const lookedThrough = goTo(opened, [0, 3, 2]);
  expect(differ(opened, lookedThrough)).toBe(false);
  expect(musicSchema.parse(finish(lookedThrough))).toStrictEqual(IMPORTED);
});

test('a run of typing is undone in one step', () => {
  const opened = openDraft(IMPORTED);
  const typed = ['O', 'Op', ' Opener '].reduce(
    (draft, text) => typeIn(draft, 'title', text),
    opened,
  );
  expect(finish(typed).title).toBe('Opener');
  expect(undo(typed)).toBe(opened);
});
