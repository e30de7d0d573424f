import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import { buildQuestion, DAY_MS } from '@/tests/support/eventContent';
import { getOutcome, hostBackend } from '@/tests/support/hostedBackend';

const host = hostBackend();
let event;
let holder;
let guest;

const buildQuestions = (capacity, deadline = null) => [
  buildQuestion(
    'main',
    { lobster: { capacity, priceCents: 5000 }, hake: {} },
    { deadline },
  ),
];
const waitForLobster = (member) =>
  member.submit({
    type: 'setWaiting',
    personId: member.partyId,
    optionId: 'lobster',
    isWaiting: true,
  });
const readChoices = async (member) =>
  (await member.readParty()).persons.flatMap(({ answers }) =>
    answers.map(({ optionId }) => optionId),
  );
const readQueues = async () =>
  (await host.readDocument(documentPaths.places(event.eventId))).queues;

beforeEach(async () => {
  host.clock.offsetMs = 0;
  event = await host.publishEvent({
    questions: buildQuestions(1, Date.now() + DAY_MS),
  });
  holder = event.organizer;
  guest = await host.joinGuest(event, 'Pepe');
  await holder.chooseOptions('main', 'lobster');
  await guest.chooseOptions('main', 'hake');
});

afterAll(host.stop);

test('a failed move to a full option keeps the old choice', async () => {
  expect(await getOutcome(guest.chooseOptions('main', 'lobster'))).toBe(
    'optionFull',
  );
  expect(await readChoices(guest)).toEqual(['hake']);
});

test('not going frees the place', async () => {
  await holder.submit({
    type: 'setAttendance',
    personIds: [holder.partyId],
    attending: 'no',
  });
  expect(await getOutcome(guest.chooseOptions('main', 'lobster'))).toBe('ok');
});

test('an answer for several people takes all their places or none, and says how many are left', async () => {
  await event.updateContent({ questions: buildQuestions(2) });
  await guest.submit({
    type: 'addCompanion',
    personId: 'ana',
    name: 'Ana',
    attending: 'yes',
  });
  const command = {
    type: 'setAnswer',
    personIds: [guest.partyId, 'ana'],
    questionId: 'main',
    optionIds: ['lobster'],
  };
  await expect(guest.submit(command)).rejects.toMatchObject({
    details: { code: 'notEnoughPlaces', count: 1 },
  });
  expect(await readChoices(guest)).toEqual(['hake']);
});

test('a command that arrives after a later one from its device changes nothing', async () => {
  const submitStamped = (sequence, optionIds) =>
    guest.call('submitAnswer', {
      eventId: event.eventId,
      partyId: null,
      command: {
        type: 'setAnswer',
        personIds: [guest.partyId],
        questionId: 'main',
        optionIds,
      },
      stamp: { deviceId: 'phone', sequence },
    });
  await submitStamped(2, []);
  await submitStamped(1, ['hake']);
  expect(await readChoices(guest)).toEqual([]);
});

describe('the waiting list', () => {
  beforeEach(() => waitForLobster(guest));

  test('keeps the current choice and costs nothing', async () => {
    expect(await guest.readParty()).toMatchObject({
      persons: [{ answers: [{ optionId: 'hake' }] }],
      payments: [],
    });
  });

  test('gives a freed place to the first in line, with a Notice', async () => {
    const second = await host.joinGuest(event, 'Marta');
    await waitForLobster(second);

    await holder.chooseOptions('main', 'hake');

    expect([await readChoices(guest), await readChoices(second)]).toEqual([
      ['lobster'],
      [],
    ]);
    expect(
      await host.readCollection(collectionPaths.notices(event.eventId)),
    ).toMatchObject([
      { kind: 'placeGranted', audience: guest.partyId, label: 'lobster' },
    ]);
  });

  test('cannot be jumped by an answer in the same transaction as the release', async () => {
    const latecomer = await host.joinGuest(event, 'Marta');
    // The first call occupies the event's queue, so the other two share a transaction.
    const calls = [
      latecomer.chooseOptions('main', 'hake'),
      holder.chooseOptions('main'),
      latecomer.chooseOptions('main', 'lobster'),
    ];
    expect(await Promise.all(calls.map(getOutcome))).toEqual([
      'ok',
      'ok',
      'optionFull',
    ]);
  });

  test('moves when the capacity is raised', async () => {
    await event.updateContent({ questions: buildQuestions(2) });
    expect(await readChoices(guest)).toEqual(['lobster']);
  });

  test('ends at the deadline', async () => {
    host.clock.offsetMs = 2 * DAY_MS;
    await holder.chooseOptions('main');
    expect([await readChoices(guest), await readQueues()]).toEqual([
      ['hake'],
      {},
    ]);
  });

  test('ends on cancellation', async () => {
    await holder.call('setEventStatus', {
      eventId: event.eventId,
      status: 'cancelled',
      message: null,
    });
    expect(await readQueues()).toEqual({});
  });
});
