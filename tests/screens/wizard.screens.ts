import { expect, test } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/captureScreen';
import { buildQuestion } from '@/tests/support/eventContent';
import { joinGuest, publishEvent } from '@/tests/support/scenario';
import {
  advanceThrough,
  expandOption,
  expectStep,
  fillRequiredDetails,
  NEXT_YEAR,
  openEditor,
  openQuestion,
} from '@/tests/support/wizardSteps';
import { getButton, getField } from '@/tests/support/controls';

const FULL_HEIGHT = { fullHeight: true };

async function captureDialog(page, title, name) {
  await expect(page.getByRole('heading', { name: title })).toBeInViewport();
  await captureScreen(page, name);
}

test('wizard', async ({ page, t }) => {
  await page.goto('/create');
  await expectStep(page, t, 'template');
  await captureScreen(page, 'wizard-template');

  await getButton(page, t('templates.names.companyDinner')).click();
  await getButton(page, t('common.next')).click();
  await expect(page.getByText(t('validation.dateRequired'))).toBeVisible();
  await captureScreen(page, 'wizard-details-errors');
  await fillRequiredDetails(page, t);
  await getField(page, t('venue.venueName')).fill('Casa Lucio');
  await getButton(page, t('wizard.details.moreTimeOptions')).click();
  await page
    .getByRole('button', { name: t('wizard.timeZone.label') })
    .last()
    .click();
  await captureDialog(page, t('wizard.timeZone.label'), 'wizard-time-zone');
  await page.getByRole('searchbox').fill('canarias');
  await page.getByRole('radio', { name: /Las Palmas/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getField(page, t('wizard.details.start'))).toHaveValue(
    `${NEXT_YEAR}-04-03T21:00`,
  );
  await captureScreen(page, 'wizard-details', FULL_HEIGHT);

  await advanceThrough(page, t, ['menu']);
  await getField(page, t('menu.dishes.name', { number: 1 })).fill('Solomillo');
  await getField(page, t('menu.dishes.name', { number: 2 })).fill('Lubina');
  await captureScreen(page, 'wizard-menu');
  await advanceThrough(page, t, ['dressCode']);
  await captureScreen(page, 'wizard-dress-code');
  await advanceThrough(page, t, ['questions']);
  await captureScreen(page, 'wizard-questions', FULL_HEIGHT);

  await page
    .getByRole('button', { name: t('questions.suggestions.dishes') })
    .click();
  await openQuestion(page, t('templates.dishPrompt'));
  await getButton(page, t('questions.paste.title')).click();
  await getField(page, t('questions.paste.label')).fill(
    '• Risotto 28 €\n• Paella 30 €',
  );
  await captureDialog(page, t('questions.paste.title'), 'question-paste');
  await getButton(page, t('questions.paste.add', { count: 2 })).click();
  const option = await expandOption(page, t, 'Solomillo');
  await getField(option, t('questions.terms.price')).fill('35');
  await getField(option, t('questions.terms.capacity')).fill('12');
  await getButton(option, t('questions.terms.paymentOptions')).click();
  await getField(option, t('questions.terms.deposit')).fill('10');
  // Hovering waits until the list has finished growing.
  await getButton(page, t('questions.options.add')).hover();
  await captureScreen(page, 'question-editor', FULL_HEIGHT);
  await getButton(page, t('common.done')).click();

  await getButton(
    page,
    t('questions.suggestions.add', {
      name: t('questions.suggestions.seating'),
    }),
  ).click();
  await captureDialog(
    page,
    t('questions.suggestions.seating'),
    'question-seating',
  );
  await getButton(page, t('questions.seating.add')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('checkbox', { name: t('ledger.methods.bizum') }).click();
  await captureScreen(page, 'wizard-prices', FULL_HEIGHT);
  await page.reload();
  await expect(page.getByText(t('wizard.draft.resumed'))).toBeVisible();
  await captureScreen(page, 'wizard-resumed');
});

test('edit event', async ({ page, t }) => {
  const event = await publishEvent({
    questions: [
      buildQuestion(
        'main',
        {
          Solomillo: { priceCents: 3500, capacity: 12 },
          Lubina: { priceCents: 3200 },
        },
        { prompt: t('templates.dishPrompt') },
      ),
    ],
  });
  const { eventId, content, organizer } = event;
  const guest = await joinGuest(event, 'Ana García');
  await guest.submit({
    type: 'setAnswer',
    personIds: [guest.partyId],
    questionId: 'main',
    optionIds: ['Solomillo'],
  });

  await openEditor(page, organizer, eventId, 'questions');
  await expect(
    page.getByText(t('questions.options.taken', { count: 2 })),
  ).toBeVisible();
  await getField(page, t('questions.attendance.price')).fill('10');
  await captureScreen(page, 'edit-questions');

  await openQuestion(page, t('templates.dishPrompt'));
  await getButton(
    page,
    t('questions.options.remove', { label: 'Solomillo' }),
  ).click();
  await getButton(page, t('common.done')).click();
  await organizer.call('updateEvent', {
    eventId,
    previous: content,
    next: { ...content, attendance: { ...content.attendance, capacity: 40 } },
  });
  await getButton(page, t('wizard.edit.save')).click();
  await captureDialog(page, t('wizard.conflict.title'), 'edit-conflict');
  await getButton(page, t('wizard.conflict.keepMine')).click();
  await captureDialog(page, t('wizard.impact.title'), 'edit-impact');
});
