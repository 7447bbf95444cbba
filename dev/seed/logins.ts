import type { Profile } from '@/core/cloud/users';

export interface TestLogin {
  userId: string;
  email: string;
  profile: Pick<Profile, 'displayName' | 'primaryDrum' | 'state'>;
}

/** These exist only in the emulators that `npm start` runs. */
export const TEST_LOGINS: TestLogin[] = [
  {
    userId: 'snare-test',
    email: 'snare@example.com',
    profile: { displayName: 'Snare Test', primaryDrum: 'snare', state: 'TX' },
  },
  {
    userId: 'tenors-test',
    email: 'tenors@example.com',
    profile: { displayName: 'Tenors Test', primaryDrum: 'tenors', state: 'CA' },
  },
  {
    userId: 'bass-test',
    email: 'bass@example.com',
    profile: { displayName: 'Bass Test', primaryDrum: 'bass', state: 'IN' },
  },
];

export const TEST_LINE = { id: 'test-line', name: 'Test Line', joinCode: 'DRUM44' };
