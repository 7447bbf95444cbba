import { doc, getDoc, setDoc } from 'firebase/firestore/lite';
import { CLOUD_FORMAT } from '@/core/cloud/format';
import { collections } from '@/core/cloud/paths';
import { type Profile, profileSchema, type UserDoc } from '@/core/cloud/users';
import { PROFILE } from '../../storage/profile';
import { inTime } from '../inTime';
import { isAccepted, notifyRefused, type SyncContext } from './context';

export async function sendProfile(context: SyncContext): Promise<void> {
  const { userId, folder, firestore } = context;
  const { edits: sent } = await folder.read(PROFILE);
  if (Object.keys(sent).length === 0) return;
  const user = doc(firestore, collections.users, userId);
  const write = inTime(setDoc(user, { format: CLOUD_FORMAT, ...sent }, { merge: true }));
  if (!(await isAccepted(context, write))) return notifyRefused(context, 'your profile');

  await folder.change(async (change) => {
    const stored = await change.read(PROFILE);
    const editedSince = Object.entries(stored.edits).filter(
      ([field, value]) => value !== sent[field as keyof Profile],
    );
    const edits = Object.fromEntries(editedSince);
    change.write(PROFILE, { ...stored, saved: { ...stored.saved, ...sent }, edits });
  });
}

/** Stores the server's profile, and returns its whole document. */
export async function fetchProfile({
  userId,
  folder,
  firestore,
}: SyncContext): Promise<Partial<UserDoc>> {
  const user = (await inTime(getDoc(doc(firestore, collections.users, userId)))).data() ?? {};
  const saved = { ...PROFILE.empty.saved, ...profileSchema.partial().parse(user) };
  await folder.change(async (change) =>
    change.write(PROFILE, { ...(await change.read(PROFILE)), saved, isFetched: true }),
  );
  return user;
}
