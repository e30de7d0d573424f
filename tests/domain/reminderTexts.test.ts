import {
  buildGroupReminder,
  buildPartyReminder,
} from '@/domain/panel/reminderTexts';
import { createTranslator } from '@/locales';
import {
  buildParty,
  buildPerson,
  buildSeatedDinner,
  SEATED_DINNER,
  setPaymentState,
} from '@/tests/support/panelFixtures';

const NOW = Date.UTC(2027, 2, 1, 12);
const LINK = 'https://brindalo.example/e/K7M3Q9TXA';
const event = buildSeatedDinner({
  startsAt: Date.UTC(2027, 3, 3, 19),
  attendance: {
    ...SEATED_DINNER.attendance,
    depositCents: 1500,
    depositDeadline: Date.UTC(2027, 2, 5, 17),
    payDeadline: Date.UTC(2027, 2, 30),
  },
});
const party = buildParty(event, ['Pepe Ruiz', 'Vega'], {
  sharedFullName: 'José Quiroga',
});
const buildOptions = (language = 'en', now = NOW) => ({
  event,
  link: LINK,
  language,
  now,
  t: createTranslator(language),
});

test('a party’s text holds its amount, reference, next deadline and link', () => {
  const answeredParty = buildParty(event, [
    buildPerson('Pepe', { choices: { main: 'meat' } }),
  ]);
  expect(buildPartyReminder(answeredParty, buildOptions()).split('\n')).toEqual(
    [
      `${event.emoji} Team dinner`,
      'You have €45.00 left to pay. Your payment reference is KM001.',
      'The next payment is due Friday at 18:00.',
      'See how to pay and mark it as paid here:',
      LINK,
    ],
  );
});

test('a party’s text gives the overdue part once its deadline has passed', () => {
  expect(
    buildPartyReminder(party, buildOptions('en', Date.UTC(2027, 2, 10))),
  ).toContain('€30.00 is past its deadline.');
});

test('a party that has declared its payments is asked only for its answers', () => {
  const text = buildPartyReminder(
    setPaymentState(party, 'declared'),
    buildOptions(),
  );
  expect(text).toContain('We’re still missing your answers.');
  expect(text).not.toContain('€');
});

describe.each(['en', 'es'])('in %s', (language) => {
  test('a party’s text holds no name', () => {
    expect(buildPartyReminder(party, buildOptions(language))).not.toMatch(
      /Pepe|Ruiz|Vega|Quiroga|Olga/,
    );
  });

  test.each(['answer', 'payment'])(
    'the group text on %s holds the link and no name, amount or reference',
    (topic) => {
      const text = buildGroupReminder([party], topic, buildOptions(language));
      expect(text).toContain(LINK);
      expect(text).not.toMatch(/Pepe|Vega|Olga|€|KM001/);
    },
  );
});
