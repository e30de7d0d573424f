import { callEmulator } from '@/dev/emulatorClient';
import { collectionPaths, documentPaths } from '@/domain/documentPaths';
import { formatEventCode } from '@/domain/invitation/eventCode';
import { openAsUser } from '@/tests/support/accountSteps';
import { expect, test } from '@/tests/support/browser';
import { buildQuestion } from '@/tests/support/eventContent';
import {
  getAdminFirestore,
  joinGuest,
  publishEvent,
  readDocument,
} from '@/tests/support/scenario';
import { getRow, submitMessage } from '@/tests/support/settingsSteps';
import {
  clickButton,
  clickDialogButton,
  closeSheet,
} from '@/tests/support/controls';

const NEXT_YEAR = new Date().getFullYear() + 1;

function openSettings(openDevice, event, deviceOptions = {}) {
  return openAsUser(
    openDevice,
    event.organizer,
    `/events/${event.eventId}/settings`,
    deviceOptions,
  );
}

function readEvent({ eventId }) {
  return readDocument(documentPaths.event(eventId));
}

async function listEventDocuments(collectionPath, { eventId }) {
  const { docs } = await getAdminFirestore()
    .collection(collectionPath)
    .where('eventId', '==', eventId)
    .get();
  return docs.map((document) => document.data());
}

test('check 10: a new date reaches another member as a push and a Notice', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent({ startsAt: Date.UTC(NEXT_YEAR, 3, 3, 19) });
  const guest = await joinGuest(event, 'Ana');
  const guestPage = await openAsUser(openDevice, guest, '/');
  await expect
    .poll(
      async () =>
        (await readDocument(documentPaths.profile(guest.userId))).pushToken,
    )
    .toBeTruthy();
  const page = await openSettings(openDevice, event);

  await getRow(page, t('settings.sections.details')).click();
  await page
    .getByLabel(t('wizard.details.start'), { exact: true })
    .fill(`${NEXT_YEAR}-04-10T20:30`);
  await clickButton(page, t('wizard.edit.save'));

  const expectedChange = /3 Apr \d{4}, 21:00 → \w+ 10 Apr \d{4}, 20:30/;
  await expect(
    guestPage.getByText(`Team dinner: ${t('noticeText.titles.time')}`),
  ).toBeVisible();
  await expect
    .poll(() => listEventDocuments('devPushes', event))
    .toEqual([
      expect.objectContaining({ body: expect.stringMatching(expectedChange) }),
    ]);
  await guestPage.getByRole('tab', { name: t('notices.title') }).click();
  await expect(guestPage.getByTestId('notice-card')).toContainText(
    expectedChange,
  );
  await expect(page.getByTestId('group-chat-text')).toContainText(
    expectedChange,
  );
  await expect(page.getByTestId('group-chat-text')).not.toContainText(
    /Olga|Ana/,
  );
});

test('check 11: cancelling locks the answers and reactivating restores them', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent({
    questions: [
      buildQuestion('Main', { Meat: { priceCents: 3500 }, Fish: {} }),
    ],
  });
  const guest = await joinGuest(event, 'Ana');
  await guest.chooseOptions('Main', 'Meat');
  const guestPage = await openAsUser(
    openDevice,
    guest,
    `/events/${event.eventId}`,
  );
  const page = await openSettings(openDevice, event);

  await getRow(page, t('settings.cancel.title')).click();
  await expect(page.getByRole('dialog')).toContainText(
    '1 person will be notified.',
  );
  await submitMessage(
    page,
    t('settings.cancel.title'),
    'The restaurant flooded.',
  );
  await closeSheet(page, t, t('settings.groupChat.title'));

  const banner = guestPage
    .getByTestId('event-screen')
    .getByText(t('event.banners.cancelledTitle'), { exact: true });
  await expect(banner).toBeVisible();
  await expect(
    guestPage.getByTestId('event-screen').getByText('The restaurant flooded.'),
  ).toHaveCount(1);
  await guestPage.getByRole('button', { name: /^Ana/ }).click();
  const fishOption = guestPage.getByRole('radio', { name: /^Fish/ });
  await expect(fishOption).toBeDisabled();
  await expect(guest.chooseOptions('Main', 'Fish')).rejects.toThrow(
    'eventCancelled',
  );

  await getRow(page, t('settings.reactivate.title')).click();
  await submitMessage(page, t('settings.reactivate.title'), '');

  await expect(fishOption).toBeEnabled();
  await expect(guestPage.getByRole('radio', { name: /^Meat/ })).toBeChecked();
  await fishOption.click();
  await expect
    .poll(async () => (await guest.readParty()).persons[0].answers[0].optionId)
    .toBe('Fish');
});

test('an update whose reply is lost keeps its text and is sent once', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent();
  const page = await openSettings(openDevice, event, {
    expectsNetworkFailures: true,
  });
  await page.route(
    '**/sendUpdate',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await getRow(page, t('settings.update.title')).click();
  await submitMessage(
    page,
    t('settings.update.title'),
    'Bring a coat.',
    t('settings.update.submit'),
  );
  await expect(page.getByText(t('refusals.network'))).toBeVisible();
  await clickDialogButton(page, t('settings.update.submit'));

  await expect(page.getByTestId('group-chat-text')).toContainText(
    'Bring a coat.',
  );
  expect(
    await listEventDocuments(collectionPaths.notices(event.eventId), event),
  ).toEqual([expect.objectContaining({ body: 'Bring a coat.' })]);
});

test('guest options changed in quick succession are all saved', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent();
  const page = await openSettings(openDevice, event);

  const decreaseLabel = t('common.decrease', {
    label: t('settings.guests.companionLimit'),
  });
  await clickButton(page, decreaseLabel);
  await clickButton(page, decreaseLabel);
  await getRow(page, t('settings.guests.hideGuestList'), 'switch').click();
  await getRow(page, t('settings.guests.closeJoining'), 'switch').click();
  await getRow(page, t('settings.fullNames.title'), 'switch').click();
  await submitMessage(
    page,
    t('settings.fullNames.title'),
    'Door list',
    t('settings.fullNames.submit'),
  );

  await expect
    .poll(() => readEvent(event))
    .toMatchObject({
      companionLimit: 3,
      isGuestListHidden: true,
      isJoiningOpen: false,
      fullNameRequest: 'Door list',
    });
  await expect(joinGuest(event, 'Latecomer')).rejects.toThrow('joiningClosed');
});

test('a replaced code stops working and the new one is shown', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent();
  const page = await openSettings(openDevice, event);

  await getRow(page, t('settings.code.title')).click();
  await clickDialogButton(page, t('settings.code.title'));

  await expect(
    page.getByText(t('settings.code.replacedMessage')),
  ).toBeVisible();
  const { code } = await readEvent(event);
  await expect(
    page.getByText(
      t('settings.code.replaced', { code: formatEventCode(code) }),
    ),
  ).toBeVisible();
  await expect(
    callEmulator('lookupEvent', { code: event.code }),
  ).rejects.toThrow('codeNotFound');
  expect((await callEmulator('lookupEvent', { code })).preview.title).toBe(
    'Team dinner',
  );
});

test('a promoted guest gets the panel, which closes when the role is removed', async ({
  openDevice,
  t,
}) => {
  const name = 'Álvaro';
  const event = await publishEvent();
  const guest = await joinGuest(event, name);
  await joinGuest(event, 'Berta');
  const page = await openSettings(openDevice, event);

  await getRow(page, t('settings.administrators.title')).click();
  await page.getByRole('searchbox').pressSequentially('alva');
  await expect(page.getByText('Berta')).toBeHidden();
  await clickButton(page, t('settings.administrators.promoteLabel', { name }));
  await clickDialogButton(page, t('settings.administrators.promoteConfirm'));
  await expect(
    page.getByRole('group', { name: t('settings.administrators.title') }),
  ).toContainText(name);

  const guestPage = await openAsUser(
    openDevice,
    guest,
    `/events/${event.eventId}/panel/attendees`,
  );
  await expect(guestPage.getByText('Berta')).toBeVisible();

  await clickButton(page, t('settings.administrators.demoteLabel', { name }));
  await clickDialogButton(page, t('settings.administrators.demoteConfirm'));
  await expect(
    guestPage.getByText(t('shell.administratorsOnlyTitle')),
  ).toBeVisible();
  await expect(guestPage.getByText('Berta')).toHaveCount(0);
});

test('a co-administrator can leave the event but not delete it', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent();
  const { eventId } = event;
  const guest = await joinGuest(event, 'Ana');
  await event.organizer.call('setRole', {
    eventId,
    partyId: guest.partyId,
    role: 'admin',
  });
  const page = await openAsUser(
    openDevice,
    guest,
    `/events/${eventId}/settings`,
  );

  await expect(getRow(page, t('settings.cancel.title'))).toBeVisible();
  await expect(getRow(page, t('settings.delete.title'))).toHaveCount(0);
  await clickButton(page, t('event.leave.action'));
  await clickDialogButton(page, t('event.leave.confirm'));

  await expect(page).toHaveURL('/');
  expect((await guest.readParty()).status).toBe('left');
});

test('typed and pasted dishes are saved in the chosen order', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent();
  const page = await openAsUser(
    openDevice,
    event.organizer,
    `/events/${event.eventId}/edit/menu`,
  );

  await page
    .getByRole('textbox', { name: 'Dish 1', exact: true })
    .pressSequentially('Flan');
  await clickButton(page, t('menu.paste.title'));
  await submitMessage(
    page,
    t('menu.paste.title'),
    '• Soup: with mint',
    t('menu.paste.add', { count: 1 }),
  );
  await clickButton(page, 'Move Dish 2 up');
  await clickButton(page, t('wizard.edit.save'));

  await expect
    .poll(async () => (await readEvent(event)).dishes)
    .toMatchObject([
      { name: 'Soup', description: 'with mint' },
      { name: 'Flan', description: null },
    ]);
});

test('a mistyped IBAN is refused, and a pasted one is saved normalized', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent();
  const page = await openSettings(openDevice, event);
  await getRow(page, t('settings.sections.howToPay')).click();
  await page
    .getByRole('checkbox', { name: t('ledger.methods.transfer') })
    .click();

  await page.getByLabel('IBAN').fill('ES91 2100 0418 4502 0005 1333');
  await clickButton(page, t('wizard.edit.save'));
  await expect(page.getByText(t('validation.ibanInvalid'))).toBeVisible();
  await page.getByLabel('IBAN').fill('IBAN: es91 2100 0418 4502 0005 1332');
  await clickButton(page, t('wizard.edit.save'));

  await expect(page.getByTestId('group-chat-text')).toContainText(
    t('noticeText.paymentInstructions'),
  );
  expect((await readEvent(event)).paymentInstructions).toEqual([
    {
      method: 'transfer',
      destination: 'ES9121000418450200051332',
      collector: null,
      note: null,
    },
  ]);
});
