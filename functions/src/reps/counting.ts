import { getAuth } from 'firebase-admin/auth';
import type { QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { CLOUD_FORMAT } from '@/core/cloud/format';
import type { SentRepDoc } from '@/core/cloud/reps';
import type { UserDoc, UserTotals } from '@/core/cloud/users';
import { repSchema } from '@/core/progress/repSchema';
import { weekStartOf, type WeekStart } from '@/core/progress/weeks';
import { ensureChallenges } from '../challenges/weekly';
import { challengeProgress, db, removedAccounts, reps, users } from '../database';
import { addStateXp } from './stateTotals';
import { believableDate, tallyRep, type WeekTally } from './tally';

const sentRepSchema = repSchema.omit({ id: true, userId: true, xp: true, synced: true });

interface NewRep {
  id: string;
  rep: SentRepDoc;
}

interface Week extends WeekTally {
  newReps: NewRep[];
}

/** The sent reps that are well formed and not yet counted. */
async function readNewReps(
  transaction: Transaction,
  userId: string,
  sent: QueryDocumentSnapshot[],
  nowMs: number,
): Promise<NewRep[]> {
  const counted = await transaction.getAll(...sent.map(({ id }) => reps(userId).doc(id)));
  return sent.flatMap((snapshot, index): NewRep[] => {
    if (counted[index].exists) return [];
    const { data, error } = sentRepSchema.safeParse(snapshot.data());
    if (error) {
      warn('Discarded a malformed rep', { path: snapshot.ref.path, issues: error.issues });
      return [];
    }
    const playedAt = believableDate(data.playedAt, nowMs);
    return [{ id: snapshot.id, rep: { ...data, format: CLOUD_FORMAT, playedAt } }];
  });
}

async function readWeek(
  transaction: Transaction,
  userId: string,
  weekStart: WeekStart,
): Promise<Week> {
  const stored = await transaction.get(challengeProgress(userId).doc(weekStart));
  return {
    challenges: await ensureChallenges(weekStart),
    progress: stored.data()?.progress ?? {},
    gainedXp: 0,
    newReps: [],
  };
}

async function readWeeks(
  transaction: Transaction,
  userId: string,
  newReps: NewRep[],
): Promise<Record<WeekStart, Week>> {
  const weeks: Record<WeekStart, Week> = {};
  for (const newRep of newReps) {
    const weekStart = weekStartOf(newRep.rep.playedAt);
    weeks[weekStart] ??= await readWeek(transaction, userId, weekStart);
    weeks[weekStart].newReps.push(newRep);
  }
  return weeks;
}

async function totalsOf(userId: string, user: Partial<UserDoc>): Promise<UserTotals> {
  const { xpTotal = 0, level = 0, repCount = 0, playedSeconds = 0 } = user;
  const createdAt =
    user.createdAt ?? Date.parse((await getAuth().getUser(userId)).metadata.creationTime);
  return { xpTotal, level, repCount, playedSeconds, createdAt };
}

/** Moves sent reps into the user's record and adds them to every total, all or nothing. */
export function countReps(userId: string, sent: QueryDocumentSnapshot[]): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const nowMs = Date.now();
    const user: Partial<UserDoc> = (await transaction.get(users.doc(userId))).data() ?? {};
    const removed = await transaction.get(removedAccounts.doc(userId));
    const newReps = removed.exists ? [] : await readNewReps(transaction, userId, sent, nowMs);
    const weeks = await readWeeks(transaction, userId, newReps);

    for (const { ref } of sent) transaction.delete(ref);
    if (newReps.length === 0) return;

    const totals = await totalsOf(userId, user);
    for (const [weekStart, week] of Object.entries(weeks)) {
      for (const { id, rep } of week.newReps) {
        transaction.set(reps(userId).doc(id), tallyRep(rep, totals, week, nowMs));
      }
      transaction.set(challengeProgress(userId).doc(weekStart), {
        format: CLOUD_FORMAT,
        progress: week.progress,
        repCount: totals.repCount,
      });
      if (user.state) addStateXp(transaction, user.state, weekStart, week.gainedXp);
    }
    transaction.set(users.doc(userId), { format: CLOUD_FORMAT, ...totals }, { merge: true });
  });
}
