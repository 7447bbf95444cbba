const { description, version } = require('./package.json');

const MICROPHONE_REASON =
  'Tapoff listens to your drum to score the timing of each stroke, and to give your reels sound.';
const CAMERA_REASON = 'Tapoff uses the camera to film your rep for a reel.';
const GALLERY_REASON = 'Tapoff adds the reels that you save to your photos.';

/** Expo's template and the libraries ask for these, for features that Tapoff doesn't use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

/** What an account holds, in Apple's terms. The location is the state that a player picks. */
const ACCOUNT_DATA = [
  'CoarseLocation',
  'EmailAddress',
  'Name',
  'OtherUserContent',
  'ProductInteraction',
  'UserID',
];

/** Apple doesn't read the manifests of statically linked libraries, so the app repeats them. */
const API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: ACCOUNT_DATA.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

const SPLASH = {
  image: './assets/images/splash.png',
  imageWidth: 160,
  backgroundColor: '#F4F6FA',
  dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0B101C' },
};

const BASE_PATH = process.env.WEB_BASE_PATH?.replace(/^\/|\/$/g, '');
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
  description,
  version,
  icon: './assets/images/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.tapoff',
    supportsTablet: true,
    usesAppleSignIn: true,
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
    ...SIGN_IN_LINKS?.ios,
  },
  android: {
    package: 'app.tapoff',
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    blockedPermissions: UNUSED_PERMISSIONS,
    ...SIGN_IN_LINKS?.android,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  experiments: { baseUrl: BASE_PATH && `/${BASE_PATH}`, reactCompiler: true },
  plugins: [
    ['expo-splash-screen', SPLASH],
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
      {
        savePhotosPermission: GALLERY_REASON,
        // Never asked for, but the App Store wants a text wherever the Photos framework is linked.
        photosPermission: GALLERY_REASON,
        granularPermissions: [],
      },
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
