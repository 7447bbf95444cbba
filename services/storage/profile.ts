import { z } from 'zod';
import { type Profile, profileSchema } from '@/core/cloud/users';
import { DEFAULT_TEMPO_STEP } from '@/core/music/tempo';
import type { Change, Slot } from './folder';

/** The name is empty for a guest, and until Profile setup. */
const savedSchema = profileSchema.extend({ displayName: z.string() });
const editsSchema = profileSchema.partial();

/** `edits` lie over `saved` until the server has them, so two devices change only what each set. */
export const PROFILE: Slot<{ saved: Profile; edits: Partial<Profile> }> = {
  key: 'profile',
  label: 'your profile',
  schema: z.object({ saved: savedSchema, edits: editsSchema }),
  empty: {
    saved: {
      displayName: '',
      primaryDrum: 'snare',
      state: null,
      tempoStep: DEFAULT_TEMPO_STEP,
      latencyMs: null,
    },
    edits: {},
  },
  hasSpare: true,
};

export async function editProfile(change: Change, fields: Partial<Profile>): Promise<void> {
  const { saved, edits } = await change.read(PROFILE);
  change.write(PROFILE, { saved, edits: { ...edits, ...editsSchema.parse(fields) } });
}
