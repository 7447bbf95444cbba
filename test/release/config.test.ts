import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { filesIn, onlySettings } from '@/dev/release/exportApp';
import { DARK, LIGHT } from '@/theme/palette';

const read = (file) => readFileSync(file, 'utf8');
const ask = (command) => JSON.parse(execSync(`npx ${command} --json`, { env: onlySettings({}) }));

const config = ask('expo config --type introspect');

/** The folder of each library whose native code is linked into a platform's app. */
function linkedLibraries(platform) {
  const expoModules = ask(`expo-modules-autolinking search --platform ${platform}`);
  const others = ask(`expo-modules-autolinking react-native-config --platform ${platform}`);
  return [
    others.reactNativePath,
    ...Object.values(others.dependencies).map(({ root }) => root),
    ...Object.values(expoModules).map(({ path }) => path),
  ];
}

function permissionsOf(library) {
  const file = join(library, 'android/src/main/AndroidManifest.xml');
  if (!existsSync(file)) return [];
  const { manifest } = new XMLParser({ ignoreAttributes: false }).parse(read(file));
  return [manifest['uses-permission'] ?? []].flat().map((use) => use['@_android:name']);
}

test('Android gets only the permissions that Tapoff uses', () => {
  const { manifest } = config._internal.modResults.android.manifest;
  const own = manifest['uses-permission'].map(({ $ }) => $['android:name']);
  const granted = [...own, ...linkedLibraries('android').flatMap(permissionsOf)]
    .filter((permission) => !config.android.blockedPermissions.includes(permission))
    .map((permission) => permission.replace('android.permission.', ''));
  expect([...new Set(granted)].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS asks only for the microphone, the camera and photos, in our own words', () => {
  const { infoPlist } = config.ios;
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual({
    NSMicrophoneUsageDescription: expect.stringMatching(/^Tapoff listens to your drum/),
    NSCameraUsageDescription: expect.stringMatching(/^Tapoff .* film your rep/),
    NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Tapoff adds the reels/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Tapoff adds the reels/),
    // Its plugin strips this one from a release build.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
  });
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
  expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
});

test('the privacy manifest gives exactly the reasons that the linked libraries give', () => {
  const needed = linkedLibraries('ios')
    .flatMap((library) => filesIn(library, /\.xcprivacy$/))
    .flatMap((file) => read(file).match(/\b[0-9A-F]{4}\.\d\b/g) ?? []);
  const given = config.ios.privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
    (api) => api.NSPrivacyAccessedAPITypeReasons,
  );
  expect(new Set(given)).toEqual(new Set(needed));
});

test("the splash and the web page have the palette's backgrounds", () => {
  const backgrounds = [LIGHT.background, DARK.background];
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  expect([splash.backgroundColor, splash.dark.backgroundColor]).toEqual(backgrounds);

  const page = read('public/index.html') + read('public/manifest.json');
  expect(new Set(page.toUpperCase().match(/#[0-9A-F]{6}/g))).toEqual(new Set(backgrounds));
});
