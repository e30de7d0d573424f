import { randomUUID } from 'node:crypto';
import {
  changeCurrency,
  changeTimeZone,
  toEventDraft,
} from '@/domain/draft/eventDraft';
import {
  parseOptionEntry,
  removeDuplicateLabels,
  splitOptionList,
} from '@/domain/draft/optionList';
import { parseEventDraft, parseOptionDraft } from '@/domain/draft/parseDraft';
import {
  createOptionDraft,
  createQuestionDraft,
  findOptionLimit,
  findQuestionLimit,
} from '@/domain/draft/questionDrafts';
import { searchTimeZones } from '@/domain/draft/timeZones';
import {
  createWizardDraft,
  listInvalidSteps,
} from '@/domain/draft/wizardDraft';
import { wizardDraftSchema } from '@/schemas/eventDraft';
import { createDressCode, WEDDING_DRESS_CODE } from '@/tests/support/dressCode';
import { buildContent, buildQuestion } from '@/tests/support/eventContent';

const NOW = Date.parse('2027-01-10T12:00:00Z');
const STARTS_AT = Date.parse('2027-04-03T19:00:00Z');
const CONTEXT = {
  currency: 'EUR',
  timeZone: 'Europe/Madrid',
  locale: 'en',
  takenCounts: {},
};

function buildDraft(fields = {}) {
  return {
    ...toEventDraft(buildContent({ startsAt: STARTS_AT }), 'en'),
    ...fields,
  };
}

function buildQuestionDraft(fields) {
  return createQuestionDraft({ prompt: 'Main', ...fields }, randomUUID);
}

function parseDraft(draft) {
  return parseEventDraft(draft, { ...CONTEXT, currency: draft.currency }, NOW);
}

function parseOption(fields, context = {}) {
  return parseOptionDraft(
    createOptionDraft('meat', { label: 'Meat', ...fields }),
    { ...CONTEXT, ...context },
  );
}

describe('parseOptionDraft', () => {
  test.each([
    ['15,38', 1538],
    ['15.38', 1538],
    ['15,38 €', 1538],
    ['0', null],
    [' ', null],
  ])('parses the price %p to %p', (price, expected) => {
    const { value, errors } = parseOption({ price });
    expect([value.priceCents, errors]).toEqual([expected, {}]);
  });

  test.each([
    [{ price: '1.250' }, { priceCents: 'validation.amountAmbiguous' }],
    [
      { price: '35', deposit: '35' },
      { depositCents: 'validation.depositTooLarge' },
    ],
    [
      { price: '35', deposit: '5', depositDeadline: 2, payDeadline: 1 },
      { depositDeadline: 'questions.terms.depositAfterBalance' },
    ],
    [{ capacity: '0' }, { capacity: 'validation.capacityInvalid' }],
    [{ capacity: '2.5' }, { capacity: 'validation.capacityInvalid' }],
    [{ label: ' ', price: '35' }, { label: 'validation.required' }],
  ])('refuses %j', (fields, expected) => {
    expect(parseOption(fields).errors).toEqual(expected);
  });

  test('refuses a capacity below the places taken', () => {
    expect(
      parseOption({ capacity: '2' }, { takenCounts: { meat: 3 } }).errors,
    ).toEqual({ capacity: 'questions.terms.capacityBelowTaken' });
  });

  test('drops the payment fields of a free option', () => {
    const { value } = parseOption({
      price: '0',
      deposit: '10',
      methods: ['cash'],
      payDeadline: NOW,
      depositDeadline: NOW,
    });
    expect(value).toMatchObject({
      depositCents: null,
      methods: [],
      payDeadline: null,
      depositDeadline: null,
    });
  });
});

describe('parseEventDraft', () => {
  test.each(['en', 'es'])(
    'restores the content that a draft was made from, in %s',
    (locale) => {
      const meat = {
        priceCents: 125000,
        depositCents: 1050,
        capacity: 12,
        methods: ['bizum'],
        payDeadline: STARTS_AT,
        depositDeadline: NOW,
      };
      const content = buildContent({
        ...WEDDING_DRESS_CODE,
        startsAt: STARTS_AT,
        questions: [buildQuestion('main', { meat })],
      });
      expect(
        parseEventDraft(
          toEventDraft(content, locale),
          { ...CONTEXT, locale },
          NOW,
        ),
      ).toEqual({ value: content, errors: {} });
    },
  );

  test.each([
    [{ startsAt: null }, { startsAt: 'validation.dateRequired' }],
    [{ startsAt: NOW - 1 }, { startsAt: 'validation.startInPast' }],
    [{ endsAt: STARTS_AT }, { endsAt: 'validation.endBeforeStart' }],
  ])('refuses %j', (fields, expected) => {
    expect(parseDraft(buildDraft(fields)).errors).toEqual(expected);
  });

  test('drops blank questions and options', () => {
    const questions = [
      buildQuestionDraft({ prompt: '' }),
      buildQuestionDraft({ options: [{ label: ' ' }, { label: 'Fish' }] }),
    ];
    expect(parseDraft(buildDraft({ questions })).value.questions).toMatchObject(
      [{ options: [{ label: 'Fish' }] }],
    );
  });

  test('drops the retained options of a free-text question', () => {
    const questions = [
      buildQuestionDraft({ kind: 'text', options: [{ label: 'Fish' }] }),
    ];
    expect(
      parseDraft(buildDraft({ questions })).value.questions[0].options,
    ).toEqual([]);
  });

  test('assigns each error to its wizard step', () => {
    const draft = buildDraft({
      title: '',
      dressCode: 'a'.repeat(201),
      questions: [buildQuestionDraft({})],
    });
    expect(listInvalidSteps(parseDraft(draft).errors)).toEqual([
      'details',
      'dressCode',
      'questions',
    ]);
  });
});

test('a stored draft keeps invalid input as typed', () => {
  const event = buildDraft({
    ...createDressCode(
      { theme: { kind: 'custom', name: '' }, inspirationUrl: 'not a link' },
      'a'.repeat(201),
    ),
    title: '  ',
    startsAt: null,
    dishes: [{ id: 'dish', name: '', description: ' half typed ' }],
    questions: [buildQuestionDraft({ options: [{ price: 'about 40' }] })],
    paymentInstructions: [
      { method: 'transfer', destination: 'ES12', collector: null, note: null },
    ],
  });
  const draft = { ...createWizardDraft(randomUUID(), 'Europe/Madrid'), event };
  expect(wizardDraftSchema.parse(JSON.parse(JSON.stringify(draft)))).toEqual(
    draft,
  );
});

test('changing the time zone keeps the wall clock of the start and of deadlines', () => {
  const deadline = Date.parse('2027-03-20T23:59:59.999+01:00');
  const expectedDeadline = Date.parse('2027-03-20T23:59:59.999+09:00');
  const draft = buildDraft({
    attendance: { ...buildDraft().attendance, deadline, payDeadline: deadline },
    questions: [
      buildQuestionDraft({
        deadline,
        options: [{ depositDeadline: deadline }],
      }),
    ],
  });
  expect(changeTimeZone(draft, 'Asia/Tokyo')).toMatchObject({
    startsAt: Date.parse('2027-04-03T21:00+09:00'),
    attendance: { deadline: expectedDeadline, payDeadline: expectedDeadline },
    questions: [
      {
        deadline: expectedDeadline,
        options: [{ depositDeadline: expectedDeadline }],
      },
    ],
  });
});

test.each([
  ['25000', 'JPY', 25000],
  ['15,38 €', 'GBP', 1538],
])(
  'changing the currency keeps the figure of %p in %s',
  (price, currency, expected) => {
    const draft = buildDraft({
      attendance: { ...buildDraft().attendance, price },
    });
    expect(
      parseDraft(changeCurrency(draft, currency, 'en')).value.attendance
        .priceCents,
    ).toBe(expected);
  },
);

test.each([
  ['barcelona', 'Europe/Madrid'],
  ['Japón', 'Asia/Tokyo'],
  ['new york', 'America/New_York'],
])('searching for %p finds %s', (query, expected) => {
  expect(searchTimeZones(query, 'UTC').map(({ name }) => name)).toContain(
    expected,
  );
});

describe('a pasted option list', () => {
  const parseList = (text, existingLabels) =>
    removeDuplicateLabels(
      splitOptionList(text).map(parseOptionEntry),
      existingLabels,
    );

  test.each([
    [
      '• Meat\r\n\r\n- Fish, grilled\n3) Pasta',
      ['Meat', 'Fish, grilled', 'Pasta'],
    ],
    ['S, M; L\tXL', ['S', 'M', 'L', 'XL']],
    [
      '1.5 litres\n2 nights\n3 - 12 years\n18:30',
      ['1.5 litres', '2 nights', '3 - 12 years', '18:30'],
    ],
  ])('%j becomes %j', (text, expected) => {
    expect(parseList(text).map(({ label }) => label)).toEqual(expected);
  });

  test('skips repeated and existing labels', () => {
    expect(parseList('meat\nFish\nFISH', ['Meat'])).toEqual([
      { label: 'Fish', price: '' },
    ]);
  });

  test('reads a price only where it has a currency symbol', () => {
    expect(parseList('Sirloin - 35,50 €\nSea bass (€32)\nTable 12')).toEqual([
      { label: 'Sirloin', price: '35,50 €' },
      { label: 'Sea bass', price: '€32' },
      { label: 'Table 12', price: '' },
    ]);
  });
});

describe('limits', () => {
  const buildQuestions = (questionCount, optionCount) =>
    Array.from({ length: questionCount }, () =>
      buildQuestionDraft({
        options: Array.from({ length: optionCount }, (_, index) => ({
          label: `Option ${index}`,
        })),
      }),
    );

  test('a question takes 100 options and no more', () => {
    const questions = buildQuestions(1, 99);
    expect(
      [1, 2].map((addedCount) =>
        findOptionLimit(questions, questions[0], addedCount),
      ),
    ).toEqual([null, 'optionsPerQuestion']);
  });

  test('an event takes no 31st question', () => {
    expect(
      findQuestionLimit(buildQuestions(30, 1), buildQuestionDraft({})),
    ).toBe('questionsPerEvent');
  });

  test('an event takes no 501st option', () => {
    expect(
      findQuestionLimit(buildQuestions(5, 100), buildQuestions(1, 1)[0]),
    ).toBe('optionsPerEvent');
  });
});
