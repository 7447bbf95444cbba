import { adminSettings, appSettings, TEST_SUITE } from './settings';
import { startEmulators } from './start';

export default async function setUp() {
  globalThis.stopEmulators = await startEmulators(TEST_SUITE);
  Object.assign(process.env, adminSettings(TEST_SUITE), appSettings(TEST_SUITE));
}
