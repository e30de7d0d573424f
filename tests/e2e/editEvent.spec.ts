import { documentPaths } from '@/domain/documentPaths';
import { toPaymentItem } from '@/domain/payments/paymentRecords';
import { expect, test } from '@/tests/support/browser';
import { buildQuestion } from '@/tests/support/eventContent';
import {
  joinGuest,
  publishEvent,
  readDocument,
} from '@/tests/support/scenario';
import {
  expandOption,
  openEditor,
  openQuestion,
} from '@/tests/support/wizardSteps';
import { getButton, getField } from '@/tests/support/controls';

function readEvent({ eventId }) {
  return readDocument(documentPaths.event(eventId));
}

async function joinWithAnswer(event, name, optionId) {
  const guest = await joinGuest(event, name);
  await guest.submit({
    type: 'setAnswer',
    personIds: [guest.partyId],
    questionId: 'Main',
    optionIds: [optionId],
  });
  return guest;
}

test('two administrators editing at once never overwrite each other silently', async ({
  openDevice,
  t,
}) => {
  const event = await publishEvent();
  const admin = await joinGuest(event, 'Adri');
  await event.organizer.call('setRole', {
    eventId: event.eventId,
    partyId: admin.partyId,
    role: 'admin',
  });
  const [organizerPage, adminPage] = [await openDevice(), await openDevice()];
  await openEditor(organizerPage, event.organizer, event.eventId, 'details');
  await openEditor(adminPage, admin, event.eventId, 'details');

  await getField(adminPage, 'Title').fill('Adri’s dinner');
  await getField(adminPage, t('venue.venueName')).fill('Casa Lucio');
  await getField(organizerPage, 'Title').fill('Olga’s dinner');
  await getButton(organizerPage, 'Save changes').click();
  await expect(getField(organizerPage, 'Title')).toBeHidden();
  await getButton(adminPage, 'Save changes').click();

  const conflictSheet = adminPage.getByRole('dialog', {
    name: t('wizard.conflict.title'),
  });
  await expect(conflictSheet).toContainText('They changed the title');
  await expect(conflictSheet).toContainText('Olga’s dinner');
  await expect(getField(adminPage, 'Title')).toHaveValue('Adri’s dinner');

  await getButton(conflictSheet, 'Take theirs').click();
  await getButton(adminPage, 'Save changes').click();
  await expect(adminPage.getByTestId('group-chat-text')).toContainText(
    'Casa Lucio',
  );
  expect(await readEvent(event)).toMatchObject({
    title: 'Olga’s dinner',
    venueName: 'Casa Lucio',
  });
});

test('editing a question with answers protects the places taken and names who is affected', async ({
  page,
  t,
}) => {
  const event = await publishEvent({
    questions: [
      buildQuestion('Main', {
        Meat: { priceCents: 3500, capacity: 10 },
        Fish: {},
        Pasta: {},
      }),
    ],
  });
  const ana = await joinWithAnswer(event, 'Ana', 'Meat');
  await joinWithAnswer(event, 'Bea', 'Meat');
  await joinWithAnswer(event, 'Carlos', 'Fish');
  const { payments } = await ana.readParty();
  await ana.submit({
    type: 'declarePayments',
    items: payments.map(toPaymentItem),
    method: 'cash',
    note: null,
  });
  await openEditor(page, event.organizer, event.eventId, 'questions');

  await getButton(page, t('questions.attendance.moreOptions')).click();
  await expect(page.getByText(t('questions.currency.locked'))).toBeVisible();
  await expect(
    page.getByText('Meat · €35.00 · 10 places · 2 taken'),
  ).toBeVisible();

  await openQuestion(page, 'Main');
  const meat = await expandOption(page, t, 'Meat');
  await getField(meat, 'Places').fill('1');
  await getButton(page, 'Done').click();
  await expect(meat.getByRole('alert')).toContainText('already 2 places taken');

  await getField(meat, 'Places').fill('2');
  await getField(meat, 'Price').fill('40');
  await getButton(page, 'Remove Fish').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save changes').click();

  const impactSheet = page.getByRole('dialog', {
    name: t('wizard.impact.title'),
  });
  await expect(impactSheet).toContainText(
    /Ana\s*Will owe €5.00 instead of €0.00/,
  );
  await expect(impactSheet).toContainText(
    /Bea\s*Will owe €40.00 instead of €35.00/,
  );
  await expect(impactSheet).toContainText('Must choose again: Carlos');
  expect((await readEvent(event)).questions).toEqual(event.content.questions);

  await getButton(impactSheet, 'Save and apply').click();
  await expect
    .poll(async () => (await readEvent(event)).questions[0].options)
    .toMatchObject([
      { id: 'Meat', priceCents: 4000, capacity: 2 },
      { id: 'Pasta' },
    ]);
  await expect(getButton(page, 'Save changes')).toBeHidden();
});
