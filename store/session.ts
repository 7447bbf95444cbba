import { create } from 'zustand';
import type { Profile } from '@/core/cloud/users';
import { ACCESS, type Access } from '@/services/storage/access';
import { editProfile, PROFILE } from '@/services/storage/profile';
import { currentFolder, GUEST_ID, openPlayer, watch } from './folders';

interface Session extends Access {
  /** The account's id, or `GUEST_ID`. It is the `ownerId` of the player's own pieces. */
  userId: string;
  isGuest: boolean;
  profile: Profile;
  isProfileFetched: boolean;
  /** Every store holds this player's data. */
  isOpen: boolean;
  openError: Error | null;
}

export const useSession = create<Session>(() => ({
  ...ACCESS.empty,
  userId: GUEST_ID,
  isGuest: true,
  profile: PROFILE.empty.saved,
  isProfileFetched: false,
  isOpen: false,
  openError: null,
}));

let opening: { userId: string; done: Promise<void> } | null = null;

function failToOpen(openError: Error): void {
  opening = null;
  useSession.setState({ openError });
}

async function open(userId: string): Promise<void> {
  useSession.setState({ userId, isGuest: userId === GUEST_ID, isOpen: false, openError: null });
  await openPlayer(userId);
  if (opening?.userId === userId) useSession.setState({ isOpen: true });
}

/** Opens the data of whoever the device's record names, so every tab shows the same player. */
function follow(access: Access): Promise<void> {
  const userId = access.account?.userId ?? GUEST_ID;
  if (opening?.userId !== userId) opening = { userId, done: open(userId).catch(failToOpen) };
  useSession.setState(access);
  return opening.done;
}

watch('device', ACCESS, follow);
watch('account', PROFILE, ({ saved, edits, isFetched }) =>
  useSession.setState({ profile: { ...saved, ...edits }, isProfileFetched: isFetched }),
);

export function openSession(): Promise<void> {
  return currentFolder('device').read(ACCESS).then(follow, failToOpen);
}

export async function updateAccess(fields: Partial<Access>): Promise<void> {
  await currentFolder('device').change(async (change) =>
    change.write(ACCESS, { ...(await change.read(ACCESS)), ...fields }),
  );
  await opening?.done;
}

export function updateProfile(fields: Partial<Profile>): Promise<void> {
  return currentFolder().change((change) => editProfile(change, fields));
}
