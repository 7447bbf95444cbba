import { onDocumentCreated } from 'firebase-functions/firestore';
import { sentReps } from '../database';
import { countReps } from './counting';

const REPS_PER_TRANSACTION = 100;

/**
 * When a device uploads many reps at once, the newest one's trigger counts them all in order, and
 * the others stand aside instead of fighting over the user's document.
 */
export const onRepSent = onDocumentCreated(
  { document: 'users/{userId}/sentReps/{repId}', retry: true, timeoutSeconds: 540 },
  async ({ params: { userId }, data }) => {
    if (!data) return;
    const playedAt: number = data.get('playedAt');
    const inbox = sentReps(userId).orderBy('playedAt');
    const newer = await inbox.startAfter(playedAt).limit(1).get();
    if (!newer.empty) return;

    for (;;) {
      const waiting = await inbox.endAt(playedAt).limit(REPS_PER_TRANSACTION).get();
      if (waiting.empty) return;
      await countReps(userId, waiting.docs);
    }
  },
);
