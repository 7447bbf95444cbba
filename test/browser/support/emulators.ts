import { test as base } from '@playwright/test';
import { adminSettings, TEST_SUITE } from '../../emulators/settings';
import { startEmulators } from '../../emulators/start';

/** Playwright's `test`, with the Firebase emulators running. All such tests share one start. */
export const test = base.extend<object, { emulators: void }>({
  emulators: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, run) => {
      const stop = await startEmulators(TEST_SUITE);
      Object.assign(process.env, adminSettings(TEST_SUITE));
      await run();
      await stop();
    },
    { scope: 'worker', auto: true, timeout: 600_000 },
  ],
});
