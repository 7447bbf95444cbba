import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type CollectionReference } from 'firebase-admin/firestore';
import type { ChallengeProgressDoc, ChallengesDoc } from '@/core/cloud/challenges';
import type { ChunkDoc } from '@/core/cloud/chunks';
import type { JoinAttemptsDoc, LineDoc } from '@/core/cloud/lines';
import { collections } from '@/core/cloud/paths';
import type { PieceDoc } from '@/core/cloud/pieces';
import type { ReportDoc } from '@/core/cloud/reports';
import type { RepDoc, SentRepDoc } from '@/core/cloud/reps';
import type { StateShardDoc } from '@/core/cloud/stateTotals';
import type { RemovedAccountDoc, UserDoc } from '@/core/cloud/users';

export const db = getFirestore(initializeApp());

type Collection<Doc extends object> = CollectionReference<Doc, Doc>;

function at<Doc extends object>(path: string): Collection<Doc> {
  return db.collection(path) as Collection<Doc>;
}

export const users = at<UserDoc>(collections.users);
export const pieces = at<PieceDoc>(collections.pieces);
export const reports = at<ReportDoc>(collections.reports);
export const lines = at<LineDoc>(collections.lines);
export const challenges = at<ChallengesDoc>(collections.challenges);
export const stateAllTime = at<StateShardDoc>(collections.stateAllTime);
export const joinAttempts = at<JoinAttemptsDoc>(collections.joinAttempts);
export const removedAccounts = at<RemovedAccountDoc>(collections.removedAccounts);

export const sentReps = (userId: string): Collection<SentRepDoc> =>
  at(collections.sentReps(userId));

export const reps = (userId: string): Collection<RepDoc> => at(collections.reps(userId));

export const challengeProgress = (userId: string): Collection<ChallengeProgressDoc> =>
  at(collections.challengeProgress(userId));

export const chunks = (ownerId: string, pieceId: string): Collection<ChunkDoc<Buffer>> =>
  at(collections.chunks(ownerId, pieceId));

export const stateWeekly = (weekStart: string): Collection<StateShardDoc> =>
  at(collections.stateWeekly(weekStart));
