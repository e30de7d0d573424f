import { collectionPaths } from '@/domain/documentPaths';
import { openAsUser } from '@/tests/support/accountSteps';
import { expect, test } from '@/tests/support/browser';
import {
  addListedParties,
  answerForParty,
  listPaymentItems,
  publishSeatedDinner,
  recordCash,
  submitAsOrganizer,
} from '@/tests/support/panelScenario';
import { getAdminFirestore, joinGuest } from '@/tests/support/scenario';
import { clickButton } from '@/tests/support/controls';

async function readReminderAudiences(eventId) {
  const snapshot = await getAdminFirestore()
    .collection(collectionPaths.notices(eventId))
    .where('kind', '==', 'reminder')
    .get();
  return snapshot.docs.map((document) => document.data().audience);
}

test('a whole party is seated where it fits, and its guest sees the table', async ({
  openDevice,
}) => {
  const event = await publishSeatedDinner();
  const guest = await joinGuest(event, 'Pepe');
  await guest.submit({
    type: 'addCompanion',
    personId: 'ana',
    name: 'Ana',
    attending: 'yes',
  });
  const page = await openAsUser(
    openDevice,
    event.organizer,
    `/events/${event.eventId}/panel`,
  );

  await page.getByRole('button', { name: '3 people without a seat' }).click();
  await page
    .getByTestId('seating-screen')
    .getByRole('button', { name: 'Pepe' })
    .click();
  await expect(
    page.getByRole('radio', { name: 'Table 1 1 place left' }),
  ).toBeDisabled();
  await page.getByRole('radio', { name: 'Table 2 8 places left' }).click();
  await expect(
    page.getByTestId('seating-screen').getByTestId('party-row'),
  ).toHaveText([/Olga Ortiz/]);

  const guestPage = await openAsUser(
    openDevice,
    guest,
    `/events/${event.eventId}`,
  );
  await expect(
    guestPage.getByTestId('party-people').getByText('Table 2'),
  ).toHaveCount(2);
});

test('a payment reminder reaches only those who owe, once a day, and its texts hold no name', async ({
  openDevice,
  t,
}) => {
  const event = await publishSeatedDinner();
  const debtor = await joinGuest(event, 'Pepe Ruiz');
  const payer = await joinGuest(event, 'Marta Gil');
  await recordCash(event, listPaymentItems(await payer.readParty()));
  const page = await openAsUser(
    openDevice,
    event.organizer,
    `/events/${event.eventId}/remind?topic=payment`,
  );

  await clickButton(page, 'Notify 1 guest');
  await expect(page.getByText(t('panel.remind.sent'))).toBeVisible();
  await expect(page.getByRole('button', { name: 'Notify' })).toHaveCount(0);
  await expect
    .poll(() => readReminderAudiences(event.eventId))
    .toEqual([debtor.partyId]);

  const groupText = await page.getByTestId('group-reminder-text').innerText();
  await page.getByRole('button', { name: 'Pepe Ruiz' }).click();
  const partyText = await page.getByTestId('party-reminder-text').innerText();
  for (const expectedText of [
    '€45.00',
    (await debtor.readParty()).reference,
    `/e/${event.code}`,
  ])
    expect(partyText).toContain(expectedText);
  expect(groupText + partyText).not.toMatch(/Pepe|Ruiz|Marta|Olga/);
});

test('the catering sheet has names on screen and none when printed or shared', async ({
  openDevice,
  t,
}) => {
  const event = await publishSeatedDinner();
  const [party] = await addListedParties(event, [['Pepe Ruiz', 'Vega']]);
  await answerForParty(event, party, 'main', 'fish');
  await answerForParty(event, party, 'table', 'table-2');
  await submitAsOrganizer(event, party, {
    type: 'setText',
    personId: party.id,
    questionId: 'allergies',
    text: 'No <b>nuts</b> for Vega',
  });
  const page = await openAsUser(
    openDevice,
    event.organizer,
    `/events/${event.eventId}/sheet`,
    { permissions: ['clipboard-read', 'clipboard-write'] },
  );
  await page.addInitScript(() => {
    window.print = () =>
      Object.assign(window.top, { printedText: document.body.textContent });
  });

  await page.getByRole('radio', { name: 'Table' }).click();
  await expect(
    page.getByRole('heading', { name: 'Table 2 · 2 people' }),
  ).toBeVisible();
  await expect(page.getByTestId('sheet-screen')).toContainText(
    'Pepe Ruiz (Vega)',
  );
  await clickButton(page, t('exports.sheet.share'));
  await expect(page.getByText(t('share.textCopied'))).toBeVisible();
  await clickButton(page, t('exports.sheet.print'));

  const printedText = await (
    await page.waitForFunction(() => window.printedText)
  ).jsonValue();
  for (const exportedText of [
    printedText,
    await page.evaluate(() => navigator.clipboard.readText()),
  ]) {
    expect(exportedText).toContain('Table 2 · 2 people');
    expect(exportedText).toContain('No <b>nuts</b> for […]');
    expect(exportedText).not.toMatch(/Pepe|Ruiz|Vega|Olga/);
  }
});
