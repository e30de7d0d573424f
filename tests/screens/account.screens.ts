import { randomUUID } from 'node:crypto';
import {
  addHiddenFullName,
  fillLogin,
  openAsUser,
} from '@/tests/support/accountSteps';
import { expect, test } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/captureScreen';
import { DAY_MS } from '@/tests/support/eventContent';
import { joinGuest, publishEvent } from '@/tests/support/scenario';
import {
  clickButton,
  clickDialogButton,
  fillField,
} from '@/tests/support/controls';

const FULL_NAME = 'María de los Ángeles Quiroga';
const FULL_HEIGHT = { fullHeight: true };

async function captureWithText(page, text, name, options = {}) {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, name, options);
}

test('signing in', async ({ page, t }) => {
  await page.goto('/account/signUp');
  await captureWithText(page, t('auth.signUp.title'), 'account-sign-up');

  await page.getByRole('radio', { name: t('auth.modes.signIn') }).click();
  await fillLogin(page, t, {
    email: 'nobody@example.com',
    password: 'wrong password',
  });
  await clickButton(page, t('auth.signIn.submit'));
  await captureWithText(
    page,
    t('refusals.wrongCredentials'),
    'account-sign-in-refused',
  );

  await clickButton(page, t('auth.forgotPassword'));
  await captureWithText(page, t('auth.reset.message'), 'account-reset');
  await fillField(page, t('auth.email'), 'nobody@example.com');
  await clickButton(page, t('auth.reset.submit'));
  await captureWithText(page, t('auth.reset.sentTitle'), 'account-reset-sent');
});

test('profile and notices', async ({ openDevice, t }) => {
  const dinner = await publishEvent({
    templateKey: 'companyDinner',
    title: 'Winter company dinner',
    fullNameRequest: 'The venue checks names at the door.',
  });
  const user = await joinGuest(dinner, 'Geles', { isNickname: true });
  await addHiddenFullName(user, 'Geles', FULL_NAME);
  await publishEvent(
    { templateKey: 'friends', title: 'Pizza night' },
    { user, name: FULL_NAME },
  );
  const birthday = await publishEvent(
    { templateKey: 'birthday', title: 'Leo turns 40' },
    { user, name: FULL_NAME },
  );
  const administrator = await joinGuest(birthday, 'Pablo Ruiz');
  await user.call('setRole', {
    eventId: birthday.eventId,
    partyId: administrator.partyId,
    role: 'admin',
  });

  const page = await openAsUser(openDevice, user, '/profile');
  const eventRow = page
    .getByTestId('event-appearances')
    .getByRole('button', { name: dinner.content.title });
  await expect(eventRow).toBeVisible();
  await captureWithText(page, t('profile.preview.noContacts'), 'profile');

  await page
    .getByRole('switch', { name: t('profile.contacts.phone.share') })
    .click();
  await fillField(page, t('profile.contacts.phone.label'), '+34 612345678');
  await captureScreen(page, 'profile-phone');
  await clickButton(page, t('profile.contacts.saveAndShare'));
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await fillField(page, t('profile.names.nickname'), '');
  await captureWithText(
    page,
    '+34 612 34 56 78',
    'profile-unsaved',
    FULL_HEIGHT,
  );
  await clickButton(page, t('profile.names.save'));
  await captureWithText(page, t('profile.reveal.title'), 'profile-reveal');
  await clickDialogButton(page, t('profile.reveal.cancel'));
  await clickButton(page, t('common.discard'));

  await eventRow.click();
  await page
    .getByRole('radio', {
      name: new RegExp(`^${t('profile.eventName.sources.nickname')}`),
    })
    .click();
  await page
    .getByRole('switch', { name: t('profile.eventName.consent') })
    .click();
  await captureScreen(page, 'event-name', FULL_HEIGHT);
  await clickButton(page, t('common.back'));
  await clickDialogButton(page, t('common.discard'));

  for (const [buttonName, text, name] of [
    [t('auth.linkBanner.action'), t('auth.link.title'), 'account-link'],
    [t('privacy.title'), t('privacy.headline'), 'privacy'],
    [t('help.title'), t('help.groups.guests'), 'help'],
    [t('profile.deleteAccount.title'), 'Pablo Ruiz', 'delete-account'],
  ]) {
    await clickButton(page, buttonName);
    await captureWithText(page, text, name, FULL_HEIGHT);
    await clickButton(page, t('common.back'));
  }

  await page.getByRole('tab', { name: t('notices.title') }).click();
  await captureWithText(page, t('notices.emptyTitle'), 'notices-empty');
  const { eventId, content, organizer } = dinner;
  await user.call('sendUpdate', {
    eventId: birthday.eventId,
    noticeId: randomUUID(),
    body: 'It’s a surprise: not a word to Leo!',
  });
  await organizer.call('updateEvent', {
    eventId,
    previous: content,
    next: {
      ...content,
      startsAt: content.startsAt + DAY_MS,
      venueName: 'Casa Botín',
    },
  });
  await administrator.call('sendUpdate', {
    eventId: birthday.eventId,
    noticeId: randomUUID(),
    body: 'The cake is ordered. Who brings candles?',
  });
  await expect(page.getByTestId('notice-card').first()).toContainText(
    'Pablo Ruiz',
  );
  await captureScreen(page, 'notices');

  await page
    .getByTestId('notice-card')
    .filter({ hasText: content.title })
    .click();
  await expect(page.getByTestId('event-screen')).toBeVisible();
  await organizer.call('sendUpdate', {
    eventId,
    noticeId: randomUUID(),
    body: 'The bus leaves the office at 20:15.',
  });
  await captureWithText(page, t('notices.markRead'), 'event-notices');
});

test('who’s coming', async ({ openDevice, t }) => {
  const event = await publishEvent({
    templateKey: 'birthday',
    title: 'Leo turns 40',
  });
  const { eventId, content, organizer } = event;
  const [user, otherGuest] = await Promise.all(
    [
      'Geles',
      'Ana García',
      'Pepe',
      'Pepe',
      '山田 太郎',
      'Maximiliano Fernández de Córdoba',
    ].map((name) => joinGuest(event, name)),
  );
  await otherGuest.submit({
    type: 'addCompanion',
    personId: randomUUID(),
    name: 'Luis',
    attending: 'yes',
  });

  const page = await openAsUser(openDevice, user, `/events/${eventId}/guests`);
  await expect(page.getByTestId('guest-row').first()).toBeVisible();
  await captureWithText(
    page,
    t('profile.guestList.goingCount', { count: 8 }),
    'guest-list',
  );

  await organizer.call('updateEvent', {
    eventId,
    previous: content,
    next: { ...content, isGuestListHidden: true },
  });
  await captureWithText(
    page,
    t('profile.guestList.hiddenMessage'),
    'guest-list-hidden',
  );
});
