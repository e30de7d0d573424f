import { getEndOfDay } from '@/domain/dates';
import { EMPTY_ATTENDANCE } from '@/domain/event/defaults';
import { openAsUser } from '@/tests/support/accountSteps';
import {
  addCompanion,
  getOption,
  getOutboxAlert,
} from '@/tests/support/answerSteps';
import { expect, test } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/captureScreen';
import { WEDDING_DRESS_CODE } from '@/tests/support/dressCode';
import { buildQuestion, DAY_MS } from '@/tests/support/eventContent';
import { joinGuest, publishEvent } from '@/tests/support/scenario';
import {
  clickButton,
  clickDialogButton,
  getByLabelStart,
} from '@/tests/support/controls';

const getDeadline = (dayCount) =>
  getEndOfDay(Date.now() + dayCount * DAY_MS, 'Europe/Madrid');

const WEDDING = {
  ...WEDDING_DRESS_CODE,
  templateKey: 'wedding',
  title: 'Lucía & Daniel',
  startsAt: getDeadline(60) + 1 - DAY_MS / 4,
  venueName: 'Finca Los Olivos',
  address: 'Camino del Río 12, Aranjuez',
  isGuestListHidden: false,
  fullNameRequest: 'For the list at the gate',
  hostNote:
    'We can’t wait to celebrate with you. The ceremony is outdoors, so bring a layer for the evening.',
  schedule: [
    {
      id: 'ceremony',
      time: '18:00',
      label: 'Ceremony',
      location: 'Olive grove',
    },
    { id: 'dinner', time: '20:30', label: 'Dinner', location: 'Main hall' },
    { id: 'dance', time: '23:00', label: 'First dance', location: null },
  ],
  menuType: 'dishes',
  dishes: [
    { id: 'starter', name: 'Salmorejo', description: 'With Iberian ham' },
  ],
  attendance: { ...EMPTY_ATTENDANCE, capacity: 4, deadline: getDeadline(20) },
  questions: [
    buildQuestion(
      'main',
      {
        beef: {
          label: 'Beef tenderloin',
          priceCents: 3500,
          payDeadline: getDeadline(5),
        },
        fish: {
          label: 'Sea bass',
          priceCents: 3500,
          depositCents: 1000,
          capacity: 2,
        },
        lobster: { label: 'Lobster rice', priceCents: 4800, capacity: 1 },
      },
      { prompt: 'Main course', required: true, deadline: getDeadline(4) },
    ),
    buildQuestion(
      'bus',
      {
        there: { label: 'To the venue, 17:00', capacity: 50 },
        back: { label: 'Back to Madrid, 02:00', capacity: 2 },
      },
      { prompt: 'Do you need the bus?', kind: 'multiple' },
    ),
    buildQuestion(
      'team',
      { Red: { swatch: 'red' }, Blue: { swatch: 'blue' } },
      { prompt: 'Pick your team colour' },
    ),
    buildQuestion('allergies', {}, { prompt: 'Allergies', kind: 'text' }),
    buildQuestion(
      'table',
      { four: { label: 'Table 4', capacity: 8 } },
      { prompt: 'Table', isAdminOnly: true },
    ),
  ],
};

async function openWedding(openDevice) {
  const event = await publishEvent(WEDDING, { name: 'Lucía Romero' });
  const { eventId, organizer } = event;
  await organizer.chooseOptions('main', 'lobster');
  const guest = await joinGuest(event, 'Marta Quiroga');
  await addCompanion(guest, 'Ana');
  await addCompanion(guest, 'Pepe');
  await guest.submit({
    type: 'setAnswer',
    personIds: [guest.partyId, 'pepe'],
    questionId: 'main',
    optionIds: ['beef'],
  });
  await guest.chooseOptions('bus', 'back');
  await organizer.call('submitAnswer', {
    eventId,
    partyId: guest.partyId,
    stamp: null,
    command: {
      type: 'setAnswer',
      personIds: [guest.partyId],
      questionId: 'table',
      optionIds: ['four'],
    },
  });
  const page = await openAsUser(openDevice, guest, `/events/${eventId}`, {
    expectsNetworkFailures: true,
  });
  await expect(page.getByTestId('party-people')).toBeVisible();
  return { event, guest, page };
}

async function captureDialog(page, name) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('the event as a guest', async ({ openDevice, t }) => {
  const { event, page } = await openWedding(openDevice);
  await captureScreen(page, 'event', { fullHeight: true });

  await clickButton(page, t('event.party.options', { name: 'Pepe' }));
  await captureDialog(page, 'event-person');
  await getByLabelStart(page, 'button', t('event.party.addCompanion')).click();
  await captureDialog(page, 'event-add-companion');
  await clickButton(page, t('event.leave.action'));
  await captureDialog(page, 'event-leave');

  const title = page.getByRole('heading', { name: WEDDING.title });
  const deadline = getDeadline(-2);
  await event.updateContent({
    attendance: { ...WEDDING.attendance, deadline },
    questions: WEDDING.questions.map((question) => ({
      ...question,
      deadline,
      options: question.options.map((option) => ({
        ...option,
        payDeadline: deadline,
      })),
    })),
  });
  await expect(page.getByTestId('event-phase-banner')).toContainText(
    t('event.banners.closedTitle'),
  );
  await title.scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-closed');
  await getByLabelStart(page, 'button', 'Marta Quiroga').click();
  await expect(getOption(page, 'Sea bass')).toBeDisabled();
  await captureScreen(page, 'answer-closed');
  await clickButton(page, t('common.done'));

  await event.organizer.call('setEventStatus', {
    eventId: event.eventId,
    status: 'cancelled',
    message: 'The venue is flooded. We’ll send a new date very soon.',
  });
  await expect(page.getByTestId('event-phase-banner')).toContainText(
    t('event.banners.cancelledTitle'),
  );
  await captureScreen(page, 'event-cancelled');
});

test('answering', async ({ openDevice, t }) => {
  const { event, page } = await openWedding(openDevice);
  await getByLabelStart(page, 'button', 'Marta Quiroga').click();
  await clickButton(
    page,
    t('answer.waitingList.joinLabel', { label: 'Lobster rice' }),
  );
  await captureScreen(page, 'answer-waiting-list');
  await clickDialogButton(page, t('answer.waitingList.confirm'));
  await expect(
    page.getByText(t('answer.waitingList.position', { position: 1 })),
  ).toBeVisible();
  await captureScreen(page, 'answer', { fullHeight: true });

  await clickButton(
    page,
    t('answer.everyone.actionLabel', { prompt: 'Do you need the bus?' }),
  );
  await captureDialog(page, 'answer-same-for-everyone');

  await getOption(page, 'Ana').click();
  await clickButton(page, t('common.done'));
  await expect(page.getByText(t('answer.requiredError'))).toBeVisible();
  await captureScreen(page, 'answer-required');

  await page.context().setOffline(true);
  await getByLabelStart(page, 'checkbox', 'Back to Madrid').click();
  await expect(page.getByTestId('question-bus')).toContainText(
    t('offline.waiting'),
  );
  await captureScreen(page, 'answer-offline');
  await event.organizer.chooseOptions('bus', 'back');
  await page.context().setOffline(false);
  await expect(getOutboxAlert(page)).toBeVisible();
  await captureScreen(page, 'answer-refused');
});

test('a plain event as its organizer', async ({ openDevice }) => {
  const { eventId, organizer } = await publishEvent({
    startsAt: WEDDING.startsAt,
    venueName: 'Casa Lucio',
  });
  const page = await openAsUser(openDevice, organizer, `/events/${eventId}`);
  await expect(page.getByTestId('party-people')).toBeVisible();
  await captureScreen(page, 'event-organizer');
});
