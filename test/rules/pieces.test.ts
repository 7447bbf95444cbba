import { deleteField } from 'firebase/firestore';
import { DELETED_FIELDS, titleKeyOf } from '@/core/cloud/pieces';
import { MAX_NAME_LENGTH } from '@/core/cloud/users';
import { MAX_MEASURES, MAX_PARTS, MAX_TITLE_LENGTH } from '@/core/music/limits';
import { MAX_TEMPO } from '@/core/music/tempo';
import { DRUMS } from '@/core/music/types';
import { allowedOf, changedNow, eachOf, mayWrite, NEVER, piece } from './world';

const PRIVATE = { visibility: 'private', lineId: null };
const PUBLIC = { visibility: 'public', lineId: null };
const IN_LINE = { visibility: 'line', lineId: 'varsity' };

const parts = (count) => Array(count).fill({ id: 'snare', drum: 'snare', name: 'Snare' });

const ALWAYS_WRONG = [
  ...NEVER,
  ...eachOf({
    revision: ['', '.*'],
    chunkCount: [0],
    title: ['', 't'.repeat(MAX_TITLE_LENGTH + 1)],
    titleKey: [7],
    defaultTempo: [MAX_TEMPO + 1],
    parts: [[], parts(MAX_PARTS + 1)],
    drums: [[], ['cymbals']],
    measureCount: [MAX_MEASURES + 1],
    updatedAt: ['today'],
    changedAt: [new Date(0)],
    ownerId: ['member'],
    authorName: ['n'.repeat(MAX_NAME_LENGTH + 1)],
    withdrawals: ['twice'],
    sourcePieceId: [7],
    visibility: ['friends'],
    lineId: ['rivals'],
    takenDown: [false],
  }),
];

const create = ({ id, ...fields }, index) =>
  mayWrite('owner', `pieces/${id ?? index}`, piece(fields));
const change = (id) => (fields) => mayWrite('owner', `pieces/${id}`, { ...changedNow, ...fields });

test('the largest piece that the app accepts is stored', async () => {
  const title = '각'.repeat(MAX_TITLE_LENGTH);
  const largest = {
    title,
    titleKey: titleKeyOf(title),
    parts: parts(MAX_PARTS),
    drums: DRUMS,
    measureCount: MAX_MEASURES,
  };
  expect(await create({ ...largest, sourcePieceId: 'book-eights' }, 0)).toBe(true);
  expect(await change('shared')({ ...largest, revision: 'second' })).toBe(true);
});

test('wrong types, wrong sizes and the server’s fields are refused', async () => {
  expect(await allowedOf(ALWAYS_WRONG, create)).toEqual([]);
  expect(await allowedOf(ALWAYS_WRONG, change('private'))).toEqual([]);
});

test('a new piece is private, and can’t pose as one from the book', async () => {
  const cases = [PUBLIC, IN_LINE, { deleted: true }, { id: 'book-eights' }, { id: 'a b' }];
  expect(await allowedOf(cases, create)).toEqual([]);
});

test('the owner shares with their own line or with everyone', async () => {
  const cases = [IN_LINE, { ...PUBLIC, authorName: 'Snare Test' }, PRIVATE];
  expect(await allowedOf(cases, change('private'))).toEqual(cases);
});

test('nobody shares into a line that they are not in', async () => {
  const cases = ['rivals', 'missing', null].map((lineId) => ({ ...IN_LINE, lineId }));
  expect(await allowedOf(cases, change('private'))).toEqual([]);
});

test('only a line piece names a line', async () => {
  const cases = [PRIVATE, PUBLIC].map((fields) => ({ ...fields, lineId: 'varsity' }));
  expect(await allowedOf(cases, change('private'))).toEqual([]);
});

test('saving music never shares or deletes a piece', async () => {
  const cases = [PUBLIC, IN_LINE, DELETED_FIELDS].map((fields) => ({
    ...fields,
    revision: 'second',
  }));
  expect(await allowedOf(cases, change('private'))).toEqual([]);
});

test('deleting a piece also makes it private', async () => {
  expect(await allowedOf([{ deleted: true }, DELETED_FIELDS], change('public'))).toEqual([
    DELETED_FIELDS,
  ]);
});

test('a deleted piece can’t be shared or brought back', async () => {
  const cases = [PUBLIC, IN_LINE, { deleted: false }, PRIVATE, DELETED_FIELDS];
  expect(await allowedOf(cases, change('deleted'))).toEqual([PRIVATE, DELETED_FIELDS]);
});

test('a piece that was taken down can’t be public again', async () => {
  const cases = [PUBLIC, { takenDown: deleteField() }, IN_LINE];
  expect(await allowedOf(cases, change('takenDown'))).toEqual([IN_LINE]);
});
