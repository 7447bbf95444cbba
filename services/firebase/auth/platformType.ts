import type { ActionCodeSettings, UserCredential } from 'firebase/auth';

export type Provider = 'Google' | 'Apple';

/** The parts of sign-in that differ between a phone and a browser. */
export interface AuthPlatform {
  /** Where an emailed link leads. */
  linkSettings: () => ActionCodeSettings;
  /** Null when the player backs out. */
  signInWith: (provider: Provider) => Promise<UserCredential | null>;
}
