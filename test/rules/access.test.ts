import { dirname } from 'node:path/posix';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';
import {
  allowedOf,
  as,
  changedNow,
  chunk,
  isAllowed,
  mayWrite,
  piece,
  report,
  store,
  WORLD,
} from './world';

// The owner goes last, since only their writes change anything.
const USERS = ['nobody', 'stranger', 'former', 'member', 'owner'];
const SIGNED_IN = USERS.slice(1);
const LINE = ['member', 'owner'];
const OWNER = ['owner'];

const who = (request) => allowedOf(USERS, (userId) => isAllowed(request(as(userId))));
const whoGets = (path) => who((db) => getDocFromServer(doc(db, path)));
const whoWrites = (path, fields) => allowedOf(USERS, (userId) => mayWrite(userId, path, fields));

function whoLists(path, equalTo = {}) {
  const filters = Object.entries(equalTo).map(([field, value]) => where(field, '==', value));
  return who((db) => getDocsFromServer(query(collection(db, path), ...filters)));
}

const OWNER_WRITES = { create: OWNER, update: OWNER, delete: OWNER };

test.each([
  ['users/owner', { get: OWNER, update: OWNER }],
  ['users/owner/sentReps/rep', { create: OWNER, update: OWNER }],
  ['users/owner/reps/rep', { get: OWNER, list: OWNER }],
  ['users/owner/challengeProgress/2027-01-04', { get: OWNER, list: OWNER }],
  ['users/owner/blocks/stranger', { get: OWNER, list: OWNER, ...OWNER_WRITES }],
  ['users/owner/music/private/chunks/first_0', { get: OWNER, ...OWNER_WRITES }],
  ['users/owner/music/shared/chunks/first_0', { get: LINE, ...OWNER_WRITES }],
  ['users/owner/music/public/chunks/first_0', { get: SIGNED_IN, ...OWNER_WRITES }],
  ['users/owner/music/public/chunks/unfinished_0', { get: OWNER, ...OWNER_WRITES }],
  ['users/owner/music/deleted/chunks/first_0', { get: OWNER, ...OWNER_WRITES }],
  ['pieces/private', { get: OWNER, create: OWNER, update: OWNER }],
  ['pieces/shared', { get: LINE, update: OWNER }],
  ['pieces/public', { get: SIGNED_IN, update: OWNER }],
  ['pieces/deleted', { get: OWNER, update: OWNER }],
  ['reports/public_owner', { update: OWNER }],
  ['lines/varsity', { get: LINE }],
  ['challenges/2027-01-04', { get: SIGNED_IN }],
  ['stateWeekly/2027-01-04/shards/0', { get: SIGNED_IN, list: SIGNED_IN }],
  ['stateAllTime/0', { get: SIGNED_IN, list: SIGNED_IN }],
  ['joinAttempts/owner', {}],
  ['removedAccounts/removed', {}],
  ['unknown/owner', {}],
])('who may do what with %s', async (path, allowed) => {
  expect({
    get: await whoGets(path),
    list: await whoLists(dirname(path)),
    create: await whoWrites(`${path}-twin`, WORLD[path]),
    update: await whoWrites(path, WORLD[path]),
    delete: await who((db) => deleteDoc(doc(db, path))),
  }).toEqual({ get: [], list: [], create: [], update: [], delete: [], ...allowed });
});

test.each([
  ['pieces', { ownerId: 'owner' }, OWNER],
  ['pieces', { visibility: 'public' }, SIGNED_IN],
  ['pieces', { lineId: 'varsity' }, LINE],
  ['pieces', { lineId: 'varsity', visibility: 'line' }, LINE],
  ['pieces', { visibility: 'line' }, []],
  ['pieces', { visibility: 'private' }, []],
  ['pieces', { lineId: null }, []],
  ['pieces', { deleted: true }, []],
  ['lines', { joinCode: 'K7MX4P' }, []],
  ['reports', { reporterId: 'owner' }, []],
])('who may list %s with %j', async (path, equalTo, allowed) => {
  expect(await whoLists(path, equalTo)).toEqual(allowed);
});

test('a user lists only their own lines', async () => {
  const ofMember = (db) =>
    query(collection(db, 'lines'), where('memberIds', 'array-contains', 'member'));
  expect(await who((db) => getDocsFromServer(ofMember(db)))).toEqual(['member']);
});

test.each(['chunks', 'reps', 'blocks'])('nobody lists everyone’s %s', async (name) => {
  expect(await who((db) => getDocsFromServer(collectionGroup(db, name)))).toEqual([]);
});

test('a member who leaves loses the line’s music at once', async () => {
  await store({ 'lines/varsity': { ...WORLD['lines/varsity'], memberIds: ['owner'] } });
  expect(await whoGets('pieces/shared')).toEqual(OWNER);
  expect(await whoGets('users/owner/music/shared/chunks/first_0')).toEqual(OWNER);
  expect(await whoLists('pieces', { lineId: 'varsity' })).toEqual(OWNER);
});

test.each(['shared', 'public'])('a %s piece that goes private is hidden at once', async (id) => {
  await mayWrite('owner', `pieces/${id}`, { visibility: 'private', lineId: null, ...changedNow });
  expect(await whoGets(`pieces/${id}`)).toEqual(OWNER);
  expect(await whoGets(`users/owner/music/${id}/chunks/first_0`)).toEqual(OWNER);
});

test('taking the id of an unfinished first save does not open its music', async () => {
  await store({
    'users/owner/music/new/chunks/first_0': chunk(),
    'pieces/new': piece({ ownerId: 'stranger', visibility: 'public' }),
  });
  expect(await whoGets('users/owner/music/new/chunks/first_0')).toEqual(OWNER);
});

test('a signed-in device can see that a piece is not there yet', async () => {
  expect(await whoGets('pieces/new')).toEqual(SIGNED_IN);
});

test('a user makes only their own profile', async () => {
  expect(await whoWrites('users/member', { format: 1, displayName: 'Tenors Test' })).toEqual([
    'member',
  ]);
});

test('a deleted account’s token stores nothing new', async () => {
  const writes = Object.entries({
    'users/removed': { format: 1, displayName: 'Snare Test' },
    'users/removed/blocks/owner': { format: 1, displayName: 'Snare Test' },
    'users/removed/music/new/chunks/first_0': chunk(),
    'pieces/new': piece({ ownerId: 'removed' }),
    'reports/public_removed': report({ reporterId: 'removed' }),
  });
  expect(await allowedOf(writes, ([path, data]) => mayWrite('removed', path, data))).toEqual([]);
});
