import { expect, test } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/captureScreen';
import {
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
  addListedGuests,
  createFlaggedPayment,
  declareFish,
  declareOwed,
  publishPricedEvent,
  reviewItems,
  setAnswer,
} from '@/tests/support/paymentScenario';
import { joinGuest } from '@/tests/support/scenario';
import { clickButton, closeSheet, getSheet } from '@/tests/support/controls';

/** Gives `guest` a flagged, a declared, a rejected and an overdue payment. */
async function createMixedPayments(event, guest) {
  await createFlaggedPayment(event, guest);
  await addDiningCompanion(guest, 'Ana', 'fish');
  await declareOwed(guest, 'bizum', 'Sent from Ana’s phone');
  await addDiningCompanion(guest, 'Pepe', 'meat');
  await reviewItems(event, await declareOwed(guest, 'transfer'), {
    type: 'reject',
    reason: 'Nothing has arrived yet',
  });
  await setAnswer(guest, 'transport', ['bus']);
}

async function createOtherParties(event) {
  const [bruno, carla, diego, elena, ...others] = await addListedGuests(event, [
    'Bruno Sanz',
    'Carla Peña',
    'Diego Ferrer',
    'Elena Vidal',
    'Hugo Martín',
    'Inés Soler',
    'María de los Ángeles Fernández de Córdoba',
  ]);
  await addDiningCompanion(bruno, 'Lola', 'meat');
  await declareFish(bruno, 'transfer', 'From the joint account');
  await declareFish(carla, 'card');
  await reviewItems(event, await declareFish(diego, 'transfer'));
  await reviewItems(event, await declareFish(elena));
  await event.organizer.call('removeParty', {
    eventId: event.eventId,
    partyId: elena.partyId,
  });
  for (const guest of others) await setAnswer(guest, 'menu', ['meat']);
}

test('My payments', async ({ openDevice, t }) => {
  const event = await publishPricedEvent();
  const guest = await joinGuest(event, 'Marta Gil');
  const page = await openDevice({ expectsNetworkFailures: true });
  await openMyPayments(page, event, guest);
  await captureScreen(page, 'my-payments-empty');

  await createMixedPayments(event, guest);
  // Reloading clears the toast of the rejection's Notice.
  await page.reload();
  await expect(getPaymentRow(page, 'Bus')).toBeVisible();
  await captureScreen(page, 'my-payments', { fullHeight: true });

  await openRow(getPaymentRow(page, t('payments.flagged')));
  await expect(page.getByTestId('history-entry')).toHaveCount(3);
  await captureScreen(page, 'my-payments-flagged');
  await closeSheet(page, t);

  await openRow(getPaymentRow(page, 'Meat'));
  await expect(page.getByTestId('history-entry')).toHaveCount(2);
  await captureScreen(page, 'my-payments-rejected');
  await closeSheet(page, t);

  await clickButton(page, t('payments.mark.all'));
  await page.getByRole('radio', { name: t('ledger.methods.bizum') }).click();
  await captureScreen(page, 'my-payments-mark');

  await page.context().setOffline(true);
  await submitDeclaration(page, t, 'bizum');
  await getPaymentRow(page, t('offline.waiting')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-payments-offline');

  await event.organizer.call('setEventStatus', {
    eventId: event.eventId,
    status: 'cancelled',
    message: null,
  });
  await page.context().setOffline(false);
  await expect(
    page.getByTestId('my-payments').getByTestId('outbox-alert'),
  ).toBeVisible();
  await page.reload();
  await expect(page.getByText(t('payments.cancelledMessage'))).toBeVisible();
  await captureScreen(page, 'my-payments-cancelled');
});

test("the panel's Payments tab", async ({ page, t }) => {
  const event = await publishPricedEvent();
  await openPaymentsTab(page, event);
  await captureScreen(page, 'panel-payments-empty');

  await createOtherParties(event);
  await createMixedPayments(event, await joinGuest(event, 'Marta Gil'));
  await expect(getPartyRow(page, t('payments.overdue'))).toBeVisible();
  await captureScreen(page, 'panel-payments');

  // A wide window shows the totals beside the list instead.
  if (await page.getByTestId('payments-totals').isVisible()) {
    await page.getByTestId('payments-totals').click();
    await expect(page.getByTestId('method-total-bizum')).toBeVisible();
    await captureScreen(page, 'panel-payments-totals');
    await closeSheet(page, t);
  }

  await clickButton(page, t('panelPayments.csv.export'));
  await expect(page.getByText(t('panelPayments.csv.message'))).toBeVisible();
  await captureScreen(page, 'panel-payments-export');
  await closeSheet(page, t);

  await openRow(getPartyRow(page, 'Marta Gil'));
  await expect(page.getByTestId('payment-stage-review')).toBeVisible();
  await captureScreen(page, 'panel-payments-party');
  await closeSheet(page, t);

  await selectFilter(page, t, 'unpaid');
  await openRow(getPartyRow(page, 'Hugo'));
  await clickButton(getSheet(page), t('panelPayments.actions.record'));
  await captureScreen(page, 'panel-payments-record');
  await closeSheet(page, t);

  await selectFilter(page, t, 'declared');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'panel-payments-selection');
  await openRow(getPartyRow(page, 'Carla'));
  await expect(page.getByTestId('history-entry')).toBeVisible();
  await captureScreen(page, 'panel-payments-declared');
  await clickButton(getSheet(page), t('panelPayments.actions.reject'));
  await captureScreen(page, 'panel-payments-reject');
  await closeSheet(page, t);

  await selectFilter(page, t, 'review');
  await expect(page.getByTestId('party-payments-row')).toHaveCount(2);
  await captureScreen(page, 'panel-payments-review');
  await openRow(getPartyRow(page, 'Marta Gil'));
  await clickButton(getSheet(page), t('panelPayments.actions.transfer'));
  await captureScreen(page, 'panel-payments-transfer');
});
