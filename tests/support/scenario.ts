import { randomUUID } from 'node:crypto';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createEmulatorUser } from '@/dev/emulatorClient';
import { DEV_PROJECT_ID, EMULATOR_ENVIRONMENT } from '@/dev/emulatorSettings';
import { collectionPaths } from '@/domain/documentPaths';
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

export async function readParties(eventId) {
  const { docs } = await getAdminFirestore()
    .collection(collectionPaths.parties(eventId))
    .get();
  return docs.map((document) => document.data());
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

export { signInDevice } from './signInDevice';
