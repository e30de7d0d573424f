import { EMULATOR_PORTS } from '@/dev/emulatorSettings';
import { collectionPaths } from '@/domain/documentPaths';
import { fillLogin, openAsUser } from '@/tests/support/accountSteps';
import {
  getOption,
  getOutboxAlert,
  openAnswers,
  readChosenOptionIds,
} from '@/tests/support/answerSteps';
import { expect, test } from '@/tests/support/browser';
import { buildQuestion } from '@/tests/support/eventContent';
import {
  getAdminFirestore,
  joinGuest,
  publishEvent,
} from '@/tests/support/scenario';
import {
  clickButton,
  clickDialogButton,
  getByLabelStart,
} from '@/tests/support/controls';

const DEVICE_OPTIONS = { expectsNetworkFailures: true };
const QUESTIONS = [
  buildQuestion(
    'main',
    { Beef: { priceCents: 3500 }, Fish: {}, Lobster: { capacity: 1 } },
    { prompt: 'Main course' },
  ),
  buildQuestion('drink', { Wine: {}, Water: {} }),
];

/** The page's own origin stays reachable, so that it can reload. */
function isBackendUrl(url) {
  return Object.values(EMULATOR_PORTS).includes(Number(url.port));
}

function isFirestoreUrl(url) {
  return Number(url.port) === EMULATOR_PORTS.firestore;
}

function blockBackend(page) {
  return page.context().route(isBackendUrl, (route) => route.abort());
}

function restoreBackend(page) {
  return page.context().unroute(isBackendUrl);
}

function getOfflineBanner(page) {
  return page.getByTestId('offline-banner').filter({ visible: true });
}

async function publishDinner() {
  const event = await publishEvent({
    questions: QUESTIONS,
    dressCode: 'Something red',
  });
  return { event, guest: await joinGuest(event, 'Marta') };
}

async function openDinnerAnswers(openDevice) {
  const { event, guest } = await publishDinner();
  const page = await openAnswers(openDevice, event, guest, DEVICE_OPTIONS);
  await expect(getOption(page, 'Lobster')).toContainText('1 place left');
  return { event, guest, page };
}

async function markPaidByCard(page, t) {
  await clickButton(page, t('payments.mark.title'));
  await getOption(page, t('ledger.methods.card')).click();
  await clickDialogButton(
    page,
    t('payments.mark.submit', { amount: '€35.00' }),
  );
}

test('check 12: an answer changed in airplane mode is saved after reconnecting', async ({
  openDevice,
  t,
}) => {
  const { guest, page } = await openDinnerAnswers(openDevice);
  await guest.chooseOptions('main', 'Beef');
  await expect(getOption(page, 'Beef')).toBeChecked();

  await page.context().setOffline(true);
  await getOption(page, 'Fish').click();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getOption(page, 'Fish')).toBeChecked();
  await expect(page.getByTestId('question-main')).toContainText(
    t('offline.waiting'),
  );
  expect(await readChosenOptionIds(guest)).toEqual(['Beef']);

  await page.context().setOffline(false);
  await expect(page.getByTestId('question-main')).toContainText(
    t('answer.answered'),
  );
  await expect(getOfflineBanner(page)).toBeHidden();
  expect(await readChosenOptionIds(guest)).toEqual(['Fish']);
});

test('after a reload with the back end unreachable, screens open from the cache and the queue is sent in order @offline', async ({
  openDevice,
  t,
}) => {
  const { guest, page } = await openDinnerAnswers(openDevice);
  await blockBackend(page);
  await getOption(page, 'Fish').click();
  await getOption(page, 'Beef').click();

  await page.goto('/');
  await expect(getOfflineBanner(page)).toBeVisible();
  await getByLabelStart(
    page.getByTestId('attending-events'),
    'button',
    'Team dinner',
  ).click();
  await expect(page.getByTestId('party-person')).toContainText(
    t('offline.waiting'),
  );
  await page.getByTestId('dress-code-card').click();
  await expect(page.getByTestId('dress-code-guide')).toContainText(
    'Something red',
  );
  await page.goBack();
  await getByLabelStart(page, 'button', t('event.payments.title')).click();
  await markPaidByCard(page, t);

  await restoreBackend(page);
  await expect
    .poll(async () => (await guest.readParty()).payments)
    .toMatchObject([{ optionId: 'Beef', state: 'declared' }]);
});

test('a payment mark whose reply is lost after the server committed is applied once @offline', async ({
  openDevice,
  t,
}) => {
  const { event, guest } = await publishDinner();
  await guest.chooseOptions('main', 'Beef');
  const page = await openAsUser(
    openDevice,
    guest,
    `/events/${event.eventId}/payments`,
    DEVICE_OPTIONS,
  );
  await expect(page.getByTestId('payment-row')).toBeVisible();
  // Without Firestore no snapshot acknowledges the command, so the app has to send it again.
  await page.route(isFirestoreUrl, (route) => route.abort());
  await page.reload();
  await page.route(
    '**/submitAnswer',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  const secondReply = page.waitForResponse('**/submitAnswer');
  await markPaidByCard(page, t);

  expect((await secondReply).ok()).toBe(true);
  const history = await getAdminFirestore()
    .collection(collectionPaths.history(event.eventId))
    .get();
  expect(history.docs.map((entry) => entry.get('action'))).toEqual(['declare']);
  await expect(getOutboxAlert(page)).toBeHidden();
});

test('a queued answer whose option filled meanwhile is rolled back, with an alert that stays until dismissed @offline', async ({
  openDevice,
  t,
}) => {
  const { event, guest, page } = await openDinnerAnswers(openDevice);
  await guest.chooseOptions('main', 'Fish');
  await blockBackend(page);
  await getOption(page, 'Lobster').click();
  await expect(getOption(page, 'Lobster')).toContainText(
    t('offline.unconfirmed'),
  );

  await event.organizer.chooseOptions('main', 'Lobster');
  await restoreBackend(page);

  await expect(getOutboxAlert(page)).toContainText(
    'That option just filled up',
  );
  await expect(getOption(page, 'Fish')).toBeChecked();
  await page.goto('/');
  await expect(getOutboxAlert(page)).toContainText(
    'Team dinner · Marta · Main course',
  );
  await clickButton(getOutboxAlert(page), t('common.dismiss'));
  await expect(getOutboxAlert(page)).toBeHidden();
});

test('another user who signs in on the same device neither sees nor sends the first user’s queue @offline', async ({
  openDevice,
  t,
}) => {
  const { event, guest, page } = await openDinnerAnswers(openDevice);
  await page.route('**/submitAnswer', (route) => route.abort());
  await getOption(page, 'Fish').click();
  await clickButton(page, t('common.done'));
  await page.getByRole('tab', { name: t('profile.title') }).click();
  await clickButton(page, t('profile.signOut.action'));
  await expect(page.getByRole('dialog')).toContainText(
    t('profile.signOut.unsent', { count: 1 }),
  );
  await clickDialogButton(page, t('profile.signOut.action'));

  await clickButton(page, t('home.welcome.continueWithEmail'));
  await page.unroute('**/submitAnswer');
  await fillLogin(page, t, event.organizer.login);
  await clickButton(page, t('auth.signIn.submit'));
  await getByLabelStart(
    page.getByTestId('organizing-events'),
    'button',
    'Team dinner',
  ).click();
  await getByLabelStart(page, 'button', 'Olga Ortiz').click();
  await getOption(page, 'Wine').click();

  await expect(getOption(page, 'Fish')).not.toBeChecked();
  await expect
    .poll(() => readChosenOptionIds(event.organizer))
    .toEqual(['Wine']);
  expect(await readChosenOptionIds(guest)).toEqual([]);
});

test('two tabs keep each other’s commands, and the one left open sends both @offline', async ({
  openDevice,
}) => {
  const { guest, page } = await openDinnerAnswers(openDevice);
  await blockBackend(page);
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());

  await getOption(secondTab, 'Fish').click();
  await getOption(page, 'Wine').click();
  await secondTab.close();
  await restoreBackend(page);

  await expect.poll(() => readChosenOptionIds(guest)).toEqual(['Fish', 'Wine']);
});

test('a back end that accepts requests and never replies counts as offline @offline', async ({
  openDevice,
  t,
}) => {
  const { page } = await openDinnerAnswers(openDevice);
  await page.context().route(isBackendUrl, () => undefined);

  await page.reload();
  await getOption(page, 'Fish').click();

  await expect(getOption(page, 'Fish')).toBeChecked();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(page.getByTestId('question-main')).toContainText(
    t('offline.waiting'),
  );
});
