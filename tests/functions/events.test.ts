import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import { buildQuestion, DAY_MS } from '@/tests/support/eventContent';
import { getOutcome, hostBackend } from '@/tests/support/hostedBackend';
import { createStoppingBackend } from '@/tests/support/stoppingBackend';

const host = hostBackend();
let event;
let guest;

const buildMain = (options) => [
  buildQuestion('main', options, { prompt: 'Main course', required: true }),
];
const callAsOrganizer = (name, input = {}) =>
  event.organizer.call(name, { eventId: event.eventId, ...input });
const readEvent = () => host.readDocument(documentPaths.event(event.eventId));

async function readNotices() {
  await host.runJobs();
  return host.readCollection(collectionPaths.notices(event.eventId));
}

beforeEach(async () => {
  host.clock.offsetMs = 0;
  event = await host.publishEvent({
    venueName: 'Casa Pepe',
    questions: buildMain({ meat: { priceCents: 3500 }, fish: {} }),
  });
  guest = await host.joinGuest(event, 'Pepe');
});

afterAll(host.stop);

test.each([
  ['takes its edits while the event has no guests', true, 'Edited'],
  ['changes nothing once the event has guests', false, 'Team dinner'],
])(
  'publishing a draft again keeps its code and %s',
  async (_, hasGuestLeft, expectedTitle) => {
    if (hasGuestLeft)
      await guest.call('leaveEvent', { eventId: event.eventId });
    const input = {
      content: { ...event.content, title: 'Edited' },
      nameChoice: { name: 'Olga Ortiz', isNickname: false },
    };
    expect(await callAsOrganizer('createEvent', input)).toEqual({
      eventId: event.eventId,
      code: event.code,
    });
    expect((await readEvent()).title).toBe(expectedTitle);
  },
);

describe('two edits from the same starting point', () => {
  const saveEdit = (fields) =>
    callAsOrganizer('updateEvent', {
      previous: event.content,
      next: { ...event.content, ...fields },
    });

  test('both apply when they touch different parts', async () => {
    await saveEdit({ title: 'First' });
    await saveEdit({ dressCode: 'Hats' });
    expect(await readEvent()).toMatchObject({
      title: 'First',
      dressCode: 'Hats',
    });
  });

  test('the second is refused when they touch the same part', async () => {
    await saveEdit({ venueName: 'First' });
    expect(await getOutcome(saveEdit({ address: 'Second' }))).toBe(
      'editConflict',
    );
  });

  test('a repeated save sends one Notice', async () => {
    await saveEdit({ venueName: 'Moved' });
    await saveEdit({ venueName: 'Moved' });
    expect(await readNotices()).toHaveLength(1);
  });
});

describe('Notices', () => {
  test('one save with several important changes makes one Notice', async () => {
    await event.updateContent({
      startsAt: event.content.startsAt + DAY_MS,
      venueName: 'La Nave',
      dressCode: 'Hats',
    });
    expect(await readNotices()).toMatchObject([
      {
        kind: 'update',
        changes: [
          { topic: 'time' },
          { topic: 'venue' },
          { topic: 'dressCode' },
        ],
      },
    ]);
  });

  test('a new title makes none', async () => {
    await event.updateContent({ title: 'Renamed' });
    expect(await readNotices()).toEqual([]);
  });

  test("a push says from what to what in the reader's language, and skips the author", async () => {
    await host.firestore
      .doc(documentPaths.profile(guest.userId))
      .update({ pushToken: 'guest', language: 'es' });
    await host.firestore
      .doc(documentPaths.profile(event.organizer.userId))
      .update({ pushToken: 'organizer' });
    await event.updateContent({ venueName: 'La Nave' });
    await host.runJobs();
    expect(host.pushes).toMatchObject([
      {
        token: 'guest',
        title: 'Team dinner',
        body: 'Ha cambiado el lugar\nDónde: Casa Pepe → La Nave',
      },
    ]);
  });
});

describe('editing questions that have answers', () => {
  beforeEach(() => guest.chooseOptions('main', 'meat'));

  test('removing an option tells only its choosers to choose again', async () => {
    await event.updateContent({ questions: buildMain({ fish: {} }) });
    expect(await readNotices()).toMatchObject([
      {
        kind: 'chooseAgain',
        audience: guest.partyId,
        prompts: ['Main course'],
      },
    ]);
  });

  test('capacity cannot go below the places taken', async () => {
    await event.organizer.chooseOptions('main', 'meat');
    expect(
      await getOutcome(
        event.updateContent({
          questions: buildMain({ meat: { capacity: 1 } }),
        }),
      ),
    ).toBe('capacityBelowTaken');
    expect(
      await getOutcome(
        event.updateContent({
          questions: buildMain({ meat: { capacity: 2 } }),
        }),
      ),
    ).toBe('ok');
  });

  test('the currency is fixed once a payment is declared', async () => {
    expect(await getOutcome(event.updateContent({ currency: 'USD' }))).toBe(
      'ok',
    );
    await guest.declareAll();
    expect(await getOutcome(event.updateContent({ currency: 'EUR' }))).toBe(
      'currencyLocked',
    );
  });
});

describe('sendReminder', () => {
  test('reaches only those who have not answered', async () => {
    await (await host.joinGuest(event, 'Marta')).chooseOptions('main', 'fish');
    await callAsOrganizer('sendReminder', { topic: 'answer' });
    expect(await readNotices()).toMatchObject([
      { kind: 'reminder', topic: 'answer', audience: guest.partyId },
    ]);
  });

  test('goes out at most once a day', async () => {
    await callAsOrganizer('sendReminder', { topic: 'answer' });
    expect(
      await getOutcome(callAsOrganizer('sendReminder', { topic: 'answer' })),
    ).toBe('reminderTooSoon');
    host.clock.offsetMs = DAY_MS;
    expect(
      await getOutcome(callAsOrganizer('sendReminder', { topic: 'answer' })),
    ).toBe('ok');
  });

  test('reminds each party once when its job is interrupted', async () => {
    await host.runJobs();
    await callAsOrganizer('sendReminder', { topic: 'answer' });
    await expect(
      host.runJobs(createStoppingBackend(host.backend, 1)),
    ).rejects.toThrow('stopped');
    expect(await readNotices()).toHaveLength(1);
  });
});

test('replacing a saved PDF removes the old file', async () => {
  await event.updateContent({
    menuType: 'pdf',
    menuPdfKey: `${event.eventId}/old.pdf`,
  });
  await event.updateContent({ menuPdfKey: `${event.eventId}/new.pdf` });
  await host.runJobs();
  expect(
    host.removedFileKeys.filter((key) => key.startsWith(event.eventId)),
  ).toEqual([`${event.eventId}/old.pdf`]);
});

test.each([1, 2, 3, 4])(
  'deleting an event removes everything, its code and PDF too, after stopping at commit %i',
  async (commitCount) => {
    await event.updateContent({
      menuType: 'pdf',
      menuPdfKey: `${event.eventId}/menu.pdf`,
    });
    await callAsOrganizer('createPersonalLink', { partyId: guest.partyId });
    await host.runJobs();

    await callAsOrganizer('deleteEvent');
    await expect(
      host.runJobs(createStoppingBackend(host.backend, commitCount)),
    ).rejects.toThrow('stopped');
    await host.runJobs();

    expect(JSON.stringify(await host.readDatabase())).not.toMatch(
      new RegExp(`${event.eventId}|${event.code}`),
    );
    expect(host.removedFileKeys).toContain(`${event.eventId}/menu.pdf`);
  },
);
