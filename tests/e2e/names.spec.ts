import { randomUUID } from 'node:crypto';
import { documentPaths } from '@/domain/documentPaths';
import { addHiddenFullName, openAsUser } from '@/tests/support/accountSteps';
import { expect, test } from '@/tests/support/browser';
import {
  joinGuest,
  publishEvent,
  readDocument,
} from '@/tests/support/scenario';
import {
  clickButton,
  clickDialogButton,
  fillField,
} from '@/tests/support/controls';

const FULL_NAME = 'Marta Quiroga';

function getEventRow(page, title) {
  return page
    .getByTestId('event-appearances')
    .getByRole('button', { name: title });
}

function sendUpdate({ organizer, eventId }, body) {
  return organizer.call('sendUpdate', {
    eventId,
    noticeId: randomUUID(),
    body,
  });
}

test('a nickname for one event leaves the other events as they were @names', async ({
  openDevice,
  t,
}) => {
  const guest = await joinGuest(
    await publishEvent({ title: 'Company dinner' }),
    FULL_NAME,
  );
  const friend = await joinGuest(
    await publishEvent({ title: 'Pizza night' }),
    FULL_NAME,
    { user: guest },
  );
  const page = await openAsUser(openDevice, guest, '/profile');

  await getEventRow(page, 'Pizza night').click();
  await page
    .getByRole('radio', { name: t('profile.eventName.sources.nickname') })
    .click();
  await fillField(page, t('profile.eventName.nickname'), '  Tuti 🍕 ');
  await expect(
    page.getByTestId('event-name-screen').getByTestId('guest-preview'),
  ).toContainText('Tuti 🍕');
  await clickButton(page, t('common.save'));

  await expect(getEventRow(page, 'Pizza night')).toContainText(
    'Nickname: Tuti 🍕',
  );
  await expect(getEventRow(page, 'Company dinner')).toContainText(
    `Full name: ${FULL_NAME}`,
  );
  expect(JSON.stringify(await friend.readParty())).not.toMatch(/quiroga/i);
});

test('clearing a nickname that is in use asks before revealing the full name @names', async ({
  openDevice,
  t,
}) => {
  const guest = await joinGuest(await publishEvent(), 'Tuti', {
    isNickname: true,
  });
  await addHiddenFullName(guest, 'Tuti', FULL_NAME);
  const page = await openAsUser(openDevice, guest, '/profile');

  await expect(getEventRow(page, 'Team dinner')).toContainText('Tuti');
  await fillField(page, t('profile.names.nickname'), '');
  await clickButton(page, t('profile.names.save'));
  await expect(page.getByRole('dialog')).toContainText('Team dinner');
  await clickDialogButton(page, t('profile.reveal.cancel'));
  expect((await guest.readParty()).persons[0].name).toBe('Tuti');

  await clickButton(page, t('profile.names.save'));
  await clickDialogButton(page, t('profile.reveal.confirm'));
  await expect(getEventRow(page, 'Team dinner')).toContainText(FULL_NAME);
});

test('a change of name rewords an old Notice on another member’s screen @names', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent({}, { name: 'Olga Ortiz' });
  const guest = await joinGuest(event, 'Marta');
  await sendUpdate(event, 'Bring a coat');
  const guestPage = await openAsUser(openDevice, guest, '/notices');
  await expect(guestPage.getByTestId('notice-card')).toContainText(
    'from Olga Ortiz',
  );

  const organizerPage = await openAsUser(
    openDevice,
    event.organizer,
    '/profile',
  );
  await fillField(organizerPage, t('profile.names.nickname'), 'Oli');
  await organizerPage
    .getByRole('switch', { name: t('profile.names.showNickname') })
    .click();
  await clickButton(organizerPage, t('profile.names.save'));

  await expect(guestPage.getByTestId('notice-card')).toContainText('from Oli');
  await expect(guestPage.locator('body')).not.toContainText('Ortiz');
});

test('the guest list marks namesakes and takes role badges from membership @names', async ({
  openDevice,
}) => {
  const event = await publishEvent({}, { name: 'Olga Ortiz' });
  const guest = await joinGuest(event, 'Pepe');
  const namesake = await joinGuest(event, 'pépe', { isNickname: true });
  await addHiddenFullName(namesake, 'pépe', 'José Zubiri');
  await namesake.submit({
    type: 'addCompanion',
    personId: randomUUID(),
    name: 'Ana',
    attending: 'yes',
  });
  await joinGuest(event, 'Organizer', { isNickname: true });

  const page = await openAsUser(
    openDevice,
    guest,
    `/events/${event.eventId}/guests`,
  );

  // Each row starts with its avatar's initials.
  await expect(page.getByTestId('guest-row')).toHaveText([
    /^OOOlga Ortiz.Organizer$/,
    /^OOrganizer$/,
    /^PPepeYou/,
    /^Ppépe · 2.\+1$/,
  ]);
});

test('administrators see a full name only while the guest consents @names', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent({ fullNameRequest: 'For the door list' });
  const guest = await joinGuest(event, 'Tuti', { isNickname: true });
  const panelPage = await openAsUser(
    openDevice,
    event.organizer,
    `/events/${event.eventId}/panel/attendees`,
  );
  await expect(panelPage.getByText('Tuti')).toBeVisible();
  const page = await openAsUser(openDevice, guest, '/profile');
  const consentSwitch = page.getByRole('switch', {
    name: t('profile.eventName.consent'),
  });

  await getEventRow(page, 'Team dinner').click();
  await expect(page.getByText('For the door list')).toBeVisible();
  await expect(consentSwitch).not.toBeChecked();
  await consentSwitch.click();
  await fillField(page, t('profile.names.fullName'), FULL_NAME);
  await clickButton(page, t('common.save'));
  await expect(panelPage.getByText(FULL_NAME)).toBeVisible();
  expect(
    await readDocument(documentPaths.member(event.eventId, guest.userId)),
  ).toMatchObject({ shownName: 'Tuti' });

  await getEventRow(page, 'Team dinner').click();
  await consentSwitch.click();
  await clickButton(page, t('common.save'));
  await expect(panelPage.getByText(FULL_NAME)).toHaveCount(0);
});

test('a phone is shared as typed, and separately from the email @names', async ({
  openDevice,
  t,
}) => {
  const guest = await joinGuest(await publishEvent(), 'Marta');
  const readContact = (kind) =>
    readDocument(documentPaths.contact(guest.userId, kind));
  const page = await openAsUser(openDevice, guest, '/profile');
  const shareSwitch = page.getByRole('switch', {
    name: t('profile.contacts.phone.share'),
  });

  await shareSwitch.click();
  await fillField(page, t('profile.contacts.phone.label'), '612');
  await clickButton(page, t('profile.contacts.saveAndShare'));
  await expect(page.getByText(t('validation.phoneInvalid'))).toBeVisible();
  await fillField(
    page,
    t('profile.contacts.phone.label'),
    '(0034) 612-345.678',
  );
  await clickButton(page, t('profile.contacts.saveAndShare'));

  await expect(page.getByTestId('administrator-preview')).toContainText(
    '+34 612 34 56 78',
  );
  expect(await readContact('phone')).toMatchObject({
    value: '+34612345678',
    isShared: true,
  });
  expect(await readContact('email')).toMatchObject({ isShared: false });

  await shareSwitch.click();
  await expect(shareSwitch).not.toBeChecked();
  expect(await readContact('phone')).toMatchObject({ isShared: false });
});

test('a new Notice is pushed, opens its event and is unread until the feed is seen @names', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent();
  const guest = await joinGuest(event, 'Marta');
  const page = await openAsUser(openDevice, guest, '/');
  await expect(page.getByTestId('attending-events')).toBeVisible();

  await sendUpdate(event, 'Bring a coat');
  await expect(page.getByRole('tab', { name: 'Notices, 1' })).toBeVisible();
  await page.getByText('Team dinner: New message').click();
  await expect(page.getByTestId('event-notices')).toContainText('Bring a coat');

  await clickButton(page, t('notices.seeAll'));
  await expect(
    page.getByTestId('notice-card').getByText('New', { exact: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Notices', exact: true }),
  ).toBeVisible();
});
