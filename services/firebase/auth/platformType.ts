import type { ActionCodeSettings, User, UserCredential } from 'firebase/auth';

export type Provider = 'Google' | 'Apple';

export const APPLE_PROVIDER_ID = 'apple.com';

/** The parts of sign-in that differ between a phone and a browser. */
export interface AuthPlatform {
  /** Where an emailed link leads. */
  linkSettings: () => ActionCodeSettings;
  /** Null when the player backs out. */
  signInWith: (provider: Provider) => Promise<UserCredential | null>;
  /** Has the player confirm with Apple, then ends Tapoff's access there. False if that last step fails. */
  revokeApple: (user: User) => Promise<boolean>;
}
