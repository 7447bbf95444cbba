import { randomInt } from 'node:crypto';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { CLOUD_FORMAT } from '@/core/cloud/format';
import type { StateCode } from '@/core/cloud/states';
import { STATE_SHARD_COUNT } from '@/core/cloud/stateTotals';
import type { WeekStart } from '@/core/progress/weeks';
import { stateAllTime, stateWeekly } from '../database';

export function addStateXp(
  transaction: Transaction,
  state: StateCode,
  weekStart: WeekStart,
  xp: number,
): void {
  const shard = String(randomInt(STATE_SHARD_COUNT));
  for (const totals of [stateWeekly(weekStart), stateAllTime]) {
    transaction.set(
      totals.doc(shard),
      { format: CLOUD_FORMAT, xp: { [state]: FieldValue.increment(xp) } },
      { merge: true },
    );
  }
}
