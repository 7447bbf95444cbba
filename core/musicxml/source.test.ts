import { measureOf, musicOf } from '../music/testing/build';
import { suggestedChoices } from './choices';
import { hasEdits, importedMusic } from './source';
import { column, importSnare, read } from './testing/read';
import { note, scoreXml } from './testing/xml';

const revision = (...names) =>
  read(scoreXml(names.map((name) => ({ name, measures: [note(4, { head: 'x' })] }))));

async function replace(music, ...names) {
  const score = await revision(...names);
  return importedMusic(score, suggestedChoices(score, music), music);
}

const idsByName = ({ parts }) => Object.fromEntries(parts.map(({ name, id }) => [name, id]));

test('parts with one name are numbered', async () => {
  expect(column((await replace(null, 'Snare', 'Snare', 'Quads')).parts, 'name')).toEqual([
    'Snare 1',
    'Snare 2',
    'Quads',
  ]);
});

test('a revision keeps the drums and meanings that the user set, wherever the parts move', async () => {
  const score = await revision('Snare', 'Flubs');
  const [snare, flubs] = suggestedChoices(score);
  const sounds = [{ key: score.parts[1].sounds[0].key, stroke: 'rim', drumNumber: 4 }];
  const first = importedMusic(
    score,
    [
      { ...snare, drum: null },
      { ...flubs, drum: 'tenors', sounds },
    ],
    null,
  );

  const { parts } = await replace(first, 'Cymbals', 'Flubs', 'Snare');
  expect(parts).toMatchObject([{ id: flubs.partId, drum: 'tenors' }]);
  expect(parts[0].measures[0].events).toMatchObject([{ rim: false, click: 'rim', tenorDrum: 4 }]);
});

test('a part keeps its id when it is renamed, or comes back, and no new part takes it', async () => {
  const first = await replace(null, 'Snare', 'Quads');
  const second = await replace(first, 'Basses', 'Snareline');
  const third = await replace(second, 'Quads', 'Basses');
  expect(idsByName(first)).toEqual({ Snare: 'part-1', Quads: 'part-2' });
  expect(idsByName(second)).toEqual({ Snareline: 'part-1', Basses: 'part-3' });
  expect(idsByName(third)).toEqual({ Quads: 'part-2', Basses: 'part-3' });
});

test('a piece that was written in the app counts as edited, and lends its part ids', async () => {
  const written = musicOf({ snare: [measureOf([4])] });
  expect(hasEdits(written)).toBe(true);
  expect(idsByName(await replace(written, 'Snare Drum'))).toEqual({ 'Snare Drum': 'snare' });
});

test('a changed or moved mark is an edit; storing or renaming the piece is not', async () => {
  const { music } = await importSnare(note(2, { lyric: 'R' }) + note(2, { lyric: 'L' }));
  const stored = JSON.parse(JSON.stringify({ ...music, title: 'Renamed' }));
  expect(hasEdits(stored)).toBe(false);
  const [first, second] = stored.parts[0].measures[0].events;
  first.sticking = 'L';
  expect(hasEdits(stored)).toBe(true);
  second.sticking = 'R';
  expect(hasEdits(stored)).toBe(true);
});
