import { create } from 'zustand';
import { HAS_ACCOUNTS } from '@/config/firebase';
import { isOffline } from '@/services/firebase/errors';
import { loadFirebase } from '@/services/firebase/load';
import { disk } from '@/services/storage/disk';
import { isUnsent, LIBRARY } from '@/services/storage/library';
import { OUTBOX } from '@/services/storage/outbox';
import { PROFILE } from '@/services/storage/profile';
import { folderOf, watch } from './folders';
import { showMessage } from './messages';
import { useSession } from './session';

/** What stopped the last sync. */
type SyncProblem = { kind: 'offline' | 'signedOut' } | { kind: 'failed'; detail: string };

interface Sync {
  isSyncing: boolean;
  problem: SyncProblem | null;
  unsentReps: number;
  unsentPieces: number;
}

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

export const useSync = create<Sync>(() => ({
  isSyncing: false,
  problem: null,
  unsentReps: 0,
  unsentPieces: 0,
}));

const notified = new Set<string>();
let nextRun: Promise<void> | null = null;
// A run that follows a save only sends, so a rep costs no reads.
let fetchesAsked = 0;
let fetchesDone = 0;
let retryMs = FIRST_RETRY_MS;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** Sync meets the same trouble on each run, and says so once. */
function notify(message: string): void {
  if (!notified.has(message)) showMessage(message);
  notified.add(message);
}

async function exchange(userId: string): Promise<SyncProblem | null> {
  const { auth, firestore, sendChanges, fetchChanges } = await loadFirebase();
  const isSignedIn = (): boolean => auth.currentUser?.uid === userId;
  if (!isSignedIn()) return { kind: 'signedOut' };
  const context = { userId, folder: folderOf(userId), firestore, isSignedIn, notify };
  await sendChanges(context);
  const asked = fetchesAsked;
  if (fetchesDone < asked && (await fetchChanges(context))) fetchesDone = asked;
  return null;
}

function problemOf(error: Error): SyncProblem {
  return isOffline(error) ? { kind: 'offline' } : { kind: 'failed', detail: error.message };
}

async function run(isRetry: boolean): Promise<void> {
  nextRun = null;
  clearTimeout(retryTimer);
  const { userId, isGuest } = useSession.getState();
  if (isGuest || !HAS_ACCOUNTS) return useSync.setState({ isSyncing: false, problem: null });

  const problem = await exchange(userId).catch(problemOf);
  const isSamePlayer = useSession.getState().userId === userId;
  useSync.setState({ isSyncing: nextRun !== null, problem: isSamePlayer ? problem : null });
  if (!isSamePlayer) return;

  // Not at first: a sign-in made in another tab takes a moment to reach this one.
  if (problem?.kind === 'signedOut' && isRetry)
    notify('Your sign-in has ended. Sign in again from Profile to keep syncing.');
  if (problem || fetchesDone < fetchesAsked) {
    retryTimer = setTimeout(() => runSoon(true), retryMs);
    retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
  } else {
    retryMs = FIRST_RETRY_MS;
  }
}

function runSoon(isRetry = false): Promise<void> {
  useSync.setState({ isSyncing: true });
  nextRun ??= disk.inTurn('sync', () => run(isRetry));
  return nextRun;
}

/** Sends what is unsent and fetches what is new. It never rejects: `problem` says how it went. */
export function syncNow(): Promise<void> {
  fetchesAsked++;
  return runSoon();
}

watch('account', OUTBOX, ({ first, next }) => {
  const unsentReps = next - first;
  // Only for a new rep: a refused one is written back, and must not start the next run.
  if (unsentReps > useSync.getState().unsentReps) void runSoon();
  useSync.setState({ unsentReps });
});
watch('account', LIBRARY, (entries) => {
  const unsentPieces = entries.filter(isUnsent).length;
  useSync.setState({ unsentPieces });
  if (unsentPieces > 0) void runSoon();
});
watch('account', PROFILE, ({ edits }) => {
  if (Object.keys(edits).length > 0) void runSoon();
});
