import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import { fromWallClock } from '@/domain/dates';
import { documentPaths } from '@/domain/documentPaths';
import { openAsUser } from '@/tests/support/accountSteps';
import { expect, test } from '@/tests/support/browser';
import { WEDDING_DRESS_CODE } from '@/tests/support/dressCode';
import { buildQuestion } from '@/tests/support/eventContent';
import {
  joinGuest,
  publishEvent,
  readDocument,
} from '@/tests/support/scenario';
import { clickButton, clickDialogButton } from '@/tests/support/controls';

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, buttonName),
  ]);
  return readFile(await download.path());
}

test('a dinner on 3 April at 21:00 in Madrid is stored as 19:00 UTC and reads 21:00 in Tokyo', async ({
  openDevice,
  t,
}) => {
  const year = new Date().getFullYear() + 1;
  const event = await publishEvent({
    startsAt: fromWallClock(
      { date: `${year}-04-03`, time: '21:00' },
      'Europe/Madrid',
    ),
  });
  const guest = await joinGuest(event, 'Yuki');
  const page = await openAsUser(openDevice, guest, `/events/${event.eventId}`, {
    timezoneId: 'Asia/Tokyo',
  });

  expect(
    (await readDocument(documentPaths.event(event.eventId))).startsAt,
  ).toBe(Date.UTC(year, 3, 3, 19));
  await expect(page.getByTestId('event-screen')).toContainText(
    `3 Apr ${year}, 21:00 (Madrid time)`,
  );
  expect(
    String(await downloadFile(page, t('event.calendar.action'))),
  ).toContain(`DTSTART:${year}0403T190000Z`);
});

test('leaving says what it frees and what stays on record', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent({
    questions: [
      buildQuestion('bus', { seat: { capacity: 5, priceCents: 7000 } }),
    ],
  });
  const guest = await joinGuest(event, 'Marta');
  await guest.chooseOptions('bus', 'seat');
  await guest.declareAll();
  const page = await openAsUser(openDevice, guest, `/events/${event.eventId}`);

  await clickButton(page, t('event.leave.action'));
  await expect(page.getByRole('dialog')).toContainText(
    'Frees 1 place. Clears 1 answer. €70.00 already paid stays on record.',
  );
  await clickDialogButton(page, t('event.leave.confirm'));

  await expect(page.getByTestId('home-screen')).toBeVisible();
  expect((await guest.readParty()).status).toBe('left');
});

test('a changed dress code shows "Updated" until it is opened, and can be shared as an image @dress-code', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent({ dressCode: 'Something blue' });
  const page = await openAsUser(
    openDevice,
    await joinGuest(event, 'Marta'),
    `/events/${event.eventId}`,
  );
  const card = page.getByTestId('dress-code-card');
  await expect(card).not.toContainText('Updated');

  await event.updateContent(WEDDING_DRESS_CODE);
  await expect(card).toContainText('Updated');
  await card.click();
  await clickButton(page, t('event.dressCode.share'));
  const image = PNG.sync.read(
    await downloadFile(page, t('event.dressCode.send')),
  );
  expect(image.height).toBeGreaterThan(image.width);

  await page.goBack();
  await expect(card).not.toContainText('Updated');
});
