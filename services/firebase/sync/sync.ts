import type { SyncContext } from './context';
import { fetchLinePieces, fetchOwnPieces } from './fetchPieces';
import { fetchProfile, sendProfile } from './profile';
import { fetchReps, sendReps } from './reps';
import { sendPieces } from './sendPieces';
import { adoptTotals, fetchThisWeek } from './totals';

// Either half can stop at any point and run again. For one account, only one runs at a time.

export async function sendChanges(context: SyncContext): Promise<void> {
  // The profile holds the state that the reps count toward.
  await sendProfile(context);
  await sendReps(context);
  await sendPieces(context);
}

/** False while the server is still counting reps: its totals are then left for the next time. */
export async function fetchChanges(context: SyncContext): Promise<boolean> {
  const { xpTotal = 0, repCount = 0 } = await fetchProfile(context);
  const totals = { xpTotal, byChallenge: await fetchThisWeek(context) };
  // A new device shows its XP at once, before a long history has arrived.
  await adoptTotals(context, totals);
  await fetchOwnPieces(context);
  await fetchLinePieces(context);
  await fetchReps(context, repCount);
  return adoptTotals(context, totals);
}
