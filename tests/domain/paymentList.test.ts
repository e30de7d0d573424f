import {
  buildPaymentIndex,
  buildPaymentSections,
  countPayments,
  parsePaymentFilter,
  selectPaymentGroups,
} from '@/domain/payments/paymentList';
import {
  listSelectedGroups,
  updateSelection,
} from '@/domain/payments/paymentSelection';
import {
  buildPayingParty,
  DECLARED,
  FLAGGED,
  RETURNED,
  VALIDATED,
  WAIVED,
} from '@/tests/support/paymentFixtures';

const NOW = 1000;

function selectGroups(parties, filter = 'all', query = '') {
  return selectPaymentGroups(buildPaymentIndex(parties, NOW), filter, query);
}

function listPartyIds(groups) {
  return groups.map(({ party }) => party.id);
}

describe('grouping', () => {
  test('sorts overdue parties first, then by name ignoring case and accents', () => {
    const parties = [
      buildPayingParty('bea', [{ dueAt: NOW + 1 }]),
      buildPayingParty('Zoe', [{ dueAt: NOW - 1 }]),
      buildPayingParty('Carlos', [{ ...DECLARED, dueAt: NOW - 1 }]),
      buildPayingParty('Álvaro', [{}]),
    ];
    expect(listPartyIds(selectGroups(parties))).toEqual([
      'Zoe',
      'Álvaro',
      'bea',
      'Carlos',
    ]);
  });

  test('moves an unchanged party up when its deadline passes', () => {
    const parties = [
      buildPayingParty('Ana', [{}]),
      buildPayingParty('Zoe', [{ dueAt: NOW }]),
    ];
    expect(listPartyIds(buildPaymentIndex(parties, NOW))).toEqual([
      'Ana',
      'Zoe',
    ]);
    expect(listPartyIds(buildPaymentIndex(parties, NOW + 1))).toEqual([
      'Zoe',
      'Ana',
    ]);
  });

  test('lists a party that left only if it has payments', () => {
    const parties = [
      buildPayingParty('Ana', [FLAGGED], { status: 'left' }),
      buildPayingParty('Bea', [], { status: 'left' }),
    ];
    expect(listPartyIds(selectGroups(parties))).toEqual(['Ana']);
  });

  test("keeps the identity of an unchanged party's payments", () => {
    const party = buildPayingParty('Ana', [DECLARED, {}]);
    const [before] = selectGroups([party], 'declared');
    const [after] = selectGroups(
      [party, buildPayingParty('Bea', [DECLARED])],
      'declared',
    );
    expect(after.payments).toBe(before.payments);
  });

  test.each([
    ['declared', [['party', 'payment', 'payment'], ['party']]],
    ['all', [['party', 'party']]],
  ])('lays out the rows of the %s filter', (filter, expectedTypes) => {
    const parties = [
      buildPayingParty('Ana', [DECLARED, DECLARED]),
      buildPayingParty('Bea', [DECLARED]),
    ];
    const sections = buildPaymentSections(
      selectGroups(parties, filter),
      filter,
    );
    expect(sections.map(({ rows }) => rows.map(({ type }) => type))).toEqual(
      expectedTypes,
    );
  });
});

describe('filters', () => {
  const party = buildPayingParty('Ana', [
    {},
    { state: 'rejected' },
    DECLARED,
    VALIDATED,
    FLAGGED,
    RETURNED,
    WAIVED,
  ]);

  test.each([
    ['all', 7],
    ['unpaid', 2],
    ['declared', 1],
    ['validated', 2],
    ['review', 1],
  ])('%s counts %i payments', (filter, expectedCount) => {
    expect(countPayments(buildPaymentIndex([party], NOW), filter)).toBe(
      expectedCount,
    );
  });

  test('an unknown route parameter selects all', () => {
    expect(parsePaymentFilter('overdue')).toBe('all');
  });
});

describe('search', () => {
  const parties = [
    buildPayingParty(
      'José Núñez',
      [{ ...DECLARED, note: 'Sent from Mum’s account' }],
      { reference: 'KM042', companionNames: ['Lucía'] },
    ),
    buildPayingParty('Pitu', [{}], {
      reference: 'KM1042',
      sharedFullName: 'Pilar Tudela',
    }),
  ];

  test.each([
    ['nunez jose', ['José Núñez']],
    ['lucia', ['José Núñez']],
    ["mum's", ['José Núñez']],
    ['tudela', ['Pitu']],
    ['km04', ['José Núñez']],
    [
      '08/01/2027\tTRANSF SEPA DE J. N. CONCEPTO: CENA KM042\t45,00 EUR',
      ['José Núñez'],
    ],
    ['BIZUM RECIBIDO ref km-042.', ['José Núñez']],
    ['Bizum: km 042 gracias', ['José Núñez']],
    ['ABONO CENAKM042OK', ['José Núñez']],
    ['pago KMO42', ['José Núñez']],
    ['TRANSF KM1042 45,00', ['Pitu']],
    ['TRANSF KM042 45,00\nTRANSF KM1042 45,00', ['José Núñez', 'Pitu']],
    ['TRANSF KM043 45,00', []],
  ])('%j finds %j', (query, expectedIds) => {
    expect(listPartyIds(selectGroups(parties, 'all', query))).toEqual(
      expectedIds,
    );
  });
});

describe('selection', () => {
  const groups = selectGroups([
    buildPayingParty('Ana', [DECLARED]),
    buildPayingParty('Bea', [DECLARED]),
  ]);
  const fullSelection = updateSelection(new Set(), groups, true);

  test('deselecting one party keeps the others', () => {
    const selection = updateSelection(fullSelection, [groups[0]], false);
    expect(listPartyIds(listSelectedGroups(selection, groups))).toEqual([
      'Bea',
    ]);
  });

  test.each([{ amountCents: 4000 }, { declaredAt: 5 }])(
    'drops a payment that changed to %j',
    (changedFields) => {
      const changedGroups = selectGroups([
        buildPayingParty('Ana', [{ ...DECLARED, ...changedFields }]),
      ]);
      expect(listSelectedGroups(fullSelection, changedGroups)).toEqual([]);
    },
  );
});
