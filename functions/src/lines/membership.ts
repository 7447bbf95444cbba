import { randomInt } from 'node:crypto';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import {
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  type LineDoc,
  type LineMember,
} from '@/core/cloud/lines';
import { lines, users } from '../database';

export const MAX_LINES_PER_USER = 20;

export function linesOf(userId: string): Query<LineDoc, LineDoc> {
  return lines.where('memberIds', 'array-contains', userId);
}

export function lineWithCode(joinCode: string): Query<LineDoc, LineDoc> {
  return lines.where('joinCode', '==', joinCode).limit(1);
}

export function memberFields(members: LineMember[]): Pick<LineDoc, 'members' | 'memberIds'> {
  return { members, memberIds: members.map(({ userId }) => userId) };
}

export async function unusedJoinCode(transaction: Transaction): Promise<string> {
  const anyCharacter = (): string => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)];
  for (;;) {
    const joinCode = Array.from({ length: JOIN_CODE_LENGTH }, anyCharacter).join('');
    if ((await transaction.get(lineWithCode(joinCode))).empty) return joinCode;
  }
}

/** The user as a line will list them, if they can be in one more. */
export async function newMember(transaction: Transaction, userId: string): Promise<LineMember> {
  const user = (await transaction.get(users.doc(userId))).data();
  if (!user?.displayName || !user.primaryDrum) {
    throw new HttpsError('failed-precondition', 'Set your name and drum in Profile first.');
  }
  if ((await transaction.get(linesOf(userId))).size >= MAX_LINES_PER_USER) {
    throw new HttpsError(
      'failed-precondition',
      `You can be in up to ${MAX_LINES_PER_USER} lines. Leave one first.`,
    );
  }
  return { userId, displayName: user.displayName, drum: user.primaryDrum, joinedAt: Date.now() };
}
