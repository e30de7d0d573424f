import { createEmulatorUser, signInEmulatorUser } from '@/dev/emulatorClient';
import { documentPaths } from '@/domain/documentPaths';
import {
  fillLogin,
  openAsUser,
  readSessionUserId,
} from '@/tests/support/accountSteps';
import { expect, test } from '@/tests/support/browser';
import { buildQuestion } from '@/tests/support/eventContent';
import {
  createLogin,
  joinGuest,
  publishEvent,
  readDocument,
} from '@/tests/support/scenario';
import { clickButton, clickDialogButton } from '@/tests/support/controls';

async function createGuestWithAnswer() {
  const event = await publishEvent({
    questions: [buildQuestion('main', { Hake: { priceCents: 3500 } })],
  });
  const guest = await joinGuest(event, 'Marta');
  await guest.submit({
    type: 'setAnswer',
    personIds: [guest.partyId],
    questionId: 'main',
    optionIds: ['Hake'],
  });
  return { event, guest };
}

async function signOut(page, t) {
  await page.getByRole('tab', { name: t('profile.title') }).click();
  await clickButton(page, t('profile.signOut.action'));
  await clickDialogButton(page, t('profile.signOut.action'));
}

test('check 3: an anonymous guest links an email account and keeps memberships and answers', async ({
  openDevice,
  t,
}) => {
  const { guest } = await createGuestWithAnswer();
  const login = createLogin();
  const page = await openAsUser(openDevice, guest, '/profile');

  await clickButton(page, t('auth.linkBanner.action'));
  await fillLogin(page, t, login);
  await clickButton(page, t('auth.link.submit'));

  await expect(page.getByTestId('profile-screen')).toContainText(login.email);
  expect((await signInEmulatorUser(login)).userId).toBe(guest.userId);
  await page.getByRole('tab', { name: t('profile.homeTab') }).click();
  await page
    .getByTestId('attending-events')
    .getByRole('button', { name: /Team dinner/ })
    .click();
  await page
    .getByTestId('event-screen')
    .getByRole('button', { name: /^Marta/ })
    .click();
  await expect(page.getByRole('radio', { name: /^Hake/ })).toBeChecked();
});

test('linking to an existing account merges the guest’s events into it @names', async ({
  openDevice,
  t,
}) => {
  const { event, guest } = await createGuestWithAnswer();
  const account = await createEmulatorUser(createLogin());
  await publishEvent({ title: 'Book club' }, { user: account });
  const page = await openAsUser(openDevice, guest, '/account/link', {
    expectsNetworkFailures: true,
  });

  await test.step('a wrong password keeps the guest session', async () => {
    await fillLogin(page, t, { ...account.login, password: 'wrong password' });
    await clickButton(page, t('auth.link.submit'));
    await expect(page.getByText(t('refusals.emailInUse'))).toBeVisible();
    expect(await readSessionUserId(page)).toBe(guest.userId);
  });

  await test.step('a failed merge keeps the guest session', async () => {
    await page.route('**/mergeAccounts', (route) => route.abort(), {
      times: 1,
    });
    await fillLogin(page, t, account.login);
    await clickButton(page, t('auth.link.submit'));
    await expect(page.getByText(t('refusals.network'))).toBeVisible();
    expect(await readSessionUserId(page)).toBe(guest.userId);
  });

  await clickButton(page, t('auth.link.submit'));
  await expect(page.getByTestId('organizing-events')).toContainText(
    'Book club',
  );
  await expect(page.getByTestId('attending-events')).toContainText(
    'Team dinner',
  );
  expect(
    await readDocument(documentPaths.member(event.eventId, account.userId)),
  ).toMatchObject({ partyId: guest.partyId });
  expect((await guest.readParty()).payments).toMatchObject([
    { amountCents: 3500 },
  ]);
});

test('a guest who links Google gets the same user back after signing out @names', async ({
  openDevice,
  t,
}) => {
  const guest = await joinGuest(await publishEvent(), 'Marta');
  const page = await openAsUser(openDevice, guest, '/account/link');

  await clickButton(page, t('auth.google'));
  await expect(page.getByText(t('auth.outcomes.linked'))).toBeVisible();
  await signOut(page, t);
  await clickButton(page, t('auth.google'));

  await expect(page.getByTestId('attending-events')).toBeVisible();
  expect(await readSessionUserId(page)).toBe(guest.userId);
});

test('signing in survives a reload @names', async ({ page, t }) => {
  const { organizer } = await publishEvent();
  await page.goto('/account/signIn');

  await fillLogin(page, t, { ...organizer.login, password: 'wrong' });
  await clickButton(page, t('auth.signIn.submit'));
  await expect(page.getByText(t('refusals.wrongCredentials'))).toBeVisible();
  await fillLogin(page, t, {
    ...organizer.login,
    email: ` ${organizer.login.email.toUpperCase()} `,
  });
  await clickButton(page, t('auth.signIn.submit'));
  await expect(page.getByTestId('organizing-events')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: t('profile.title') }).click();
  await expect(page.getByTestId('profile-screen')).toContainText(
    organizer.login.email,
  );
  // Contacts were never cached, so this row proves that the server accepts the restored session.
  await expect(page.getByText(t('profile.contacts.phone.add'))).toBeVisible();
});

test('signing out warns an unlinked guest and clears the device and the push token @names', async ({
  openDevice,
  t,
}) => {
  const guest = await joinGuest(await publishEvent(), 'Marta');
  const readPushToken = async () =>
    (await readDocument(documentPaths.profile(guest.userId))).pushToken;
  const page = await openAsUser(openDevice, guest, '/profile');
  const listStoredKeys = () =>
    page.evaluate(() =>
      Object.keys(localStorage).filter((key) => key.startsWith('brindalo/')),
    );
  await expect.poll(readPushToken).not.toBeNull();
  expect((await listStoredKeys()).join()).toContain(guest.userId);

  await clickButton(page, t('profile.signOut.action'));
  await expect(page.getByRole('dialog')).toContainText(
    t('profile.signOut.anonymousMessage'),
  );
  await clickDialogButton(page, t('profile.signOut.action'));

  await expect(
    page.getByRole('button', { name: t('auth.google') }),
  ).toBeVisible();
  await expect.poll(listStoredKeys).toEqual([]);
  expect(await readPushToken()).toBeNull();
});

test('deleting an account does what it announced, after an interruption too @names', async ({
  openDevice,
  t,
}) => {
  const sharedEvent = await publishEvent({ title: 'Shared dinner' });
  const { organizer } = sharedEvent;
  const soloEvent = await publishEvent(
    { title: 'Solo dinner' },
    { user: organizer },
  );
  const administrator = await joinGuest(sharedEvent, 'Pablo');
  await organizer.call('setRole', {
    eventId: sharedEvent.eventId,
    partyId: administrator.partyId,
    role: 'admin',
  });
  const page = await openAsUser(openDevice, organizer, '/delete-account', {
    expectsNetworkFailures: true,
  });
  async function requestDeletion() {
    await clickButton(page, t('profile.deleteAccount.submit'));
    await clickDialogButton(page, t('profile.deleteAccount.confirm'));
  }

  await expect(page.getByTestId('deletion-outcome')).toHaveText([
    /Solo dinner.*deleted for everyone/,
    /Shared dinner.*Pablo becomes the organizer/,
  ]);
  await page.route('**/deleteAccount', (route) => route.abort(), { times: 1 });
  await requestDeletion();
  await expect(
    page.getByText(t('profile.deleteAccount.interrupted')),
  ).toBeVisible();
  await requestDeletion();

  await expect(
    page.getByRole('button', { name: t('auth.google') }),
  ).toBeVisible();
  expect(
    await readDocument(documentPaths.profile(organizer.userId)),
  ).toBeUndefined();
  expect(
    await readDocument(documentPaths.event(soloEvent.eventId)),
  ).toBeUndefined();
  expect(
    await readDocument(documentPaths.event(sharedEvent.eventId)),
  ).toMatchObject({ hostName: 'Pablo' });
});
