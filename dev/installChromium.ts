import { execSync } from 'node:child_process';
import { chromiumOnPath } from './chromium';

const FROM_DEBIAN = 'apt-get update && apt-get install -y --no-install-recommends chromium';

if (!chromiumOnPath()) {
  execSync(process.getuid?.() === 0 ? FROM_DEBIAN : 'npx playwright install chromium', {
    stdio: 'inherit',
    env: { ...process.env, DEBIAN_FRONTEND: 'noninteractive' },
  });
}
