import { randomUUID } from 'node:crypto';
import { LIMITS } from '@/constants/limits';
import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import { EMPTY_ATTENDANCE } from '@/domain/event/defaults';
import {
  getOutcome,
  hostBackend,
  invokeCallable,
} from '@/tests/support/hostedBackend';

const host = hostBackend();
let event;

const callAsOrganizer = (name, input = {}) =>
  event.organizer.call(name, { eventId: event.eventId, ...input });
const lookUpCode = (code, ipAddress) =>
  invokeCallable(host.backend, null, 'lookupEvent', { code }, ipAddress);
const readMember = ({ userId }) =>
  host.readDocument(documentPaths.member(event.eventId, userId));
const readGoingCount = async () =>
  (await host.readDocument(documentPaths.places(event.eventId))).takenCounts
    .going;

async function addListedParty(
  name,
  unnamedCompanionCount = 0,
  partyId = randomUUID(),
) {
  await callAsOrganizer('addParties', {
    attending: 'yes',
    parties: [{ partyId, name, companionNames: [], unnamedCompanionCount }],
  });
  return partyId;
}

beforeEach(async () => {
  host.clock.offsetMs = 0;
  event = await host.publishEvent({
    attendance: { ...EMPTY_ATTENDANCE, priceCents: 4500, methods: ['card'] },
    paymentInstructions: [
      {
        method: 'bizum',
        collector: 'Treasurer',
        destination: '600111222',
        note: null,
      },
    ],
  });
});

afterAll(host.stop);

describe('lookupEvent', () => {
  test('shows the host but no guest, payee or event id', async () => {
    await host.joinGuest(event, 'Pepe');
    const reply = await lookUpCode(event.code.toLowerCase());
    expect(reply.preview).toMatchObject({
      title: 'Team dinner',
      hostName: 'Olga Ortiz',
      goingPriceCents: 4500,
    });
    expect(JSON.stringify(reply)).not.toMatch(
      new RegExp(`Pepe|Treasurer|600111222|${event.eventId}`),
    );
  });

  test('limits wrong codes from one address, but not right ones', async () => {
    await Promise.allSettled(
      Array.from({ length: LIMITS.wrongCodesPerWindow }, () =>
        lookUpCode('A2A2A2A2A', 'office'),
      ),
    );
    expect(await getOutcome(lookUpCode('A2A2A2A2A', 'office'))).toBe(
      'tooManyAttempts',
    );
    expect(await getOutcome(lookUpCode('A2A2A2A2A', 'home'))).toBe(
      'codeNotFound',
    );
    expect(await getOutcome(lookUpCode(event.code, 'office'))).toBe('ok');
  });

  test('a replaced code stops working', async () => {
    const { code } = await callAsOrganizer('replaceCode');
    expect(await getOutcome(lookUpCode(event.code))).toBe('codeNotFound');
    expect(await getOutcome(lookUpCode(code))).toBe('ok');
  });
});

describe('joinEvent', () => {
  test('joining twice makes one party', async () => {
    const guest = await host.joinGuest(event, 'Pepe');
    await host.joinGuest(event, 'Pepe', { user: guest });
    expect(await readGoingCount()).toBe(2);
  });

  test('is refused when joining is closed', async () => {
    await event.updateContent({ isJoiningOpen: false });
    expect(await getOutcome(host.joinGuest(event, 'Pepe'))).toBe(
      'joiningClosed',
    );
  });

  test('a refusal for a full event stores nothing of the user', async () => {
    await event.updateContent({
      attendance: { ...EMPTY_ATTENDANCE, capacity: 1 },
    });
    const user = await host.createUser();
    expect(await getOutcome(host.joinGuest(event, 'Pepe', { user }))).toBe(
      'eventFull',
    );
    expect(JSON.stringify(await host.readDatabase())).not.toContain(
      user.userId,
    );
  });

  test('namesakes keep their marks when the first one renames', async () => {
    const first = await host.joinGuest(event, 'Ana');
    const second = await host.joinGuest(event, 'ANA');
    await first.call('updateProfile', {
      fullName: 'Ana María',
      nickname: null,
      showNickname: false,
    });
    expect([
      (await readMember(first)).nameMark,
      (await readMember(second)).nameMark,
    ]).toEqual([1, 2]);
  });

  test('a guest who left and rejoins gets their payment back on the item', async () => {
    const guest = await host.joinGuest(event, 'Pepe');
    await guest.declareAll();
    await guest.call('leaveEvent', { eventId: event.eventId });
    await host.joinGuest(event, 'Pepe', { user: guest });
    expect((await guest.readParty()).payments).toMatchObject([
      { amountCents: 4500, state: 'declared', flag: null },
    ]);
  });
});

test("leaving ends the administrators' access to the guest's contacts", async () => {
  const guest = await host.joinGuest(event, 'Pepe');
  const readEventIds = async () =>
    (await host.readDocument(documentPaths.contact(guest.userId, 'phone')))
      .eventIds;
  expect(await readEventIds()).toEqual([event.eventId]);
  await guest.call('leaveEvent', { eventId: event.eventId });
  expect(await readEventIds()).toEqual([]);
});

test.each([
  ['removeParty', {}],
  ['setRole', { role: 'guest' }],
])('%s refuses the organizer as its target', async (name, input) => {
  expect(
    await getOutcome(
      callAsOrganizer(name, { partyId: event.organizer.partyId, ...input }),
    ),
  ).toBe('organizerRequired');
});

test('adding the same listed party again adds nobody', async () => {
  await addListedParty('Eva', 1, await addListedParty('Eva', 1));
  expect(await readGoingCount()).toBe(3);
});

test('merging a listed party with the guest who joined frees the double places and keeps the money', async () => {
  const listedPartyId = await addListedParty('Pepe García', 1);
  const items = [
    {
      partyId: listedPartyId,
      paymentId: `${listedPartyId}.going.1`,
      amountCents: 4500,
    },
  ];
  await callAsOrganizer('reviewPayments', {
    review: { type: 'record', method: 'cash', receivedCents: null },
    items,
  });
  const guest = await host.joinGuest(event, 'Pepe');
  await guest.submit({
    type: 'addCompanion',
    personId: 'ana',
    name: 'Ana',
    attending: 'yes',
  });

  await callAsOrganizer('mergeParties', {
    partyId: listedPartyId,
    duplicatePartyId: guest.partyId,
  });

  expect(await readGoingCount()).toBe(3);
  expect(await guest.readParty()).toMatchObject({
    persons: [{ name: 'Pepe' }, { name: 'Ana' }],
    payments: [
      { personId: guest.partyId, state: 'validated', flag: null },
      { personId: 'ana', state: 'pending' },
    ],
  });
});

test('a nickname stays in an event that its guest left, whatever the profile shows later', async () => {
  const guest = await host.joinGuest(event, 'Mina', { isNickname: true });
  await guest.call('leaveEvent', { eventId: event.eventId });
  await guest.call('updateProfile', {
    fullName: 'Guillermina Sanz',
    nickname: null,
    showNickname: false,
  });
  expect((await readMember(guest)).shownName).toBe('Mina');
});

describe('merging a listed party with its companion, who joined', () => {
  let listedReference;
  let mergedParty;

  beforeEach(async () => {
    const partyId = randomUUID();
    await callAsOrganizer('addParties', {
      attending: 'yes',
      parties: [
        {
          partyId,
          name: 'Ana',
          companionNames: ['Pepe'],
          unnamedCompanionCount: 0,
        },
      ],
    });
    listedReference = (
      await host.readDocument(documentPaths.party(event.eventId, partyId))
    ).reference;
    const guest = await host.joinGuest(event, 'Pepe García');
    await callAsOrganizer('mergeParties', {
      partyId,
      duplicatePartyId: guest.partyId,
    });
    mergedParty = await guest.readParty();
  });

  test('keeps each person once', () => {
    expect(mergedParty.persons).toMatchObject([
      { name: 'Pepe García', isSelf: true },
      { name: 'Ana', isSelf: false },
    ]);
  });

  test('keeps the reference that a transfer may quote', () => {
    expect(mergedParty.formerReferences).toEqual([listedReference]);
  });
});

describe('a personal link', () => {
  const createLink = async (partyId) =>
    (await callAsOrganizer('createPersonalLink', { partyId })).token;
  const claimAs = (user, token) =>
    getOutcome(
      user.call('claimParty', {
        token,
        nameChoice: { name: 'Evita', isNickname: true },
      }),
    );

  test('hands a listed party to its guest, under their chosen name, and is logged', async () => {
    const partyId = await addListedParty('Eva Marín');
    const user = await host.createUser();
    await claimAs(user, await createLink(partyId));
    expect(await readMember(user)).toMatchObject({
      partyId,
      shownName: 'Evita',
      role: 'guest',
    });
    expect(
      (await host.readCollection(collectionPaths.history(event.eventId)))
        .map(({ action }) => action)
        .sort(),
    ).toEqual(['linkCreated', 'linkUsed']);
  });

  test("restores an unlinked guest's party in this event and nothing else", async () => {
    const guest = await host.joinGuest(event, 'Eva Marín');
    const otherEvent = await host.publishEvent();
    await host.joinGuest(otherEvent, 'Eva Marín', { user: guest });
    const user = await host.createUser();

    await claimAs(user, await createLink(guest.partyId));

    expect(await readMember(guest)).toBeUndefined();
    const profile = await host.readDocument(documentPaths.profile(user.userId));
    expect([profile.fullName, Object.keys(profile.appearances)]).toEqual([
      '',
      [event.eventId],
    ]);
  });

  test('leaves the name of a guest who had already joined', async () => {
    const guest = await host.joinGuest(event, 'Mina', { isNickname: true });
    await claimAs(guest, await createLink(await addListedParty('Eva Marín')));
    expect((await guest.readParty()).persons).toMatchObject([{ name: 'Mina' }]);
  });

  test('works once', async () => {
    const token = await createLink(await addListedParty('Eva'));
    expect(await claimAs(await host.createUser(), token)).toBe('ok');
    expect(await claimAs(await host.createUser(), token)).toBe('linkInvalid');
  });

  test('expires', async () => {
    const token = await createLink(await addListedParty('Eva'));
    host.clock.offsetMs = LIMITS.personalLinkLifetimeMs + 1;
    expect(await claimAs(await host.createUser(), token)).toBe('linkInvalid');
  });

  test('is revoked by a newer one', async () => {
    const partyId = await addListedParty('Eva');
    const token = await createLink(partyId);
    await createLink(partyId);
    expect(await claimAs(await host.createUser(), token)).toBe('linkInvalid');
  });

  test('is refused once its guest has linked an account', async () => {
    const guest = await host.joinGuest(event, 'Eva');
    const token = await createLink(guest.partyId);
    await host.linkAccount(guest.userId);
    expect(await claimAs(await host.createUser(), token)).toBe(
      'partyHasAccount',
    );
  });

  test('is refused once its guest has a role', async () => {
    const guest = await host.joinGuest(event, 'Eva');
    const token = await createLink(guest.partyId);
    await callAsOrganizer('setRole', { partyId: guest.partyId, role: 'admin' });
    expect(await claimAs(await host.createUser(), token)).toBe('partyHasRole');
  });
});
