/** Every Firestore collection. A document's path is its collection's, a slash and its id. */
export const collections = {
  /** `UserDoc`, by user id. */
  users: 'users',
  /** `SentRepDoc`, by rep id. */
  sentReps: (userId: string): string => `users/${userId}/sentReps`,
  /** `RepDoc`, by rep id. */
  reps: (userId: string): string => `users/${userId}/reps`,
  /** `ChallengeProgressDoc`, by the week's start. */
  challengeProgress: (userId: string): string => `users/${userId}/challengeProgress`,
  /** `BlockDoc`, by the blocked user's id. */
  blocks: (userId: string): string => `users/${userId}/blocks`,
  /** `ChunkDoc`, by `chunkIds`. */
  chunks: (ownerId: string, pieceId: string): string => `users/${ownerId}/music/${pieceId}/chunks`,
  /** `PieceDoc`, by piece id. */
  pieces: 'pieces',
  /** `ReportDoc`, by `reportId`. */
  reports: 'reports',
  /** `LineDoc`, by line id. */
  lines: 'lines',
  /** `ChallengesDoc`, by the week's start. */
  challenges: 'challenges',
  /** `StateShardDoc`s, which add up to the week's totals. */
  stateWeekly: (weekStart: string): string => `stateWeekly/${weekStart}/shards`,
  /** `StateShardDoc`s, which add up to the totals of all time. */
  stateAllTime: 'stateAllTime',
  /** `JoinAttemptsDoc`, by user id. */
  joinAttempts: 'joinAttempts',
  /** `RemovedAccountDoc`, by user id. */
  removedAccounts: 'removedAccounts',
};
