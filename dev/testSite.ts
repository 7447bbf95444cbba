import { execSync } from 'node:child_process';
import { createServer, type Server } from 'node:http';
import sirv from 'sirv';
import { appSettings, TEST_SUITE } from '../test/emulators/settings';

const PORT = 8099;
const FOLDER = '.build/site';

export const TEST_SITE_URL = `http://127.0.0.1:${PORT}`;

/** Exports the browser build as it ships, set to use the emulators, and serves it as plain files. */
export function serveTestSite(): Server {
  execSync(`npx expo export --platform web --max-workers 2 --output-dir ${FOLDER}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      ...appSettings(TEST_SUITE),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
    },
  });
  return createServer(sirv(FOLDER, { dev: true })).listen(PORT, '127.0.0.1');
}
