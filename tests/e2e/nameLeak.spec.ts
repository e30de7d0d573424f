import {
  clickButton,
  getByLabelStart,
  getField,
  getSheet,
} from '@/tests/support/controls';
import { getPartyRow, openRow } from '@/tests/support/paymentPages';
import { openAsUser } from '@/tests/support/accountSteps';
import { expect, test } from '@/tests/support/browser';
import {
  findSecrets,
  NICKNAME,
  playLeakScenario,
  SECRETS,
} from '@/tests/support/leakScenario';
import {
  getAdminFirestore,
  joinGuest,
  publishEvent,
} from '@/tests/support/scenario';

/** Searches the whole DOM, hidden screens and attributes included, and the device's storage. */
async function findSecretsOnDevice(page) {
  return findSecrets([
    await page.content(),
    await page.evaluate(() => ({ ...localStorage })),
  ]);
}

async function expectSheetWithoutSecrets(page, title) {
  await expect(page.getByRole('dialog', { name: title })).toContainText(
    NICKNAME,
  );
  expect(await findSecretsOnDevice(page), title).toEqual([]);
}

/** Navigates inside the running app, so that data it loaded earlier is searched too. */
function navigateInApp(page, path) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

test(
  'a hidden full name, phone and email are on no screen of anyone else',
  { tag: '@names' },
  async ({ openDevice, t }) => {
    const { event, subject, otherGuest, hideSecrets } = await playLeakScenario({
      publishEvent,
      joinGuest,
      firestore: getAdminFirestore(),
    });
    const base = `/events/${event.eventId}`;
    const administratorPage = await openAsUser(
      openDevice,
      event.organizer,
      `${base}/contacts`,
    );
    const guestPage = await openAsUser(openDevice, otherGuest, '/notices');
    await expect
      .poll(() => findSecretsOnDevice(administratorPage))
      .toEqual(SECRETS);
    await expect
      .poll(() => findSecretsOnDevice(guestPage))
      .toEqual([SECRETS[0]]);

    await hideSecrets();

    // Each screen with a text that shows that it has loaded.
    const visits = [
      [guestPage, '/notices', NICKNAME],
      [guestPage, '/', 'Attending'],
      [guestPage, base, 'My party'],
      [guestPage, `${base}/guests`, NICKNAME],
      [guestPage, `${base}/payments`, '€45.00'],
      [guestPage, `${base}/answer/${otherGuest.partyId}`, 'lobster'],
      [administratorPage, `${base}/panel`, NICKNAME],
      [administratorPage, `${base}/panel/attendees`, NICKNAME],
      [administratorPage, `${base}/panel/responses`, 'lobster'],
      [administratorPage, `${base}/panel/payments`, NICKNAME],
      [administratorPage, `${base}/parties/${subject.partyId}`, NICKNAME],
      [administratorPage, `${base}/parties/${otherGuest.partyId}`, '€45.00'],
      [
        administratorPage,
        `${base}/answer/${subject.partyId}?partyId=${subject.partyId}`,
        NICKNAME,
      ],
      [administratorPage, `${base}/remind?topic=payment`, NICKNAME],
      [administratorPage, `${base}/sheet`, NICKNAME],
      [administratorPage, `${base}/settings`, 'Send an update'],
      [administratorPage, `${base}/share`, 'Copy link'],
      [administratorPage, `${base}/add-guests`, 'Add guests'],
      [administratorPage, `${base}/seating/table`, NICKNAME],
      [administratorPage, `${base}/administrators`, NICKNAME],
      [administratorPage, `${base}/contacts`, /No.*shared/],
      [administratorPage, '/notices', NICKNAME],
    ];
    for (const [page, path, loadedText] of visits) {
      await navigateInApp(page, path);
      await expect(
        page.getByText(loadedText).filter({ visible: true }).first(),
        path,
      ).toBeVisible();
      expect(await findSecretsOnDevice(page), path).toEqual([]);
    }

    await navigateInApp(administratorPage, `${base}/panel/payments`);
    await openRow(
      getPartyRow(administratorPage, 'Pepe').filter({ visible: true }),
    );
    await expect(
      administratorPage.getByTestId('payment-history'),
    ).toContainText(`${NICKNAME} validated`);
    expect(await findSecretsOnDevice(administratorPage)).toEqual([]);

    await navigateInApp(
      administratorPage,
      `${base}/parties/${otherGuest.partyId}`,
    );
    await getByLabelStart(
      administratorPage,
      'button',
      t('panel.merge.row'),
    ).click();
    await expectSheetWithoutSecrets(administratorPage, t('panel.merge.title'));
    await getByLabelStart(
      getSheet(administratorPage),
      'button',
      NICKNAME,
    ).click();
    await expect(administratorPage.getByTestId('merge-outcome')).toBeVisible();
    await expectSheetWithoutSecrets(administratorPage, t('panel.merge.title'));

    await navigateInApp(administratorPage, `${base}/edit/questions`);
    await getField(administratorPage, t('questions.attendance.price')).fill(
      '50',
    );
    await clickButton(administratorPage, 'Save changes');
    await expectSheetWithoutSecrets(
      administratorPage,
      t('wizard.impact.title'),
    );
  },
);
