import { readFileSync } from 'node:fs';
import licenses from '@/app/features/about/licenses.json';
import { exportRelease, modulesOf, PLATFORMS, RELEASE_FOLDER } from '@/dev/release/bundles';
import { filesIn } from '@/dev/release/exportApp';
import { collectCredits } from '@/dev/release/licenses';
import { TEST_LINE, TEST_LOGINS } from '@/dev/seed/logins';
import { appSettings, DEV_SUITE, TEST_SUITE } from '../emulators/settings';

const DEV_TEXTS = [
  ...TEST_LOGINS.flatMap(({ userId, email, profile }) => [userId, email, profile.displayName]),
  ...Object.values(TEST_LINE),
  ...[DEV_SUITE, TEST_SUITE].flatMap((suite) => Object.values(appSettings(suite))),
];
const DEV_MODULE = /^\/(dev|test)\/|\/testing\/|\.test\./;

beforeAll(exportRelease);

test.each(PLATFORMS)('the %s export has the app, and no module of dev/ or test/', (platform) => {
  const ownModules = modulesOf(platform).filter((path) => !path.includes('/node_modules/'));
  expect(ownModules).toEqual(
    expect.arrayContaining(['/app/App.tsx', '/services/firebase/client.ts']),
  );
  expect(ownModules.filter((path) => DEV_MODULE.test(path))).toEqual([]);
});

test('no exported file holds a test login, seed data or an emulator setting', () => {
  const files = filesIn(RELEASE_FOLDER, /(?<!\.map)$/).map((file) => readFileSync(file));
  const isShipped = (text) => files.some((file) => file.includes(text));
  expect(isShipped('Practice without an account')).toBe(true);
  expect(DEV_TEXTS.filter(isShipped)).toEqual([]);
});

test('About has the license of everything shipped (`npm run licenses` updates it)', () => {
  expect(licenses).toEqual(collectCredits());
});
