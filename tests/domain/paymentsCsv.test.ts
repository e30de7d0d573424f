import { parse } from 'csv-parse/sync';
import { buildPaymentsCsv } from '@/domain/payments/paymentsCsv';
import { createTranslator } from '@/locales';
import {
  buildPayingParty,
  DECLARED,
  FLAGGED,
  RETURNED,
  VALIDATED,
  WAIVED,
} from '@/tests/support/paymentFixtures';

const DELIMITERS = { en: ',', es: ';' };

function buildCsv(
  parties,
  { language = 'en', dialect = language, currency = 'EUR' } = {},
) {
  const event = { currency, timeZone: 'Europe/Madrid' };
  return buildPaymentsCsv(parties, {
    event,
    dialect,
    now: 0,
    t: createTranslator(language),
  });
}

function parseCsv(csv, dialect = 'en') {
  return parse(csv, {
    bom: true,
    columns: true,
    delimiter: DELIMITERS[dialect],
  });
}

describe.each([
  {
    language: 'en',
    itemColumn: 'Item',
    owedColumn: 'Owed',
    expectedAmount: '1234.56',
  },
  {
    language: 'es',
    itemColumn: 'Concepto',
    owedColumn: 'Sin pagar',
    expectedAmount: '1234,56',
  },
])('in $language', ({ language, itemColumn, owedColumn, expectedAmount }) => {
  function exportPayment(fields) {
    return parseCsv(
      buildCsv([buildPayingParty('Ana', [fields])], { language }),
      language,
    )[0];
  }

  test.each([
    'Fish, chips; peas',
    'The "big" menu',
    'First line\nSecond line',
    'Menú de niños 🎂',
  ])('round-trips the label %j', (label) => {
    expect(exportPayment({ label })[itemColumn]).toBe(label);
  });

  test.each(['=1+1', '+18 menu', '-10% menu', '@home', '=1+1\nmenu'])(
    'keeps the label %j as text',
    (label) => {
      expect(exportPayment({ label })[itemColumn]).toBe(`'${label}`);
    },
  );

  test('writes an amount as a plain number', () => {
    expect(exportPayment({ amountCents: 123456 })[owedColumn]).toBe(
      expectedAmount,
    );
  });
});

test('starts with a UTF-8 byte order mark', () => {
  expect([...Buffer.from(buildCsv([])).subarray(0, 3)]).toEqual([
    0xef, 0xbb, 0xbf,
  ]);
});

test("follows the spreadsheet's dialect when the app's language differs", () => {
  const csv = buildCsv([buildPayingParty('Ana', [{}])], {
    language: 'en',
    dialect: 'es',
  });
  expect(parseCsv(csv, 'es')[0].Owed).toBe('35,00');
});

test('writes a currency without decimals as an integer', () => {
  const csv = buildCsv([buildPayingParty('Ana', [{ amountCents: 25000 }])], {
    currency: 'JPY',
  });
  expect(parseCsv(csv)[0]).toMatchObject({ Owed: '25000', Currency: 'JPY' });
});

test("writes dates in the event's time zone", () => {
  const party = buildPayingParty('Ana', [
    { ...DECLARED, declaredAt: Date.parse('2027-04-03T22:30:00Z') },
  ]);
  expect(parseCsv(buildCsv([party]))[0]['Declared on']).toBe('2027-04-04');
});

test('sorts rows by reference', () => {
  const parties = ['ZT001', 'AB002'].map((reference) =>
    buildPayingParty(reference, [{}], { reference }),
  );
  expect(parseCsv(buildCsv(parties)).map((row) => row.Reference)).toEqual([
    'AB002',
    'ZT001',
  ]);
});

test('contains no name, note or rejection reason', () => {
  const party = buildPayingParty(
    'Anacleta',
    [
      {
        personId: 'Pepe',
        companionName: 'Pepe',
        state: 'rejected',
        note: 'From Marisol',
        rejectReason: 'Ask Fermín',
      },
    ],
    { companionNames: ['Pepe'], sharedFullName: 'Anacleta Zubizarreta' },
  );
  expect(buildCsv([party])).not.toMatch(
    /Anacleta|Zubizarreta|Pepe|Marisol|Fermín/,
  );
});

test.each([
  ['Expected', 11109],
  ['Validated', 5539],
  ['Declared', 2001],
  ['Owed', 3569],
  ['Waived', 700],
  ['Returned', 900],
])('the %s column sums to %i cents', (column, expectedCents) => {
  const parties = [
    buildPayingParty('Ana', [
      { amountCents: 3559 },
      { state: 'rejected', amountCents: 10 },
      { ...DECLARED, amountCents: 2001 },
      { ...WAIVED, amountCents: 700 },
    ]),
    buildPayingParty(
      'Bea',
      [
        { ...VALIDATED, amountCents: 1538 },
        { ...FLAGGED, amountCents: 4001 },
        { ...RETURNED, amountCents: 900 },
      ],
      { status: 'left' },
    ),
  ];
  const totalCents = parseCsv(buildCsv(parties)).reduce(
    (total, row) => total + Math.round(row[column] * 100),
    0,
  );
  expect(totalCents).toBe(expectedCents);
});
