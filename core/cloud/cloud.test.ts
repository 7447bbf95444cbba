import { createHash } from 'node:crypto';
import { measureOf, musicOf } from '../music/testing/build';
import { CHUNK_BYTES, packMusic, unpackMusic } from './chunks';
import { joinCodeSchema } from './lines';
import { titleKeyOf } from './pieces';
import { repOf, sentRepDocOf } from './reps';
import { rankStates } from './stateTotals';
import { MUSIC, sentRepDoc } from './testing/documents';

describe('packed music', () => {
  test('takes one chunk for an ordinary piece, and comes back the same', () => {
    const chunks = packMusic({ ...MUSIC, id: 'not music' });
    expect(chunks).toHaveLength(1);
    expect(unpackMusic(chunks)).toEqual(MUSIC);
  });

  test('is split into chunks that a phone can decode, and is refused with a chunk missing', () => {
    const noise = (seed) => createHash('sha512').update(seed).digest('base64');
    const measure = (_, bar) =>
      measureOf(
        Array.from({ length: 16 }, (_, note) => [1 / 4, { text: noise(`${bar} ${note}`) }]),
      );
    const music = musicOf({ snare: Array.from({ length: 100 }, measure) });
    const chunks = packMusic(music);

    expect(chunks.map(({ length }) => length <= CHUNK_BYTES)).toEqual([true, true]);
    expect(String.fromCharCode.apply(null, chunks[0])).toHaveLength(CHUNK_BYTES);
    expect(JSON.stringify(unpackMusic(chunks))).toBe(JSON.stringify(music));
    expect(() => unpackMusic(chunks.slice(1))).toThrow();
  });
});

test.each([
  ['  Double   BEAT ', 'double beat'],
  ['Étude', 'etude'],
  ['Rob’s Lick', "rob's lick"],
])('the title %j is found as %j', (title, key) => {
  expect(titleKeyOf(title)).toBe(key);
});

test('a join code is read in any case, with stray spaces and dashes', () => {
  expect(joinCodeSchema.parse(' k7m-X 4p\n')).toBe('K7MX4P');
  expect(joinCodeSchema.safeParse('K7MX4').error.issues[0].message).toMatch('6 letters');
});

test('a rep comes back from the server with its XP, marked as synced', () => {
  const { format, ...played } = sentRepDoc();
  const rep = { ...played, id: 'rep', userId: 'user', xp: 99, synced: false };
  expect(sentRepDocOf(rep)).toEqual({ format, ...played });
  expect(repOf('rep', 'user', { ...sentRepDocOf(rep), xp: 23, sequence: 1 })).toEqual({
    ...rep,
    xp: 23,
    synced: true,
  });
});

test('states rank by the sum of their shards, and ties share a rank', () => {
  expect(rankStates([{ xp: { TX: 5, OH: 9, UT: 0 } }, { xp: { TX: 4, CA: 20, IN: 1 } }])).toEqual([
    { state: 'CA', xp: 20, rank: 1 },
    { state: 'OH', xp: 9, rank: 2 },
    { state: 'TX', xp: 9, rank: 2 },
    { state: 'IN', xp: 1, rank: 4 },
  ]);
});
