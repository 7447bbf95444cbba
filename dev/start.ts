import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { adminSettings, appSettings, DEV_SUITE } from '@/test/emulators/settings';
import { signInLinks } from '@/test/emulators/signInLinks';
import { hasJava, startEmulators, type StopEmulators } from '@/test/emulators/start';
import { TEST_LINE, TEST_LOGINS } from './seed/logins';

const SETTINGS_FILE = '.env.local';
const CHECK_MAIL_EVERY_MS = 1000;

/** The Auth emulator sends no mail, so the terminal is the inbox. */
function printSignInLinks(): void {
  const printed = new Set<string>();
  setInterval(async () => {
    for (const { email, oobLink } of await signInLinks(DEV_SUITE).catch(() => [])) {
      if (!printed.has(oobLink)) console.log(`\nSign-in link for ${email}:\n${oobLink}\n`);
      printed.add(oobLink);
    }
  }, CHECK_MAIL_EVERY_MS);
}

/** Starts and seeds the emulators, and points the app at them. */
async function startAccounts(): Promise<StopEmulators> {
  if (!hasJava()) throw new Error('The Firebase emulators need Java 17 or later.');
  console.log('Starting the Firebase emulators…');
  const stop = await startEmulators(DEV_SUITE, ['--export-on-exit', '--import data']);
  Object.assign(process.env, adminSettings(DEV_SUITE));
  // The Admin SDK reads its settings as it loads.
  const { seed } = await import('./seed/seed');
  await seed();
  Object.assign(process.env, appSettings(DEV_SUITE));

  console.log('Sign in with any email address. Its link is printed here.');
  console.log(`Test logins: ${TEST_LOGINS.map(({ email }) => email).join(', ')}`);
  console.log(`Join code of their line: ${TEST_LINE.joinCode}\n`);
  printSignInLinks();
  return stop;
}

function goWithoutAccounts({ message }: Error): undefined {
  console.warn(`${message}\nTapoff starts without accounts.\n`);
}

async function main(): Promise<void> {
  if (existsSync(SETTINGS_FILE)) process.loadEnvFile(SETTINGS_FILE);
  const hasRealProject = Boolean(process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID);
  const stopEmulators = hasRealProject ? undefined : await startAccounts().catch(goWithoutAccounts);

  const cli = require.resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--web', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...process.env },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  expo.on('exit', async (code) => {
    await stopEmulators?.();
    process.exit(code ?? 0);
  });
}

void main();
