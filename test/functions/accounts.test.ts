import { rankStates } from '@/core/cloud/stateTotals';
import { sentRepDoc } from '@/core/cloud/testing/documents';
import { db, stateAllTime } from '@/functions/src/database';
import { eventually, idsIn, newLine, newPiece, newPlayer, read } from './players';

test('a new name and drum reach the player’s lines and shared pieces', async () => {
  const player = await newPlayer();
  const line = await newLine(await newPlayer(), player);
  const piece = await newPiece(player, { visibility: 'public', authorName: 'Snare Test' });
  await player.write(`users/${player.id}`, { displayName: 'Bass Test', primaryDrum: 'bass' });

  await eventually(async () => expect((await read(piece.path)).authorName).toBe('Bass Test'));
  expect((await read(line.path)).members).toMatchObject([
    { displayName: 'Snare Test', drum: 'snare' },
    { displayName: 'Bass Test', drum: 'bass' },
  ]);
});

test('deleting an account removes its data, hands over its line and leaves the state’s XP', async () => {
  const [player, heir] = [await newPlayer({ state: 'VT' }), await newPlayer()];
  const user = `users/${player.id}`;
  const line = await newLine(player, heir);
  const piece = await newPiece(player, { visibility: 'public' });
  await db.doc('reports/theirs').set({ reporterId: player.id });
  await player.write(`${user}/sentReps/counted`, sentRepDoc());
  await eventually(async () => expect((await read(user)).xpTotal).toBe(23));

  await player.auth.currentUser.delete();
  await eventually(async () => expect(await read('reports/theirs')).toBeUndefined());
  await db.doc(`${user}/sentReps/from-another-device`).set(sentRepDoc());
  await eventually(async () => expect(await idsIn(`${user}/sentReps`)).toEqual([]));

  expect([await read(user), await read(piece.path)]).toEqual([undefined, undefined]);
  expect(await db.doc(user).listCollections()).toEqual([]);
  expect(await read(line.path)).toMatchObject({ ownerId: heir.id, memberIds: [heir.id] });
  const shards = (await stateAllTime.get()).docs.map((shard) => shard.data());
  expect(rankStates(shards).find(({ state }) => state === 'VT').xp).toBe(23);
});
