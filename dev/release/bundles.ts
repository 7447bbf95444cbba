import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportApp, filesIn, onlySettings } from './exportApp';

export const RELEASE_FOLDER = '.build/release';
export const PLATFORMS = ['ios', 'android', 'web'];

/** The production export of each platform, as text that can be searched, with its source maps. */
export function exportRelease(): void {
  const options = ['--platform', 'all', '--no-bytecode', '--no-minify', '--source-maps'];
  exportApp(RELEASE_FOLDER, options, onlySettings({}));
}

/** The path of each module in a platform's bundles, such as `/app/App.tsx`. */
export function modulesOf(platform: string): string[] {
  const maps = filesIn(join(RELEASE_FOLDER, '_expo/static/js', platform), /\.map$/);
  return maps.flatMap((map) => JSON.parse(readFileSync(map, 'utf8')).sources);
}
