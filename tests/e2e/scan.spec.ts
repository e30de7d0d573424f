import { expect, test } from '@/tests/support/browser';
import {
  FAKE_CAMERA_OPTIONS,
  removeCameraImage,
  setCameraImage,
} from '@/tests/support/fakeCamera';
import { publishEvent, signInDevice } from '@/tests/support/scenario';

test.use(FAKE_CAMERA_OPTIONS);
test.afterAll(removeCameraImage);

test('scanning the QR code on Share opens the invitation', async ({
  page,
  openDevice,
  t,
}) => {
  const event = await publishEvent();
  await signInDevice(page, event.organizer);
  await page.goto(`/events/${event.eventId}/share`);
  await setCameraImage(await page.getByTestId('event-qr').screenshot());
  const guest = await openDevice({ permissions: ['camera'] });

  await guest.goto('/e');
  await guest.getByRole('button', { name: t('join.scan.title') }).click();

  await expect(guest).toHaveURL(`/e/${event.code}`);
  await expect(
    guest.getByRole('heading', { name: 'Team dinner' }),
  ).toBeVisible();
});

test('a denied camera permission falls back to typing the code', async ({
  page,
  t,
}) => {
  const event = await publishEvent();
  await page.goto('/scan');
  await expect(page.getByText(t('join.scan.deniedMessage'))).toBeVisible();

  await page.getByLabel(t('join.codeLabel')).fill(event.code);
  await page.getByRole('button', { name: t('join.findEvent') }).click();

  await expect(
    page.getByRole('heading', { name: 'Team dinner' }),
  ).toBeVisible();
});
