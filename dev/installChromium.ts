import { execSync } from 'node:child_process';
import { chromiumOnPath } from './chromium';
import { installFromDebian, isRoot } from './debian';

if (!chromiumOnPath()) {
  if (isRoot) installFromDebian('chromium');
  else execSync('npx playwright install chromium', { stdio: 'inherit' });
}
