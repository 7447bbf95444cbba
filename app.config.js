const MICROPHONE_REASON = 'Tapoff listens to your drum to score the timing of each stroke.';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Tapoff',
  slug: 'tapoff',
  scheme: 'tapoff',
  version: require('./package.json').version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.tapoff', supportsTablet: true },
  android: { package: 'app.tapoff' },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-audio', { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
    [
      'react-native-audio-api',
      {
        iosMicrophonePermission: MICROPHONE_REASON,
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: ['android.permission.MODIFY_AUDIO_SETTINGS'],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
};
