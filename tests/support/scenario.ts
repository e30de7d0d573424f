import { randomUUID } from 'node:crypto';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createEmulatorUser } from '@/dev/emulatorClient';
import {
  DEV_FIREBASE_OPTIONS,
  DEV_PROJECT_ID,
  EMULATOR_ENVIRONMENT,
} from '@/dev/emulatorSettings';
import { createScenario } from './createScenario';

/** The Admin SDK on the Firestore emulator; it bypasses the security rules. */
export function getAdminFirestore() {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const name = 'scenario';
  return getFirestore(
    getApps().find((app) => app.name === name) ??
      initializeApp({ projectId: DEV_PROJECT_ID }, name),
  );
}

export async function readDocument(path) {
  return (await getAdminFirestore().doc(path).get()).data();
}

export function createLogin() {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse' };
}

/** Both go through the Functions emulator. */
export const { publishEvent, joinGuest } = createScenario({
  createUser: (kind) =>
    createEmulatorUser(kind === 'linked' ? createLogin() : undefined),
  readDocument,
});

/** Stores `user` as the page's saved Firebase Auth user. Call it before the first `goto`. */
export async function signInDevice(page, user) {
  const savedUser = {
    uid: user.userId,
    email: user.login?.email,
    emailVerified: false,
    isAnonymous: !user.login,
    providerData: [],
    stsTokenManager: {
      accessToken: user.idToken,
      refreshToken: user.refreshToken,
      expirationTime: Date.now() + 3_000_000,
    },
  };
  await page.context().addInitScript(
    ([key, value]) => {
      // Only on the first load, so that a later sign-out survives a reload.
      if (
        location.protocol !== 'http:' ||
        localStorage.getItem('test.hasSignedIn')
      )
        return;
      localStorage.setItem('test.hasSignedIn', 'true');
      localStorage.setItem(key, value);
    },
    [
      `firebase:authUser:${DEV_FIREBASE_OPTIONS.apiKey}:[DEFAULT]`,
      JSON.stringify(savedUser),
    ],
  );
}
