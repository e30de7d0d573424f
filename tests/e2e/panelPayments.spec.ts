import { expect, test } from '@/tests/support/browser';
import {
  downloadPaymentsCsv,
  expectTotals,
  getPartyRow,
  getPaymentRow,
  openPaymentsTab,
  openRow,
  selectFilter,
} from '@/tests/support/paymentPages';
import {
  addListedGuests,
  createFlaggedPayment,
  declareFish,
  declareOwed,
  publishPricedEvent,
  reviewItems,
  setAnswer,
} from '@/tests/support/paymentScenario';
import { clickButton, getSheet } from '@/tests/support/controls';

let event;
let ana;
let bruno;
let carla;

/** Opens the row of `name` and presses each of `buttonNames` in its sheet, which then closes. */
async function reviewPayment(page, name, ...buttonNames) {
  await openRow(getPartyRow(page, name));
  for (const buttonName of buttonNames)
    await clickButton(getSheet(page), buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test.beforeEach(async () => {
  event = await publishPricedEvent();
  [ana, bruno, carla] = await addListedGuests(event, [
    'Ana Ruiz',
    'Bruno Sanz',
    'Carla Peña',
  ]);
});

test('cash is recorded without a declaration, and undo makes it owed again', async ({
  page,
}) => {
  await setAnswer(ana, 'menu', ['fish']);
  await openPaymentsTab(page, event);

  await reviewPayment(page, 'Ana Ruiz', 'Record payment', 'Record as received');
  await expectTotals(page, { validated: '€35.00', owed: '€0.00' });
  expect((await ana.readParty()).payments).toMatchObject([{ method: 'cash' }]);

  await reviewPayment(page, 'Ana Ruiz', 'Undo validation of €35.00');
  await expectTotals(page, {
    validated: '€0.00',
    declared: '€0.00',
    owed: '€35.00',
  });
});

test('accepting part leaves a remainder, which can be waived', async ({
  page,
}) => {
  await declareFish(ana);
  await openPaymentsTab(page, event);
  const amountField = page.getByRole('textbox', { name: 'Amount received' });

  await openRow(getPartyRow(page, 'Ana Ruiz'));
  await clickButton(getSheet(page), 'Accept part');
  await amountField.fill('15,38 €');
  await clickButton(getSheet(page), 'Accept this amount');
  await expectTotals(page, { validated: '€15.38', owed: '€19.62' });

  await openRow(getPartyRow(page, 'Ana Ruiz'));
  await clickButton(getSheet(page), 'Waive');
  await expect(getPaymentRow(page, 'Fish (the rest)')).toContainText('Waived');
  await expectTotals(page, { validated: '€15.38', owed: '€0.00' });
});

test('a flagged payment is returned, kept or put toward another item', async ({
  page,
  t,
}) => {
  for (const guest of [ana, bruno, carla])
    await createFlaggedPayment(event, guest);
  await setAnswer(carla, 'transport', ['bus']);
  await openPaymentsTab(page, event);
  await selectFilter(page, t, 'review');

  await reviewPayment(page, 'Ana Ruiz', 'Mark as returned');
  await expectTotals(page, { validated: '€70.00', owed: '€8.00' });
  await reviewPayment(page, 'Bruno Sanz', 'Keep it');
  await reviewPayment(
    page,
    'Carla Peña',
    'Put toward another item',
    'Put toward this item',
  );

  await expectTotals(page, { validated: '€70.00', owed: '€0.00' });
  await expect(page.getByTestId('party-payments-row')).toHaveText([
    /Carla Peña€27\.00/,
  ]);
});

test('a selection is validated at once', async ({ page, t }) => {
  for (const guest of [ana, bruno, carla]) await declareFish(guest);
  await setAnswer(ana, 'transport', ['bus']);
  await declareOwed(ana, 'cash');
  await openPaymentsTab(page, event);

  await selectFilter(page, t, 'declared');
  await clickButton(page, 'Select all');
  await page.getByRole('checkbox', { name: 'Select Bruno Sanz' }).click();
  await clickButton(page, 'Validate 3 payments · €78.00');

  await expectTotals(page, { validated: '€78.00', declared: '€35.00' });
  await expect(page.getByTestId('party-payments-row')).toHaveText([
    /Bruno Sanz/,
  ]);
});

test('search finds a party by name, by note and from a pasted bank line', async ({
  page,
}) => {
  await declareFish(ana, 'transfer', 'From the joint account');
  for (const guest of [bruno, carla]) await setAnswer(guest, 'menu', ['meat']);
  const { reference } = await bruno.readParty();
  await openPaymentsTab(page, event);

  for (const [query, expectedName] of [
    ['pena', /Carla Peña/],
    ['joint', /Ana Ruiz/],
    [
      `TRANSF SEPA B. S. CONCEPTO: cena ${reference.toLowerCase()} 40,00 EUR`,
      /Bruno Sanz/,
    ],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByTestId('party-payments-row')).toHaveText([
      expectedName,
    ]);
  }
});

test(
  '"Validated by" and the history follow a change of shown name',
  { tag: '@names' },
  async ({ page }) => {
    await reviewItems(event, await declareFish(ana));
    await openPaymentsTab(page, event);
    await openRow(getPartyRow(page, 'Ana Ruiz'));
    await expect(page.getByTestId('payment-details')).toContainText(
      'Olga Ortiz',
    );

    await event.organizer.call('updateProfile', {
      fullName: 'Olga Ortiz',
      nickname: 'Oli',
      showNickname: true,
    });

    await expect(page.getByTestId('payment-history')).toContainText(
      'Oli validated €35.00',
    );
    await expect(getSheet(page)).not.toContainText('Ortiz');
  },
);

test("the downloaded CSV agrees with the panel's totals", async ({
  page,
  t,
}) => {
  await reviewItems(event, await declareFish(ana), {
    type: 'validate',
    receivedCents: 1538,
  });
  const { reference } = await ana.readParty();
  await openPaymentsTab(page, event);
  await expectTotals(page, { validated: '€15.38', owed: '€19.62' });

  const { fileName, rows } = await downloadPaymentsCsv(page, t);

  expect(fileName).toBe('Payments-Spring-company-dinner.csv');
  expect(rows).toMatchObject([
    { Reference: reference, Method: 'Bizum', Validated: '15.38', Owed: '0.00' },
    { Reference: reference, Method: '', Validated: '0.00', Owed: '19.62' },
  ]);
});
