import { planDeadlineReminders } from '@/domain/notices/deadlineReminders';
import { createParty } from '@/domain/party/persons';
import { replayCommands } from '@/domain/party/replayCommands';
import { createTranslator } from '@/locales';
import { buildQuestion } from '@/tests/support/eventContent';
import { buildMemberEvent } from '@/tests/support/memberEvents';

const NOW = Date.parse('2027-03-01T12:00Z');
const ANSWER_DEADLINE = Date.parse('2027-03-10T23:00Z') - 1;
// The end of the day on which Madrid moves to summer time.
const PAYMENT_DEADLINE = Date.parse('2027-03-28T22:00Z') - 1;

const ATTEND = {
  type: 'setAttendance',
  personIds: ['marta'],
  attending: 'yes',
};
const ADD_COMPANION = {
  type: 'addCompanion',
  personId: 'ana',
  name: 'Ana',
  attending: 'yes',
};
const ANSWER = {
  type: 'setAnswer',
  personIds: ['marta'],
  questionId: 'main',
  optionIds: ['fish'],
};

function buildEventParty(
  commands,
  { deadline = ANSWER_DEADLINE, id = 'event-1' } = {},
) {
  const options = { fish: { priceCents: 3500, payDeadline: PAYMENT_DEADLINE } };
  const { event } = buildMemberEvent({
    id,
    startsAt: Date.parse('2027-04-03T19:00Z'),
    questions: [buildQuestion('main', options, { required: true, deadline })],
  });
  const party = createParty({
    id: 'marta',
    name: 'Marta',
    reference: 'A1',
    createdAt: NOW,
  });
  return {
    event,
    party: replayCommands(party, commands, {
      event,
      isAdministrator: false,
      now: NOW,
    }),
  };
}

function planReminders(eventParties, options = {}) {
  return planDeadlineReminders(eventParties, {
    now: NOW,
    viewerTimeZone: 'Europe/Madrid',
    language: 'en',
    t: createTranslator('en'),
    ...options,
  });
}

function listTriggerTimes(reminders) {
  return reminders.map(({ triggerAt }) =>
    new Date(triggerAt).toISOString().slice(0, 16),
  );
}

test('a missing answer is reminded on the evening before and the morning of its deadline', () => {
  expect(listTriggerTimes(planReminders([buildEventParty([ATTEND])]))).toEqual([
    '2027-03-09T17:00',
    '2027-03-10T09:00',
  ]);
});

test('the deadline is worded relative to the trigger time', () => {
  expect(
    planReminders([buildEventParty([ATTEND])]).map(({ body }) => body),
  ).toEqual([
    'You still have questions to answer. They close tomorrow.',
    'You still have questions to answer. They close today.',
  ]);
});

test('people who share a deadline share its reminders', () => {
  expect(
    planReminders([buildEventParty([ATTEND, ADD_COMPANION])]),
  ).toHaveLength(2);
});

test('once answered, the reminders carry what the whole party owes', () => {
  const eventParty = buildEventParty([
    ADD_COMPANION,
    { ...ANSWER, personIds: ['marta', 'ana'] },
  ]);
  expect(planReminders([eventParty]).map(({ body }) => body)).toEqual([
    'You have €70.00 to pay, due tomorrow.',
    'You have €70.00 to pay, due today.',
  ]);
});

test('trigger times keep their wall clock across a DST change', () => {
  expect(listTriggerTimes(planReminders([buildEventParty([ANSWER])]))).toEqual([
    '2027-03-27T17:00',
    '2027-03-28T08:00',
  ]);
});

test('a declared payment needs no reminder', () => {
  const { event, party } = buildEventParty([ANSWER]);
  const payments = party.payments.map((payment) => ({
    ...payment,
    state: 'declared',
  }));
  expect(planReminders([{ event, party: { ...party, payments } }])).toEqual([]);
});

test('a guest who is not going needs no reminder', () => {
  expect(
    planReminders([buildEventParty([{ ...ATTEND, attending: 'no' }])]),
  ).toEqual([]);
});

test('a cancelled event has no reminders', () => {
  const { event, party } = buildEventParty([ANSWER]);
  expect(
    planReminders([{ event: { ...event, status: 'cancelled' }, party }]),
  ).toEqual([]);
});

test('a trigger time in the past is omitted', () => {
  const reminders = planReminders([buildEventParty([ATTEND])], {
    now: Date.parse('2027-03-09T20:00Z'),
  });
  expect(listTriggerTimes(reminders)).toEqual(['2027-03-10T09:00']);
});

test('a viewer in another zone is reminded in their own evening, never after the deadline', () => {
  const reminders = planReminders([buildEventParty([ATTEND])], {
    viewerTimeZone: 'Asia/Tokyo',
  });
  expect(listTriggerTimes(reminders)).toEqual(['2027-03-10T09:00']);
});

test('only the 64 earliest reminders are kept', () => {
  const laterEvents = Array.from({ length: 40 }, () =>
    buildEventParty([ANSWER]),
  );
  const reminders = planReminders([
    ...laterEvents,
    buildEventParty([ATTEND], { id: 'earliest' }),
  ]);
  expect(reminders).toHaveLength(64);
  expect(reminders[0].eventId).toBe('earliest');
});
