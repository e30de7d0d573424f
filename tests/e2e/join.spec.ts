import { EMPTY_ATTENDANCE } from '@/domain/event/defaults';
import { expect, test } from '@/tests/support/browser';
import { DAY_MS } from '@/tests/support/eventContent';
import {
  createPersonalInvitation,
  readDeviceParty,
  readDeviceUser,
} from '@/tests/support/invitations';
import {
  joinGuest,
  publishEvent,
  signInDevice,
} from '@/tests/support/scenario';

test('check 2: a new device joins with a lower-case code as an anonymous guest', async ({
  page,
  t,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: t('home.join') }).click();
  await page.getByLabel(t('join.codeLabel')).fill('k7m3q9txa');
  await page.getByRole('button', { name: t('join.findEvent') }).click();
  await page.getByLabel(t('join.nameLabel')).fill('Nuria Vidal');
  await page.getByRole('button', { name: t('join.replies.yes') }).click();

  await expect(page).toHaveURL(/\/events\/[\w-]+$/);
  await expect(
    page.getByRole('heading', { name: 'Elena & Marco’s wedding' }).first(),
  ).toBeVisible();
  expect(await readDeviceUser(page)).toMatchObject({ isAnonymous: true });
});

test('a link shows the invitation without an account, and one field and one tap join', async ({
  page,
  t,
}) => {
  const event = await publishEvent({
    venueName: 'Casa Lucio',
    dressCode: 'Something red',
    attendance: { ...EMPTY_ATTENDANCE, priceCents: 4500 },
  });
  await page.goto(`/e/${event.code.toLowerCase()}/?utm_source=chat`);

  const preview = page.getByTestId('invitation-preview');
  for (const text of [
    'Team dinner',
    'Olga Ortiz invites you',
    'Casa Lucio',
    'Something red',
    '€45.00 per person',
  ]) {
    await expect(preview).toContainText(text);
  }
  expect(await readDeviceUser(page)).toBeNull();

  await page.getByLabel(t('join.nameLabel')).fill('  Pepe ');
  await page.getByRole('button', { name: t('join.replies.no') }).click();

  await expect(page).toHaveURL(`/events/${event.eventId}`);
  const party = await readDeviceParty(page, event.eventId);
  expect(party.persons).toMatchObject([{ name: 'Pepe', attending: 'no' }]);
});

test('each pasted form of a code finds its event', async ({ page, t }) => {
  // A closed event offers the way back to the code field, which saves a page load for each form.
  const { code } = await publishEvent({ isJoiningOpen: false });
  const groups = code.match(/.../g);
  await page.goto('/e');

  for (const text of [
    ` ${groups.join(' ').toLowerCase()} `,
    groups.join('-'),
    `Hi all! Dinner is on Friday, the code is ${code}. See you there`,
    `https://brindalo.example/e/${code}/?fbclid=abc`,
  ]) {
    await page.getByLabel(t('join.codeLabel')).fill(text);
    await page.keyboard.press('Enter');
    await expect(
      page.getByRole('heading', { name: 'Team dinner' }),
    ).toBeVisible();
    await page.getByRole('button', { name: t('join.otherCode') }).click();
  }
});

test('a wrong code is explained and stays in the field', async ({
  page,
  t,
}) => {
  await page.goto('/e');
  await page.getByLabel(t('join.codeLabel')).fill('Z9ZZZZZZZ');
  await page.keyboard.press('Enter');

  await expect(page.getByText(t('refusals.codeNotFound'))).toBeVisible();
  await expect(page.getByLabel(t('join.codeLabel'))).toHaveValue('Z9ZZZZZZZ');
});

test('an event that fills up while the guest types offers the waiting list', async ({
  page,
  t,
}) => {
  const event = await publishEvent({
    attendance: { ...EMPTY_ATTENDANCE, capacity: 2 },
  });
  await Promise.all([
    page.waitForResponse('**/lookupEvent'),
    page.goto(`/e/${event.code}`),
  ]);
  await page.getByLabel(t('join.nameLabel')).fill('Pepe');
  await joinGuest(event, 'Ana');

  await page.getByRole('button', { name: t('join.replies.yes') }).click();
  await expect(page.getByText(t('refusals.eventFull'))).toBeVisible();
  await page.getByRole('button', { name: t('join.replies.waiting') }).click();

  await expect(page).toHaveURL(`/events/${event.eventId}`);
  const party = await readDeviceParty(page, event.eventId);
  expect(party.waitingTickets).toHaveLength(1);
});

test('an event that has ended can be joined without a place', async ({
  page,
  t,
}) => {
  const event = await publishEvent({ startsAt: Date.now() - 7 * DAY_MS });
  await page.goto(`/e/${event.code}`);
  await expect(page.getByText(t('invitation.states.over.title'))).toBeVisible();

  await page.getByLabel(t('join.nameLabel')).fill('Pepe');
  await page.getByRole('button', { name: t('join.follow') }).click();

  await expect(page).toHaveURL(`/events/${event.eventId}`);
});

test('joining offline asks for a connection and keeps the typed name @offline', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent();
  const page = await openDevice({ expectsNetworkFailures: true });
  await page.goto('/');
  await page.getByRole('button', { name: t('home.join') }).click();
  await page.getByLabel(t('join.codeLabel')).fill(event.code);
  await page.keyboard.press('Enter');
  await page.getByLabel(t('join.nameLabel')).fill('Pepe');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('join.replies.yes') }).click();
  await expect(page.getByText(t('refusals.network'))).toBeVisible();
  await expect(page.getByLabel(t('join.nameLabel'))).toHaveValue('Pepe');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: t('join.replies.yes') }).click();
  await expect(page).toHaveURL(`/events/${event.eventId}`);
});

test('a member who opens the link goes straight to the event', async ({
  page,
}) => {
  const event = await publishEvent();
  await signInDevice(page, event.organizer);

  await page.goto(`/e/${event.code}`);

  await expect(page).toHaveURL(`/events/${event.eventId}`);
});

test('a personal link hands its party to the first guest who accepts it', async ({
  page,
  openDevice,
  t,
}) => {
  const event = await publishEvent();
  const { partyId, token } = await createPersonalInvitation(
    event,
    'Carmen Ruiz',
    ['Luis'],
  );
  await page.goto(`/p/${token}`);
  await expect(page.getByText('For Carmen Ruiz and 1 companion')).toBeVisible();

  await page.getByRole('button', { name: t('join.claim.submit') }).click();

  await expect(page).toHaveURL(`/events/${event.eventId}`);
  expect((await readDeviceParty(page, event.eventId)).id).toBe(partyId);
  const secondPage = await openDevice();
  await secondPage.goto(`/p/${token}`);
  await expect(secondPage.getByText(t('refusals.linkInvalid'))).toBeVisible();
});
