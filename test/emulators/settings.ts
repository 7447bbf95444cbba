export const EMULATOR_HOST = '127.0.0.1';

export interface EmulatorSuite {
  /** A `demo-` project never reaches the real Firebase. */
  projectId: string;
  ports: Record<
    'auth' | 'firestore' | 'websocket' | 'functions' | 'hub' | 'logging' | 'eventarc' | 'tasks',
    number
  >;
}

function suite(projectId: string, firstPort: number): EmulatorSuite {
  const [auth, firestore, websocket, functions, hub, logging, eventarc, tasks] = Array.from(
    { length: 8 },
    (_, index) => firstPort + index,
  );
  return {
    projectId,
    ports: { auth, firestore, websocket, functions, hub, logging, eventarc, tasks },
  };
}

// Two suites, so that the tests run beside `npm start` and never touch its data.
export const DEV_SUITE = suite('demo-tapoff', 9410);
export const TEST_SUITE = suite('demo-tapoff-test', 9420);

export function address({ ports }: EmulatorSuite, name: keyof EmulatorSuite['ports']): string {
  return `${EMULATOR_HOST}:${ports[name]}`;
}

/** The `emulators` section of firebase.json. */
export function emulatorConfig({ ports: { websocket, ...ports } }: EmulatorSuite): object {
  const listeners = Object.fromEntries(
    Object.entries(ports).map(([name, port]) => [name, { host: EMULATOR_HOST, port }]),
  );
  return {
    ...listeners,
    firestore: { ...listeners.firestore, websocketPort: websocket },
    ui: { enabled: false },
    // The rules tests use a project of their own, where no function fires.
    singleProjectMode: false,
  };
}

/** The environment that points the app at a suite. */
export function appSettings(emulators: EmulatorSuite): Record<string, string> {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'demo-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: emulators.projectId,
    EXPO_PUBLIC_FIREBASE_APP_ID: 'demo-app',
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: `${emulators.projectId}.firebaseapp.com`,
    EXPO_PUBLIC_AUTH_EMULATOR: address(emulators, 'auth'),
    EXPO_PUBLIC_FIRESTORE_EMULATOR: address(emulators, 'firestore'),
    EXPO_PUBLIC_FUNCTIONS_EMULATOR: address(emulators, 'functions'),
  };
}

/** The environment that points the Admin SDK at a suite. */
export function adminSettings(emulators: EmulatorSuite): Record<string, string> {
  return {
    GCLOUD_PROJECT: emulators.projectId,
    FIREBASE_CONFIG: JSON.stringify({ projectId: emulators.projectId }),
    FIREBASE_AUTH_EMULATOR_HOST: address(emulators, 'auth'),
    FIRESTORE_EMULATOR_HOST: address(emulators, 'firestore'),
    METADATA_SERVER_DETECTION: 'none',
  };
}
