import './quietProject';
import fc from 'fast-check';
import { getAuth } from 'firebase-admin/auth';
import { rankStates } from '@/core/cloud/stateTotals';
import { challengesOf } from '@/core/progress/challenges';
import { repOf } from '@/core/progress/testing/reps';
import { weekEndMs, weekStartOf } from '@/core/progress/weeks';
import { reps, sentReps, stateAllTime, stateWeekly, users } from '@/functions/src/database';
import { onRepSent } from '@/functions/src/reps/inbox';
import { BESTS_BY_PIECE, readEveryRep } from '@/services/storage/history';
import { countUnsent } from '@/services/storage/outbox';
import { editProfile } from '@/services/storage/profile';
import { TOTALS } from '@/services/storage/progress';
import { newDevice } from './devices';

const QUIET_PROJECT = process.env.GCLOUD_PROJECT;
const ALL_BUT_THE_DATE = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  ...['Immediate', 'Interval', 'Timeout'].flatMap((timer) => [`set${timer}`, `clear${timer}`]),
];

const sum = (values) => values.reduce((total, value) => total + value, 0);
const idsOf = (list) => list.map(({ id }) => id).sort();
const xpOn = async (device) => (await device.open().read(TOTALS)).xpTotal;

async function newAccount(state) {
  const device = newDevice((await getAuth().createUser({})).uid, QUIET_PROJECT);
  await device.open().change((change) => editProfile(change, { displayName: 'Player', state }));
  return device;
}

/** One event for each time that a rep's document was created. */
function triggersOf({ userId }) {
  const seen = new Set();
  return {
    fire: (data) => onRepSent.run({ params: { userId }, data }),
    async collect() {
      const keyOf = ({ id, createTime }) => `${id} ${createTime.valueOf()}`;
      const created = (await sentReps(userId).get()).docs.filter((doc) => !seen.has(keyOf(doc)));
      created.forEach((doc) => seen.add(keyOf(doc)));
      return created;
    },
  };
}

async function countAll(device) {
  const { collect, fire } = triggersOf(device);
  for (const event of await collect()) await fire(event);
}

afterEach(() => jest.useRealTimers());

test('XP is right before, while and after the server counts, and two devices add up', async () => {
  const phone = await newAccount(null);
  const tablet = newDevice(phone.userId, QUIET_PROJECT);
  const short = { notes: 16, hits: 16, playedAt: Date.now() };
  await phone.play(repOf({ ...short, id: 'a', tempo: 120, xp: 23 }));
  expect(await xpOn(phone)).toBe(23);
  await phone.sync();
  expect(await xpOn(phone)).toBe(23);

  await tablet.play(repOf({ ...short, id: 'b', tempo: 100, xp: 22 }));
  await tablet.sync();
  await countAll(phone);
  for (const device of [phone, tablet]) {
    await device.sync();
    expect(await xpOn(device)).toBe(45);
    expect(idsOf(await readEveryRep(device.open()))).toEqual(['a', 'b']);
    expect((await device.open().read(BESTS_BY_PIECE)).piece).toMatchObject([{ tempo: 120 }]);
  }
});

test('a refused rep stays on the device, with a message, and holds up no other', async () => {
  const phone = await newAccount(null);
  await phone.play(repOf({ id: 'refused', measureScores: [] }));
  await phone.play(repOf({ id: 'fine' }));
  await phone.sync();
  expect(phone.messages).toEqual(['The server refused a rep. Nothing is lost on this device.']);
  expect(await countUnsent(phone.open())).toBe(1);
  expect(await readEveryRep(phone.open())).toMatchObject([
    { id: 'refused', synced: false },
    { id: 'fine', synced: true },
  ]);
});

describe('1,000 reps from 20 players of one state', () => {
  const [PLAYERS, ROUNDS, REPS_PER_ROUND] = [20, 5, 10];
  const exactly = (count, item) => fc.array(item, { minLength: count, maxLength: count });
  const round = fc.record({
    played: exactly(
      REPS_PER_ROUND,
      fc.record({ tempo: fc.integer({ min: 60, max: 170 }), missed: fc.nat(12) }),
    ),
    fault: fc.oneof(
      fc.record({ fault: fc.constant('dropped'), at: fc.nat(2) }),
      fc.record({ fault: fc.constant('replyLost'), at: fc.constant(0) }),
      fc.record({ fault: fc.constant('killed'), at: fc.nat(3) }),
    ),
    // Out of every ten waiting triggers: which come a round late, and which one comes twice.
    late: fc.subarray([0, 1, 2, 3, 4, 5, 6, 7, 8, 9], { maxLength: 4 }),
    repeated: fc.nat(9),
  });
  const scripts = fc.sample(exactly(ROUNDS, round), { seed: 6, numRuns: PLAYERS });

  function playedRep(id, { tempo, missed }, playedAt) {
    const scorePct = 100 - 2 * missed;
    const xp = 10 + Math.floor(scorePct / 10) + Math.floor(tempo / 40);
    const counts = { hits: 50 - missed, missed, scorePct, measureScores: [scorePct, scorePct] };
    return repOf({ id, pieceId: `piece-${tempo % 3}`, tempo, ...counts, xp, playedAt });
  }

  function weekXp(played, weekStart) {
    const week = played.filter(({ playedAt }) => weekStartOf(playedAt) === weekStart);
    const reached = {
      repCount: week.length,
      minScore: Math.max(...week.map(({ scorePct }) => scorePct)),
      minTempo: Math.max(...week.filter(({ missed }) => missed <= 2).map(({ tempo }) => tempo)),
    };
    const won = challengesOf(weekStart).filter(({ kind, target }) => reached[kind] >= target);
    return sum(week.map(({ xp }) => xp)) + sum(won.map(({ xpReward }) => xpReward));
  }

  async function stateXp(shards) {
    return rankStates((await shards.get()).docs.map((shard) => shard.data()));
  }

  test("count once through dropped connections, lost replies, restarts, repeated triggers and a week's end", async () => {
    const mondayMs = weekEndMs(weekStartOf(Date.now()));
    const weeks = [weekStartOf(mondayMs - 1), weekStartOf(mondayMs)];
    jest.useFakeTimers({ doNotFake: ALL_BUT_THE_DATE });
    const faultsMet = { dropped: 0, replyLost: 0, killed: 0 };
    const players = await Promise.all(
      scripts.map(async (script) => {
        const device = await newAccount('TX');
        return { script, device, triggers: triggersOf(device), played: [], events: [] };
      }),
    );

    async function playRound(player, { played, fault, late, repeated }) {
      for (const [index, values] of played.entries()) {
        const rep = playedRep(
          `rep-${100 + player.played.length}`,
          values,
          Date.now() - 10_000 * (played.length - index),
        );
        player.played.push(rep);
        await player.device.play(rep);
      }
      await player.device.sync(fault).catch(() => faultsMet[fault.fault]++);
      const events = [...player.events, ...(await player.triggers.collect())].reverse();
      const isLate = (index) => late.includes(index % 10);
      player.events = events.filter((_, index) => isLate(index) || index % 10 === repeated);
      for (const event of events.filter((_, index) => !isLate(index)))
        await player.triggers.fire(event);
    }

    for (let index = 0; index < ROUNDS; index++) {
      // The week ends in the middle of the fourth round.
      jest.setSystemTime(mondayMs + (index - 3) * 600_000 + 50_000);
      await Promise.all(players.map((player) => playRound(player, player.script[index])));
    }
    await Promise.all(players.map((player) => playRound(player, { played: [], late: [] })));

    const earned = ({ played }) => sum(weeks.map((weekStart) => weekXp(played, weekStart)));
    async function checkPlayer(player) {
      const { device, played } = player;
      expect(await xpOn(device)).toBe(earned(player));
      await device.sync();
      expect(await xpOn(device)).toBe(earned(player));
      const user = (await users.doc(device.userId).get()).data();
      expect(user).toMatchObject({ repCount: played.length, xpTotal: earned(player) });
      expect(idsOf((await reps(device.userId).get()).docs)).toEqual(idsOf(played));
      const history = await readEveryRep(device.open());
      expect(idsOf(history)).toEqual(idsOf(played));
      expect(history.filter(({ synced }) => !synced)).toEqual([]);
    }
    await Promise.all(players.map(checkPlayer));

    expect(sum(players.map(({ played }) => played.length))).toBe(1000);
    expect(Math.min(...Object.values(faultsMet))).toBeGreaterThan(10);
    for (const weekStart of weeks) {
      const xp = sum(players.map(({ played }) => weekXp(played, weekStart)));
      expect(await stateXp(stateWeekly(weekStart))).toMatchObject([{ state: 'TX', xp }]);
    }
    expect(await stateXp(stateAllTime)).toMatchObject([
      { state: 'TX', xp: sum(players.map(earned)) },
    ]);
  }, 300_000);
});
