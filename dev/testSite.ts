import { execSync } from 'node:child_process';
import { createServer, type Server } from 'node:http';
import sirv from 'sirv';
import { appSettings, TEST_SUITE } from '@/test/emulators/settings';
import { onlySettings } from './release/exportApp';

const PORT = 8099;

export const TEST_SITE_FOLDER = '.build/site';
export const TEST_SITE_URL = `http://127.0.0.1:${PORT}`;

/** Builds the browser app as it ships, set to use the emulators, and serves it as plain files. */
export function serveTestSite(): Server {
  execSync(`npm run -s build:web -- ${TEST_SITE_FOLDER}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: onlySettings(appSettings(TEST_SUITE)),
  });
  return createServer(sirv(TEST_SITE_FOLDER, { dev: true })).listen(PORT, '127.0.0.1');
}
