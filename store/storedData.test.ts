import { BOOK, bookPiece } from '@/core/book/book';
import { MUSIC } from '@/core/cloud/testing/documents';
import { repOf } from '@/core/progress/testing/reps';
import formatOne from './testing/format1.json';
import formatTwo from './testing/format2.json';
import { startApp } from './testing/startApp';

const WEDNESDAY = Date.UTC(2027, 0, 6, 12);
const SHORT_REP = repOf({ notes: 16, hits: 16 });

const sampleDisk = (newer = {}) =>
  new Map(
    Object.entries({ ...formatOne, ...newer }).map(([key, record]) => [
      key,
      JSON.stringify(record),
    ]),
  );

beforeEach(() => jest.useFakeTimers({ now: WEDNESDAY }));

test.each([
  [1, {}],
  [2, formatTwo],
])('a device with music in format %d opens', async (_, records) => {
  const app = await startApp(sampleDisk(records));
  expect(app.useSession.getState()).toMatchObject({
    userId: 'player',
    profile: { displayName: 'Test Player', primaryDrum: 'tenors', state: 'TX', tempoStep: 4 },
  });
  const [{ id }] = app.useLibrary.getState().pieces;
  expect(await app.loadPiece(id)).toMatchObject({ ...MUSIC, visibility: 'public' });
  expect(await app.loadReps(id)).toMatchObject([{ tempo: 100, scorePct: 100, synced: false }]);
  expect(app.useReps.getState()).toMatchObject({
    recent: [{ pieceId: id }],
    bestsByPiece: { [id]: [{ tempo: 100 }] },
  });
  expect(app.xp()).toBe(22);
  expect(app.useSync.getState()).toMatchObject({ unsentReps: 1, unsentPieces: 1 });
  expect(app.messages()).toEqual([]);
});

test('every piece of the book comes back from the disk as it was saved', async () => {
  const app = await startApp();
  for (const piece of BOOK.map(({ id }) => bookPiece(id))) {
    const { id } = await app.addPiece(piece);
    expect((await app.loadPiece(id)).parts).toEqual(piece.parts);
  }
});

test.each(['access', 'profile', 'library', 'totals', 'bests', 'recent', 'outbox'])(
  'a damaged %s record gives a message, and the rest opens',
  async (name) => {
    const texts = sampleDisk();
    const key = [...texts.keys()].find((each) => each.endsWith(`/${name}`));
    texts.set(key, texts.get(key).slice(0, 20));
    const app = await startApp(texts);
    expect(app.messages()).toEqual([expect.stringContaining('is damaged')]);
    expect([app.titles(), app.xp(), app.useSync.getState().unsentReps]).toEqual([['Test'], 22, 1]);
  },
);

test('a damaged piece is named, and the others open', async () => {
  const app = await startApp();
  const [bad, good] = [await app.addPiece({ ...MUSIC, title: 'Bad' }), await app.addPiece(MUSIC)];
  app.disk.texts.set(`players/guest/music/${bad.id}`, '{"format":1,"value":{"title":"Bad"}}');
  await expect(app.loadPiece(bad.id)).rejects.toThrow('damaged');
  expect(app.messages()).toEqual([expect.stringContaining('“Bad”')]);
  expect(await app.loadPiece(good.id)).toMatchObject(MUSIC);
});

test('one changed digit in a saved piece is caught', async () => {
  const app = await startApp();
  const { id } = await app.addPiece(MUSIC);
  const key = `players/guest/music/${id}`;
  app.disk.texts.set(key, app.disk.texts.get(key).replace('"beat":0', '"beat":9'));
  await expect(app.loadPiece(id)).rejects.toThrow('damaged');
});

test('a record from a newer version is left as it is', async () => {
  const newer = '{"format":2,"value":"unknown"}';
  const app = await startApp(new Map([['players/guest/library', newer]]));
  expect(app.useSession.getState().openError.message).toMatch('Update the app');
  await expect(app.addPiece(MUSIC)).rejects.toThrow('Update the app');
  expect([...app.disk.texts.values()]).toEqual([newer]);
});

test('on a full disk the data opens, and a save says so and changes nothing', async () => {
  const app = await startApp(sampleDisk());
  app.disk.writesLeft = 0;
  await expect(app.saveRep(SHORT_REP)).rejects.toThrow('may be full');
  await expect(app.addPiece(MUSIC)).rejects.toThrow('may be full');
  expect([app.titles(), app.xp(), app.disk.texts]).toEqual([['Test'], 22, sampleDisk()]);
  app.disk.writesLeft = Infinity;
  await app.saveRep(SHORT_REP);
  expect(app.xp()).toBe(44);
});

test('reps saved at once all count, a reward comes once, and a new week takes nothing away', async () => {
  const first = await startApp();
  await Promise.all(Array.from({ length: 60 }, () => first.saveRep(SHORT_REP)));
  const app = await startApp(first.disk.texts);
  const [repCount] = app.useProgress.getState().challenges;
  expect(repCount.completed).toBe(true);
  expect(await app.loadReps('piece')).toHaveLength(60);

  jest.setSystemTime(Date.UTC(2027, 0, 11));
  await app.refreshWeek();
  expect(app.useProgress.getState()).toMatchObject({
    xpTotal: 60 * 22 + repCount.xpReward,
    challenges: [{ value: 0 }, { value: 0 }, { value: 0 }],
  });
});

test('a copy is private and its own, and invalid music is refused', async () => {
  const app = await startApp();
  const shared = { ...MUSIC, id: 'theirs', ownerId: 'other', visibility: 'public' };
  const copy = await app.addPiece(shared, shared.id);
  expect(copy).toMatchObject({ ownerId: 'guest', visibility: 'private', sourcePieceId: 'theirs' });
  await expect(app.saveMusic(copy.id, { ...MUSIC, title: ' ' })).rejects.toThrow(
    'Give the piece a title.',
  );
  await app.deletePiece(copy.id);
  await expect(app.loadPiece(copy.id)).rejects.toThrow('no longer in your library');
});
