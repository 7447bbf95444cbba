import { CLOUD_FORMAT } from '@/core/cloud/format';
import { callable } from '../callable';
import { db, lines } from '../database';
import { memberFields, newMember, unusedJoinCode } from './membership';

export const createLine = callable('createLine', (userId, { name }) =>
  db.runTransaction(async (transaction) => {
    const owner = await newMember(transaction, userId);
    const joinCode = await unusedJoinCode(transaction);
    const line = lines.doc();
    transaction.create(line, {
      format: CLOUD_FORMAT,
      name,
      joinCode,
      ownerId: userId,
      ...memberFields([owner]),
      piecesVersion: 0,
    });
    return { lineId: line.id };
  }),
);
