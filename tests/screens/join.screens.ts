import { PNG } from 'pngjs';
import { createEmulatorUser } from '@/dev/emulatorClient';
import { fromWallClock, toWallClock } from '@/domain/dates';
import { EMPTY_ATTENDANCE } from '@/domain/event/defaults';
import { expect, test } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/captureScreen';
import { WEDDING_DRESS_CODE } from '@/tests/support/dressCode';
import { buildQuestion, DAY_MS } from '@/tests/support/eventContent';
import {
  FAKE_CAMERA_OPTIONS,
  removeCameraImage,
  setCameraImage,
} from '@/tests/support/fakeCamera';
import { createPersonalInvitation } from '@/tests/support/invitations';
import {
  joinGuest,
  publishEvent,
  signInDevice,
} from '@/tests/support/scenario';

const TIME_ZONE = 'Europe/Madrid';

function getStartTime(dayOffset, time) {
  const { date } = toWallClock(Date.now() + dayOffset * DAY_MS, TIME_ZONE);
  return fromWallClock({ date, time }, TIME_ZONE);
}

const WEDDING = {
  ...WEDDING_DRESS_CODE,
  templateKey: 'wedding',
  title: 'Clara & Hugo’s wedding',
  startsAt: getStartTime(24, '18:30'),
  venueName: 'Finca El Romeral',
  address: 'Camino del Molino 12, Chinchón',
  questions: [
    buildQuestion('menu', { meat: {}, fish: {} }, { required: true }),
  ],
};
const BIRTHDAY = {
  templateKey: 'birthday',
  title: 'Marina turns 30',
  startsAt: getStartTime(11, '21:00'),
  venueName: 'Azotea del Círculo',
  dressCode: 'A touch of gold',
};
const DINNER = {
  templateKey: 'companyDinner',
  title: 'Studio dinner',
  startsAt: getStartTime(18, '21:00'),
  venueName: 'Casa Lucio',
  attendance: { ...EMPTY_ATTENDANCE, priceCents: 4500 },
};

function cancelEvent({ eventId, organizer }) {
  return organizer.call('setEventStatus', {
    eventId,
    status: 'cancelled',
    message: null,
  });
}

async function submitCode(page, t, code) {
  await page.getByLabel(t('join.codeLabel')).fill(code);
  await page.getByRole('button', { name: t('join.findEvent') }).click();
}

test.use(FAKE_CAMERA_OPTIONS);
test.beforeAll(() =>
  setCameraImage(PNG.sync.write(new PNG({ width: 1, height: 1 }))),
);
test.afterAll(removeCameraImage);

test('Welcome, Join, Claim and Scan', async ({ page, t }) => {
  const [wedding, full, repliesClosed, joiningClosed] = await Promise.all([
    publishEvent(WEDDING, { name: 'Clara Soler' }),
    publishEvent({
      ...DINNER,
      attendance: { ...DINNER.attendance, capacity: 1 },
    }),
    publishEvent({
      ...BIRTHDAY,
      attendance: { ...EMPTY_ATTENDANCE, deadline: Date.now() - DAY_MS },
    }),
    publishEvent({ ...DINNER, isJoiningOpen: false }),
  ]);
  const { token } = await createPersonalInvitation(wedding, 'Carmen Ruiz', [
    'Luis',
  ]);

  async function reopenJoin() {
    await page.getByRole('button', { name: t('common.back') }).click();
    await page.getByRole('button', { name: t('home.join') }).click();
  }

  async function captureInvitation(name, code, expectedText) {
    await submitCode(page, t, code);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, name);
    await reopenJoin();
  }

  await page.goto('/');
  await expect(
    page.getByRole('button', { name: t('home.create') }),
  ).toBeVisible();
  await captureScreen(page, 'welcome');
  await page.getByRole('button', { name: t('home.join') }).click();
  await expect(page.getByLabel(t('join.codeLabel'))).toBeVisible();
  await captureScreen(page, 'join-code');

  await captureInvitation(
    'join-code-invalid',
    'K7M 3Q0',
    t('join.codeInvalid'),
  );
  await captureInvitation('join-preview', wedding.code, WEDDING.title);
  await captureInvitation(
    'join-full',
    full.code,
    t('invitation.states.full.title'),
  );
  await captureInvitation(
    'join-replies-closed',
    repliesClosed.code,
    t('invitation.states.repliesClosed.title'),
  );
  await captureInvitation(
    'join-closed',
    joiningClosed.code,
    t('invitation.states.joiningClosed.title'),
  );
  await cancelEvent(repliesClosed);
  await captureInvitation(
    'join-cancelled',
    repliesClosed.code,
    t('invitation.states.cancelled.title'),
  );
  await captureInvitation('claim', `/p/${token}`, t('join.claim.message'));
  await captureInvitation(
    'claim-expired',
    `/p/${'0'.repeat(32)}`,
    t('refusals.linkInvalid'),
  );

  await page.getByRole('button', { name: t('join.scan.title') }).click();
  await expect(page.getByText(t('join.scan.deniedMessage'))).toBeVisible();
  await captureScreen(page, 'scan-denied');
  await page.context().grantPermissions(['camera']);
  await page.getByRole('button', { name: t('join.scan.retry') }).click();
  await expect(page.locator('video')).toBeVisible();
  await captureScreen(page, 'scan');
});

test('Home and Share', async ({ page, t }) => {
  const user = await createEmulatorUser();
  const asMarina = { user, name: 'Marina Costa' };
  const [wedding, dinner] = await Promise.all([
    publishEvent(WEDDING, { name: 'Clara Soler' }),
    publishEvent(DINNER),
  ]);
  await signInDevice(page, user);
  await page.goto('/');
  await expect(
    page.getByRole('button', { name: t('home.createFirst') }),
  ).toBeVisible();
  await captureScreen(page, 'home-empty');

  await joinGuest(dinner, asMarina.name, { user });
  await expect(
    page.getByRole('button', { name: t('home.tiles.payments') }),
  ).toContainText('45');
  await captureScreen(page, 'home-guest');

  await user.call('updateProfile', {
    fullName: asMarina.name,
    nickname: 'Mari',
    showNickname: false,
  });
  await page.getByRole('button', { name: t('home.createOrJoin') }).click();
  const joinTile = page
    .getByRole('dialog')
    .getByRole('button', { name: t('home.join') });
  await expect(joinTile).toBeInViewport();
  await captureScreen(page, 'home-sheet');
  await joinTile.click();
  await submitCode(page, t, wedding.code);
  await page.getByRole('radio', { name: 'Mari', exact: true }).click();
  await captureScreen(page, 'join-two-names', { fullHeight: true });
  await page.getByRole('button', { name: t('common.back') }).click();

  await joinGuest(wedding, asMarina.name, { user });
  await publishEvent(BIRTHDAY, asMarina);
  await publishEvent(
    {
      templateKey: 'farewell',
      title: 'Farewell, Tomás',
      startsAt: getStartTime(-20, '20:00'),
    },
    asMarina,
  );
  await page.getByRole('button', { name: t('home.tiles.invite') }).click();
  await expect(page.getByTestId('event-qr')).toBeVisible();
  await captureScreen(page, 'share-unlinked', { fullHeight: true });
  await captureScreen(page, 'share');
  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByTestId('next-event')).toBeVisible();
  await captureScreen(page, 'home');

  await cancelEvent(dinner);
  await expect(page.getByTestId('attending-events')).toContainText(
    t('home.unread', { count: 1 }),
  );
  await expect(page.getByTestId('past-events')).toContainText(
    'Farewell, Tomás',
  );
  await captureScreen(page, 'home-lists', { fullHeight: true });
});
