import { z } from 'zod';
import { type Profile, profileSchema } from '@/core/cloud/users';
import { DEFAULT_TEMPO_STEP } from '@/core/music/tempo';
import type { Change } from './folder';
import type { Slot } from './record';

/** The name is empty for a guest, and until Profile setup. */
const savedSchema = profileSchema.extend({ displayName: z.string() });
const editsSchema = profileSchema.partial();

interface StoredProfile {
  saved: Profile;
  /** They lie over `saved` until the server has them, so each device changes only what it set. */
  edits: Partial<Profile>;
  /** Until the server has been asked, an empty name doesn't mean a new player. */
  isFetched: boolean;
}

export const PROFILE: Slot<StoredProfile> = {
  key: 'profile',
  label: 'your profile',
  schema: z.object({ saved: savedSchema, edits: editsSchema, isFetched: z.boolean() }),
  empty: {
    saved: {
      displayName: '',
      primaryDrum: 'snare',
      state: null,
      tempoStep: DEFAULT_TEMPO_STEP,
      latencyMs: null,
    },
    edits: {},
    isFetched: false,
  },
  hasSpare: true,
};

export async function editProfile(change: Change, fields: Partial<Profile>): Promise<void> {
  const stored = await change.read(PROFILE);
  change.write(PROFILE, { ...stored, edits: { ...stored.edits, ...editsSchema.parse(fields) } });
}
