import { selectHistory } from '@/domain/payments/paymentHistory';
import {
  computeMethodTotals,
  listOfferedMethods,
} from '@/domain/payments/paymentMethods';
import { groupPaymentsByPerson } from '@/domain/payments/paymentPersons';
import {
  findNextInstallment,
  summarizePayments,
} from '@/domain/payments/paymentSummary';
import {
  groupPaymentsByStage,
  listReviewActions,
} from '@/domain/payments/reviewActions';
import { buildContent, buildQuestion } from '@/tests/support/eventContent';
import {
  buildPayingParty,
  buildPayment,
  DECLARED,
  FLAGGED,
  RETURNED,
  VALIDATED,
  WAIVED,
} from '@/tests/support/paymentFixtures';

const NOW = 1000;

test('groups payments by person, with a removed companion last', () => {
  const party = buildPayingParty(
    'Ana',
    [
      { personId: 'removed', companionName: 'Iker' },
      { personId: 'Pepe', companionName: 'Pepe' },
      {},
    ],
    { companionNames: ['Pepe', 'Lola'] },
  );
  expect(groupPaymentsByPerson(party).map(({ name }) => name)).toEqual([
    'Ana',
    'Pepe',
    'Iker',
  ]);
});

test('summarizes payments by their most urgent status', () => {
  const payments = [
    VALIDATED,
    { amountCents: 1000, dueAt: NOW - 1 },
    WAIVED,
  ].map(buildPayment);
  expect(summarizePayments(payments, NOW)).toEqual({
    status: 'overdue',
    statusCents: 1000,
    totalCents: 4500,
  });
});

test('finds the amount owed by the earliest deadline', () => {
  const payments = [
    { ...DECLARED, dueAt: 1 },
    { dueAt: 2 },
    { dueAt: 2 },
    { dueAt: 3 },
    {},
  ].map(buildPayment);
  expect(findNextInstallment(payments)).toEqual({
    dueAt: 2,
    amountCents: 7000,
  });
});

test('totals by method exclude rejected and returned payments', () => {
  const payments = [
    DECLARED,
    VALIDATED,
    RETURNED,
    { ...VALIDATED, method: 'cash', amountCents: 1538 },
    { state: 'rejected', method: 'bizum' },
  ].map(buildPayment);
  expect(computeMethodTotals(payments, NOW)).toMatchObject([
    { method: 'cash', validatedCents: 1538, declaredCents: 0 },
    { method: 'card', validatedCents: 3500, declaredCents: 3500 },
  ]);
});

test('offers every method that some payment accepts', () => {
  const event = buildContent({
    questions: [
      buildQuestion('extras', {
        bus: { methods: ['cash'] },
        gift: { methods: ['bizum'] },
      }),
    ],
  });
  const payments = [{ optionId: 'gift' }, { optionId: 'bus' }].map(
    buildPayment,
  );
  expect(listOfferedMethods(event, payments)).toEqual(['cash', 'bizum']);
});

describe('review actions', () => {
  test.each([
    ['pending', {}, ['record', 'waive']],
    ['declared', DECLARED, ['validate', 'acceptPart', 'reject']],
    ['validated', VALIDATED, ['undoValidation']],
    ['waived', WAIVED, ['undoWaiver']],
    ['returned', RETURNED, ['undoResolution']],
    ['flagged', FLAGGED, ['returned', 'kept', 'undoValidation']],
    [
      'late drop-out',
      { flag: { reason: 'lateDropOut', outcome: null } },
      ['keptDebt', 'record', 'waive'],
    ],
  ])('lists the actions on a %s payment', (_status, fields, expectedKinds) => {
    const party = buildPayingParty('Ana', [fields]);
    expect(
      listReviewActions(party, party.payments).map(({ kind }) => kind),
    ).toEqual(expectedKinds);
  });

  test('offers a transfer when the party owes another item', () => {
    const party = buildPayingParty('Ana', [FLAGGED, {}]);
    expect(listReviewActions(party, [party.payments[0]])[0].kind).toBe(
      'transfer',
    );
  });

  test('orders payments by deadline, so a partial amount covers the earliest', () => {
    const party = buildPayingParty('Ana', [{}, { dueAt: 9 }, { dueAt: 4 }]);
    const [record] = listReviewActions(party, party.payments);
    expect(record.payments.map(({ dueAt }) => dueAt)).toEqual([4, 9, null]);
  });

  test('undoes only the most recent review', () => {
    const party = buildPayingParty('Ana', [
      VALIDATED,
      { ...VALIDATED, reviewedAt: 7 },
      { ...VALIDATED, reviewedAt: 7 },
    ]);
    expect(listReviewActions(party, party.payments)).toEqual([
      { kind: 'undoValidation', payments: party.payments.slice(1) },
    ]);
  });

  test('puts a declared payment with a flag only in the review stage', () => {
    const payments = [buildPayment({ ...FLAGGED, state: 'declared' })];
    expect(groupPaymentsByStage(payments)).toEqual([
      { stage: 'review', payments },
    ]);
  });
});

describe('history', () => {
  const fishItem = { paymentId: 'fish', amountCents: 3500 };
  const busItem = { paymentId: 'bus', amountCents: 800 };
  const entries = [
    { action: 'declare', createdAt: 1, items: [fishItem, busItem] },
    { action: 'linkCreated', createdAt: 3, items: [] },
    { action: 'validate', createdAt: 2, items: [busItem] },
  ];

  test("sorts a party's entries newest first", () => {
    expect(selectHistory(entries).map(({ action }) => action)).toEqual([
      'linkCreated',
      'validate',
      'declare',
    ]);
  });

  test("narrows a payment's entries to its own amount", () => {
    expect(selectHistory(entries, buildPayment({ id: 'fish' }))).toEqual([
      { action: 'declare', createdAt: 1, items: [fishItem] },
    ]);
  });

  test('includes the entries of the payment that a remainder was split from', () => {
    const history = selectHistory(
      entries,
      buildPayment({ id: 'remainder', originId: 'bus' }),
    );
    expect(history.map(({ action }) => action)).toEqual([
      'validate',
      'declare',
    ]);
  });
});
