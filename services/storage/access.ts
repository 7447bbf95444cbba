import { z } from 'zod';
import type { Slot } from './record';

const accessSchema = z.object({
  account: z
    .object({ userId: z.string(), email: z.string().nullable(), signedInAt: z.number() })
    .nullable(),
  hasChosenGuest: z.boolean(),
  /** Null until a guest has given an age. The age itself is not kept. */
  isGuestUnder13: z.boolean().nullable(),
  /** Where a sign-in link was last sent, until it is used. */
  linkEmail: z.string().nullable(),
  /** The account has yet to say whether it takes the guest's pieces and reps. */
  isMoveOffered: z.boolean(),
});

export type Access = z.infer<typeof accessSchema>;

/** Who is playing on this device. With it, an account's data opens before Firebase has loaded. */
export const ACCESS: Slot<Access> = {
  key: 'access',
  label: 'your sign-in',
  schema: accessSchema,
  empty: {
    account: null,
    hasChosenGuest: false,
    isGuestUnder13: null,
    linkEmail: null,
    isMoveOffered: false,
  },
  hasSpare: true,
};
