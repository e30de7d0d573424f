import { JSDOM } from 'jsdom';
import { buildCateringSheet } from '@/domain/catering/buildSheet';
import {
  formatSheetText,
  renderSheetHtml,
} from '@/domain/catering/exportSheet';
import { createRedactor } from '@/domain/catering/redactText';
import { createTranslator } from '@/locales';
import { buildQuestion } from '@/tests/support/eventContent';
import {
  buildParty,
  buildPerson,
  buildSeatedDinner,
} from '@/tests/support/panelFixtures';

const event = buildSeatedDinner();
const [mainQuestion, , tableQuestion] = event.questions;
const parties = [
  buildParty(
    event,
    [
      buildPerson('Pepe Trigo', {
        choices: { main: 'meat', table: 'table-2' },
      }),
      buildPerson('Inés', {
        choices: { main: 'fish', table: 'table-2' },
        texts: { allergies: 'Inés: nuts' },
      }),
    ],
    { sharedFullName: 'José Quiroga' },
  ),
  buildParty(event, [
    buildPerson('Marta Gil', { choices: { main: 'meat' } }),
    'Kiwi',
  ]),
  buildParty(event, [
    buildPerson('Dani', { attending: 'no', texts: { allergies: 'Eggs' } }),
  ]),
];

function buildSheet(options = {}, sheetEvent = event, sheetParties = parties) {
  return buildCateringSheet(sheetEvent, sheetParties, {
    questions: sheetEvent.questions,
    groupQuestion: null,
    hasPrices: false,
    language: 'en',
    t: createTranslator('en'),
    ...options,
  });
}

function parseSheet(sheet) {
  return new JSDOM(renderSheetHtml(sheet, 'en')).window.document;
}

/** Returns `[caption, label, detail, value]` rows by section heading. */
function readSections(sheet) {
  const readRow = (row) =>
    [
      row.closest('table').caption,
      row.querySelector('bdi'),
      row.querySelector('small'),
      row.cells[1],
    ].map(({ textContent }) => textContent);
  return Object.fromEntries(
    [...parseSheet(sheet).querySelectorAll('section')].map((section) => [
      section.querySelector('h2').textContent,
      [...section.querySelectorAll('tr')].map(readRow),
    ]),
  );
}

test('the totals count only those who are going', () => {
  expect(readSections(buildSheet())).toEqual({
    'Everyone · 4 people': [
      ['Main course', 'Sirloin', '', '2'],
      ['Main course', 'Hake', '', '1'],
      ['Main course', 'No answer yet', '', '1'],
      ['Allergies', '[…]: nuts', 'Hake · Table 2', ''],
      ['Table', 'Table 2', '', '2'],
      ['Table', 'Unassigned', '', '2'],
    ],
  });
});

test('grouping by table gives each table’s dishes and allergies, and those without a table', () => {
  expect(
    readSections(buildSheet({ groupQuestion: tableQuestion })),
  ).toMatchObject({
    'Table 2 · 2 people': [
      ['Main course', 'Sirloin', '', '1'],
      ['Main course', 'Hake', '', '1'],
      ['Allergies', '[…]: nuts', 'Hake', ''],
    ],
    'Unassigned · 2 people': [
      ['Main course', 'Sirloin', '', '1'],
      ['Main course', 'No answer yet', '', '1'],
    ],
  });
});

test('an excluded question leaves no trace', () => {
  expect(
    formatSheetText(buildSheet({ questions: [mainQuestion] })),
  ).not.toMatch(/nuts|Table/);
});

test('prices multiply each count', () => {
  expect(
    readSections(buildSheet({ questions: [], hasPrices: true }))[
      'Everyone · 4 people'
    ],
  ).toEqual([
    ['Prices', 'Attendance', '4 × €45.00', '€180.00'],
    ['Prices', 'Total', '', '€180.00'],
  ]);
});

test('neither export holds a name', () => {
  const sheet = buildSheet({ groupQuestion: tableQuestion });
  expect(renderSheetHtml(sheet, 'en') + formatSheetText(sheet)).not.toMatch(
    /Pepe|Trigo|Inés|Quiroga|Marta|Kiwi|Dani|Olga/,
  );
});

describe('with commas, quotes, line breaks, accents and HTML in the data', () => {
  const label = 'Ñoquis, "al pesto" & <b>jamón</b> </td></title>';
  const text = `Piñón, 'sésamo'\n• <img src="x"> &amp;`;
  const markupEvent = buildSeatedDinner({
    title: label,
    venueName: label,
    questions: [
      buildQuestion('main', { meat: { label } }, { prompt: label }),
      buildQuestion('allergies', {}, { kind: 'text' }),
    ],
  });
  const party = buildParty(markupEvent, [
    buildPerson('Ana', {
      choices: { main: 'meat' },
      texts: { allergies: text },
    }),
  ]);
  const sheet = buildSheet(
    { groupQuestion: markupEvent.questions[0] },
    markupEvent,
    [party],
  );

  test('an HTML parser reads every text back unchanged', () => {
    expect(parseSheet(sheet).title).toBe(label);
    expect(readSections(sheet)).toEqual({
      [`${label} · 1 person`]: [['allergies', text, '', '']],
      'Everyone · 1 person': [
        [label, label, '', '1'],
        ['allergies', text, label, ''],
      ],
    });
  });

  test('the data creates no element', () => {
    expect(parseSheet(sheet).querySelector('b, img')).toBeNull();
  });

  test('the text export indents the continuation line of an answer', () => {
    expect(formatSheetText(sheet)).toContain(
      `• Piñón, 'sésamo'\n  • <img src="x"> &amp;`,
    );
  });
});

test.each([
  ['INES es celíaca', '[…] es celíaca'],
  ['Pepe Trigo, no gluten', '[…], no gluten'],
  ['Next to Marta Gil, please', 'Next to […], please'],
  [
    'Ask José on +34 612 34 56 78 or jose@example.com.',
    'Ask […] on […] or […].',
  ],
  ['Marta is coeliac too', '[…] is coeliac too'],
  ['Seat me next to Kiwi', 'Seat me next to […]'],
  ['Trigo y kiwi', 'Trigo y kiwi'],
  ['Peperoni, 2 portions', 'Peperoni, 2 portions'],
])('redacting "%s" gives "%s"', (text, expectedText) => {
  expect(createRedactor(parties)(text, parties[0])).toBe(expectedText);
});
