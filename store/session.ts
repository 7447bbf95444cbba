import { create } from 'zustand';
import type { Profile } from '@/core/cloud/users';
import { editProfile, PROFILE } from '@/services/storage/profile';
import { currentFolder, GUEST_ID, openPlayer, watch } from './folders';

interface Session {
  /** The account's id, or `GUEST_ID`. It is the `ownerId` of the player's own pieces. */
  userId: string;
  isGuest: boolean;
  profile: Profile;
}

export const useSession = create<Session>(() => ({
  userId: GUEST_ID,
  isGuest: true,
  profile: PROFILE.empty.saved,
}));

watch('account', PROFILE, ({ saved, edits }) =>
  useSession.setState({ profile: { ...saved, ...edits } }),
);

export function openSession(): Promise<void> {
  return openPlayer(GUEST_ID);
}

export function updateProfile(fields: Partial<Profile>): Promise<void> {
  return currentFolder().change((change) => editProfile(change, fields));
}
