import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions, PHONE } from './dev/chromium';
import { TEST_SITE_URL } from './dev/testSite';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.build/browser-results',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // Reps play in real time, and a second browser would starve their audio.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: TEST_SITE_URL,
    actionTimeout: 20_000,
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: { command: 'npx tsx dev/serveTestSite.ts', url: TEST_SITE_URL, timeout: 900_000 },
});
