import { readFile } from 'node:fs/promises';
import { expect, test } from '@/tests/support/browser';
import { decodeQr } from '@/tests/support/decodeQr';
import { publishEvent, signInDevice } from '@/tests/support/scenario';

async function openShareScreen(openDevice) {
  const event = await publishEvent();
  const page = await openDevice({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await signInDevice(page, event.organizer);
  await page.goto(`/events/${event.eventId}/share`);
  return { page, link: new URL(`/e/${event.code}`, page.url()).href };
}

test('a browser without a share sheet copies the invitation text', async ({
  openDevice,
  t,
}) => {
  const { page, link } = await openShareScreen(openDevice);

  await page.getByRole('button', { name: t('share.submit') }).click();

  await expect(page.getByText(t('share.textCopied'))).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    link,
  );
});

test('the invitation image holds a QR code of the link', async ({
  openDevice,
  t,
}) => {
  const { page, link } = await openShareScreen(openDevice);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: t('share.shareImage') }).click(),
  ]);

  expect(decodeQr(await readFile(await download.path()))).toBe(link);
});
