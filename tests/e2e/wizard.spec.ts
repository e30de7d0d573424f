import { randomUUID } from 'node:crypto';
import { expect, test } from '@/tests/support/browser';
import { decodeQr } from '@/tests/support/decodeQr';
import { chooseFile, createPdfBuffer } from '@/tests/support/pdfFixtures';
import { getAdminFirestore } from '@/tests/support/scenario';
import {
  advanceThrough,
  expandOption,
  expectStep,
  fillRequiredDetails,
  NEXT_YEAR,
  openQuestion,
  pasteOptions,
  publishDraft,
  startDraft,
} from '@/tests/support/wizardSteps';
import { getButton, getField } from '@/tests/support/controls';

/** Drags the first of `cards` by its handle until it has displaced the second. */
async function dragFirstCardDown(cards) {
  const { mouse } = cards.page();
  await cards
    .nth(1)
    .evaluate((card) => card.scrollIntoView({ block: 'center' }));
  const handle = cards.first().getByTestId('drag-handle');
  const restingWidth = (await cards.nth(1).boundingBox()).width;
  // The list ignores a press until it has measured its cards. An active card is scaled up.
  await expect(async () => {
    await mouse.up();
    await handle.hover();
    await mouse.down();
    await expect
      .poll(async () => (await cards.first().boundingBox()).width, {
        timeout: 2000,
      })
      .toBeGreaterThan(restingWidth);
  }).toPass({ timeout: 20_000 });
  const { x, y, width, height } = await handle.boundingBox();
  const secondBox = await cards.nth(1).boundingBox();
  await mouse.move(x + width / 2, y + height + secondBox.height, { steps: 20 });
  await expect
    .poll(async () => (await cards.nth(1).boundingBox()).y)
    .toBeLessThan(secondBox.y - 40);
  await mouse.up();
}

test.use({ reducedMotion: 'no-preference' });

test('check 1: a signed-out user publishes a birthday, gets its code and QR, and organizes it', async ({
  page,
  t,
}) => {
  await page.goto('/');
  await getButton(page, t('home.create')).click();
  await getButton(page, 'Birthday').click();
  await fillRequiredDetails(page, t);
  await getField(page, t('venue.venueName')).fill('Casa Lucio');
  await advanceThrough(page, t, ['menu']);
  await getField(page, t('menu.dishes.name', { number: 1 })).fill('Paella');
  await advanceThrough(page, t, ['dressCode']);
  await getField(page, t('dressCode.editor.text')).fill('Something sparkly');
  await advanceThrough(page, t, ['questions']);
  await expect(page.getByText(t('auth.linkBanner.message'))).toBeVisible();
  const event = await publishDraft(page, t);

  expect(event).toMatchObject({
    title: 'Birthday party',
    startsAt: Date.parse(`${NEXT_YEAR}-04-03T19:00:00Z`),
    venueName: 'Casa Lucio',
    dishes: [{ name: 'Paella' }],
    dressCode: 'Something sparkly',
    code: expect.stringMatching(/^[A-HJKMNP-Z2-9]{9}$/),
  });
  const shownCode = await page.getByTestId('event-code').innerText();
  expect(shownCode.replace(/\s/g, '')).toBe(event.code);
  await expect
    .poll(async () => decodeQr(await page.getByTestId('event-qr').screenshot()))
    .toBe(new URL(`/e/${event.code}`, page.url()).href);

  await getButton(page, t('common.back')).click();
  await expect(page.getByTestId('event-screen')).toBeVisible();
  await getButton(page, t('common.back')).click();
  await expect(page.getByTestId('organizing-events')).toContainText(
    'Birthday party',
  );
});

test('a plain dinner goes from first launch to a shared invitation in at most 8 taps', async ({
  openDevice,
  t,
}) => {
  const page = await openDevice({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.addInitScript(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  await page.goto('/');
  await getButton(page, t('home.create')).click();
  await getButton(page, 'Dinner').click();
  await fillRequiredDetails(page, t);
  await advanceThrough(page, t);
  const { code } = await publishDraft(page, t);
  await getButton(page, t('share.submit')).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`/e/${code}`);
  expect(await page.evaluate(() => window.tapCount)).toBe(7);
  await page.goBack();
  await expect(page.getByTestId('event-screen')).toBeVisible();
});

test('a draft survives a reload as typed, until it is started over', async ({
  page,
  t,
}) => {
  await startDraft(page, t, 'dinner');
  await getField(page, 'Title').fill('Harvest supper');
  await advanceThrough(page, t);
  await getField(page, 'Price per person').fill('about 40');

  await page.reload();
  await expect(page.getByText(t('wizard.draft.resumed'))).toBeVisible();
  await expect(page.getByText('Harvest supper')).toBeVisible();
  await expect(getField(page, 'Price per person')).toHaveValue('about 40');

  await getButton(page, 'Start over').click();
  await getButton(page, 'Delete draft').click();
  await getButton(page, 'Dinner').click();
  await expect(getField(page, 'Title')).toHaveValue('Dinner together');
});

test('publishing again after a lost reply makes one event', async ({
  openDevice,
  t,
}) => {
  const page = await openDevice({ expectsNetworkFailures: true });
  await startDraft(page, t, 'dinner');
  const title = randomUUID();
  await getField(page, 'Title').fill(title);
  await advanceThrough(page, t);
  await page.route(
    '**/createEvent',
    async (route) => {
      expect((await route.fetch()).ok()).toBe(true);
      await route.abort();
    },
    { times: 1 },
  );

  await getButton(page, 'Publish').click();
  await expect(page.getByText(t('wizard.publishOffline'))).toBeVisible();
  const event = await publishDraft(page, t);

  const { docs } = await getAdminFirestore()
    .collection('events')
    .select('title')
    .get();
  const publishedIds = docs
    .filter((document) => document.get('title') === title)
    .map(({ id }) => id);
  expect(publishedIds).toEqual([event.id]);
});

test('a failed PDF upload keeps the menu step open until its retry succeeds', async ({
  openDevice,
  t,
}) => {
  const page = await openDevice({ expectsNetworkFailures: true });
  await startDraft(page, t, 'dinner');
  await advanceThrough(page, t, ['menu']);
  await page.route(/devFiles/, (route) => route.abort(), { times: 1 });
  await page.getByRole('radio', { name: t('menu.types.pdf') }).click();
  await chooseFile(
    getButton(page, t('menu.pdf.choose')),
    'menu.pdf',
    createPdfBuffer(),
  );
  await expect(getButton(page, 'Retry')).toBeVisible();

  await getButton(page, 'Next').click();
  await expect(page.getByText(t('wizard.uploadUnfinished'))).toBeVisible();
  await expectStep(page, t, 'menu');

  await getButton(page, 'Retry').click();
  await expect(
    page.getByText(t('menu.pdf.attached'), { exact: true }),
  ).toBeVisible();
  await advanceThrough(page, t, ['dressCode']);
});

test('questions and options are reordered by dragging and by their buttons', async ({
  page,
  t,
}) => {
  const [drinks, allergies, song] = ['drinks', 'allergies', 'song'].map((key) =>
    t(`templates.questions.${key}.prompt`),
  );
  await startDraft(page, t, 'birthday');
  await advanceThrough(page, t);

  await dragFirstCardDown(page.getByTestId('question-card'));
  await expect(getButton(page, `Move ${allergies} up`)).toBeDisabled();
  await openQuestion(page, drinks);
  await dragFirstCardDown(page.getByTestId('option-card'));
  await expect(getField(page, 'Option 1')).toHaveValue('Beer');
  await getButton(page, 'Move Water up').click();
  await getButton(page, 'Done').click();
  const { questions } = await publishDraft(page, t);

  expect(questions.map(({ prompt }) => prompt)).toEqual([
    allergies,
    drinks,
    song,
  ]);
  expect(questions[1].options.map(({ label }) => label)).toEqual([
    'Beer',
    'Wine',
    'Water',
    'Soft drinks',
  ]);
});

test('typed amounts are stored in cents, and an ambiguous one is brought into view', async ({
  page,
  t,
}) => {
  await startDraft(page, t, 'blank');
  await advanceThrough(page, t);
  await expect(page.getByRole('heading', { name: 'How to pay' })).toBeHidden();
  await getField(page, 'Price per person').fill('15,38');
  await expect(page.getByRole('heading', { name: 'How to pay' })).toBeVisible();

  await getButton(page, 'Add a question').click();
  await getField(page, 'Question').fill('Main course');
  await pasteOptions(page, t, [
    '1. Meat 15,38 €',
    '2. Pasta',
    '3. Salad',
    '4. Soup',
    '5. Fish',
  ]);
  const fish = await expandOption(page, t, 'Fish');
  await getField(fish, 'Price').fill('1.538');
  await getField(page, 'Question').scrollIntoViewIfNeeded();
  await getButton(page, 'Done').click();
  await expect(
    fish.getByText(t('validation.amountAmbiguous')),
  ).toBeInViewport();

  await getField(fish, 'Price').fill('15.38');
  await getButton(page, 'Done').click();
  const { attendance, questions } = await publishDraft(page, t);
  expect(attendance.priceCents).toBe(1538);
  expect(questions[0].options.map(({ priceCents }) => priceCents)).toEqual([
    1538,
    null,
    null,
    null,
    1538,
  ]);
});
