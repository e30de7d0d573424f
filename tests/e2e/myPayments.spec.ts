import { openAsUser } from '@/tests/support/accountSteps';
import { blockBackgroundRenders } from '@/tests/support/blockBackgroundRenders';
import { expect, test } from '@/tests/support/browser';
import {
  createTextPattern,
  expectTotals,
  getPartyRow,
  getPaymentRow,
  openMyPayments,
  openPaymentsTab,
  openRow,
  selectFilter,
  submitDeclaration,
} from '@/tests/support/paymentPages';
import {
  addDiningCompanion,
  declareFish,
  IBAN,
  publishPricedEvent,
  setAnswer,
} from '@/tests/support/paymentScenario';
import { joinGuest } from '@/tests/support/scenario';
import { clickButton, getButton, getSheet } from '@/tests/support/controls';

test.use({ reducedMotion: 'no-preference' });

let event;
let guest;

test.beforeEach(async () => {
  event = await publishPricedEvent();
  guest = await joinGuest(event, 'Marta Gil');
});

test('check 8: a payment marked as paid by card is validated and leaves the unpaid filter', async ({
  page,
  openDevice,
  t,
}) => {
  await addDiningCompanion(guest, 'Ana', 'fish');
  const panel = await openDevice();
  await Promise.all([
    openMyPayments(page, event, guest),
    openPaymentsTab(panel, event),
  ]);
  await selectFilter(panel, t, 'unpaid');
  await expect(getPartyRow(panel, 'Marta Gil')).toContainText('€35.00');

  await clickButton(page, 'Mark as paid');
  await submitDeclaration(page, t, 'card');
  await selectFilter(panel, t, 'declared');
  await expect(getPartyRow(panel, 'Marta Gil')).toContainText('Card');
  await clickButton(panel, 'Validate €35.00: Marta Gil');

  await expect(
    getPaymentRow(page.getByRole('group', { name: 'Ana' }), 'Fish'),
  ).toContainText('Validated');
  await selectFilter(panel, t, 'validated');
  await expect(getPartyRow(panel, 'Marta Gil')).toContainText('Validated');
  await selectFilter(panel, t, 'unpaid');
  await expect(panel.getByText('Nobody owes anything')).toBeVisible();
});

test('a whole party is marked as paid, method by method, and taken back', async ({
  page,
  t,
}) => {
  await setAnswer(guest, 'menu', ['meat']);
  await setAnswer(guest, 'transport', ['bus']);
  await addDiningCompanion(guest, 'Ana', 'fish');
  await openMyPayments(page, event, guest);

  await clickButton(page, 'Mark all as paid');
  await submitDeclaration(page, t, 'bizum', 'Both menus');
  await expectTotals(page, { declared: '€75.00', owed: '€8.00' });
  await openRow(getPaymentRow(page, 'Bus'));
  await submitDeclaration(page, t, 'cash');
  await expectTotals(page, { declared: '€83.00', owed: '€0.00' });

  await clickButton(page, 'Take back all 3 marks');
  await clickButton(page, 'Take back');
  await expectTotals(page, { declared: '€0.00', owed: '€83.00' });
  await openRow(getPaymentRow(page, 'Meat'));
  await expect(page.getByTestId('history-entry')).toContainText([
    'Marta Gil took back a mark of €40.00',
    'Marta Gil marked €40.00 as paid',
  ]);
});

test('a rejected payment shows the reason and can be declared again', async ({
  page,
  openDevice,
  t,
}) => {
  await declareFish(guest);
  const panel = await openDevice();
  await Promise.all([
    openMyPayments(page, event, guest),
    openPaymentsTab(panel, event),
  ]);

  await openRow(getPartyRow(panel, 'Marta Gil'));
  await clickButton(getSheet(panel), 'Reject');
  await panel
    .getByRole('textbox', { name: 'Reason' })
    .fill('Nothing has arrived');
  await clickButton(getSheet(panel), 'Reject €35.00');
  await expect(getPaymentRow(page, 'Rejected')).toContainText(
    'Reason: Nothing has arrived',
  );
  await expectTotals(panel, { owed: '€35.00' });

  await clickButton(page, 'Mark as paid');
  await submitDeclaration(page, t, 'transfer');
  await expectTotals(panel, { declared: '€35.00', owed: '€0.00' });
});

test(
  'a mark made offline waits and is sent on reconnect',
  { tag: '@offline' },
  async ({ openDevice, t }) => {
    await setAnswer(guest, 'menu', ['fish']);
    const page = await openDevice({ expectsNetworkFailures: true });
    await openMyPayments(page, event, guest);

    await page.context().setOffline(true);
    await clickButton(page, 'Mark as paid');
    await submitDeclaration(page, t, 'card');
    await expect(getPaymentRow(page, 'Declared')).toContainText(
      t('offline.waiting'),
    );

    await page.context().setOffline(false);
    await expect
      .poll(async () => (await guest.readParty()).payments[0].state)
      .toBe('declared');
    await expect(getPaymentRow(page, 'Declared')).not.toContainText(
      /Waiting|Sending/,
    );
  },
);

test('How to pay copies the IBAN and the reference', async ({ openDevice }) => {
  await setAnswer(guest, 'menu', ['fish']);
  const page = await openDevice({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const readClipboard = () =>
    page.evaluate(() => navigator.clipboard.readText());
  await openMyPayments(page, event, guest);

  await clickButton(page, 'Copy IBAN');
  await expect.poll(readClipboard).toBe(IBAN);
  await clickButton(page, 'Copy Your reference');
  await expect.poll(readClipboard).toBe((await guest.readParty()).reference);
});

test('a submitted form says "Declared" until it closes, even if the server replies first', async ({
  page,
}) => {
  await setAnswer(guest, 'menu', ['fish']);
  await openMyPayments(page, event, guest);
  await openRow(getPaymentRow(page, 'Fish'));
  const sheet = getSheet(page);
  await sheet.getByRole('radio', { name: 'Card' }).click();
  await blockBackgroundRenders(page);

  await clickButton(sheet, 'Mark €35.00 as paid');

  await expect(sheet.getByTestId('history-entry')).toBeVisible();
  await expect(getButton(sheet, 'Declared €35.00')).toBeVisible();
});

test('a double tap on "Mark as paid" sends one command', async ({
  page,
  t,
}) => {
  await addDiningCompanion(guest, 'Ana', 'fish');
  await openMyPayments(page, event, guest);
  await clickButton(page, 'Mark as paid');
  await getSheet(page).getByRole('radio', { name: 'Card' }).click();

  await getButton(
    getSheet(page),
    createTextPattern(t, 'payments.mark.submit'),
  ).dblclick();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getPaymentRow(page, 'Fish')).not.toContainText(
    t('offline.unconfirmed'),
  );
  const requests = await page.requests();
  expect(
    requests.filter((request) => request.url().endsWith('/submitAnswer')),
  ).toHaveLength(1);
});

test('the Event screen names who changed how to pay', async ({
  openDevice,
  t,
}) => {
  const { eventId, organizer, content } = event;
  await organizer.call('updateEvent', {
    eventId,
    previous: content,
    next: { ...content, paymentInstructions: [] },
  });
  const { persons } = await organizer.readParty();

  const page = await openAsUser(openDevice, guest, `/events/${eventId}`);

  await expect(page.getByTestId('event-notices')).toContainText(
    t('notices.author.named', { name: persons[0].name }),
  );
});
