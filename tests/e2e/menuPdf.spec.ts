import { readFile } from 'node:fs/promises';
import { FUNCTIONS_REGION } from '@/constants/backend';
import { LIMITS } from '@/constants/limits';
import { createEmulatorUser } from '@/dev/emulatorClient';
import {
  DEV_PROJECT_ID,
  EMULATOR_PORTS,
  LOOPBACK_HOST,
} from '@/dev/emulatorSettings';
import { documentPaths } from '@/domain/documentPaths';
import { openAsUser } from '@/tests/support/accountSteps';
import { expect, test } from '@/tests/support/browser';
import { chooseFile, createPdfBuffer } from '@/tests/support/pdfFixtures';
import {
  joinGuest,
  publishEvent,
  readDocument,
} from '@/tests/support/scenario';
import { getRow } from '@/tests/support/settingsSteps';
import {
  clickButton,
  clickDialogButton,
  closeSheet,
  fillField,
} from '@/tests/support/controls';

const FILES_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/devFiles`;

async function fetchFileStatus(user, method, key, body = undefined) {
  const response = await fetch(`${FILES_URL}?key=${encodeURIComponent(key)}`, {
    method,
    body,
    headers: {
      Authorization: `Bearer ${user.idToken}`,
      'Content-Type': 'application/pdf',
    },
  });
  await response.arrayBuffer();
  return response.status;
}

async function publishEventWithPdf() {
  const event = await publishEvent();
  const menuPdfKey = `${event.eventId}/saved.pdf`;
  await fetchFileStatus(event.organizer, 'PUT', menuPdfKey, createPdfBuffer());
  await event.updateContent({ menuType: 'pdf', menuPdfKey });
  return { ...event, menuPdfKey };
}

async function readPdfKey({ eventId }) {
  return (await readDocument(documentPaths.event(eventId))).menuPdfKey;
}

test('a 10 MB PDF opens on a second device and is deleted with the event', async ({
  openDevice,
  t,
}) => {
  const pdf = createPdfBuffer('large', LIMITS.menuPdfBytes);
  const event = await publishEvent();
  const guest = await joinGuest(event, 'Ana');
  const page = await openAsUser(
    openDevice,
    event.organizer,
    `/events/${event.eventId}/settings`,
  );
  await getRow(page, t('settings.sections.menu')).click();
  await page.getByRole('radio', { name: t('menu.types.pdf') }).click();
  await chooseFile(
    page.getByRole('button', { name: t('menu.pdf.choose') }),
    'carta.pdf',
    pdf,
  );
  await expect(
    page.getByText(t('menu.pdf.attached'), { exact: true }),
  ).toBeVisible();
  await clickButton(page, t('wizard.edit.save'));
  await closeSheet(page, t, t('settings.groupChat.title'));

  const guestPage = await openAsUser(
    openDevice,
    guest,
    `/events/${event.eventId}`,
  );
  const openButton = guestPage.getByRole('button', {
    name: t('menu.pdf.open'),
  });
  await expect(openButton).toBeVisible();
  const [download] = await Promise.all([
    guestPage.waitForEvent('download'),
    openButton.click(),
  ]);
  expect(pdf.equals(await readFile(await download.path()))).toBe(true);

  const key = await readPdfKey(event);
  await getRow(page, t('settings.delete.title')).click();
  await expect(page.getByRole('dialog')).toContainText(
    'the answers of 2 people',
  );
  await clickDialogButton(page, t('settings.delete.confirm'));
  await expect(page).toHaveURL('/');
  await expect(guestPage.getByText(t('shell.deniedTitle'))).toBeVisible();
  await expect
    .poll(() => fetchFileStatus(event.organizer, 'GET', key))
    .toBe(404);
});

test('a replaced upload is removed at once, and the saved PDF only after saving', async ({
  openDevice,
  t,
}) => {
  const event = await publishEventWithPdf();
  const fetchStatus = (key) => fetchFileStatus(event.organizer, 'GET', key);
  const page = await openAsUser(
    openDevice,
    event.organizer,
    `/events/${event.eventId}/edit/menu`,
  );
  async function uploadReplacement(marker) {
    const responsePromise = page.waitForResponse(
      (response) => response.request().method() === 'PUT',
    );
    await chooseFile(replaceButton, 'carta.pdf', createPdfBuffer(marker));
    return new URL((await responsePromise).url()).searchParams.get('key');
  }
  const replaceButton = page.getByRole('button', {
    name: t('menu.pdf.replace'),
  });
  await expect(replaceButton).toBeVisible();

  const firstKey = await uploadReplacement('first');
  const secondKey = await uploadReplacement('second');
  await expect.poll(() => fetchStatus(firstKey)).toBe(404);
  expect(await fetchStatus(event.menuPdfKey)).toBe(200);

  await clickButton(page, t('wizard.edit.save'));
  await expect.poll(() => fetchStatus(event.menuPdfKey)).toBe(404);
  expect(await readPdfKey(event)).toBe(secondKey);
  expect(await fetchStatus(secondKey)).toBe(200);
});

test('the wizard stays on the menu step until a refused or failed upload succeeds', async ({
  openDevice,
  t,
}) => {
  const page = await openDevice({ expectsNetworkFailures: true });
  await page.goto('/create');
  await clickButton(page, t('templates.names.dinner'));
  await page
    .getByLabel(t('wizard.details.start'), { exact: true })
    .fill(`${new Date().getFullYear() + 1}-04-03T21:00`);
  await fillField(page, t('join.nameLabel'), 'Olga');
  await clickButton(page, t('common.next'));
  await page.getByRole('radio', { name: t('menu.types.pdf') }).click();
  const chooseButton = page.getByRole('button', { name: t('menu.pdf.choose') });

  await chooseFile(chooseButton, 'photo.pdf', Buffer.from('GIF89a'));
  await expect(page.getByText('“photo.pdf” isn’t a PDF.')).toBeVisible();
  await chooseFile(
    chooseButton,
    'huge.pdf',
    createPdfBuffer('', LIMITS.menuPdfBytes + 1),
  );
  await expect(page.getByText('“huge.pdf” is over 10 MB.')).toBeVisible();

  await page.route('**/devFiles?*', (route) => route.abort(), { times: 1 });
  await chooseFile(chooseButton, 'carta.pdf', createPdfBuffer());
  await expect(page.getByText('“carta.pdf” wasn’t uploaded')).toBeVisible();
  await clickButton(page, t('common.next'));
  await expect(page.getByText(t('wizard.uploadUnfinished'))).toBeVisible();
  await clickButton(page, t('common.retry'));
  await expect(
    page.getByText(t('menu.pdf.attached'), { exact: true }),
  ).toBeVisible();
});

test('the local file function checks role and content', async () => {
  const event = await publishEventWithPdf();
  const { organizer, menuPdfKey } = event;
  const guest = await joinGuest(event, 'Ana');
  const stranger = await createEmulatorUser();
  const newKey = `${event.eventId}/new.pdf`;

  expect({
    guestReads: await fetchFileStatus(guest, 'GET', menuPdfKey),
    strangerReads: await fetchFileStatus(stranger, 'GET', menuPdfKey),
    guestUploads: await fetchFileStatus(
      guest,
      'PUT',
      newKey,
      createPdfBuffer(),
    ),
    organizerRemovesSavedFile: await fetchFileStatus(
      organizer,
      'DELETE',
      menuPdfKey,
    ),
    notPdf: await fetchFileStatus(organizer, 'PUT', newKey, 'GIF89a'),
    tooLarge: await fetchFileStatus(
      organizer,
      'PUT',
      newKey,
      createPdfBuffer('', LIMITS.menuPdfBytes + 1),
    ),
  }).toEqual({
    guestReads: 200,
    strangerReads: 403,
    guestUploads: 403,
    organizerRemovesSavedFile: 403,
    notPdf: 415,
    tooLarge: 413,
  });
});
