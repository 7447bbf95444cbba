// Expo fills in only variables that are written out in full.
export const FIREBASE_OPTIONS = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
};

/** Without a project, the app runs on the device alone. */
export const HAS_ACCOUNTS = Boolean(FIREBASE_OPTIONS.apiKey && FIREBASE_OPTIONS.projectId);

/** Each is `host:port`, or unset for the real service. */
export const EMULATORS = {
  auth: process.env.EXPO_PUBLIC_AUTH_EMULATOR,
  firestore: process.env.EXPO_PUBLIC_FIRESTORE_EMULATOR,
  functions: process.env.EXPO_PUBLIC_FUNCTIONS_EMULATOR,
};

/** For Google sign-in on phones. */
export const GOOGLE_CLIENT_IDS = {
  webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
};
