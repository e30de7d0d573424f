import {
  DEV_PROJECT_ID,
  EMULATOR_PORTS,
  LOOPBACK_HOST,
} from '@/dev/emulatorSettings';
import { documentPaths } from '@/domain/documentPaths';
import { addHiddenFullName, openAsUser } from '@/tests/support/accountSteps';
import { expect, test } from '@/tests/support/browser';
import { buildQuestion, DAY_MS } from '@/tests/support/eventContent';
import {
  addListedParties,
  answerForParty,
  listPaymentItems,
  publishSeatedDinner,
  recordCash,
  storeContact,
} from '@/tests/support/panelScenario';
import { joinGuest, publishEvent } from '@/tests/support/scenario';
import { clickButton } from '@/tests/support/controls';

const DOCUMENTS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`;

/** Sends a Firestore REST request with the user's ID token, so the security rules apply. */
async function requestFirestore({ idToken }, path, body = undefined) {
  const response = await fetch(DOCUMENTS_URL + path, {
    method: body ? 'POST' : 'GET',
    headers: {
      Authorization: `Bearer ${idToken}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}

function queryContacts(user, fieldFilters) {
  return requestFirestore(user, ':runQuery', {
    structuredQuery: {
      from: [{ collectionId: 'contact', allDescendants: true }],
      where: {
        compositeFilter: {
          op: 'AND',
          filters: fieldFilters.map((fieldFilter) => ({ fieldFilter })),
        },
      },
    },
  });
}

test('check 9: a phone that is not shared reaches neither Contacts nor the administrator’s direct query', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent();
  const { eventId, organizer } = event;
  const guest = await joinGuest(event, 'Pepe Ruiz');
  await storeContact(guest, 'phone', '+34612345678', false);
  await storeContact(guest, 'email', 'pepe@example.com', true);

  const page = await openAsUser(
    openDevice,
    organizer,
    `/events/${eventId}/panel`,
  );
  await clickButton(page, t('panel.tools.contacts'));
  await expect(page.getByTestId('contact-row')).toContainText(
    'pepe@example.com',
  );
  await expect(page.getByTestId('contacts-screen')).not.toContainText('612');
  await expect(
    page.getByRole('button', { name: 'Call Pepe Ruiz' }),
  ).toHaveCount(0);

  const inEvent = {
    field: { fieldPath: 'eventIds' },
    op: 'ARRAY_CONTAINS',
    value: { stringValue: eventId },
  };
  const isShared = {
    field: { fieldPath: 'isShared' },
    op: 'EQUAL',
    value: { booleanValue: true },
  };
  const phonePath = `/${documentPaths.contact(guest.userId, 'phone')}`;
  expect((await requestFirestore(organizer, phonePath)).status).toBe(403);
  expect((await queryContacts(organizer, [inEvent])).status).toBe(403);
  const permittedReply = await queryContacts(organizer, [inEvent, isShared]);
  expect(permittedReply.text).toContain('pepe@example.com');
  expect(permittedReply.text).not.toContain('612345678');

  await test.step('control: once shared, the phone shows on the next visit', async () => {
    await storeContact(guest, 'phone', '+34612345678', true);
    await clickButton(page, t('common.back'));
    await clickButton(page, t('panel.tools.contacts'));
    await expect(page.getByTestId('contact-row')).toContainText(
      '+34 612 34 56 78',
    );
    expect((await requestFirestore(organizer, phonePath)).text).toContain(
      '612345678',
    );
  });
});

test('Summary follows payments live and leads to the ones to check', async ({
  openDevice,
}) => {
  const event = await publishSeatedDinner();
  const [paidParty] = await addListedParties(event, [['Luis', 'Marta']]);
  await recordCash(event, listPaymentItems(paidParty));
  const guest = await joinGuest(event, 'Pepe');
  const page = await openAsUser(
    openDevice,
    event.organizer,
    `/events/${event.eventId}/panel`,
  );
  await expect(page.getByTestId('debtor-list')).toContainText('Pepe');

  await guest.submit({
    type: 'declarePayments',
    items: listPaymentItems(await guest.readParty()),
    method: 'card',
    note: null,
  });

  await expect(page.getByTestId('money-declared')).toContainText('€45.00');
  await expect(page.getByTestId('money-validated')).toContainText('€90.00');
  await expect(page.getByTestId('money-owed')).toContainText('€45.00');
  await expect(page.getByTestId('money-widget')).toContainText('€180.00');
  await expect(page.getByTestId('debtor-list')).not.toContainText('Pepe');
  await page.getByRole('button', { name: '1 payment to check' }).click();
  await expect(page.getByTestId('payments-tab')).toContainText('Pepe');
  await expect(page.getByTestId('payments-tab')).not.toContainText('Luis');
});

test('Attendees filters, and searches by shown name only', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent();
  await addListedParties(event, [['José Núñez', 'Ana']]);
  await addListedParties(event, [['Blanca'], ['Yago']], 'unknown');
  await addHiddenFullName(
    await joinGuest(event, 'Chema', { isNickname: true }),
    'Chema',
    'Anselmo Quiroga',
  );
  const page = await openAsUser(
    openDevice,
    event.organizer,
    `/events/${event.eventId}/panel`,
  );
  const rows = page.getByTestId('attendee-row');
  const search = page.getByRole('searchbox');

  await page.getByRole('button', { name: '2 have not answered' }).click();
  await expect(rows).toHaveText([/Blanca/, /Yago/]);

  await page.getByRole('radio', { name: 'Everyone · 6' }).click();
  await expect(rows.filter({ hasText: 'Olga Ortiz' })).toContainText(
    t('ledger.roles.organizer'),
  );
  await search.fill('NUNEZ jose');
  await expect(rows).toHaveCount(2);
  await expect(rows.filter({ hasText: 'Ana, with José Núñez' })).toBeVisible();
  await search.fill('Quiroga');
  await expect(page.getByText(t('panel.noMatchTitle'))).toBeVisible();

  await page.getByRole('tab', { name: t('panel.tabs.summary') }).click();
  await page.getByRole('button', { name: '2 have not answered' }).click();
  await expect(rows).toHaveText([/Blanca/, /Yago/]);
});

test('an administrator changes an answer from Responses after the deadline', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent({
    questions: [
      buildQuestion(
        'main',
        { meat: { label: 'Sirloin' }, fish: { label: 'Hake' } },
        { deadline: Date.now() - DAY_MS },
      ),
    ],
  });
  const guest = await joinGuest(event, 'Pepe');
  await answerForParty(event, await guest.readParty(), 'main', 'meat');
  const page = await openAsUser(
    openDevice,
    event.organizer,
    `/events/${event.eventId}/panel/responses`,
  );

  await page.getByRole('button', { name: 'Pepe' }).click();
  await page.getByRole('radio', { name: 'Hake' }).click();
  await clickButton(page, t('common.done'));

  await expect(
    page.getByTestId('responses-tab').getByTestId('option-fill-fish'),
  ).toHaveText('Hake1');
  expect((await guest.readParty()).persons[0].answers).toMatchObject([
    { optionId: 'fish' },
  ]);
});
