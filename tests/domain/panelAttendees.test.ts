import { GOING_OPTION_ID } from '@/constants/attendance';
import { groupAttendeesByFilter } from '@/domain/panel/attendeeFilters';
import {
  formatAttendeeName,
  listAttendees,
  searchAttendees,
} from '@/domain/panel/attendees';
import { buildEmailLink, buildPhoneLink } from '@/domain/panel/contactLinks';
import { createMoneySummarizer } from '@/domain/panel/moneySummary';
import { listResponseGroups } from '@/domain/panel/responseGroups';
import { countPlacesNeeded } from '@/domain/panel/seating';
import { createTranslator } from '@/locales';
import {
  buildParty,
  buildPerson,
  buildSeatedDinner,
  setPaymentState,
} from '@/tests/support/panelFixtures';

const t = createTranslator('en');
const event = buildSeatedDinner();
const [mainQuestion, allergyQuestion, tableQuestion] = event.questions;
const listNames = (attendees) =>
  attendees.map((attendee) => formatAttendeeName(attendee, t));

describe('listAttendees', () => {
  test('sorts guests ignoring case and accents, each followed by their companions', () => {
    const parties = [
      buildParty(event, ['Pepe', 'Ana']),
      buildParty(event, ['bea']),
      buildParty(event, ['Álvaro']),
    ];
    expect(listNames(listAttendees(parties))).toEqual([
      'Álvaro',
      'bea',
      'Pepe',
      'Ana, with Pepe',
    ]);
  });

  test('keeps the identity of the attendees of an unchanged party', () => {
    const unchangedParty = buildParty(event, ['Ana']);
    expect(
      listAttendees([unchangedParty, buildParty(event, ['Luis'])])[0],
    ).toBe(listAttendees([unchangedParty])[0]);
  });
});

test.each([
  ['NUNEZ', ['José Núñez', 'Inés, with José Núñez']],
  ['ines', ['Inés, with José Núñez']],
  ['quiroga', ['Chema']],
  ['nobody', []],
])('searchAttendees for "%s" finds %j', (query, expectedNames) => {
  const parties = [
    buildParty(event, ['José Núñez', 'Inés']),
    buildParty(event, ['Chema'], { sharedFullName: 'Anselmo Quiroga' }),
  ];
  expect(listNames(searchAttendees(listAttendees(parties), query))).toEqual(
    expectedNames,
  );
});

test.each([
  ['yes', ['Ana', 'Bea, with Ana']],
  ['unanswered', ['Bea, with Ana', 'Carlos']],
  ['no', ['Dani']],
  ['waiting', ['Eva']],
  ['notJoined', ['Ana']],
  ['former', ['Fran']],
])('the %s filter holds %j', (filter, expectedNames) => {
  const hasMember = true;
  const parties = [
    buildParty(event, [
      buildPerson('Ana', { choices: { main: 'meat' } }),
      'Bea',
    ]),
    buildParty(event, [buildPerson('Carlos', { attending: 'unknown' })], {
      hasMember,
    }),
    buildParty(event, [buildPerson('Dani', { attending: 'no' })], {
      hasMember,
    }),
    buildParty(
      event,
      [
        buildPerson('Eva', {
          attending: 'unknown',
          waiting: [{ optionId: GOING_OPTION_ID, ticket: 1 }],
        }),
      ],
      { hasMember },
    ),
    buildParty(event, [buildPerson('Fran', { attending: 'no' })], {
      status: 'left',
    }),
  ];
  expect(
    listNames(groupAttendeesByFilter(event, parties, new Map())[filter]),
  ).toEqual(expectedNames);
});

describe('listResponseGroups', () => {
  const parties = [
    buildParty(event, [
      buildPerson('Ana', { waiting: [{ optionId: 'fish', ticket: 9 }] }),
    ]),
    buildParty(event, [
      buildPerson('Luis', {
        choices: { main: 'fish' },
        texts: { allergies: 'Nuts' },
      }),
    ]),
    buildParty(event, [
      buildPerson('Marta', { attending: 'no', texts: { allergies: 'Eggs' } }),
    ]),
    buildParty(event, [
      buildPerson('Zoe', { waiting: [{ optionId: 'fish', ticket: 2 }] }),
    ]),
  ];
  const listGroups = (question) =>
    listResponseGroups(parties, question).map(({ id, attendees }) => [
      id,
      listNames(attendees),
    ]);

  test('lists every option, its queue in ticket order, and those without an answer', () => {
    expect(listGroups(mainQuestion)).toEqual([
      ['meat/holders', []],
      ['fish/holders', ['Luis']],
      ['fish/queue', ['Zoe', 'Ana']],
      ['main/noAnswer', ['Ana', 'Zoe']],
    ]);
  });

  test('omits the free text of someone who is not going', () => {
    expect(listGroups(allergyQuestion)[0]).toEqual([
      'allergies/answers',
      ['Luis'],
    ]);
  });
});

test('countPlacesNeeded excludes those not going and those already at the table', () => {
  const party = buildParty(event, [
    buildPerson('Ana', { choices: { table: 'table-2' } }),
    'Bea',
    buildPerson('Dani', { attending: 'no' }),
  ]);
  expect(
    countPlacesNeeded(party, tableQuestion, tableQuestion.options[1]),
  ).toBe(1);
});

describe('createMoneySummarizer', () => {
  const overdueEvent = buildSeatedDinner({
    attendance: { ...event.attendance, payDeadline: 10 },
  });
  const summary = createMoneySummarizer(20)([
    buildParty(event, ['Ana', 'Bea']),
    buildParty(overdueEvent, ['Carlos']),
    setPaymentState(buildParty(event, ['Dani', 'Eva']), 'declared'),
    setPaymentState(buildParty(event, ['Fran']), 'validated'),
  ]);

  test('totals each payment state', () => {
    expect(summary).toMatchObject({
      expectedCents: 27000,
      owedCents: 13500,
      overdueCents: 4500,
      declaredCents: 9000,
      validatedCents: 4500,
      declaredCount: 2,
    });
  });

  test('lists an overdue debtor before a larger debt', () => {
    expect(summary.debtors.map(({ party }) => party.id)).toEqual([
      'Carlos',
      'Ana',
    ]);
  });
});

test('buildEmailLink keeps a value from adding header fields', () => {
  expect(buildEmailLink('ana@example.com?subject=x&body=y')).toBe(
    'mailto:ana@example.com%3Fsubject%3Dx%26body%3Dy',
  );
});

test('buildPhoneLink keeps only digits and the plus sign', () => {
  expect(buildPhoneLink('+34 612-345-678#')).toBe('tel:+34612345678');
});
