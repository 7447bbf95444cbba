import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { pieceDoc } from '@/core/cloud/testing/documents';
import { indexes } from '@/firestore.indexes.json';
import { listBlocks, searchPublicPieces } from '@/services/firebase/browse';
import { firestore } from '@/services/firebase/client';
import { listStandings } from '@/services/firebase/leaderboard';
import { listLinePieces, listLines } from '@/services/firebase/lines';
import { fetchChanges } from '@/services/firebase/sync/sync';
import { openFolder } from '@/services/storage/folder';
import { memoryDisk } from '@/services/storage/testing/memoryDisk';

// A project of its own, where no function fires.
jest.mock('@/services/firebase/client', () => {
  const { initializeApp } = jest.requireActual('firebase/app');
  const { connectFirestoreEmulator, getFirestore } = jest.requireActual('firebase/firestore/lite');
  const firestore = getFirestore(initializeApp({ projectId: 'demo-queries' }));
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectFirestoreEmulator(firestore, host, Number(port), { mockUserToken: { sub: 'reader' } });
  return { firestore };
});
const db = getFirestore(initializeApp({ projectId: 'demo-queries' }));

/** Each query that reached the server, and how many documents it read. */
let queries = [];
const realFetch = globalThis.fetch;
jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
  const response = await realFetch(url, options);
  const { structuredQuery } = JSON.parse(options.body);
  if (structuredQuery)
    queries.push({ ...structuredQuery, reads: (await response.clone().json()).length });
  return response;
});
beforeEach(() => void (queries = []));

beforeAll(async () => {
  for (let first = 0; first < 10_000; first += 500) {
    const batch = db.batch();
    for (let n = first; n < first + 500; n++) {
      const drums = n % 10 === 0 ? ['snare', 'bass'] : ['snare'];
      const fields = { title: `Lick ${n % 400}`, drums, changedAt: new Date(n) };
      batch.set(db.doc(`pieces/${n}`), pieceDoc('author', { visibility: 'public', ...fields }));
    }
    await batch.commit();
  }
  await db.doc('pieces/hidden').set(pieceDoc('author', { title: 'Lick 399' }));
});

test('among 10,000 public pieces, a search reads one page', async () => {
  const { pieces } = await searchPublicPieces({ title: ' LICK  3', drum: 'bass' }, null);
  expect(queries.map(({ reads }) => reads)).toEqual([20]);
  expect(new Set(pieces.map(({ title }) => title))).toEqual(new Set(['Lick 30']));
});

test('pages skip and repeat nothing where titles are the same, and hold no private piece', async () => {
  const first = await searchPublicPieces({ title: 'lick 399' }, null);
  const second = await searchPublicPieces({ title: 'lick 399' }, first.next);
  const ids = [...first.pieces, ...second.pieces].map(({ id }) => id);
  expect(ids).toEqual(Array.from({ length: 25 }, (_, n) => String(400 * n + 399)).sort());
  expect(second.next).toBeNull();
});

test('with no search, the latest come first', async () => {
  const first = await searchPublicPieces({ title: '' }, null);
  const second = await searchPublicPieces({ title: '' }, first.next);
  expect([first.pieces[0].id, second.pieces[0].id]).toEqual(['9999', '9979']);
});

/** The emulator needs no index. Firestore needs one to filter by one field and order by another. */
function indexFor({ from, where, orderBy }) {
  const order = orderBy
    .filter(({ field }) => field.fieldPath !== '__name__')
    .map(({ field, direction }) => ({ ...field, order: direction }));
  const filters = (where?.compositeFilter?.filters ?? (where ? [where] : [])).flatMap(
    ({ fieldFilter: { field, op } }) => {
      if (op === 'ARRAY_CONTAINS') return [{ ...field, arrayConfig: 'CONTAINS' }];
      return op === 'EQUAL' ? [{ ...field, order: 'ASCENDING' }] : [];
    },
  );
  if (order.length === 0 || filters.length === 0) return [];
  return [
    {
      collectionGroup: from[0].collectionId,
      queryScope: 'COLLECTION',
      fields: [...filters, ...order],
    },
  ];
}

test('the declared indexes are exactly those that the app’s queries need', async () => {
  await db.doc('lines/varsity').set({ memberIds: ['reader'], piecesVersion: 1 });
  await db.doc('users/reader').set({ repCount: 1 });
  const folder = openFolder(memoryDisk(), 'reader', { onWrite: () => undefined });
  await fetchChanges({ userId: 'reader', folder, firestore });
  for (const drum of [undefined, 'bass']) {
    for (const title of ['', 'lick']) await searchPublicPieces({ title, drum }, null);
  }
  await Promise.all([
    listLines('reader'),
    listLinePieces('varsity'),
    listBlocks('reader'),
    listStandings('week'),
  ]);

  expect(queries.flatMap(indexFor)).toEqual(indexes);
});
