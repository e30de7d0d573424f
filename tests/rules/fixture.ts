import { hostBackend } from '@/tests/support/hostedBackend';
import {
  isAllowed,
  startRulesEnvironment,
} from '@/tests/support/rulesEnvironment';

export const ADMINISTRATORS = ['administrator', 'organizer'];
export const MEMBERS = ['guest', 'otherGuest', ...ADMINISTRATORS];
/** Each actor's name is their user id. The stranger organizes another event. */
export const ACTORS = ['signedOut', 'stranger', 'removedGuest', ...MEMBERS];

function buildMember(userId, fields = {}) {
  return {
    userId,
    partyId: `${userId}-party`,
    role: 'guest',
    removed: false,
    isGoing: false,
    ...fields,
  };
}

export const DOCUMENTS = {
  'users/guest': {
    fullName: 'Pepe García',
    language: 'en',
    pushToken: null,
    isAnonymous: true,
  },
  'users/guest/contact/phone': {
    kind: 'phone',
    value: '+34600000000',
    isShared: true,
    eventIds: ['party'],
  },
  'users/guest/contact/email': {
    kind: 'email',
    value: 'pepe@example.com',
    isShared: false,
    eventIds: ['party'],
  },
  ...Object.fromEntries(
    ACTORS.map((actor) => [
      `users/${actor}/state/viewing`,
      { eventId: 'party' },
    ]),
  ),
  'codes/K7M3Q9TXA': { eventId: 'party' },
  'personalLinks/link': { eventId: 'party', partyId: 'guest-party' },
  'jobs/job': { kind: 'purgeEvent', eventId: 'party' },
  'events/party': { isGuestListHidden: false },
  'events/party/live/places': { takenCounts: { going: 1 } },
  'events/party/members/organizer': buildMember('organizer', {
    role: 'organizer',
  }),
  'events/party/members/administrator': buildMember('administrator', {
    role: 'admin',
  }),
  'events/party/members/guest': buildMember('guest', { isGoing: true }),
  'events/party/members/otherGuest': buildMember('otherGuest'),
  'events/party/members/removedGuest': buildMember('removedGuest', {
    removed: true,
  }),
  'events/party/parties/guest-party': { id: 'guest-party' },
  'events/party/parties/removedGuest-party': { id: 'removedGuest-party' },
  'events/party/notices/toMembers': { audience: 'members' },
  'events/party/notices/toAdministrators': { audience: 'administrators' },
  'events/party/notices/toGuest': { audience: 'guest-party' },
  'events/party/history/entry': { partyId: 'guest-party' },
  'events/other/members/stranger': buildMember('stranger', {
    role: 'organizer',
  }),
};

/** Registers the Jest hooks that give every test `DOCUMENTS` under the real rules. */
export function setUpRulesFixture() {
  const { projectId, firestore, stop } = hostBackend();
  const databases = new Map();
  let environment;
  let needsSeeding = true;

  beforeAll(async () => {
    environment = await startRulesEnvironment(projectId);
    for (const actor of ACTORS) {
      const context =
        actor === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor);
      databases.set(actor, context.firestore());
    }
  });

  beforeEach(async () => {
    if (!needsSeeding) return;
    const batch = firestore.batch();
    for (const [path, data] of Object.entries(DOCUMENTS))
      batch.set(firestore.doc(path), data);
    await batch.commit();
    needsSeeding = false;
  });

  afterAll(() => Promise.all([environment.cleanup(), stop()]));

  return {
    /** Runs the request as every actor and resolves to those that the rules allow. */
    async listAllowedActors(runRequest, isWrite = false) {
      const results = await Promise.all(
        ACTORS.map((actor) =>
          isAllowed(runRequest(databases.get(actor), actor)),
        ),
      );
      needsSeeding ||= isWrite && results.includes(true);
      return ACTORS.filter((_, index) => results[index]);
    },
    async updateAsServer(path, fields) {
      needsSeeding = true;
      await firestore.doc(path).update(fields);
    },
  };
}
