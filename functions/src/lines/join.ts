import { minutesToMilliseconds } from 'date-fns';
import type { QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { CLOUD_FORMAT } from '@/core/cloud/format';
import type { LineDoc } from '@/core/cloud/lines';
import { callable } from '../callable';
import { db, joinAttempts } from '../database';
import { lineWithCode, memberFields, newMember } from './membership';

export const MAX_MEMBERS = 200;
export const MAX_WRONG_CODES = 5;
const WRONG_CODE_MINUTES = 15;

type Line = QueryDocumentSnapshot<LineDoc, LineDoc>;

/** Counts a miss in the same transaction as the look-up, so guesses sent side by side count too. */
async function tryCode(
  transaction: Transaction,
  userId: string,
  joinCode: string,
): Promise<Line | null> {
  const attempts = await transaction.get(joinAttempts.doc(userId));
  const sinceMs = Date.now() - minutesToMilliseconds(WRONG_CODE_MINUTES);
  const failedAt = attempts.data()?.failedAt.filter((timeMs) => timeMs > sinceMs) ?? [];
  if (failedAt.length >= MAX_WRONG_CODES) {
    throw new HttpsError(
      'resource-exhausted',
      `Too many wrong codes. Try again in ${WRONG_CODE_MINUTES} minutes.`,
    );
  }
  const [line] = (await transaction.get(lineWithCode(joinCode))).docs;
  if (line) return line;
  transaction.set(attempts.ref, { format: CLOUD_FORMAT, failedAt: [...failedAt, Date.now()] });
  return null;
}

async function admit(transaction: Transaction, line: Line, userId: string): Promise<void> {
  const { members, memberIds } = line.data();
  if (memberIds.includes(userId)) return;
  if (members.length >= MAX_MEMBERS) {
    throw new HttpsError(
      'failed-precondition',
      `This line is full: it has ${MAX_MEMBERS} members.`,
    );
  }
  transaction.update(line.ref, memberFields([...members, await newMember(transaction, userId)]));
}

export const joinLine = callable('joinLine', async (userId, { joinCode }) => {
  const lineId = await db.runTransaction(async (transaction) => {
    const line = await tryCode(transaction, userId, joinCode);
    if (line) await admit(transaction, line, userId);
    return line?.id;
  });
  if (!lineId)
    throw new HttpsError('not-found', 'No line has this code. Check it with your section leader.');
  return { lineId };
});
