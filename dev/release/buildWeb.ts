// Builds the browser app as plain files that install to a home screen and open offline.
import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { exportApp, filesIn } from './exportApp';

const WORKER = 'sw.js';
const LARGEST_FILE_BYTES = 16 * 2 ** 20;

/** It is not in public/index.html, because the development server has no worker. */
const REGISTRATION = `<script>addEventListener('load', () => navigator.serviceWorker?.register('${WORKER}'))</script>`;

function replaceIn(file: string, text: string, replacement: string): void {
  writeFileSync(file, readFileSync(file, 'utf8').replaceAll(text, replacement));
}

/** Expo puts the icon font in a folder named node_modules, which many hosts leave out. */
function moveLibraryAssets(folder: string): void {
  const [from, to] = ['/assets/node_modules/', '/assets/libraries/'];
  renameSync(join(folder, from), join(folder, to));
  for (const script of filesIn(folder, /\.js$/)) replaceIn(script, from, to);
}

async function addServiceWorker(folder: string): Promise<void> {
  replaceIn(join(folder, 'index.html'), '</head>', `${REGISTRATION}</head>`);
  const { warnings } = await generateSW({
    swDest: join(folder, WORKER),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    // A sign-in link is the same page with a query.
    ignoreURLParametersMatching: [/./],
    clientsClaim: true,
    // A new version waits until the app is closed, so no rep has its code or sounds swapped.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function main(folder = 'dist'): Promise<void> {
  console.log('Building the browser app…');
  exportApp(folder, ['--platform', 'web'], process.env);
  moveLibraryAssets(folder);
  await addServiceWorker(folder);
  console.log(`Serve ${folder}/ over HTTPS.`);
}

void main(process.argv[2]);
