import { sentRepDoc } from '@/core/cloud/testing/documents';
import { challengesOf } from '@/core/progress/challenges';
import { weekStartOf } from '@/core/progress/weeks';
import { levelOf } from '@/core/progress/xp';
import { startWeek } from '@/functions/src/challenges/weekly';
import { db } from '@/functions/src/database';
import { GUEST_ALLOWANCE_SECONDS } from '@/functions/src/reps/tally';
import { eventually, idsIn, newPlayer, read } from './players';

/** Sends reps by id, waits until they are counted, and returns the user's document. */
async function send(player, reps) {
  const inbox = `users/${player.id}/sentReps`;
  await Promise.all(
    Object.entries(reps).map(([id, fields]) => player.write(`${inbox}/${id}`, sentRepDoc(fields))),
  );
  await eventually(async () => expect(await idsIn(inbox)).toEqual([]));
  return read(`users/${player.id}`);
}

const counted = (player, id) => read(`users/${player.id}/reps/${id}`);

async function stateXp(path, state) {
  const { docs } = await db.collection(path).get();
  return docs.reduce((xp, shard) => xp + (shard.data().xp[state] ?? 0), 0);
}

const weeklyXp = (weekStart, state) => stateXp(`stateWeekly/${weekStart}/shards`, state);

test('a rep earns the formula’s XP for its user and state, once however often it is sent', async () => {
  const player = await newPlayer({ state: 'ME' });
  const playedAt = Date.now();
  await send(player, { rep: { playedAt } });
  expect(await send(player, { rep: { playedAt, tempo: 240 } })).toMatchObject({
    xpTotal: 23,
    level: 0,
    repCount: 1,
  });
  expect(await counted(player, 'rep')).toEqual(sentRepDoc({ playedAt, xp: 23, sequence: 1 }));
  expect(await weeklyXp(weekStartOf(playedAt), 'ME')).toBe(23);
  expect(await stateXp('stateAllTime', 'ME')).toBe(23);
});

test('a backlog is numbered without gaps, and earns each challenge’s reward once', async () => {
  const player = await newPlayer({ state: 'NH' });
  const weekStart = '2025-03-03';
  const sequences = Array.from({ length: 110 }, (_, index) => index + 1);
  const fast = (n) => ({ tempo: 200, notes: 32, hits: 32, playedAt: Date.parse(weekStart) + n });
  const user = await send(player, Object.fromEntries(sequences.map((n) => [n, fast(n)])));

  const { challenges } = await read(`challenges/${weekStart}`);
  const xpTotal = challenges.reduce((xp, { xpReward }) => xp + xpReward, 110 * 25);
  expect(challenges).toEqual(challengesOf(weekStart));
  expect(user).toMatchObject({ xpTotal, level: levelOf(xpTotal), repCount: 110 });
  expect(await weeklyXp(weekStart, 'NH')).toBe(xpTotal);

  const reps = await db.collection(`users/${player.id}/reps`).orderBy('sequence').get();
  expect(reps.docs.map((rep) => rep.get('sequence'))).toEqual(sequences);
  const { progress } = await read(`users/${player.id}/challengeProgress/${weekStart}`);
  expect(challenges.map(({ id }) => progress[id].completed)).toEqual([true, true, true]);
});

test('a rep counts toward the week in which it was played', async () => {
  const monday = Date.parse('2025-04-14');
  await send(await newPlayer({ state: 'RI' }), {
    sunday: { playedAt: monday - 1 },
    monday: { playedAt: monday, tempo: 160 },
  });
  expect([await weeklyXp('2025-04-07', 'RI'), await weeklyXp('2025-04-14', 'RI')]).toEqual([
    23, 24,
  ]);
});

test('a wrong clock costs nothing: the rep is dated now', async () => {
  const player = await newPlayer();
  const startMs = Date.now();
  const user = await send(player, { past: { playedAt: 0 }, future: { playedAt: 9e12 } });
  expect(user.xpTotal).toBe(46);
  for (const id of ['past', 'future']) {
    const { playedAt } = await counted(player, id);
    expect(playedAt).toBeGreaterThanOrEqual(startMs);
    expect(playedAt).toBeLessThanOrEqual(Date.now());
  }
});

test('with no state, a rep gives XP and no state total', async () => {
  const player = await newPlayer({ state: null });
  const user = await send(player, { rep: { playedAt: Date.parse('2025-05-05') } });
  expect(user.xpTotal).toBe(23);
  expect(await idsIn('stateWeekly/2025-05-05/shards')).toEqual([]);
});

test('an impossible rep earns nothing, and a malformed one holds up no other', async () => {
  const player = await newPlayer();
  const user = await send(player, {
    inflated: { hits: 8, missed: 8 },
    malformed: { measureScores: ['high', 'low'] },
    honest: {},
  });
  expect(user).toMatchObject({ xpTotal: 23, repCount: 2 });
  expect((await counted(player, 'inflated')).xp).toBe(0);
});

test('a new account may bring a guest’s hours, and no more', async () => {
  const player = await newPlayer();
  await send(player, { asGuest: { lengthSeconds: GUEST_ALLOWANCE_SECONDS } });
  expect(await send(player, { beyond: { lengthSeconds: 3600 } })).toMatchObject({
    xpTotal: 23,
    repCount: 2,
  });
});

test('Monday’s run makes the week’s three challenges', async () => {
  await startWeek.run({ scheduleTime: '2030-01-06T16:00:00-08:00' });
  const { challenges } = await read('challenges/2030-01-07');
  expect(challenges.map(({ kind }) => kind)).toEqual(['repCount', 'minScore', 'minTempo']);
});
