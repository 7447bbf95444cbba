import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { Bytes, doc, serverTimestamp, setDoc, setLogLevel, writeBatch } from 'firebase/firestore';
import { pieceDoc, sentRepDoc } from '@/core/cloud/testing/documents';

export const changedNow = { changedAt: serverTimestamp() };

export const piece = (fields = {}) => ({ ...pieceDoc('owner'), ...changedNow, ...fields });

export const chunk = (length = 1) => ({
  format: 1,
  bytes: Bytes.fromUint8Array(new Uint8Array(length)),
});

export const report = (fields = {}) => ({
  format: 1,
  pieceId: 'public',
  reporterId: 'owner',
  reason: 'spam',
  reportedAt: serverTimestamp(),
  ...fields,
});

/** What is stored before each test. `former` has left the line, and `removed` is a deleted account. */
export const WORLD = {
  'users/owner': { format: 1, displayName: 'Snare Test', primaryDrum: 'snare', xpTotal: 23 },
  'users/owner/sentReps/rep': sentRepDoc(),
  'users/owner/reps/rep': sentRepDoc({ xp: 23, sequence: 1 }),
  'users/owner/challengeProgress/2027-01-04': { format: 1, progress: {}, repCount: 1 },
  'users/owner/blocks/stranger': { format: 1, displayName: 'Bass Test' },
  'users/owner/music/private/chunks/first_0': chunk(),
  'users/owner/music/shared/chunks/first_0': chunk(),
  'users/owner/music/public/chunks/first_0': chunk(),
  'users/owner/music/public/chunks/unfinished_0': chunk(),
  'users/owner/music/deleted/chunks/first_0': chunk(),
  'pieces/private': piece(),
  'pieces/shared': piece({ visibility: 'line', lineId: 'varsity' }),
  'pieces/public': piece({ visibility: 'public' }),
  'pieces/deleted': piece({ deleted: true }),
  'pieces/takenDown': piece({ takenDown: true }),
  'reports/public_owner': report(),
  'lines/varsity': {
    format: 1,
    ownerId: 'owner',
    joinCode: 'K7MX4P',
    memberIds: ['owner', 'member'],
  },
  'lines/rivals': { format: 1, ownerId: 'former', joinCode: 'ACDEFG', memberIds: ['former'] },
  'challenges/2027-01-04': { format: 1, challenges: [] },
  'stateWeekly/2027-01-04/shards/0': { format: 1, xp: { TX: 23 } },
  'stateAllTime/0': { format: 1, xp: { TX: 23 } },
  'joinAttempts/owner': { format: 1, failedAt: [1] },
  'removedAccounts/removed': { format: 1 },
  'unknown/owner': { format: 1 },
};

let environment;
const clients = {};

/** Firestore as that user, or signed out for `nobody`. */
export function as(userId) {
  clients[userId] ??= (
    userId === 'nobody'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(userId)
  ).firestore();
  return clients[userId];
}

/** Writes as the server does, past the rules. */
export function store(documents) {
  return environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    for (const [path, data] of Object.entries(documents)) batch.set(doc(firestore, path), data);
    return batch.commit();
  });
}

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

export function mayWrite(userId, path, fields) {
  return isAllowed(setDoc(doc(as(userId), path), fields, { merge: true }));
}

/** The cases that the rules let through. */
export async function allowedOf(cases, attempt) {
  const allowed = [];
  for (const [index, each] of cases.entries()) if (await attempt(each, index)) allowed.push(each);
  return allowed;
}

/** One case for each value of each field. */
export function eachOf(valuesByField) {
  return Object.entries(valuesByField).flatMap(([field, values]) =>
    values.map((value) => ({ [field]: value })),
  );
}

/** What no client may write into any document. */
export const NEVER = eachOf({ format: [2], role: ['admin'], plan: ['pro'], entitlement: [true] });

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});

beforeEach(async () => {
  await environment.clearFirestore();
  await store(WORLD);
});

afterAll(() => environment.cleanup());
