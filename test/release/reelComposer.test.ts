import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const jsonFrom = (command) =>
  JSON.parse(execSync(`npx ${command} --json`, { env: { ...process.env, EXPO_OFFLINE: '1' } }));

it.each([
  ['android', 'app.tapoff.reelcomposer.ReelComposerModule'],
  ['apple', 'ReelComposerModule'],
])('autolinking finds the reel composer for %s', (platform, className) => {
  const { modules } = jsonFrom(`expo-modules-autolinking resolve --platform ${platform}`);
  const composer = modules.find(({ packageName }) => packageName === 'reel-composer');
  expect(JSON.stringify(composer)).toContain(`"${className}"`);
});

it("builds the reel composer with expo-video's version of Media3", () => {
  const versionIn = (folder) =>
    readFileSync(`${folder}/android/build.gradle`, 'utf8').match(/media3Version = .([\d.]+)/i)[1];
  expect(versionIn('modules/reel-composer')).toBe(versionIn('node_modules/expo-video'));
});
