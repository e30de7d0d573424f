/** The `demo-` prefix makes the Firebase CLI refuse to contact real services. */
export const DEV_PROJECT_ID = 'demo-brindalo';

export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
} as const;

export const DEV_SERVER_PORT = 8081;

export const PREVIEW_PORT = 4173;

export const PREVIEW_ORIGIN = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;

export const DEV_FIREBASE_OPTIONS = {
  apiKey: 'demo-api-key',
  projectId: DEV_PROJECT_ID,
  appId: 'demo-app-id',
  authDomain: 'localhost',
};

/** Environment variables that point the Admin SDK at the local emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: DEV_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
