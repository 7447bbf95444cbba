import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const APP_SETTING = /^(EXPO_PUBLIC_.*|MEDIA_STORE|WEB_BASE_PATH)$/;

/** An environment with these app settings and no others, whatever the shell and .env files hold. */
export function onlySettings(settings: Record<string, string>): NodeJS.ProcessEnv {
  const env = { ...process.env };
  for (const name of Object.keys(env)) if (APP_SETTING.test(name)) delete env[name];
  return { ...env, ...settings, EXPO_NO_DOTENV: '1' };
}

export function exportApp(folder: string, options: string[], env: NodeJS.ProcessEnv): void {
  const command = [require.resolve('expo/bin/cli'), 'export', '--max-workers', '2'];
  execFileSync(process.execPath, [...command, '--output-dir', folder, ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export function filesIn(folder: string, name: RegExp): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && name.test(entry.name))
    .map((entry) => join(entry.parentPath, entry.name));
}
