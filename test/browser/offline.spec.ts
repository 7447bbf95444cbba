import { once } from 'node:events';
import { appendFileSync, cpSync } from 'node:fs';
import { createServer } from 'node:http';
import { basename, join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import sirv from 'sirv';
import { TEST_SITE_FOLDER } from '@/dev/testSite';
import { openAsGuest, tab } from './support/app';
import { calibrateHeadphones, simulateDrummer } from './support/drummer';
import { playShortRep } from './support/practice';

const test = base.extend({
  serviceWorkers: 'allow',
  /** A static host of the test's own. Like many, it leaves out any node_modules. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
  host: async ({}, provide, { outputDir }) => {
    const folder = join(outputDir, 'site');
    const filter = (path) => basename(path) !== 'node_modules';
    cpSync(TEST_SITE_FOLDER, folder, { recursive: true, filter });
    const server = createServer(sirv(folder, { dev: true })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const stop = () => server.close().closeAllConnections();
    await provide({ folder, stop, url: `http://127.0.0.1:${server.address().port}` });
    stop();
  },
  baseURL: ({ host }, provide) => provide(host.url),
});

const untilStored = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

const isUpdateWaiting = (page) =>
  page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));

function watchForFaults(page) {
  const faults = [];
  page.on('pageerror', ({ message }) => faults.push(message));
  page.on('console', (line) => line.type() === 'error' && faults.push(line.text()));
  page.context().on('response', (reply) => reply.status() >= 400 && faults.push(reply.url()));
  return faults;
}

test('the site loads with no fault, and has what a home screen needs', async ({ page }) => {
  const faults = watchForFaults(page);
  await openAsGuest(page);
  await untilStored(page);
  await expect(page).toHaveTitle('Tapoff');

  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(manifest).toMatchObject({ name: 'Tapoff', display: 'standalone' });
  const appleIcon = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const { src, sizes } of [...manifest.icons, { src: appleIcon, sizes: '180x180' }]) {
    const realSize = await page.evaluate(async (src) => {
      const { width, height } = await createImageBitmap(await (await fetch(src)).blob());
      return `${width}x${height}`;
    }, src);
    expect(realSize).toBe(sizes);
  }
  expect([...errors, ...faults]).toEqual([]);
});

test('after one visit, the app opens and scores a rep with its host gone', async ({
  page,
  host,
}) => {
  const faults = watchForFaults(page);
  const drummer = await simulateDrummer(page);
  await openAsGuest(page);
  await untilStored(page);

  host.stop();
  await page.reload();
  await calibrateHeadphones(page, drummer);
  expect(await playShortRep(page, drummer)).toMatchObject({ scorePct: 100, hits: 8 });

  await page.goto('/?from=a-link');
  await expect(tab(page, 'Home')).toBeVisible();
  expect(faults).toEqual([]);
});

test('a new version waits until the app is closed', async ({ page, context, host }) => {
  await openAsGuest(page);
  await untilStored(page);
  const first = await page.evaluateHandle(() => navigator.serviceWorker.controller);

  appendFileSync(join(host.folder, 'sw.js'), '\n// The next version');
  const arrival = context.waitForEvent('serviceworker');
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(() => isUpdateWaiting(page)).toBe(true);
  expect(await first.evaluate((worker) => worker === navigator.serviceWorker.controller)).toBe(
    true,
  );

  const next = await arrival;
  await page.close();
  await expect.poll(() => next.evaluate(() => self.serviceWorker.state)).toBe('activated');
});
