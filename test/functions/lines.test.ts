import { db } from '@/functions/src/database';
import { MAX_MEMBERS, MAX_WRONG_CODES } from '@/functions/src/lines/join';
import { MAX_LINES_PER_USER } from '@/functions/src/lines/membership';
import { eventually, newLine, newPiece, newPlayer, read } from './players';

test('a new line has its maker as owner, and a code with no look-alikes', async () => {
  const owner = await newPlayer({ state: 'TX' });
  const { lineId } = await owner.call('createLine', { name: '  Varsity ' });
  expect(await read(`lines/${lineId}`)).toEqual({
    format: 1,
    name: 'Varsity',
    joinCode: expect.stringMatching(/^[^0O1IL2Z5S8B]{6}$/),
    ownerId: owner.id,
    members: [
      { userId: owner.id, displayName: 'Snare Test', drum: 'snare', joinedAt: expect.any(Number) },
    ],
    memberIds: [owner.id],
    piecesVersion: 0,
  });
});

test('bad input and a signed-out caller get a clear refusal', async () => {
  const player = await newPlayer();
  await expect(player.call('createLine', { name: ' ' })).rejects.toThrow('Give the line a name.');
  await expect(player.call('joinLine', { joinCode: 'K7M' })).rejects.toThrow('6 letters');
  await expect(player.call('leaveLine', { lineId: 'a/b' })).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
  await player.auth.signOut();
  await expect(player.call('createLine', { name: 'Varsity' })).rejects.toThrow('Sign in first.');
});

test('a code works as people type it, and joining twice makes one member', async () => {
  const [owner, member] = [await newPlayer(), await newPlayer()];
  const { lineId, joinCode, path } = await newLine(owner, member);
  const typed = ` ${joinCode.slice(0, 3)} ${joinCode.slice(3).toLowerCase()} `;
  expect(await member.call('joinLine', { joinCode: typed })).toEqual({ lineId });
  expect((await read(path)).memberIds).toEqual([owner.id, member.id]);
});

test('after a few wrong codes even the right one waits', async () => {
  const { lineId, joinCode } = await newLine(await newPlayer());
  const player = await newPlayer();
  for (let tries = 0; tries < MAX_WRONG_CODES; tries++) {
    await expect(player.call('joinLine', { joinCode: '000000' })).rejects.toThrow('No line has');
  }
  await expect(player.call('joinLine', { joinCode })).rejects.toThrow('Too many wrong codes');

  const longAgo = Date.now() - 16 * 60_000;
  await db
    .doc(`joinAttempts/${player.id}`)
    .update({ failedAt: Array(MAX_WRONG_CODES).fill(longAgo) });
  expect(await player.call('joinLine', { joinCode })).toEqual({ lineId });
});

test('a full line, and a player in too many lines, are told the limit', async () => {
  const { joinCode, path } = await newLine(await newPlayer());
  const player = await newPlayer();
  await db.doc(path).update({ members: Array(MAX_MEMBERS).fill({}) });
  await expect(player.call('joinLine', { joinCode })).rejects.toThrow('This line is full');

  for (let count = 0; count < MAX_LINES_PER_USER; count++) {
    await db.collection('lines').add({ memberIds: [player.id] });
  }
  await expect(player.call('createLine', { name: 'One more' })).rejects.toThrow('up to 20 lines');
});

test('only the owner removes a member, who can’t come back with the old code', async () => {
  const [owner, member] = [await newPlayer(), await newPlayer()];
  const { lineId, joinCode, path } = await newLine(owner, member);
  await expect(member.call('removeLineMember', { lineId, memberId: owner.id })).rejects.toThrow(
    'Only the line’s owner',
  );

  await owner.call('removeLineMember', { lineId, memberId: member.id });
  await expect(member.call('joinLine', { joinCode })).rejects.toThrow('No line has');
  expect((await read(path)).memberIds).toEqual([owner.id]);
});

test('the longest-standing member takes over, and the last to leave closes the line', async () => {
  const [owner, first, second] = [await newPlayer(), await newPlayer(), await newPlayer()];
  const { lineId, path } = await newLine(owner, first, second);
  await owner.call('leaveLine', { lineId });
  expect(await read(path)).toMatchObject({ ownerId: first.id, memberIds: [first.id, second.id] });

  for (const player of [second, first, first]) await player.call('leaveLine', { lineId });
  expect(await read(path)).toBeUndefined();
});

test('a member’s pieces leave with them, and the line’s devices hear of it', async () => {
  const [owner, member] = [await newPlayer(), await newPlayer()];
  const { lineId, path } = await newLine(owner, member);
  const staying = await newPiece(owner, { visibility: 'line', lineId });
  const leaving = await newPiece(member, { visibility: 'line', lineId });
  await member.call('leaveLine', { lineId });

  expect(await read(leaving.path)).toMatchObject({ visibility: 'private', lineId: null });
  expect(await read(staying.path)).toMatchObject({ visibility: 'line', lineId });
  await eventually(async () => expect((await read(path)).piecesVersion).toBe(3));
});
