import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import escapeStringRegexp from 'escape-string-regexp';
import { expect } from './browser';
import { signInDevice } from './scenario';
import { clickButton, getSheet } from './controls';

const PLACEHOLDER = 'PLACEHOLDER';

/** Matches the translation of `key` with any amount or subject. */
export function createTextPattern(t, key) {
  const text = t(key, { amount: PLACEHOLDER, subject: PLACEHOLDER });
  return new RegExp(
    `^${escapeStringRegexp(text).replaceAll(PLACEHOLDER, '.+')}$`,
  );
}

/** Asserts the visible totals; `expectedTotals` has any of `owed`, `declared` and `validated`. */
export async function expectTotals(container, expectedTotals) {
  for (const [name, amount] of Object.entries(expectedTotals))
    await expect(
      container.getByTestId(`payments-total-${name}`).filter({ visible: true }),
    ).toHaveText(amount);
}

export async function openMyPayments(page, { eventId }, guest) {
  await signInDevice(page, guest);
  await page.goto(`/events/${eventId}/payments`);
  await expect(page.getByTestId('my-payments')).toBeVisible();
}

export async function openPaymentsTab(page, { eventId, organizer }) {
  await signInDevice(page, organizer);
  await page.goto(`/events/${eventId}/panel/payments`);
  await expect(page.getByTestId('payments-tab')).toBeVisible();
}

export function getPaymentRow(container, text) {
  return container.getByTestId('payment-row').filter({ hasText: text });
}

export function getPartyRow(page, name) {
  return page.getByTestId('party-payments-row').filter({ hasText: name });
}

export function openRow(row) {
  return row.getByRole('button').first().click();
}

export function selectFilter(page, t, filter) {
  return page
    .getByRole('radio', { name: `${t(`panelPayments.filters.${filter}`)} (` })
    .click();
}

/** Fills and submits the open "Mark as paid" form. */
export async function submitDeclaration(page, t, method, note = '') {
  const sheet = getSheet(page);
  await sheet
    .getByRole('radio', { name: t(`ledger.methods.${method}`) })
    .click();
  await sheet
    .getByRole('textbox', { name: t('payments.mark.note') })
    .fill(note);
  await clickButton(sheet, createTextPattern(t, 'payments.mark.submit'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Exports the English CSV from the Payments tab and parses it. */
export async function downloadPaymentsCsv(page, t) {
  await clickButton(page, t('panelPayments.csv.export'));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(getSheet(page), t('panelPayments.csv.export')),
  ]);
  const rows = parse(await readFile(await download.path()), {
    bom: true,
    columns: true,
  });
  return { fileName: download.suggestedFilename(), rows };
}
