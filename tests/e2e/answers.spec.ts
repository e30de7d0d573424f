import { documentPaths } from '@/domain/documentPaths';
import { openAsUser } from '@/tests/support/accountSteps';
import {
  addCompanion,
  getOption,
  getOutboxAlert,
  openAnswers,
  readChosenOptionIds,
} from '@/tests/support/answerSteps';
import { blockBackgroundRenders } from '@/tests/support/blockBackgroundRenders';
import { expect, test } from '@/tests/support/browser';
import { buildQuestion, DAY_MS } from '@/tests/support/eventContent';
import {
  joinGuest,
  publishEvent,
  readDocument,
} from '@/tests/support/scenario';
import {
  clickButton,
  clickDialogButton,
  fillField,
  getButton,
  getByLabelStart,
} from '@/tests/support/controls';

const MAIN_COURSE = buildQuestion(
  'main',
  { Beef: { priceCents: 3500 }, Fish: {} },
  { prompt: 'Main course' },
);

function publishTables(capacity) {
  const options = {
    one: { label: 'Table 1', capacity, priceCents: 1000 },
    two: { label: 'Table 2' },
  };
  return publishEvent({
    questions: [buildQuestion('table', options, { prompt: 'Table' })],
  });
}

/** Between the clicks, React runs its urgent render but not the deferred one. */
async function clickWithinOneFrame(firstControl, secondControl) {
  await firstControl.evaluate(
    async (firstElement, secondElement) => {
      firstElement.click();
      await Promise.resolve();
      secondElement.click();
    },
    await secondControl.elementHandle(),
  );
}

test('check 4: an option with 12 of its 12 places taken is disabled and shows "Full"', async ({
  openDevice,
}) => {
  const event = await publishTables(12);
  const { eventId, organizer } = event;
  const partyId = crypto.randomUUID();
  await organizer.call('addParties', {
    eventId,
    attending: 'yes',
    parties: [
      {
        partyId,
        name: 'Sales team',
        companionNames: [],
        unnamedCompanionCount: 11,
      },
    ],
  });
  const { persons } = await readDocument(documentPaths.party(eventId, partyId));
  await organizer.call('submitAnswer', {
    eventId,
    partyId,
    stamp: null,
    command: {
      type: 'setAnswer',
      personIds: persons.map(({ id }) => id),
      questionId: 'table',
      optionIds: ['one'],
    },
  });

  const page = await openAnswers(
    openDevice,
    event,
    await joinGuest(event, 'Marta'),
  );

  await expect(getOption(page, 'Table 1')).toBeDisabled();
  await expect(getOption(page, 'Table 1')).toContainText('Full');
  await expect(getOption(page, 'Table 2')).toBeEnabled();
});

test('check 5: of two guests who submit for the last seat together, one gets it and the other keeps their choice', async ({
  openDevice,
  t,
}) => {
  const event = await publishTables(1);
  const guests = [
    await joinGuest(event, 'Marta'),
    await joinGuest(event, 'Pepe'),
  ];
  for (const guest of guests) await guest.chooseOptions('table', 'two');
  const pages = await Promise.all(
    guests.map((guest) => openAnswers(openDevice, event, guest)),
  );

  const pausedRoutes = [];
  for (const page of pages) {
    await page.route('**/submitAnswer', (route) => pausedRoutes.push(route));
    await getOption(page, 'Table 1').click();
    await expect(getOption(page, 'Table 1')).toContainText(
      t('offline.unconfirmed'),
    );
  }
  await expect.poll(() => pausedRoutes.length).toBe(2);
  await Promise.all(pausedRoutes.map((route) => route.continue()));

  const readChoices = async () =>
    (
      await Promise.all(guests.map((guest) => readChosenOptionIds(guest)))
    ).flat();
  await expect
    .poll(async () => (await readChoices()).sort())
    .toEqual(['one', 'two']);
  const [seatedPage, refusedPage] =
    (await readChoices())[0] === 'one' ? pages : [pages[1], pages[0]];
  await expect(getOption(seatedPage, 'Table 1')).toContainText(
    t('answer.placeHeld'),
  );
  await expect(getOutboxAlert(refusedPage)).toContainText(
    'That option just filled up',
  );
  await expect(getOption(refusedPage, 'Table 2')).toBeChecked();
});

test('check 6: after the deadline an answer is read-only for the guest, and an administrator can change it', async ({
  openDevice,
}) => {
  const event = await publishEvent({ questions: [MAIN_COURSE] });
  const guest = await joinGuest(event, 'Marta');
  await guest.chooseOptions('main', 'Beef');
  await event.updateContent({
    questions: [{ ...MAIN_COURSE, deadline: Date.now() - DAY_MS }],
  });

  const guestPage = await openAnswers(openDevice, event, guest);
  await expect(getOption(guestPage, 'Beef')).toBeChecked();
  await expect(getOption(guestPage, 'Fish')).toBeDisabled();

  const path = `/events/${event.eventId}/answer/${guest.partyId}?partyId=${guest.partyId}`;
  const organizerPage = await openAsUser(openDevice, event.organizer, path);
  await getOption(organizerPage, 'Fish').click();

  await expect(getOption(guestPage, 'Fish')).toBeChecked();
  expect(await readChosenOptionIds(guest)).toEqual(['Fish']);
});

test('check 7: a companion’s option priced 35.00 is listed as pending for her in My payments', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent({ questions: [MAIN_COURSE] });
  const guest = await joinGuest(event, 'Marta');
  const page = await openAsUser(openDevice, guest, `/events/${event.eventId}`);

  await clickButton(page, t('event.party.addCompanion'));
  await fillField(page, t('event.party.companionName'), 'Ana');
  await clickDialogButton(page, t('common.add'));
  await getByLabelStart(page, 'button', 'Ana').click();
  await getOption(page, 'Beef').click();
  await expect(page.getByTestId('answer-total')).toContainText('€35.00');
  await clickButton(page, t('common.done'));
  await getByLabelStart(page, 'button', t('event.payments.title')).click();

  await expect(page.getByTestId('my-payments')).toContainText('Ana');
  await expect(page.getByTestId('payment-row')).toContainText('€35.00');
  await expect(page.getByTestId('payment-row')).toContainText(
    t('ledger.statuses.pending'),
  );
  await expect
    .poll(async () => (await guest.readParty()).payments)
    .toMatchObject([
      { companionName: 'Ana', amountCents: 3500, state: 'pending' },
    ]);
});

test('a guest on a waiting list sees the price and their position, then gets the freed place', async ({
  openDevice,
  t,
}) => {
  const event = await publishTables(1);
  await event.organizer.chooseOptions('table', 'one');
  const page = await openAnswers(
    openDevice,
    event,
    await joinGuest(event, 'Marta'),
  );

  await clickButton(
    page,
    t('answer.waitingList.joinLabel', { label: 'Table 1' }),
  );
  await expect(page.getByRole('dialog')).toContainText('€10.00');
  await clickDialogButton(page, t('answer.waitingList.confirm'));
  await expect(
    page.getByText(t('answer.waitingList.position', { position: 1 })),
  ).toBeVisible();
  await event.organizer.chooseOptions('table', 'two');

  await expect(getOption(page, 'Table 1')).toBeChecked();
});

test('free text is saved when the browser goes back while the field has the focus', async ({
  openDevice,
}) => {
  const event = await publishEvent({
    questions: [buildQuestion('Allergies', {}, { kind: 'text' })],
  });
  const guest = await joinGuest(event, 'Marta');
  await addCompanion(guest, 'Ana');
  const page = await openAsUser(openDevice, guest, `/events/${event.eventId}`);

  await getByLabelStart(page, 'button', 'Ana').click();
  await fillField(page, 'Allergies', 'Peanuts');
  await page.goBack();

  await expect
    .poll(async () => (await guest.readParty()).persons[1].texts)
    .toEqual({ Allergies: 'Peanuts' });
});

test('with 30 questions and 500 options, "Done" scrolls to a required question that was not mounted', async ({
  openDevice,
  t,
}) => {
  const questions = Array.from({ length: 30 }, (_, index) => {
    const optionIds = Array.from(
      { length: index < 20 ? 15 : 20 },
      (_, optionIndex) => `q${index}-o${optionIndex}`,
    );
    return buildQuestion(
      `q${index}`,
      Object.fromEntries(optionIds.map((id) => [id, {}])),
      { required: index === 29 },
    );
  });
  const event = await publishEvent({ questions });
  const page = await openAnswers(
    openDevice,
    event,
    await joinGuest(event, 'Marta'),
  );
  await expect(page.getByTestId('question-q29')).not.toBeAttached();

  await clickButton(page, t('common.done'));

  await expect(page.getByText(t('answer.requiredError'))).toBeInViewport();
});

test('"Done" counts an option that was chosen before the footer has rendered again', async ({
  openDevice,
}) => {
  const event = await publishEvent({
    questions: [{ ...MAIN_COURSE, required: true }],
  });
  const page = await openAnswers(
    openDevice,
    event,
    await joinGuest(event, 'Marta'),
  );

  await clickWithinOneFrame(getOption(page, 'Fish'), getButton(page, 'Done'));

  await expect(page.getByTestId('answer-screen')).toBeHidden();
});

test('two options of one question that are ticked within a frame are both saved', async ({
  openDevice,
}) => {
  const event = await publishEvent({
    questions: [{ ...MAIN_COURSE, kind: 'multiple' }],
  });
  const guest = await joinGuest(event, 'Marta');
  const page = await openAnswers(openDevice, event, guest);

  await clickWithinOneFrame(
    getByLabelStart(page, 'checkbox', 'Beef'),
    getByLabelStart(page, 'checkbox', 'Fish'),
  );

  await expect.poll(() => readChosenOptionIds(guest)).toEqual(['Beef', 'Fish']);
});

test('an option that was just chosen is not checked for the next person', async ({
  openDevice,
}) => {
  const event = await publishEvent({ questions: [MAIN_COURSE] });
  const guest = await joinGuest(event, 'Marta');
  await addCompanion(guest, 'Ana');
  const page = await openAnswers(openDevice, event, guest);
  const option = getOption(page, 'Fish');
  await option.waitFor();
  await blockBackgroundRenders(page);

  await option.check();
  await getOption(page, 'Ana').click();

  await expect(option).not.toBeChecked();
});
