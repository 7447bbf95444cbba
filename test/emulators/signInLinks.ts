import { address, type EmulatorSuite } from './settings';

export interface SignInLink {
  email: string;
  oobCode: string;
  oobLink: string;
}

/** The unused links that the Auth emulator would have mailed, the oldest first. */
export async function signInLinks(suite: EmulatorSuite): Promise<SignInLink[]> {
  const response = await fetch(
    `http://${address(suite, 'auth')}/emulator/v1/projects/${suite.projectId}/oobCodes`,
  );
  const { oobCodes } = (await response.json()) as { oobCodes: SignInLink[] };
  return oobCodes;
}
