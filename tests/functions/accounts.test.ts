import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import { buildQuestion } from '@/tests/support/eventContent';
import {
  getOutcome,
  hostBackend,
  invokeCallable,
} from '@/tests/support/hostedBackend';
import { createStoppingBackend } from '@/tests/support/stoppingBackend';

jest.mock('firebase-functions/logger');

const host = hostBackend();
afterAll(host.stop);

const publishDinner = (options) =>
  host.publishEvent(
    {
      questions: [
        buildQuestion('main', { meat: { priceCents: 3500, capacity: 5 } }),
      ],
    },
    options,
  );

async function joinAndPay(event, name, options) {
  const guest = await host.joinGuest(event, name, options);
  await guest.chooseOptions('main', 'meat');
  await guest.declareAll();
  return guest;
}

const readMember = (event, { userId }) =>
  host.readDocument(documentPaths.member(event.eventId, userId));
const readTakenCounts = async (event) =>
  (await host.readDocument(documentPaths.places(event.eventId))).takenCounts;

/** Calls on an instance that stops after `commitCount` commits, then lets the trigger retry. */
async function callAndStop(user, name, input, commitCount) {
  const outcome = await getOutcome(
    invokeCallable(
      createStoppingBackend(host.backend, commitCount),
      user.userId,
      name,
      input,
    ),
  );
  expect(outcome).toBe('serverFault');
  await host.runJobs();
}

describe('mergeAccounts', () => {
  const mergeInto = (guest, account) =>
    guest.call('mergeAccounts', { accountIdToken: account.idToken });

  test('moves the party with its answers and payments', async () => {
    const event = await publishDinner();
    const guest = await joinAndPay(event, 'Pepe');
    const account = await host.createUser('linked');
    const party = await guest.readParty();

    await mergeInto(guest, account);

    expect(await readMember(event, account)).toMatchObject({
      partyId: guest.partyId,
      removed: false,
    });
    expect(await guest.readParty()).toEqual(party);
  });

  test("keeps the nickname, so the account's full name stays hidden", async () => {
    const event = await publishDinner();
    const guest = await host.joinGuest(event, 'Pepón', { isNickname: true });
    const account = await host.createUser('linked');
    await account.call('updateProfile', {
      fullName: 'José García',
      nickname: null,
      showNickname: false,
    });

    await mergeInto(guest, account);

    expect((await readMember(event, account)).shownName).toBe('Pepón');
  });

  test('keeps the nickname in an event that the account had left', async () => {
    const event = await publishDinner();
    const account = await host.joinGuest(event, 'José García', {
      user: await host.createUser('linked'),
    });
    await account.call('leaveEvent', { eventId: event.eventId });
    const guest = await host.joinGuest(event, 'Pepón', { isNickname: true });

    await mergeInto(guest, account);

    expect(await readMember(event, account)).toMatchObject({
      shownName: 'Pepón',
      removed: false,
    });
  });

  test('does not bring a removed account back into the event', async () => {
    const event = await publishDinner();
    const account = await host.joinGuest(event, 'José', {
      user: await host.createUser('linked'),
    });
    await event.organizer.call('removeParty', {
      eventId: event.eventId,
      partyId: account.partyId,
    });

    await mergeInto(await host.joinGuest(event, 'Pepe'), account);

    expect((await readMember(event, account)).removed).toBe(true);
  });

  test('holds no place twice and loses no payment when both were in one event', async () => {
    const event = await publishDinner();
    const guest = await joinAndPay(event, 'Pepe');
    const account = await joinAndPay(event, 'José', {
      user: await host.createUser('linked'),
    });

    await mergeInto(guest, account);

    expect(await readTakenCounts(event)).toEqual({ going: 2, meat: 1 });
    expect((await account.readParty()).payments).toMatchObject([
      { amountCents: 3500, state: 'declared', flag: null },
      { amountCents: 3500, state: 'declared', flag: { reason: 'overpaid' } },
    ]);
  });

  test("gives the account the anonymous organizer's role", async () => {
    const event = await publishDinner({
      user: await host.createUser('anonymous'),
    });
    const account = await host.joinGuest(event, 'José', {
      user: await host.createUser('linked'),
    });
    await mergeInto(event.organizer, account);
    expect((await readMember(event, account)).role).toBe('organizer');
  });

  test('refuses a caller who has linked since their token was issued', async () => {
    const guest = await host.createUser('anonymous');
    await host.linkAccount(guest.userId);
    expect(
      await getOutcome(mergeInto(guest, await host.createUser('linked'))),
    ).toBe('mergeNotAllowed');
  });

  test('refuses an invalid proof of the account', async () => {
    expect(
      await getOutcome(
        mergeInto(await host.createUser('anonymous'), { idToken: 'forged' }),
      ),
    ).toBe('mergeNotAllowed');
  });

  test.each([1, 2, 4, 6, 7])(
    'is complete, once, after stopping at commit %i',
    async (commitCount) => {
      const events = [await publishDinner(), await publishDinner()];
      const user = await host.createUser('anonymous');
      const account = await host.createUser('linked');
      for (const event of events) await joinAndPay(event, 'Pepe', { user });

      await callAndStop(
        user,
        'mergeAccounts',
        { accountIdToken: account.idToken },
        commitCount,
      );

      for (const event of events) {
        expect(await readMember(event, account)).toMatchObject({
          shownName: 'Pepe',
        });
        expect(await readTakenCounts(event)).toEqual({ going: 2, meat: 1 });
      }
      expect(JSON.stringify(await host.readDatabase())).not.toContain(
        user.userId,
      );
      expect(await host.backend.accounts.getAccountKind(user.userId)).toBe(
        'deleted',
      );
    },
  );
});

describe('deleteAccount', () => {
  test('leaves no trace of the name, phone, email or user id in the database', async () => {
    const event = await publishDinner();
    const { eventId } = event;
    const guest = await joinAndPay(event, 'Zebulon Quartermaine');
    await publishDinner({ user: guest, name: 'Zebulon Quartermaine' });
    await event.organizer.call('setRole', {
      eventId,
      partyId: guest.partyId,
      role: 'admin',
    });
    await guest.call('sendUpdate', {
      eventId,
      noticeId: 'update',
      body: 'Hello',
    });
    await host.firestore
      .doc(documentPaths.contact(guest.userId, 'phone'))
      .update({ value: '+34699887766' });
    await host.firestore
      .doc(documentPaths.contact(guest.userId, 'email'))
      .update({ value: 'zq@example.com' });
    await host.firestore
      .doc(documentPaths.viewing(guest.userId))
      .set({ eventId });
    const traces = [
      'quartermaine',
      '+34699887766',
      'zq@example.com',
      guest.userId.toLowerCase(),
    ];
    const findTraces = async () => {
      const databaseText = JSON.stringify(
        await host.readDatabase(),
      ).toLowerCase();
      return traces.filter((trace) => databaseText.includes(trace));
    };
    expect(await findTraces()).toEqual(traces);

    await guest.call('deleteAccount', {});
    await host.runJobs();

    expect(await findTraces()).toEqual([]);
  });

  test('hands an organized event to its administrator', async () => {
    const event = await publishDinner();
    const administrator = await host.joinGuest(event, 'Adrián');
    await event.organizer.call('setRole', {
      eventId: event.eventId,
      partyId: administrator.partyId,
      role: 'admin',
    });

    await event.organizer.call('deleteAccount', {});

    expect((await readMember(event, administrator)).role).toBe('organizer');
    expect(
      (await host.readDocument(documentPaths.event(event.eventId))).hostName,
    ).toBe('Adrián');
  });

  test('deletes an organized event that has no other administrator', async () => {
    const event = await publishDinner();
    await host.joinGuest(event, 'Pepe');
    await event.organizer.call('deleteAccount', {});
    await host.runJobs();
    expect(JSON.stringify(await host.readDatabase())).not.toContain(
      event.eventId,
    );
  });

  test("a deleted user's token cannot create a profile again", async () => {
    const user = await host.createUser('anonymous');
    await user.call('deleteAccount', {});
    expect(
      await getOutcome(
        user.call('updateProfile', {
          fullName: 'Pepe',
          nickname: null,
          showNickname: false,
        }),
      ),
    ).toBe('signInRequired');
  });

  test.each([1, 2, 4, 5])(
    'frees the places and tells the administrators once after stopping at commit %i',
    async (commitCount) => {
      const event = await publishDinner();
      const { eventId } = event;
      const guest = await joinAndPay(event, 'Pepe');
      await event.organizer.call('reviewPayments', {
        eventId,
        review: { type: 'validate', receivedCents: null },
        items: await guest.listPaymentItems(),
      });

      await callAndStop(guest, 'deleteAccount', {}, commitCount);
      await guest.call('deleteAccount', {});

      expect(await readTakenCounts(event)).toEqual({ going: 1 });
      expect(
        await host.readCollection(collectionPaths.notices(eventId)),
      ).toMatchObject([
        {
          kind: 'accountDeleted',
          audience: 'administrators',
          amountCents: 3500,
          authorId: null,
        },
      ]);
      expect(JSON.stringify(await host.readDatabase())).not.toContain(
        guest.userId,
      );
    },
  );
});
