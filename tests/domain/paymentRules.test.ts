import { EMPTY_ATTENDANCE } from '@/domain/event/defaults';
import { isDeclared, isOwed, needsReview } from '@/domain/payments/status';
import { computePaymentTotals } from '@/domain/payments/totals';
import { buildQuestion, DAY_MS } from '@/tests/support/eventContent';
import { createPartyFixture, NOW } from '@/tests/support/partyFixture';

const VALIDATE = { type: 'validate', receivedCents: null };
const DROP_OUT = {
  type: 'setAttendance',
  personIds: ['pepe'],
  attending: 'no',
};
const AFTER_DEADLINE = { now: NOW + 2 * DAY_MS };

function buildQuestions(meatTerms = {}) {
  const options = {
    meat: { priceCents: 3500, ...meatTerms },
    fish: { priceCents: 3500 },
    lobster: { priceCents: 5000 },
    salad: { priceCents: 2000 },
  };
  return [
    buildQuestion('main', options, { deadline: NOW + DAY_MS }),
    buildQuestion('travel', { bus: { priceCents: 1200 } }),
  ];
}

let fixture;
const changeMeat = (terms) =>
  fixture.editEvent({ questions: buildQuestions(terms) });

beforeEach(() => {
  fixture = createPartyFixture({ questions: buildQuestions() });
  fixture.chooseOptions('main', ['meat']);
});

describe('a pending payment', () => {
  test('is created by choosing a priced option', () => {
    expect(fixture.describePayments()).toEqual(['meat full 3500 pending']);
  });

  test('goes with its answer', () => {
    fixture.chooseOptions('main', []);
    expect(fixture.describePayments()).toEqual([]);
  });

  test('follows a new price', () => {
    changeMeat({ priceCents: 4000 });
    expect(fixture.describePayments()).toEqual(['meat full 4000 pending']);
  });

  test('cannot be declared at an amount that has changed', () => {
    const items = fixture.listItems(isOwed);
    changeMeat({ priceCents: 4000 });
    expect(() =>
      fixture.submit({
        type: 'declarePayments',
        items,
        method: 'card',
        note: null,
      }),
    ).toThrow('paymentChanged');
  });

  test('cannot be declared by a method that its option does not accept', () => {
    changeMeat({ methods: ['cash'] });
    expect(() => fixture.declarePayments()).toThrow('methodNotAccepted');
  });

  test('cannot be validated', () => {
    expect(() => fixture.reviewPayments(VALIDATE)).toThrow('paymentChanged');
  });

  test('is owed again when a recorded cash payment is undone', () => {
    fixture.reviewPayments({
      type: 'record',
      method: 'cash',
      receivedCents: null,
    });
    fixture.reviewPayments({ type: 'undo', step: 'validation' });
    expect(fixture.describePayments()).toEqual(['meat full 3500 pending']);
  });

  test('stays waived through a price rise', () => {
    fixture.reviewPayments({ type: 'waive' });
    changeMeat({ priceCents: 4000 });
    expect(fixture.describePayments()).toEqual(['meat full 4000 waived']);
  });

  test('stays waived through a change of dish', () => {
    fixture.reviewPayments({ type: 'waive' });
    fixture.chooseOptions('main', ['lobster']);
    expect(fixture.describePayments()).toEqual(['lobster full 5000 waived']);
  });

  test('is replaced when a late drop-out comes back with another dish', () => {
    fixture.submit(DROP_OUT, AFTER_DEADLINE);
    fixture.chooseOptions('main', ['fish'], {
      ...AFTER_DEADLINE,
      isAdministrator: true,
    });
    expect(fixture.describePayments()).toEqual(['fish full 3500 pending']);
  });

  test('is overdue only after its deadline', () => {
    changeMeat({ payDeadline: NOW });
    const getOverdueCents = (now) =>
      computePaymentTotals(fixture.getParty().payments, now).overdueCents;
    expect([getOverdueCents(NOW), getOverdueCents(NOW + 1)]).toEqual([0, 3500]);
  });

  test('is dropped when the guest drops out before the deadline', () => {
    fixture.submit(DROP_OUT);
    expect(fixture.describePayments()).toEqual([]);
  });

  test('stays, flagged, when the guest drops out after the deadline', () => {
    fixture.submit(DROP_OUT, AFTER_DEADLINE);
    expect(fixture.describePayments()).toEqual([
      'meat full 3500 pending lateDropOut',
    ]);
  });
});

describe('a declared payment', () => {
  beforeEach(() => fixture.declarePayments());

  test.each([
    [[], ['meat full 3500 declared answerRemoved']],
    [['fish'], ['fish full 3500 declared']],
    [
      ['lobster'],
      ['lobster full 3500 declared', 'lobster balance 1500 pending'],
    ],
    [
      ['salad'],
      ['salad full 2000 declared', 'meat full 1500 declared answerRemoved'],
    ],
  ])(
    'is settled when the answer changes to %j',
    (optionIds, expectedPayments) => {
      fixture.chooseOptions('main', optionIds);
      expect(fixture.describePayments()).toEqual(expectedPayments);
    },
  );

  test('is reattached when its option is chosen again', () => {
    fixture.chooseOptions('main', []);
    fixture.chooseOptions('main', ['meat']);
    expect(fixture.describePayments()).toEqual(['meat full 3500 declared']);
  });

  test.each([
    [4000, ['meat full 3500 declared', 'meat balance 500 pending']],
    [3000, ['meat full 3000 declared', 'meat full 500 declared overpaid']],
  ])(
    'shows the difference when the price becomes %i',
    (priceCents, expectedPayments) => {
      changeMeat({ priceCents });
      expect(fixture.describePayments()).toEqual(expectedPayments);
    },
  );

  test('can be declared again after a rejection', () => {
    fixture.reviewPayments({ type: 'reject', reason: 'Not received' });
    fixture.declarePayments();
    expect(fixture.getParty().payments).toMatchObject([
      { state: 'declared', rejectReason: null },
    ]);
  });

  test('goes back to declared when its validation is undone', () => {
    fixture.reviewPayments(VALIDATE);
    fixture.reviewPayments({ type: 'undo', step: 'validation' });
    expect(fixture.describePayments()).toEqual(['meat full 3500 declared']);
  });

  test('cannot be taken back once validated', () => {
    const items = fixture.listItems(isDeclared);
    fixture.reviewPayments(VALIDATE);
    expect(() => fixture.submit({ type: 'withdrawPayments', items })).toThrow(
      'paymentChanged',
    );
  });

  test('leaves the rest owed when part of it is accepted', () => {
    fixture.reviewPayments({ type: 'validate', receivedCents: 2000 });
    expect(fixture.describePayments()).toEqual([
      'meat full 2000 validated',
      'meat balance 1500 pending',
    ]);
  });

  test('stays a debt when it is taken back after a late drop-out', () => {
    fixture.submit(DROP_OUT, AFTER_DEADLINE);
    fixture.submit(
      { type: 'withdrawPayments', items: fixture.listItems(isDeclared) },
      AFTER_DEADLINE,
    );
    expect(fixture.describePayments()).toEqual([
      'meat full 3500 pending lateDropOut',
    ]);
  });
});

describe('a flagged payment', () => {
  beforeEach(() => {
    fixture.declarePayments();
    fixture.reviewPayments(VALIDATE);
    fixture.chooseOptions('main', []);
  });

  test.each([
    ['returned', { validatedCents: 0, returnedCents: 3500, flaggedCents: 0 }],
    ['kept', { validatedCents: 3500, returnedCents: 0, flaggedCents: 0 }],
  ])('leaves the review list when %s', (outcome, expectedTotals) => {
    fixture.reviewPayments({ type: 'resolve', outcome });
    expect(
      computePaymentTotals(fixture.getParty().payments, NOW),
    ).toMatchObject(expectedTotals);
  });

  test('does not pay for a later choice once returned', () => {
    fixture.reviewPayments({ type: 'resolve', outcome: 'returned' });
    fixture.chooseOptions('main', ['meat']);
    expect(fixture.describePayments()).toEqual([
      'meat full 3500 pending',
      'meat full 3500 returned answerRemoved',
    ]);
  });

  test('can be put toward another item, and its surplus stays flagged', () => {
    fixture.chooseOptions('travel', ['bus']);
    fixture.reviewPayments(
      {
        type: 'transfer',
        targetPaymentId: fixture.listItems(isOwed)[0].paymentId,
      },
      needsReview,
    );
    expect(fixture.describePayments()).toEqual([
      'bus full 1200 validated',
      'bus full 2300 validated overpaid',
    ]);
  });
});

describe('a price with a deposit', () => {
  beforeEach(() => {
    fixture.chooseOptions('main', []);
    fixture.editEvent({
      attendance: {
        ...EMPTY_ATTENDANCE,
        priceCents: 4500,
        depositCents: 1500,
        depositDeadline: NOW,
        payDeadline: NOW + DAY_MS,
      },
    });
  });

  test('makes two payments, each with its date', () => {
    expect(fixture.getParty().payments).toMatchObject([
      { part: 'deposit', amountCents: 1500, dueAt: NOW },
      { part: 'balance', amountCents: 3000, dueAt: NOW + DAY_MS },
    ]);
  });

  test('covers the deposit first when part of the total is recorded', () => {
    fixture.reviewPayments({
      type: 'record',
      method: 'cash',
      receivedCents: 2000,
    });
    expect(fixture.describePayments()).toEqual([
      'going deposit 1500 validated',
      'going balance 500 validated',
      'going balance 2500 pending',
    ]);
  });

  test('keeps a waived deposit when the rest is paid', () => {
    fixture.reviewPayments({ type: 'waive' }, ({ part }) => part === 'deposit');
    fixture.declarePayments();
    expect(fixture.describePayments()).toEqual([
      'going balance 3000 declared',
      'going deposit 1500 waived',
    ]);
  });

  test('keeps a rejected deposit beside the declared rest', () => {
    fixture.declarePayments();
    fixture.reviewPayments(
      { type: 'reject', reason: null },
      ({ part }) => part === 'deposit',
    );
    expect(fixture.describePayments()).toEqual([
      'going balance 3000 declared',
      'going deposit 1500 rejected',
    ]);
  });

  test('flags the paid deposit and drops the rest when the guest drops out', () => {
    fixture.declarePayments(({ part }) => part === 'deposit');
    fixture.submit(DROP_OUT);
    expect(fixture.describePayments()).toEqual([
      'going deposit 1500 declared answerRemoved',
    ]);
  });
});

describe('after the event', () => {
  const AFTER_EVENT = { now: NOW + 40 * DAY_MS };

  test('a guest can no longer drop out', () => {
    expect(() => fixture.submit(DROP_OUT, AFTER_EVENT)).toThrow(
      'deadlinePassed',
    );
  });

  test('a guest can still declare a payment', () => {
    fixture.submit(
      {
        type: 'declarePayments',
        items: fixture.listItems(isOwed),
        method: 'card',
        note: null,
      },
      AFTER_EVENT,
    );
    expect(fixture.describePayments()).toEqual(['meat full 3500 declared']);
  });

  test('the money of someone who is taken off the list needs no review', () => {
    fixture.declarePayments();
    fixture.submit(DROP_OUT, { ...AFTER_EVENT, isAdministrator: true });
    expect(
      computePaymentTotals(fixture.getParty().payments, NOW),
    ).toMatchObject({ declaredCents: 3500, flaggedCents: 0 });
  });
});
