import * as capacity from '@/domain/places/capacity';
import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import { buildQuestion } from '@/tests/support/eventContent';
import { hostBackend, invokeCallable } from '@/tests/support/hostedBackend';
import { createStoppingBackend } from '@/tests/support/stoppingBackend';

const GUEST_COUNT = 200;
const CAPACITY = 12;
const QUESTION_IDS = [
  'one-instance',
  'three-instances',
  'stopped',
  'unguarded',
];

jest.mock('firebase-functions/logger');

const host = hostBackend();
let event;
let guests;

beforeAll(async () => {
  event = await host.publishEvent({
    questions: QUESTION_IDS.map((id) =>
      buildQuestion(id, { [`${id}-table`]: { capacity: CAPACITY } }),
    ),
  });
  guests = await Promise.all(
    Array.from({ length: GUEST_COUNT }, (_, index) =>
      host.joinGuest(event, `Guest ${index}`),
    ),
  );
}, 120_000);

afterEach(() => jest.restoreAllMocks());
afterAll(host.stop);

/** Every guest answers at once, spread over `instances`. Resolves to the number of replies by message. */
async function raceForTable(questionId, instances) {
  const replyCounts = {};
  await Promise.all(
    guests.map(async ({ userId, partyId }, index) => {
      const message = await invokeCallable(
        instances[index % instances.length],
        userId,
        'submitAnswer',
        {
          eventId: event.eventId,
          partyId: null,
          command: {
            type: 'setAnswer',
            personIds: [partyId],
            questionId,
            optionIds: [`${questionId}-table`],
          },
          stamp: { deviceId: questionId, sequence: 1 },
        },
      ).then(
        () => 'seated',
        (error) => error.message,
      );
      replyCounts[message] = (replyCounts[message] ?? 0) + 1;
    }),
  );
  return replyCounts;
}

async function readSeatCounts(questionId) {
  const parties = await host.readCollection(
    collectionPaths.parties(event.eventId),
  );
  const { takenCounts } = await host.readDocument(
    documentPaths.places(event.eventId),
  );
  return {
    answerCount: parties.filter(({ persons }) =>
      persons[0].answers.some((answer) => answer.questionId === questionId),
    ).length,
    takenCount: takenCounts[`${questionId}-table`],
  };
}

const EXPECTED_REPLIES = {
  seated: CAPACITY,
  'That option just filled up': GUEST_COUNT - CAPACITY,
};
const EXPECTED_COUNTS = { answerCount: CAPACITY, takenCount: CAPACITY };

test('200 guests racing for 12 places get exactly 12, and no error but "full"', async () => {
  expect(await raceForTable('one-instance', [host.backend])).toEqual(
    EXPECTED_REPLIES,
  );
  expect(await readSeatCounts('one-instance')).toEqual(EXPECTED_COUNTS);
});

test('the race has the same result across three instances', async () => {
  // Each backend object has its own queue, as each function instance does.
  const instances = [
    { ...host.backend },
    { ...host.backend },
    { ...host.backend },
  ];
  expect(await raceForTable('three-instances', instances)).toEqual(
    EXPECTED_REPLIES,
  );
  expect(await readSeatCounts('three-instances')).toEqual(EXPECTED_COUNTS);
}, 120_000);

test('a rush whose instance stops after its first commit is complete, once, after the retry', async () => {
  const interruptedReplies = await raceForTable('stopped', [
    createStoppingBackend(host.backend, 1),
  ]);
  expect(interruptedReplies.seated).toBeUndefined();
  expect((await readSeatCounts('stopped')).takenCount).toBeGreaterThan(0);

  expect(await raceForTable('stopped', [host.backend])).toEqual(
    EXPECTED_REPLIES,
  );
  expect(await readSeatCounts('stopped')).toEqual(EXPECTED_COUNTS);
});

test('control: without the capacity check, the race overbooks', async () => {
  jest.spyOn(capacity, 'assertCapacity').mockImplementation(() => undefined);
  expect(await raceForTable('unguarded', [host.backend])).toEqual({
    seated: GUEST_COUNT,
  });
});

describe('a fan-out that stops after its first page', () => {
  test('pushes to each member once after the retry', async () => {
    const batch = host.firestore.batch();
    for (const { userId } of guests)
      batch.update(host.firestore.doc(documentPaths.profile(userId)), {
        pushToken: userId,
      });
    await batch.commit();
    await event.organizer.call('sendUpdate', {
      eventId: event.eventId,
      noticeId: 'update',
      body: 'Hello',
    });

    await expect(
      host.runJobs(createStoppingBackend(host.backend, 1)),
    ).rejects.toThrow('stopped');
    expect(host.pushes.length).toBeLessThan(GUEST_COUNT);
    await host.runJobs();

    expect(host.pushes.map(({ token }) => token).sort()).toEqual(
      guests.map(({ userId }) => userId).sort(),
    );
  });

  test('charges and notifies each party once for a new price after the retry', async () => {
    const questions = event.content.questions.slice(0, -1);
    await event.updateContent({
      questions,
      attendance: { ...event.content.attendance, priceCents: 4500 },
    });

    await expect(
      host.runJobs(createStoppingBackend(host.backend, 1)),
    ).rejects.toThrow('stopped');
    await host.runJobs({ ...host.backend, pushSender: null });

    const parties = await host.readCollection(
      collectionPaths.parties(event.eventId),
    );
    const notices = await host.readCollection(
      collectionPaths.notices(event.eventId),
    );
    expect(
      parties.map(({ payments }) =>
        payments.map(({ amountCents }) => amountCents),
      ),
    ).toEqual(parties.map(() => [4500]));
    expect(
      notices
        .filter(({ kind }) => kind === 'priceChanged')
        .map(({ audience }) => audience)
        .sort(),
    ).toEqual(parties.map(({ id }) => id).sort());
  });
});
