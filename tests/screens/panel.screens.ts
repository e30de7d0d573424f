import { openAsUser } from '@/tests/support/accountSteps';
import { expect, test } from '@/tests/support/browser';
import { publishBusyDinner } from '@/tests/support/busyDinner';
import { captureScreen } from '@/tests/support/captureScreen';
import { publishEvent } from '@/tests/support/scenario';
import { clickButton, closeSheet, fillField } from '@/tests/support/controls';

const PASTED_LIST =
  'Guest list\n1. Lucía Marín +1\n2. Pablo Rey y Carmen\n3. Javier Roca\n4. Nacho (maybe)\n5. Rosa Gil\nTotal: 7';

async function captureWhenVisible(locator, name, options = {}) {
  await expect(locator.filter({ visible: true }).first()).toBeVisible();
  await captureScreen(locator.page(), `panel-${name}`, options);
}

function selectRadio(page, name) {
  return page.getByRole('radio', { name }).click();
}

function pressRow(scope, name) {
  return scope.getByRole('button', { name }).first().click();
}

async function walkResponses(page, t) {
  const tab = page.getByTestId('responses-tab');
  await page.getByRole('tab', { name: t('panel.tabs.responses') }).click();
  await captureWhenVisible(tab.getByText('Sirloin'), 'responses', {
    fullHeight: true,
  });
  await selectRadio(tab, 'Any allergies');
  await captureWhenVisible(tab.getByText('Vega is coeliac'), 'responses-text');
  await selectRadio(tab, t('panel.responses.byPerson'));
  await captureWhenVisible(
    tab.getByText('Ana García', { exact: true }),
    'responses-by-person',
  );
}

async function walkParty(page, t) {
  await page.getByRole('tab', { name: t('panel.tabs.attendees') }).click();
  await captureWhenVisible(
    page.getByTestId('attendees-tab').getByTestId('attendee-row'),
    'attendees',
  );
  await selectRadio(page, t('panel.attendees.filters.unanswered'));
  await captureWhenVisible(
    page.getByText('Blanca Otero'),
    'attendees-unanswered',
  );
  await pressRow(page, 'Ana García');
  await captureWhenVisible(page.getByTestId('party-people'), 'party', {
    fullHeight: true,
  });
  await pressRow(page, t('panel.merge.review'));
  await captureWhenVisible(page.getByTestId('merge-outcome'), 'merge');
  await clickButton(page, t('panel.merge.chooseOther'));
  await captureWhenVisible(
    page.getByRole('dialog').getByRole('searchbox'),
    'merge-picker',
  );
  await closeSheet(page, t);
  await pressRow(page, t('panel.link.title'));
  await clickButton(page, t('panel.link.create'));
  await captureWhenVisible(
    page.getByTestId('personal-link-text'),
    'personal-link',
  );
  await closeSheet(page, t);
  await pressRow(page, t('panel.limit.title'));
  await captureWhenVisible(
    page.getByText(t('panel.limit.explanation')),
    'companion-limit',
  );
  await closeSheet(page, t);
  await pressRow(page, t('panel.party.remove'));
  await captureWhenVisible(page.getByRole('dialog'), 'remove');
  await clickButton(page, t('common.cancel'));
  await clickButton(page, t('common.back'));
}

async function walkTools(page, t) {
  const openTool = (name) =>
    clickButton(page.getByTestId('panel-tools'), t(`panel.tools.${name}`));
  const goBack = () => clickButton(page, t('common.back'));
  await page.getByRole('tab', { name: t('panel.tabs.summary') }).click();

  await openTool('seating');
  await captureWhenVisible(
    page.getByTestId('seating-screen').getByTestId('party-row'),
    'seating',
  );
  await pressRow(page, 'Ana García');
  await captureWhenVisible(
    page.getByRole('radio', { name: 'Table 2' }),
    'seating-picker',
  );
  await closeSheet(page, t);
  await selectRadio(page, `${t('panel.seating.assigned')} · 14`);
  await captureWhenVisible(
    page.getByTestId('option-fill-table-1'),
    'seating-tables',
  );
  await goBack();

  await openTool('remind');
  await selectRadio(page, t('panel.remind.topics.payment'));
  await captureWhenVisible(page.getByTestId('group-reminder-text'), 'remind', {
    fullHeight: true,
  });
  await page
    .getByTestId('group-reminder-text')
    .evaluate((element) => element.scrollIntoView());
  await pressRow(page, 'Ana G.');
  await captureWhenVisible(
    page.getByTestId('party-reminder-text'),
    'remind-party',
  );
  await closeSheet(page, t);
  await goBack();

  await openTool('contacts');
  await captureWhenVisible(page.getByTestId('contact-row'), 'contacts');
  await goBack();

  await openTool('sheet');
  await captureWhenVisible(page.getByTestId('sheet-row'), 'sheet');
  await selectRadio(page, 'Table');
  await clickButton(page, t('exports.sheet.contents'));
  await page
    .getByRole('switch', { name: t('exports.sheet.includePrices') })
    .click();
  await captureScreen(page, 'panel-sheet-by-table', { fullHeight: true });
  await goBack();

  await openTool('addGuests');
  await clickButton(
    page,
    t('common.increase', { label: t('guestList.companions') }),
  );
  await captureScreen(page, 'panel-add-guest');
  await selectRadio(page, t('guestList.modes.list'));
  await fillField(page, t('guestList.list'), PASTED_LIST);
  await captureScreen(page, 'panel-add-list');
  await clickButton(page, t('guestList.preview'));
  await captureWhenVisible(
    page.getByRole('checkbox', { name: 'Lucía Marín' }),
    'add-preview',
  );
}

test('the panel of a dinner for about 40', async ({ openDevice, t }) => {
  test.slow();
  const { eventId, organizer } = await publishBusyDinner();
  const page = await openAsUser(
    openDevice,
    organizer,
    `/events/${eventId}/panel`,
  );
  await captureWhenVisible(page.getByTestId('panel-tasks'), 'summary');
  await captureScreen(page, 'panel-summary-full', { fullHeight: true });
  await walkParty(page, t);
  await walkResponses(page, t);
  await walkTools(page, t);
});

test('the panel of a new event', async ({ openDevice, t }) => {
  const { eventId, organizer } = await publishEvent();
  const page = await openAsUser(
    openDevice,
    organizer,
    `/events/${eventId}/panel`,
  );
  await captureWhenVisible(
    page.getByText(t('panel.tasks.inviteTitle')),
    'summary-new',
  );
  await clickButton(page, t('panel.tools.contacts'));
  await captureWhenVisible(
    page.getByText(t('panel.contacts.emptyTitle')),
    'contacts-empty',
  );
});
