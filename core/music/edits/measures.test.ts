import { labelText, measureLabels } from '../measureLabels';
import { measureOf } from '../testing/build';
import { typeIn } from './draft';
import { finish } from './finish';
import { addMeasure, clearMeasure, copyMeasure, removeMeasure, setTimeSig } from './measures';
import { addPart, removePart } from './parts';
import { after, draftOf, measuresIn, measuresOf } from './testing/drafts';

const ADD = [addMeasure, 'after'];
const THREE_FOUR = { num: 3, den: 4 };
const labels = (draft) => measureLabels(measuresIn(draft)).map(labelText);
const imported = (...places) =>
  draftOf(places.map((sourceMeasure) => measureOf([4], { sourceMeasure })));
const atTempo = (quarterBpm, beat = 0) => measureOf([4], { tempos: [{ beat, quarterBpm }] });

test('measures are added, copied and removed in every part, and cleared in one', () => {
  const draft = after(
    draftOf('r l r l | R L R L'),
    [addPart, 'bass'],
    { partIndex: 0 },
    [copyMeasure],
    ADD,
    { measureIndex: 3 },
    [removeMeasure],
    { measureIndex: 0 },
    [clearMeasure],
  );
  expect(measuresIn(draft)).toStrictEqual(measuresOf('. . . . | r l r l | . . . .'));
  expect(measuresIn(draft, 1)).toHaveLength(3);
  expect(labels(draft)).toEqual(['1', '2', '3']);
});

test('imported measures keep their printed numbers around added ones', () => {
  const draft = after(
    imported(1, 2, 1, 2),
    ADD,
    [copyMeasure],
    { measureIndex: 5 },
    [copyMeasure],
    ADD,
  );
  expect(labels(draft)).toEqual(['1', '1a', '1b', '2', '1, 2nd time', '2, 2nd time', '3', '4']);
  expect(labels(after(imported(1, 2), ...Array(28).fill(ADD))).slice(-4)).toEqual([
    '1z',
    '1aa',
    '1ab',
    '2',
  ]);
});

test('a time signature cuts or pads the measure', () => {
  const draft = draftOf('r l r lr');
  const fiveFour = { num: 5, den: 4 };
  expect(setTimeSig(draft, THREE_FOUR).droppedNotes).toBe(2);
  expect(measuresIn(after(draft, [setTimeSig, THREE_FOUR]))).toEqual(
    measuresOf('r l r', 'snare', THREE_FOUR),
  );
  expect(measuresIn(after(draft, [setTimeSig, fiveFour]))).toEqual(
    measuresOf('r l r lr .', 'snare', fiveFour),
  );
});

test('a pickup stays short, and stays first', () => {
  const draft = draftOf([measureOf([1], { length: 1 }), measureOf([4])]);
  expect(measuresIn(after(draft, [setTimeSig, THREE_FOUR]))[0]).toEqual(
    measureOf([1], { length: 1, timeSig: THREE_FOUR }),
  );
  expect(() => addMeasure(draft, 'before')).toThrow('pickup');
  expect(() => copyMeasure(draft)).toThrow('pickup');
});

test('a tempo change outlives the beats that carried it', () => {
  const draft = after(draftOf([measureOf([4]), atTempo(160, 3), measureOf([4])]), {
    measureIndex: 1,
  });
  for (const step of [[removeMeasure], [setTimeSig, THREE_FOUR]]) {
    expect(measuresIn(after(draft, step)).at(-1)).toEqual(atTempo(160));
  }
});

test('the tempo field and the opening tempo mark agree', () => {
  const draft = draftOf([atTempo(120), atTempo(160)]);
  const slower = finish(typeIn(draft, 'tempo', ' 96 bpm'));
  expect(slower).toMatchObject({
    defaultTempo: 96,
    parts: [{ measures: [atTempo(96), atTempo(160)] }],
  });
  expect(finish(after(draft, [removeMeasure])).defaultTempo).toBe(160);
});

test('a second part for a drum gets a name and an id of its own', () => {
  const { parts } = after(draftOf('r l r l'), [addPart, 'snare'], [addPart, 'bass']).music;
  expect(parts.slice(1)).toMatchObject([
    { id: 'snare-2', name: 'Snare 2' },
    { id: 'bass', name: 'Bass' },
  ]);
});

test('a piece keeps from 1 to 2,000 measures, and from 1 to 24 parts', () => {
  const draft = draftOf('r l r l');
  expect(() => removeMeasure(draft)).toThrow('at least one measure');
  expect(() => removePart(draft, 0)).toThrow('at least one part');
  expect(() => copyMeasure(draftOf(Array(2000).fill(measureOf([4]))))).toThrow(
    'up to 2000 measures',
  );
  expect(() => after(draft, ...Array(24).fill([addPart, 'snare']))).toThrow('up to 24 parts');
});
