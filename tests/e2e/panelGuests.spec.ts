import { callEmulator } from '@/dev/emulatorClient';
import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import { openAsUser } from '@/tests/support/accountSteps';
import { expect, test } from '@/tests/support/browser';
import {
  addListedParties,
  listPaymentItems,
  publishSeatedDinner,
  recordCash,
} from '@/tests/support/panelScenario';
import {
  getAdminFirestore,
  joinGuest,
  publishEvent,
  readDocument,
} from '@/tests/support/scenario';
import {
  clickButton,
  clickDialogButton,
  fillField,
} from '@/tests/support/controls';

/** Returns "name: attending" for the persons of each party that has no member, sorted. */
async function readListedParties(eventId) {
  const snapshot = await getAdminFirestore()
    .collection(collectionPaths.parties(eventId))
    .where('hasMember', '==', false)
    .get();
  return snapshot.docs
    .map((document) =>
      document
        .data()
        .persons.map(({ name, attending }) => `${name}: ${attending}`),
    )
    .sort();
}

test('a pasted list is previewed, added without the names already there, and keeps its problem lines', async ({
  openDevice,
  t,
}) => {
  const { eventId, organizer } = await publishEvent();
  const page = await openAsUser(
    openDevice,
    organizer,
    `/events/${eventId}/add-guests`,
  );
  await page.getByRole('radio', { name: t('guestList.modes.list') }).click();
  await fillField(
    page,
    t('guestList.list'),
    'Guest list\n1. Lucía Marín +1\n\n2. Pablo y Carmen\n3. olga ortiz\n4. Nacho (maybe)',
  );
  await clickButton(page, t('guestList.preview'));

  await expect(page.getByText('1 line skipped')).toBeVisible();
  await expect(page.getByText('Line 6')).toBeVisible();
  await expect(
    page.getByRole('checkbox', { name: t('guestList.repetition.inEvent') }),
  ).not.toBeChecked();
  expect(await readListedParties(eventId)).toEqual([]);

  await page
    .getByRole('radio', { name: t('guestList.attendingOptions.unknown') })
    .click();
  await clickButton(page, 'Add 4 people');
  await expect(page.getByRole('textbox')).toHaveValue(
    'Guest list\n4. Nacho (maybe)',
  );
  await fillField(page, t('guestList.list'), 'Nacho');
  await clickButton(page, t('guestList.preview'));
  await clickButton(page, 'Add 1 person');

  await expect(page.getByTestId('attendees-tab')).toContainText(
    'Carmen, with Pablo',
  );
  expect(await readListedParties(eventId)).toEqual([
    ['Lucía Marín: unknown', '+1: unknown'],
    ['Nacho: unknown'],
    ['Pablo: unknown', 'Carmen: unknown'],
  ]);
});

test('a listed guest who also joined is merged, keeping the payments and freeing the double place', async ({
  openDevice,
  t,
}) => {
  const event = await publishSeatedDinner();
  const [listedParty] = await addListedParties(event, [['Ana García', 'Pepe']]);
  await recordCash(event, listPaymentItems(listedParty));
  const guest = await joinGuest(event, 'ana g.');
  const page = await openAsUser(
    openDevice,
    event.organizer,
    `/events/${event.eventId}/panel`,
  );

  await page
    .getByRole('button', { name: '2 names look like duplicates' })
    .click();
  await page.getByRole('button', { name: 'Ana García' }).click();
  await clickButton(page, t('panel.merge.review'));
  await expect(page.getByTestId('merge-outcome')).toContainText(
    'Frees 1 place',
  );
  await expect(page.getByTestId('merge-outcome')).toContainText(
    '€90.00 already paid is kept',
  );
  await clickDialogButton(page, t('panel.merge.confirm'));

  await expect(page).toHaveURL(new RegExp(guest.partyId));
  await expect(page.getByTestId('party-people')).toContainText('Pepe');
  expect((await guest.readParty()).payments).toMatchObject([
    { state: 'validated' },
    { state: 'validated' },
  ]);
  expect(
    await readDocument(documentPaths.party(event.eventId, listedParty.id)),
  ).toBeUndefined();
  await clickButton(page, t('common.back'));
  await expect(page.getByRole('radio', { name: 'Going · 3' })).toBeVisible();
});

test('a personal link leads to its party, and its message holds no name', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent();
  const [party] = await addListedParties(event, [['Abuela Carmen', 'Paco']]);
  const page = await openAsUser(
    openDevice,
    event.organizer,
    `/events/${event.eventId}/parties/${party.id}`,
  );
  await page.getByRole('button', { name: t('panel.link.title') }).click();
  await clickDialogButton(page, t('panel.link.create'));

  const message = await page.getByTestId('personal-link-text').innerText();
  const [, token] = message.split(`${new URL(page.url()).origin}/p/`);
  expect(message).toContain('It works once, until');
  expect(message).not.toMatch(/Carmen|Paco/);
  expect(await callEmulator('lookupPersonalLink', { token })).toMatchObject({
    partyName: 'Abuela Carmen',
    companionCount: 1,
  });
});

test('removing a guest says what it frees and what stays on record', async ({
  openDevice,
  t,
}) => {
  const event = await publishSeatedDinner();
  const [party] = await addListedParties(event, [['Luis', 'Marta']]);
  await recordCash(event, listPaymentItems(party).slice(0, 1));
  const page = await openAsUser(
    openDevice,
    event.organizer,
    `/events/${event.eventId}/panel/attendees`,
  );
  await page.getByRole('button', { name: /^Luis/ }).click();
  await clickButton(page, t('panel.party.remove'));

  await expect(page.getByRole('dialog')).toContainText(
    'Frees 2 places. €45.00 is no longer owed. €45.00 already paid stays on record.',
  );
  await clickDialogButton(page, t('common.remove'));
  await expect(
    page.getByRole('radio', { name: 'Left or removed · 1' }),
  ).toBeAttached();
  await expect(page.getByTestId('attendee-row')).toHaveText([/Olga Ortiz/]);
});
