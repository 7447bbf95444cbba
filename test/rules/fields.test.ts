import { deleteField } from 'firebase/firestore';
import { CHUNK_BYTES } from '@/core/cloud/chunks';
import { REPORT_REASONS } from '@/core/cloud/reports';
import { STATE_CODES } from '@/core/cloud/states';
import { sentRepDoc } from '@/core/cloud/testing/documents';
import { MAX_NAME_LENGTH, MAX_TEMPO_STEP } from '@/core/cloud/users';
import { MAX_BASS_DRUMS, MAX_MEASURES } from '@/core/music/limits';
import { MAX_TEMPO, MIN_TEMPO } from '@/core/music/tempo';
import { DRUMS } from '@/core/music/types';
import { allowedOf, chunk, eachOf, mayWrite, NEVER, report } from './world';

const TOO_LONG_NAME = 'n'.repeat(MAX_NAME_LENGTH + 1);

describe('a profile', () => {
  const write = (fields) => mayWrite('owner', 'users/owner', fields);

  test('takes whatever the app accepts', async () => {
    const cases = eachOf({
      displayName: ['é'.repeat(MAX_NAME_LENGTH), '🥁'.repeat(MAX_NAME_LENGTH)],
      primaryDrum: DRUMS,
      state: [null, ...STATE_CODES],
      tempoStep: [1, MAX_TEMPO_STEP],
      latencyMs: [null, -1000, 2000],
    });
    expect(await allowedOf(cases, write)).toEqual(cases);
  });

  test('refuses wrong types and sizes', async () => {
    const cases = eachOf({
      displayName: ['', TOO_LONG_NAME, ['list']],
      primaryDrum: ['cymbals'],
      state: ['ZZ'],
      tempoStep: [0, MAX_TEMPO_STEP + 1, 1.5],
      latencyMs: ['80', 2001],
    });
    expect(await allowedOf(cases, write)).toEqual([]);
  });

  test('refuses the server’s fields, when it is made and later', async () => {
    const cases = [
      ...NEVER,
      ...eachOf({ xpTotal: [0], level: [9], repCount: [0], playedSeconds: [0], createdAt: [0] }),
    ];
    const make = (fields) => mayWrite('member', 'users/member', { format: 1, ...fields });
    expect(await allowedOf(cases, make)).toEqual([]);
    expect(await allowedOf([...cases, { xpTotal: deleteField() }], write)).toEqual([]);
  });
});

describe('a sent rep', () => {
  const send = (fields, index) =>
    mayWrite('owner', `users/owner/sentReps/${index}`, sentRepDoc(fields));

  test('takes whatever the app accepts, whatever its clock says', async () => {
    const cases = eachOf({
      bassDrum: [1, MAX_BASS_DRUMS],
      tempo: [MIN_TEMPO, MAX_TEMPO],
      loopEnd: [MAX_MEASURES],
      lengthSeconds: [0.25],
      measureScores: [Array(MAX_MEASURES).fill(null)],
      playedAt: [0, Date.UTC(2200, 0)],
    });
    expect(await allowedOf(cases, send)).toEqual(cases);
  });

  test('refuses wrong types and sizes', async () => {
    const cases = eachOf({
      pieceId: ['', 'a/b', 7],
      partId: [''],
      drum: ['cymbals'],
      bassDrum: [0],
      tempo: [MIN_TEMPO - 1, MAX_TEMPO + 1],
      loopStart: [0],
      loopEnd: [MAX_MEASURES + 1],
      wholePiece: ['yes'],
      passes: [-1],
      lengthSeconds: [0, '4'],
      notes: [-1],
      hits: [-1],
      early: [-1],
      late: [-1],
      missed: [-1],
      extra: [-1],
      scorePct: [101],
      measureScores: ['100', [], Array(MAX_MEASURES + 1).fill(0)],
      playedAt: [-1, deleteField()],
    });
    expect(await allowedOf(cases, send)).toEqual([]);
  });

  test('refuses the server’s fields', async () => {
    expect(await allowedOf([...NEVER, { xp: 23 }, { sequence: 1 }], send)).toEqual([]);
  });
});

test('a block holds a name and nothing else', async () => {
  const write = (fields) => mayWrite('owner', 'users/owner/blocks/stranger', fields);
  expect(await allowedOf([...NEVER, { displayName: TOO_LONG_NAME }], write)).toEqual([]);
});

test('a chunk holds up to a chunk of bytes and nothing else', async () => {
  const write = (fields) => mayWrite('owner', 'users/owner/music/private/chunks/first_0', fields);
  expect(await allowedOf([...NEVER, { bytes: 'text' }], write)).toEqual([]);
  expect(await write(chunk(CHUNK_BYTES + 1))).toBe(false);
  expect(await write(chunk(CHUNK_BYTES))).toBe(true);
});

describe('a report', () => {
  const send = ({ id = 'public_stranger', ...fields }) =>
    mayWrite('stranger', `reports/${id}`, report({ reporterId: 'stranger', ...fields }));

  test('takes each reason', async () => {
    const cases = eachOf({ reason: REPORT_REASONS });
    expect(await allowedOf(cases, send)).toEqual(cases);
  });

  test('is made once, in one’s own name, of a piece that one can see', async () => {
    const cases = [
      { id: 'second' },
      { id: 'public_member', reporterId: 'member' },
      { id: 'private_stranger', pieceId: 'private' },
    ];
    expect(await allowedOf(cases, send)).toEqual([]);
  });

  test('refuses wrong values and the moderator’s field', async () => {
    const cases = [...NEVER, { reason: 'dislike' }, { reportedAt: new Date(0) }, { upheld: true }];
    expect(await allowedOf(cases, send)).toEqual([]);
  });
});
