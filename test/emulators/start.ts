import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import which from 'which';
import firebaseJson from '../../firebase.json';
import { emulatorConfig, type EmulatorSuite } from './settings';

const DEPLOYED_FILES = [
  'firestore.rules',
  'firestore.indexes.json',
  'functions/package.json',
  'functions/lib',
];

const READY = 'EMULATORS_READY';
const FUNCTIONS_LOADED = 'Loaded functions definitions';

// The emulators live as long as this script, which ends with its input. So they shut down in good
// order however the process that started them ends.
const HOLD_OPEN = `console.log('${READY}'); process.stdin.resume();`;

export type StopEmulators = () => Promise<void>;

export function hasJava(): boolean {
  try {
    execSync('java -version', { stdio: 'ignore' });
    return true;
  } catch {
    return false;
  }
}

/** Lays out what `firebase deploy` would send, with the suite's ports, away from the source. */
function stageProject(suite: EmulatorSuite): string {
  const folder = join('.build', suite.projectId);
  execSync('npm run -s build:functions', { stdio: 'inherit' });
  for (const file of DEPLOYED_FILES) cpSync(file, join(folder, file), { recursive: true });
  const config = { ...firebaseJson, emulators: emulatorConfig(suite) };
  writeFileSync(join(folder, 'firebase.json'), JSON.stringify(config));
  writeFileSync(join(folder, 'functions/.env.local'), 'METADATA_SERVER_DETECTION=none\n');
  writeFileSync(join(folder, 'holdOpen.js'), HOLD_OPEN);
  return folder;
}

/** Starts Auth, Firestore and Functions, and resolves once they are ready. */
export async function startEmulators(
  suite: EmulatorSuite,
  flags: string[] = [],
): Promise<StopEmulators> {
  const folder = stageProject(suite);
  const logFile = join(folder, 'emulators.log');
  const log = openSync(logFile, 'w');
  const firebase = which.sync('firebase', { nothrow: true })
    ? 'firebase'
    : 'npx --yes firebase-tools@14.27.0';
  const options = ['--only auth,firestore,functions', `--project ${suite.projectId}`, ...flags];
  const child = spawn(`${firebase} emulators:exec ${options.join(' ')} "node holdOpen.js"`, {
    cwd: folder,
    shell: true,
    detached: true,
    stdio: ['pipe', log, log],
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
  let running = true;
  const exited = once(child, 'exit').then(() => (running = false));

  const output = (): string => readFileSync(logFile, 'utf8');
  while (running && !output().includes(READY)) await sleep(200);
  const stop = async (): Promise<void> => {
    child.stdin?.end();
    await exited;
  };
  if (output().includes(READY) && output().includes(FUNCTIONS_LOADED)) return stop;
  await stop();
  throw new Error(`The Firebase emulators did not start.\n${output()}`);
}
