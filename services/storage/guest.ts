import type { Folder, Reader } from './folder';
import { readEveryRep, unknownReps } from './history';
import { findEntry, LIBRARY, PRIVATE, putEntry, readMusic } from './library';
import { enqueue, recordRep } from './outbox';
import { editProfile, PROFILE } from './profile';
import { TOTALS } from './progress';
import type { Slot } from './record';

export async function hasWork(guest: Reader): Promise<boolean> {
  return (await guest.read(LIBRARY)).length > 0 || (await guest.read(TOTALS)).xpTotal > 0;
}

/** Ids are kept, so a move that is cut short can run again and doubles nothing. */
export async function moveGuest(
  guest: Folder,
  account: { userId: string; folder: Folder },
  settings: Slot<unknown>[],
): Promise<void> {
  const { userId, folder } = account;
  await folder.change(async (change) => {
    for (const entry of await guest.read(LIBRARY)) {
      const music = await readMusic(guest, entry);
      if (!music || (await findEntry(change, entry.summary.id))) continue;
      const summary = { ...entry.summary, ...PRIVATE, ownerId: userId };
      await putEntry(change, { ...entry, summary, unsentSharing: null }, music);
    }
    for (const rep of await unknownReps(change, await readEveryRep(guest)))
      await enqueue(change, await recordRep(change, { ...rep, userId }));
    for (const slot of settings)
      if ((await change.read(slot)) === slot.empty) change.write(slot, await guest.read(slot));
    const { tempoStep } = (await guest.read(PROFILE)).edits;
    if (tempoStep) await editProfile(change, { tempoStep });
  });
  await guest.erase();
}
