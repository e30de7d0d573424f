import { randomUUID } from 'node:crypto';
import { CALLABLE_NAMES } from '@/schemas/callables';
import { buildContent, buildQuestion } from '@/tests/support/eventContent';
import {
  getOutcome,
  hostBackend,
  invokeCallable,
} from '@/tests/support/hostedBackend';

const host = hostBackend();
const { database } = host.backend;

/** Reads the emulators but commits nothing, so that every attempt meets the same state. */
const dryRunBackend = {
  ...host.backend,
  database: {
    ...database,
    runTransaction: async (work) => void (await work(database)),
  },
};

const nameChoice = { name: 'Lu', isNickname: true };
const OVERSIZED_TEXT = 'x'.repeat(100_000);
const fixture = {};

beforeAll(async () => {
  const content = {
    questions: [buildQuestion('main', { meat: { priceCents: 3500 } })],
  };
  const event = await host.publishEvent(content);
  const otherEvent = await host.publishEvent(content);
  const { eventId, organizer } = event;
  const administrator = await host.joinGuest(event, 'Adrián', {
    user: await host.createUser('linked'),
  });
  const guest = await host.joinGuest(event, 'Pepe');
  const target = await host.joinGuest(event, 'Marta');
  const removedGuest = await host.joinGuest(event, 'Rita');
  await organizer.call('setRole', {
    eventId,
    partyId: administrator.partyId,
    role: 'admin',
  });
  await organizer.call('removeParty', {
    eventId,
    partyId: removedGuest.partyId,
  });
  for (const member of [target, otherEvent.organizer])
    await member.chooseOptions('main', 'meat');
  const { token } = await organizer.call('createPersonalLink', {
    eventId,
    partyId: target.partyId,
  });

  Object.assign(fixture, {
    ...event,
    token,
    partyId: target.partyId,
    items: await target.listPaymentItems(),
    foreign: {
      partyId: otherEvent.organizer.partyId,
      items: await otherEvent.organizer.listPaymentItems(),
    },
    actors: {
      signedOut: { userId: null },
      stranger: otherEvent.organizer,
      removedGuest,
      guest,
      administrator,
      organizer,
    },
  });
});

afterAll(host.stop);

const ANYONE = {
  signedOut: 'ok',
  stranger: 'ok',
  removedGuest: 'ok',
  guest: 'ok',
  administrator: 'ok',
  organizer: 'ok',
};
const SIGNED_IN = { ...ANYONE, signedOut: 'signInRequired' };
const MEMBERS = {
  ...SIGNED_IN,
  stranger: 'notMember',
  removedGuest: 'notMember',
};
const ADMINISTRATORS = { ...MEMBERS, guest: 'notAdministrator' };

const buildPartyInput =
  (fields = {}) =>
  ({ eventId, partyId }) => ({ eventId, partyId, ...fields });
const buildEventInput =
  (fields = {}) =>
  ({ eventId }) => ({ eventId, ...fields });
const addCompanion = {
  type: 'addCompanion',
  personId: 'ana',
  name: 'Ana',
  attending: 'yes',
};

/** For each callable: the outcome for each role, and a valid input. */
const CALLABLE_TABLE = {
  checkConnection: [ANYONE, () => ({})],
  lookupEvent: [ANYONE, ({ code }) => ({ code })],
  lookupPersonalLink: [ANYONE, ({ token }) => ({ token })],
  createEvent: [
    SIGNED_IN,
    () => ({ eventId: randomUUID(), content: buildContent(), nameChoice }),
  ],
  updateProfile: [
    SIGNED_IN,
    () => ({ fullName: 'Lucía', nickname: 'Lu', showNickname: false }),
  ],
  deleteAccount: [SIGNED_IN, () => ({})],
  joinEvent: [
    { ...SIGNED_IN, removedGuest: 'removedFromEvent' },
    ({ code }) => ({ code, nameChoice, attending: 'yes' }),
  ],
  claimParty: [
    {
      ...SIGNED_IN,
      removedGuest: 'removedFromEvent',
      administrator: 'linkForGuest',
      organizer: 'linkForGuest',
    },
    ({ token }) => ({ token, nameChoice }),
  ],
  mergeAccounts: [
    {
      ...SIGNED_IN,
      stranger: 'mergeNotAllowed',
      administrator: 'mergeNotAllowed',
      organizer: 'mergeNotAllowed',
    },
    ({ actors }) => ({ accountIdToken: actors.stranger.idToken }),
  ],
  submitAnswer: [
    MEMBERS,
    buildEventInput({ partyId: null, command: addCompanion, stamp: null }),
  ],
  setAppearance: [
    MEMBERS,
    buildEventInput({
      appearance: { showNickname: true, nickname: 'Lu', shareFullName: false },
    }),
  ],
  leaveEvent: [
    { ...MEMBERS, organizer: 'organizerRequired' },
    buildEventInput(),
  ],
  updateEvent: [
    ADMINISTRATORS,
    ({ eventId, content }) => ({
      eventId,
      previous: content,
      next: { ...content, dressCode: 'Hats' },
    }),
  ],
  setEventStatus: [
    ADMINISTRATORS,
    buildEventInput({ status: 'cancelled', message: 'Rain' }),
  ],
  replaceCode: [ADMINISTRATORS, buildEventInput()],
  sendUpdate: [
    ADMINISTRATORS,
    buildEventInput({ noticeId: 'notice', body: 'Hello' }),
  ],
  sendReminder: [ADMINISTRATORS, buildEventInput({ topic: 'payment' })],
  reviewPayments: [
    ADMINISTRATORS,
    ({ eventId, items }) => ({ eventId, items, review: { type: 'waive' } }),
  ],
  addParties: [
    ADMINISTRATORS,
    buildEventInput({
      attending: 'yes',
      parties: [
        {
          partyId: randomUUID(),
          name: 'Eva',
          companionNames: ['Leo'],
          unnamedCompanionCount: 0,
        },
      ],
    }),
  ],
  createPersonalLink: [ADMINISTRATORS, buildPartyInput()],
  removeParty: [ADMINISTRATORS, buildPartyInput()],
  mergeParties: [
    ADMINISTRATORS,
    ({ eventId, partyId, actors }) => ({
      eventId,
      partyId: actors.guest.partyId,
      duplicatePartyId: partyId,
    }),
  ],
  setCompanionLimit: [ADMINISTRATORS, buildPartyInput({ companionLimit: 2 })],
  setRole: [ADMINISTRATORS, buildPartyInput({ role: 'admin' })],
  deleteEvent: [
    { ...ADMINISTRATORS, administrator: 'notOrganizer' },
    buildEventInput(),
  ],
};

function tryAs(role, name, input) {
  return getOutcome(
    invokeCallable(dryRunBackend, fixture.actors[role].userId, name, input),
  );
}

async function tryAsEveryRole(name, input) {
  const outcomes = {};
  for (const role of Object.keys(fixture.actors))
    outcomes[role] = await tryAs(role, name, input);
  return outcomes;
}

/** Returns one copy of `value` for each leaf that `replaceLeaf` changes. */
function listMutations(value, replaceLeaf) {
  if (typeof value !== 'object' || value === null)
    return replaceLeaf(value) === value ? [] : [replaceLeaf(value)];
  return Object.entries(value).flatMap(([key, child]) =>
    listMutations(child, replaceLeaf).map((mutation) =>
      Array.isArray(value)
        ? value.with(Number(key), mutation)
        : { ...value, [key]: mutation },
    ),
  );
}

async function listAcceptedInputs(name, inputs) {
  const outcomes = await Promise.all(
    inputs.map((input) => tryAs('organizer', name, input)),
  );
  return inputs.filter((_, index) => outcomes[index] !== 'invalidInput');
}

test('the table has a row for every callable', () => {
  expect(Object.keys(CALLABLE_TABLE).sort()).toEqual(
    [...CALLABLE_NAMES].sort(),
  );
});

describe.each(Object.entries(CALLABLE_TABLE))(
  '%s',
  (name, [expectedOutcomes, buildInput]) => {
    test('gives each role its outcome', async () => {
      expect(await tryAsEveryRole(name, buildInput(fixture))).toEqual(
        expectedOutcomes,
      );
    });

    test('refuses a wrong type in any field', async () => {
      const inputs = [
        null,
        'text',
        [],
        ...listMutations(buildInput(fixture), () => ({ unexpected: true })),
      ];
      expect(await listAcceptedInputs(name, inputs)).toEqual([]);
    });

    test('refuses an oversized value in any field', async () => {
      const inputs = listMutations(
        buildInput(fixture),
        (leaf) =>
          ({ string: OVERSIZED_TEXT, number: 1e18 })[typeof leaf] ?? leaf,
      );
      expect(await listAcceptedInputs(name, inputs)).toHaveLength(0);
    });
  },
);

describe('ids from elsewhere', () => {
  test.each([
    'reviewPayments',
    'createPersonalLink',
    'removeParty',
    'mergeParties',
    'setCompanionLimit',
    'setRole',
  ])("%s refuses another event's party", async (name) => {
    const [, buildInput] = CALLABLE_TABLE[name];
    expect(
      await tryAs(
        'organizer',
        name,
        buildInput({ ...fixture, ...fixture.foreign }),
      ),
    ).toBe('partyNotFound');
  });

  const buildSubmission = (partyId, command) => ({
    eventId: fixture.eventId,
    partyId,
    command,
    stamp: null,
  });

  test('only administrators submit for another party', async () => {
    expect(
      await tryAsEveryRole(
        'submitAnswer',
        buildSubmission(fixture.partyId, addCompanion),
      ),
    ).toEqual(ADMINISTRATORS);
  });

  test("submitAnswer refuses another event's party", async () => {
    expect(
      await tryAs(
        'organizer',
        'submitAnswer',
        buildSubmission(fixture.foreign.partyId, addCompanion),
      ),
    ).toBe('partyNotFound');
  });

  test("a guest cannot answer for another party's person", async () => {
    const command = {
      type: 'setAttendance',
      personIds: [fixture.partyId],
      attending: 'no',
    };
    expect(
      await tryAs('guest', 'submitAnswer', buildSubmission(null, command)),
    ).toBe('personNotFound');
  });

  test("a guest cannot declare another party's payment", async () => {
    const command = {
      type: 'declarePayments',
      items: fixture.items,
      method: 'card',
      note: null,
    };
    expect(
      await tryAs('guest', 'submitAnswer', buildSubmission(null, command)),
    ).toBe('paymentChanged');
  });

  test("createEvent cannot overwrite another organizer's event", async () => {
    expect(
      await tryAs('stranger', 'createEvent', {
        eventId: fixture.eventId,
        content: buildContent(),
        nameChoice,
      }),
    ).toBe('notOrganizer');
  });

  test("an event cannot name another event's PDF", async () => {
    const { eventId, content } = fixture;
    const next = {
      ...content,
      menuType: 'pdf',
      menuPdfKey: `${randomUUID()}/menu.pdf`,
    };
    expect(
      await tryAs('organizer', 'updateEvent', {
        eventId,
        previous: content,
        next,
      }),
    ).toBe('invalidInput');
  });
});
