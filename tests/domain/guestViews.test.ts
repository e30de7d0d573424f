import {
  createOption,
  createQuestion,
  EMPTY_ATTENDANCE,
} from '@/domain/event/defaults';
import { buildCommandSubject } from '@/domain/party/commandTargets';
import { describeAssignments } from '@/domain/party/describeAnswers';
import { computeDropOutImpact } from '@/domain/party/dropOutImpact';
import { listAnswerTasks } from '@/domain/party/guestTasks';
import { createPerson, replaceAnswers } from '@/domain/party/persons';
import { getQuestionState } from '@/domain/party/questionState';
import { findNextInstallment } from '@/domain/payments/paymentSummary';
import { EMPTY_PLACES } from '@/domain/places/counters';
import { findPlaceShortage } from '@/domain/places/placeShortage';
import { createTranslator } from '@/locales';
import { buildQuestion } from '@/tests/support/eventContent';
import {
  buildAnswerCommand,
  buildAttendanceCommand,
  buildCompanionCommand,
  buildGuestParty,
  GUEST_ID,
} from '@/tests/support/guestParty';
import { buildMemberEvent } from '@/tests/support/memberEvents';

const NOW = 1000;
const DEADLINE = 2000;
const MAIN_COURSE = buildQuestion(
  'main',
  {
    beef: {
      capacity: 2,
      priceCents: 3500,
      payDeadline: 9000,
      depositCents: 1000,
      depositDeadline: 5000,
    },
    fish: {},
  },
  { required: true, deadline: DEADLINE },
);
const DRINK = buildQuestion('drink', { wine: {} }, { required: true });
const BUS = buildQuestion('bus', { seat: {} });
const { event } = buildMemberEvent({ questions: [DRINK, MAIN_COURSE, BUS] });
const CHOOSE_BEEF = buildAnswerCommand('main', ['beef']);
const CHOOSE_FISH = buildAnswerCommand('main', ['fish']);

describe('getQuestionState', () => {
  function getFullOptionState({
    confirmedCommands = [],
    pendingCommands = [],
    now = NOW,
  }) {
    const party = buildGuestParty(event, [
      ...confirmedCommands,
      ...pendingCommands,
    ]);
    return getQuestionState(MAIN_COURSE, party.persons[0], {
      confirmedParty: buildGuestParty(event, confirmedCommands),
      pendingCommands,
      places: { ...EMPTY_PLACES, takenCounts: { beef: 2 } },
      context: { event, isAdministrator: false, now },
    }).options[0];
  }

  test('a full option offers its waiting list', () => {
    expect(getFullOptionState({})).toMatchObject({
      isFull: true,
      canWait: true,
    });
  });

  test('a full option is not full for a holder of one of its places', () => {
    expect(
      getFullOptionState({ confirmedCommands: [CHOOSE_BEEF] }),
    ).toMatchObject({ isFull: false, isConfirmed: true });
  });

  test('a pending choice is selected but not confirmed', () => {
    expect(
      getFullOptionState({ pendingCommands: [CHOOSE_BEEF] }),
    ).toMatchObject({ isSelected: true, isConfirmed: false });
  });

  test('a place that pending commands release and claim again is not confirmed', () => {
    const state = getFullOptionState({
      confirmedCommands: [CHOOSE_BEEF],
      pendingCommands: [CHOOSE_FISH, CHOOSE_BEEF],
    });
    expect(state).toMatchObject({ isSelected: true, isConfirmed: false });
  });

  test('a wait ends at the deadline', () => {
    const confirmedCommands = [
      {
        type: 'setWaiting',
        personId: GUEST_ID,
        optionId: 'beef',
        isWaiting: true,
      },
    ];
    expect(getFullOptionState({ confirmedCommands }).isWaiting).toBe(true);
    expect(
      getFullOptionState({ confirmedCommands, now: DEADLINE + 1 }),
    ).toMatchObject({ isWaiting: false, canWait: false });
  });
});

describe('listAnswerTasks', () => {
  function listQuestionIds(commands, { now = NOW, ...fields } = {}) {
    const changedEvent = { ...event, ...fields };
    return listAnswerTasks(
      buildGuestParty(changedEvent, commands),
      changedEvent,
      now,
    ).map(({ question }) => question.id);
  }

  test.each([
    ['the earliest deadline comes first', [], {}, ['main']],
    ['a closed question is skipped', [], { now: DEADLINE + 1 }, ['drink']],
    [
      'each person has one task',
      [CHOOSE_FISH, buildCompanionCommand('Ana')],
      {},
      ['drink', 'main'],
    ],
    [
      'an undecided person is asked whether they are going',
      [buildAttendanceCommand('unknown')],
      {},
      ['attendance'],
    ],
    [
      'a person who is not going has none',
      [buildAttendanceCommand('no')],
      {},
      [],
    ],
    [
      'an optional question is offered to someone who has answered nothing',
      [],
      { questions: [BUS] },
      ['bus'],
    ],
    [
      'an optional question is dropped after another answer',
      [CHOOSE_FISH],
      { questions: [MAIN_COURSE, BUS] },
      [],
    ],
    ['a cancelled event has none', [], { status: 'cancelled' }, []],
  ])('%s', (_, commands, fields, expectedIds) => {
    expect(listQuestionIds(commands, fields)).toEqual(expectedIds);
  });
});

test('the next installment is the deposit', () => {
  const { payments } = buildGuestParty(event, [CHOOSE_BEEF]);
  expect(findNextInstallment(payments)).toEqual({
    dueAt: 5000,
    amountCents: 1000,
  });
});

describe('computeDropOutImpact', () => {
  const party = buildGuestParty(event, [CHOOSE_BEEF]);
  const computeImpact = (now) =>
    computeDropOutImpact(party, [GUEST_ID], {
      event,
      isAdministrator: false,
      now,
    });

  test('before the deadline it frees the place and drops the debt', () => {
    expect(computeImpact(NOW)).toMatchObject({
      placeCount: 1,
      droppedCents: 3500,
      debtCents: 0,
      isFinal: false,
    });
  });

  test('after the deadline the debt stays', () => {
    expect(computeImpact(DEADLINE + 1)).toMatchObject({
      droppedCents: 0,
      debtCents: 3500,
      isFinal: true,
    });
  });
});

describe('findPlaceShortage', () => {
  const places = { ...EMPTY_PLACES, takenCounts: { beef: 1, going: 3 } };
  const { persons } = buildGuestParty(event, [
    CHOOSE_BEEF,
    buildCompanionCommand('Ana'),
    buildCompanionCommand('Pepe'),
  ]);

  test('reports the places left when not everyone fits', () => {
    expect(findPlaceShortage(persons, ['beef'], event, places)).toBe(1);
  });

  test('a holder needs no second place', () => {
    expect(
      findPlaceShortage(persons.slice(0, 2), ['beef'], event, places),
    ).toBeNull();
  });

  test('someone who is not going yet also needs a place in the event', () => {
    const fullEvent = {
      ...event,
      attendance: { ...EMPTY_ATTENDANCE, capacity: 3 },
    };
    expect(
      findPlaceShortage(
        [{ ...persons[1], attending: 'no' }],
        ['fish'],
        fullEvent,
        places,
      ),
    ).toBe(0);
  });
});

test.each([
  [CHOOSE_BEEF, { personName: 'Tuti', prompt: 'main' }],
  [buildCompanionCommand('Ana'), { personName: 'Ana', prompt: 'Attendance' }],
])(
  'buildCommandSubject names the person and the question of %j',
  (command, expectedSubject) => {
    expect(
      buildCommandSubject(
        command,
        buildGuestParty(event),
        event,
        createTranslator('en'),
      ),
    ).toEqual(expectedSubject);
  },
);

test.each([
  ['Your table', 'Table 4', 'Table 4'],
  ['Tu mesa', 'Mesa 4', 'Mesa 4'],
  ['Bus stop', 'Bus stop B', 'Bus stop B'],
  ['Your table', 'Lisbon', 'Your table: Lisbon'],
])(
  'the assignment to "%s" of "%s" is shown as "%s"',
  (prompt, label, expectedText) => {
    const question = createQuestion({
      id: 'table',
      prompt,
      isAdminOnly: true,
      options: [createOption({ id: 'assigned', label })],
    });
    const person = replaceAnswers(
      createPerson('ana', 'Ana', 'yes'),
      'table',
      ['assigned'],
      NOW,
    );

    expect(
      describeAssignments(
        person,
        { ...event, questions: [question] },
        createTranslator('en'),
      ),
    ).toEqual([expectedText]);
  },
);
