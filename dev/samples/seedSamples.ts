import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  createEmulatorUser,
  signInEmulatorUser,
  type Login,
} from '@/dev/emulatorClient';
import { DEV_PROJECT_ID } from '@/dev/emulatorSettings';
import { documentPaths } from '@/domain/documentPaths';
import { eventRecordSchema } from '@/schemas/event';
import { companyDinner } from './companyDinner';
import { costumeParty } from './costumeParty';
import { wedding } from './wedding';

export type Samples = {
  events: { title: string; code: string }[];
  logins: { label: string; email: string; password: string }[];
};

const PASSWORD = 'brindalo';
const LOGINS = {
  organizer: {
    label: 'Organizer',
    email: 'olga@example.com',
    password: PASSWORD,
  },
  administrator: {
    label: 'Administrator',
    email: 'adrian@example.com',
    password: PASSWORD,
  },
  guest: { label: 'Guest', email: 'pepe@example.com', password: PASSWORD },
};
const SAMPLES = [companyDinner, wedding, costumeParty];

async function openAccount(auth: Auth, { email, password }: Login) {
  const { users } = await auth.getUsers([{ email }]);
  return (users.length > 0 ? signInEmulatorUser : createEmulatorUser)({
    email,
    password,
  });
}

/**
 * Creates the sample events and test logins on the running emulators.
 * Idempotent: samples that already exist are returned unchanged.
 */
export async function seedSamples(): Promise<Samples> {
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, 'samples');
  const firestore = getFirestore(app);
  const context = {
    firestore,
    organizer: await openAccount(getAuth(app), LOGINS.organizer),
    administrator: await openAccount(getAuth(app), LOGINS.administrator),
    guest: await openAccount(getAuth(app), LOGINS.guest),
  };

  const events: Samples['events'] = [];
  for (const { eventId, seed } of SAMPLES) {
    const reference = firestore.doc(documentPaths.event(eventId));
    if (!(await reference.get()).exists) await seed(eventId, context);
    events.push(eventRecordSchema.parse((await reference.get()).data()));
  }
  await deleteApp(app);
  return { events, logins: Object.values(LOGINS) };
}
