import { execSync } from 'node:child_process';

export const isRoot = process.getuid?.() === 0;

export function installFromDebian(name: string): void {
  execSync(`apt-get update && apt-get install -y --no-install-recommends ${name}`, {
    stdio: 'inherit',
    env: { ...process.env, DEBIAN_FRONTEND: 'noninteractive' },
  });
}
