const MICROPHONE_REASON =
  'Tapoff listens to your drum to score the timing of each stroke, and to give your reels sound.';
const CAMERA_REASON = 'Tapoff uses the camera to film your rep for a reel.';
const GALLERY_REASON = 'Tapoff adds the reels that you save to your photos.';

/** Libraries ask for these by default. Tapoff only adds to the gallery, and never reads it. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
];

const AUTH_DOMAIN = process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN;
const GOOGLE_IOS_CLIENT_ID = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

/** Emailed sign-in links open the app. */
const SIGN_IN_LINKS = AUTH_DOMAIN && {
  ios: { associatedDomains: [`applinks:${AUTH_DOMAIN}`] },
  android: {
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: AUTH_DOMAIN, pathPrefix: '/__/auth/links' }],
      },
    ],
  },
};

const GOOGLE_SIGN_IN = GOOGLE_IOS_CLIENT_ID && [
  '@react-native-google-signin/google-signin',
  { iosUrlScheme: GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.') },
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Tapoff',
  slug: 'tapoff',
  scheme: 'tapoff',
  version: require('./package.json').version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.tapoff',
    supportsTablet: true,
    usesAppleSignIn: true,
    ...SIGN_IN_LINKS?.ios,
  },
  android: {
    package: 'app.tapoff',
    blockedPermissions: UNUSED_PERMISSIONS,
    ...SIGN_IN_LINKS?.android,
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    'expo-apple-authentication',
    ['expo-secure-store', { faceIDPermission: false }],
    ...(GOOGLE_SIGN_IN ? [GOOGLE_SIGN_IN] : []),
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-media-library',
      { savePhotosPermission: GALLERY_REASON, photosPermission: false, granularPermissions: [] },
    ],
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
