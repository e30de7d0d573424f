import { EMPTY_ATTENDANCE } from '@/domain/event/defaults';
import { openAsUser } from '@/tests/support/accountSteps';
import { expect, test } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/captureScreen';
import { buildQuestion } from '@/tests/support/eventContent';
import { chooseFile, createPdfBuffer } from '@/tests/support/pdfFixtures';
import { joinGuest, publishEvent } from '@/tests/support/scenario';
import { getRow, submitMessage } from '@/tests/support/settingsSteps';
import {
  clickButton,
  clickDialogButton,
  closeSheet,
  fillField,
} from '@/tests/support/controls';

const DINNER_CONTENT = {
  title: 'Winter team dinner',
  venueName: 'Casa Lucio',
  address: 'Cava Baja 35, Madrid',
  lat: 40.4123,
  lng: -3.7096,
  menuType: 'dishes',
  dishes: [
    { id: 'soup', name: 'Salmorejo', description: 'With egg and Iberian ham' },
    {
      id: 'lamb',
      name: 'Roast lamb',
      description: 'Slow-cooked with rosemary',
    },
    { id: 'flan', name: 'Flan', description: null },
  ],
  dressCode: 'Smart, with something red',
  attendance: { ...EMPTY_ATTENDANCE, priceCents: 4500, methods: ['card'] },
  questions: [buildQuestion('Main', { Meat: {}, Fish: {} })],
  paymentInstructions: [
    {
      method: 'bizum',
      destination: '612 34 56 78',
      collector: 'Olga',
      note: null,
    },
    {
      method: 'transfer',
      destination: 'ES9121000418450200051332',
      collector: 'Olga Ortiz',
      note: null,
    },
  ],
  schedule: [
    {
      id: 'drinks',
      time: '20:30',
      label: 'Welcome drinks',
      location: 'At the bar',
    },
  ],
};
const GUEST_NAMES = [
  'Álvaro Núñez',
  'Berta',
  'Chen Wei',
  'María de los Ángeles Fernández de Córdoba',
  'Pepe',
];
const DISH_LIST =
  '1. Croquettes: with Iberian ham\n2. Sea bass - baked in salt\n3. Cheesecake';

test('settings and administrators', async ({ openDevice, t }) => {
  const event = await publishEvent(DINNER_CONTENT);
  const { eventId, organizer } = event;
  const [guest] = await Promise.all(
    GUEST_NAMES.map((name) => joinGuest(event, name)),
  );
  await guest.declareAll();
  await organizer.call('setRole', {
    eventId,
    partyId: guest.partyId,
    role: 'admin',
  });
  const page = await openAsUser(
    openDevice,
    organizer,
    `/events/${eventId}/settings`,
  );

  async function captureDialog(opener, name) {
    await opener.click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, name);
  }

  await expect(getRow(page, t('settings.delete.title'))).toBeVisible();
  await captureScreen(page, 'settings', { fullHeight: true });

  await getRow(page, t('settings.administrators.title')).click();
  await expect(page.getByText('Berta')).toBeVisible();
  await captureScreen(page, 'settings-administrators');
  await clickButton(page, t('common.back'));

  await captureDialog(
    getRow(page, t('settings.update.title')),
    'settings-update',
  );
  await closeSheet(page, t, t('settings.update.title'));
  await captureDialog(
    getRow(page, t('settings.fullNames.title'), 'switch'),
    'settings-full-names',
  );
  await closeSheet(page, t, t('settings.fullNames.title'));
  await captureDialog(
    getRow(page, t('settings.delete.title')),
    'settings-delete',
  );
  await clickDialogButton(page, t('settings.delete.keep'));
  await getRow(page, t('settings.code.title')).click();
  await clickDialogButton(page, t('settings.code.title'));
  await expect(
    page.getByText(t('settings.code.replacedMessage')),
  ).toBeVisible();

  await captureDialog(
    getRow(page, t('settings.cancel.title')),
    'settings-cancel',
  );
  await submitMessage(
    page,
    t('settings.cancel.title'),
    'The restaurant flooded. We’ll find a new date.',
  );
  await expect(page.getByTestId('group-chat-text')).toBeVisible();
  await captureScreen(page, 'settings-group-chat');
  await closeSheet(page, t, t('settings.groupChat.title'));
  await captureScreen(page, 'settings-cancelled', { fullHeight: true });
});

test('venue, payment, schedule and menu editors', async ({ openDevice, t }) => {
  const { eventId, organizer } = await publishEvent(DINNER_CONTENT);
  const page = await openAsUser(openDevice, organizer, `/events/${eventId}`, {
    expectsNetworkFailures: true,
  });

  async function discardEdit() {
    await clickButton(page, t('common.back'));
    await clickDialogButton(page, t('common.discard'));
  }

  await page.getByText('Flan').scrollIntoViewIfNeeded();
  await captureScreen(page, 'menu-dishes-and-venue');

  await getRow(page, t('event.settings')).click();
  await getRow(page, t('settings.sections.details')).click();
  await fillField(page, t('venue.address'), 'Calle Mayor 1, Madrid');
  await captureScreen(page, 'settings-venue-changed', { fullHeight: true });
  await discardEdit();

  await getRow(page, t('settings.sections.howToPay')).click();
  await expect(page.getByLabel('IBAN')).toBeVisible();
  await captureScreen(page, 'settings-how-to-pay', { fullHeight: true });
  await clickButton(page, t('common.back'));

  await getRow(page, t('settings.sections.schedule')).click();
  await clickButton(page, t('settings.schedule.add'));
  await clickButton(page, t('wizard.edit.save'));
  await expect(page.getByText(t('validation.required'))).toHaveCount(2);
  await captureScreen(page, 'settings-schedule-errors', { fullHeight: true });
  await discardEdit();

  await getRow(page, t('settings.sections.menu')).click();
  await clickButton(page, t('menu.paste.title'));
  await fillField(page, t('menu.paste.label'), DISH_LIST);
  await captureScreen(page, 'menu-paste');
  await clickDialogButton(page, t('menu.paste.add', { count: 3 }));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(page, 'menu-dishes', { fullHeight: true });

  await page.getByRole('radio', { name: t('menu.types.link') }).click();
  await captureScreen(page, 'menu-link');

  await page.getByRole('radio', { name: t('menu.types.pdf') }).click();
  await page.route('**/devFiles?*', (route) => route.abort(), { times: 1 });
  await chooseFile(
    page.getByRole('button', { name: t('menu.pdf.choose') }),
    'carta.pdf',
    createPdfBuffer(),
  );
  await expect(page.getByText(t('refusals.network'))).toBeVisible();
  await captureScreen(page, 'menu-pdf-failed');

  await page.route(
    '**/devFiles?*',
    async (route) => {
      await captureScreen(page, 'menu-pdf-uploading');
      await route.continue();
    },
    { times: 1 },
  );
  await clickButton(page, t('common.retry'));
  await page
    .getByRole('button', { name: t('menu.pdf.replace') })
    .waitFor({ timeout: 0 });
  await captureScreen(page, 'menu-pdf-uploaded');

  await clickButton(page, t('wizard.edit.save'));
  await closeSheet(page, t, t('settings.groupChat.title'));
  await expect(getRow(page, t('settings.sections.menu'))).toBeVisible();
  await clickButton(page, t('common.back'));
  await page
    .getByRole('button', { name: t('menu.pdf.open') })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'menu-pdf-and-venue');
});
