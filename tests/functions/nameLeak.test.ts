import { doc, getDoc } from 'firebase/firestore';
import { documentPaths } from '@/domain/documentPaths';
import { hostBackend } from '@/tests/support/hostedBackend';
import {
  findSecrets,
  playLeakScenario,
  SECRETS,
} from '@/tests/support/leakScenario';
import {
  isAllowed,
  startRulesEnvironment,
} from '@/tests/support/rulesEnvironment';

const host = hostBackend();
let environment;
let scenario;
let observers;

/** Tries every document of the database against the security rules, as `user`. */
async function readAllowedDocuments({ userId }) {
  const database = environment.authenticatedContext(userId).firestore();
  const entries = Object.entries(await host.readDatabase());
  const results = await Promise.all(
    entries.map(([path]) => isAllowed(getDoc(doc(database, path)))),
  );
  return entries.filter((_, index) => results[index]);
}

function collectLookupReplies(user) {
  return Promise.all([
    user.call('lookupEvent', { code: scenario.event.code }),
    user.call('lookupPersonalLink', { token: scenario.token }),
  ]);
}

beforeAll(async () => {
  environment = await startRulesEnvironment(host.projectId);
  scenario = await playLeakScenario(host);
  observers = {
    'another guest': scenario.otherGuest,
    'an administrator': scenario.event.organizer,
  };
  for (const { userId } of Object.values(observers)) {
    await host.firestore
      .doc(documentPaths.viewing(userId))
      .set({ eventId: scenario.event.eventId });
    await host.firestore
      .doc(documentPaths.profile(userId))
      .update({ pushToken: userId });
  }
});

afterAll(() => Promise.all([environment.cleanup(), host.stop()]));

describe('control: while the full name, phone and email are shared', () => {
  test('an administrator can read all three', async () => {
    expect(
      findSecrets(await readAllowedDocuments(scenario.event.organizer)),
    ).toEqual(SECRETS);
  });

  test('another guest can read only the name', async () => {
    expect(
      findSecrets(await readAllowedDocuments(scenario.otherGuest)),
    ).toEqual([SECRETS[0]]);
  });

  test('a reply holds the name', async () => {
    expect(
      findSecrets(await collectLookupReplies(scenario.event.organizer)),
    ).toEqual([SECRETS[0]]);
  });
});

describe('once they are hidden', () => {
  beforeAll(() => scenario.hideSecrets());

  describe.each(['another guest', 'an administrator'])('%s', (observer) => {
    test('can read no document that holds one', async () => {
      expect(
        findSecrets(await readAllowedDocuments(observers[observer])),
      ).toEqual([]);
    });

    test('gets no lookup reply that holds one', async () => {
      expect(
        findSecrets(await collectLookupReplies(observers[observer])),
      ).toEqual([]);
    });
  });

  test('no other callable that returns data holds one', async () => {
    const { eventId, organizer, updateContent } = scenario.event;
    const replies = [
      await updateContent({ venueName: 'Casa Pepe' }),
      await organizer.call('sendUpdate', {
        eventId,
        noticeId: 'update',
        body: 'Bring a coat',
      }),
      await organizer.call('createPersonalLink', {
        eventId,
        partyId: scenario.otherGuest.partyId,
      }),
      await organizer.call('setEventStatus', {
        eventId,
        status: 'cancelled',
        message: null,
      }),
      await organizer.call('replaceCode', { eventId }),
    ];
    expect(findSecrets(replies)).toEqual([]);
  });

  test('no push holds one', async () => {
    await scenario.subject.call('sendUpdate', {
      eventId: scenario.event.eventId,
      noticeId: 'later',
      body: 'See you there',
    });
    await host.runJobs();
    expect(host.pushes).not.toEqual([]);
    expect(findSecrets(host.pushes)).toEqual([]);
  });
});
