import { EMPTY_ATTENDANCE } from '@/domain/event/defaults';
import {
  clickButton,
  fillField,
  openAsUser,
} from '@/tests/support/accountSteps';
import { expect, test } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/captureScreen';
import { buildQuestion, DAY_MS } from '@/tests/support/eventContent';
import {
  addListedParties,
  answerForParty,
  listPaymentItems,
  recordCash,
  storeContact,
  submitAsOrganizer,
} from '@/tests/support/panelScenario';
import { closeSheet } from '@/tests/support/paymentPages';
import { joinGuest, publishEvent } from '@/tests/support/scenario';

const GOING_PARTIES = [
  'Álvaro Núñez, Inés',
  'Beatriz Soler, Marcos, Vega',
  'Carlos Iglesias, Noa',
  'Diego Ferrer, Paula, Teo',
  'Elena Vidal, Hugo',
  'Fátima El Amrani, Samir',
  'Gonzalo Prieto, Clara',
  'Irene Castaño, Bruno',
  'Javier Roca',
  'Ana García, Pepe',
  'María de los Ángeles Fernández de Córdoba, Ramón',
  'Núria Puig, Oriol',
  'Raúl Méndez, Sara',
  'Sofía Lindqvist',
  'Tomás Herrera, Julia',
  'Wei Chen',
];
const PASTED_LIST =
  'Guest list\n1. Lucía Marín +1\n2. Pablo Rey y Carmen\n3. Javier Roca\n4. Nacho (maybe)\n5. Rosa Gil\nTotal: 7';

async function publishBusyDinner() {
  const now = Date.now();
  const tables = [1, 2, 3, 4].map((number) => [
    `table-${number}`,
    { label: `Table ${number}`, capacity: 10 },
  ]);
  const event = await publishEvent({
    templateKey: 'companyDinner',
    title: 'Studio winter dinner',
    venueName: 'La Terraza del Prado',
    attendance: {
      ...EMPTY_ATTENDANCE,
      capacity: 45,
      priceCents: 4500,
      payDeadline: now + 20 * DAY_MS,
      depositCents: 1500,
      depositDeadline: now - DAY_MS,
    },
    questions: [
      buildQuestion(
        'main',
        {
          meat: { label: 'Sirloin' },
          fish: { label: 'Hake in green sauce' },
          rice: { label: 'Lobster rice', capacity: 4 },
        },
        { prompt: 'Main course', required: true, deadline: now + 4 * DAY_MS },
      ),
      buildQuestion(
        'allergies',
        {},
        { prompt: 'Any allergies or intolerances?', kind: 'text' },
      ),
      buildQuestion('table', Object.fromEntries(tables), {
        prompt: 'Table',
        isAdminOnly: true,
      }),
    ],
  });
  const { eventId, organizer } = event;
  const parties = await addListedParties(
    event,
    GOING_PARTIES.map((names) => names.split(', ')),
  );
  await addListedParties(
    event,
    [['Blanca Otero'], ['Kike Sanz', 'Mar'], ['Yago Pardo']],
    'unknown',
  );
  const ana = await joinGuest(event, 'Ana G.');
  const chema = await joinGuest(event, 'Chema', { isNickname: true });
  await joinGuest(event, 'Dani Pons', { attending: 'no' });
  await chema.call('updateProfile', {
    fullName: 'José María Ruiz',
    nickname: 'Chema',
    showNickname: true,
  });
  await chema.call('setAppearance', {
    eventId,
    appearance: { showNickname: null, nickname: null, shareFullName: true },
  });
  await organizer.call('setRole', {
    eventId,
    partyId: chema.partyId,
    role: 'admin',
  });

  for (const [index, optionId] of [
    'meat',
    'meat',
    'fish',
    'meat',
    'fish',
    'rice',
    'rice',
    'fish',
    'fish',
  ].entries())
    await answerForParty(event, parties[index], 'main', optionId);
  for (const [index, party] of parties.slice(0, 6).entries())
    await answerForParty(
      event,
      party,
      'table',
      index < 4 ? 'table-1' : 'table-2',
    );
  await submitAsOrganizer(event, parties[8], {
    type: 'setWaiting',
    personId: parties[8].id,
    optionId: 'rice',
    isWaiting: true,
  });
  for (const [index, text] of [
    'Nuts, and shellfish',
    'Vega is coeliac',
  ].entries())
    await submitAsOrganizer(event, parties[index], {
      type: 'setText',
      personId: parties[index].id,
      questionId: 'allergies',
      text,
    });

  const deposits = parties
    .slice(9, 14)
    .flatMap((party) =>
      listPaymentItems({
        ...party,
        payments: party.payments.filter(({ part }) => part === 'deposit'),
      }),
    );
  await recordCash(event, [
    ...[...parties.slice(0, 8), parties[15]].flatMap(listPaymentItems),
    ...deposits,
  ]);
  await organizer.call('removeParty', { eventId, partyId: parties[15].id });
  for (const guest of [ana, chema])
    await guest.submit({
      type: 'declarePayments',
      items: listPaymentItems(await guest.readParty()).slice(0, 1),
      method: 'bizum',
      note: null,
    });
  await storeContact(ana, 'phone', '+34612345678', true);
  await storeContact(ana, 'email', 'ana.garcia@example.com', true);
  await storeContact(
    chema,
    'email',
    'josemaria.ruiz@estudio.example.com',
    true,
  );
  return event;
}

async function captureWhenVisible(locator, name, options = {}) {
  await expect(locator.filter({ visible: true }).first()).toBeVisible();
  await captureScreen(locator.page(), `panel-${name}`, options);
}

function selectRadio(page, name) {
  return page.getByRole('radio', { name }).click();
}

function pressRow(scope, name) {
  return scope.getByRole('button', { name }).first().click();
}

async function walkResponses(page, t) {
  const tab = page.getByTestId('responses-tab');
  await page.getByRole('tab', { name: t('panel.tabs.responses') }).click();
  await captureWhenVisible(tab.getByText('Sirloin'), 'responses', {
    fullHeight: true,
  });
  await selectRadio(tab, 'Any allergies');
  await captureWhenVisible(tab.getByText('Vega is coeliac'), 'responses-text');
  await selectRadio(tab, t('panel.responses.byPerson'));
  await captureWhenVisible(
    tab.getByText('Ana García', { exact: true }),
    'responses-by-person',
  );
}

async function walkParty(page, t) {
  await page.getByRole('tab', { name: t('panel.tabs.attendees') }).click();
  await captureWhenVisible(
    page.getByTestId('attendees-tab').getByTestId('attendee-row'),
    'attendees',
  );
  await selectRadio(page, t('panel.attendees.filters.unanswered'));
  await captureWhenVisible(
    page.getByText('Blanca Otero'),
    'attendees-unanswered',
  );
  await pressRow(page, 'Ana García');
  await captureWhenVisible(page.getByTestId('party-people'), 'party', {
    fullHeight: true,
  });
  await pressRow(page, t('panel.merge.review'));
  await captureWhenVisible(page.getByTestId('merge-outcome'), 'merge');
  await clickButton(page, t('panel.merge.chooseOther'));
  await captureWhenVisible(
    page.getByRole('dialog').getByRole('searchbox'),
    'merge-picker',
  );
  await closeSheet(page, t);
  await pressRow(page, t('panel.link.title'));
  await clickButton(page, t('panel.link.create'));
  await captureWhenVisible(
    page.getByTestId('personal-link-text'),
    'personal-link',
  );
  await closeSheet(page, t);
  await pressRow(page, t('panel.limit.title'));
  await captureWhenVisible(
    page.getByText(t('panel.limit.explanation')),
    'companion-limit',
  );
  await closeSheet(page, t);
  await pressRow(page, t('panel.party.remove'));
  await captureWhenVisible(page.getByRole('dialog'), 'remove');
  await clickButton(page, t('common.cancel'));
  await clickButton(page, t('common.back'));
}

async function walkTools(page, t) {
  const openTool = (name) =>
    clickButton(page.getByTestId('panel-tools'), t(`panel.tools.${name}`));
  const goBack = () => clickButton(page, t('common.back'));
  await page.getByRole('tab', { name: t('panel.tabs.summary') }).click();

  await openTool('seating');
  await captureWhenVisible(
    page.getByTestId('seating-screen').getByTestId('party-row'),
    'seating',
  );
  await pressRow(page, 'Ana García');
  await captureWhenVisible(
    page.getByRole('radio', { name: 'Table 2' }),
    'seating-picker',
  );
  await closeSheet(page, t);
  await selectRadio(page, `${t('panel.seating.assigned')} · 14`);
  await captureWhenVisible(
    page.getByTestId('option-fill-table-1'),
    'seating-tables',
  );
  await goBack();

  await openTool('remind');
  await selectRadio(page, t('panel.remind.topics.payment'));
  await captureWhenVisible(page.getByTestId('group-reminder-text'), 'remind', {
    fullHeight: true,
  });
  await page
    .getByTestId('group-reminder-text')
    .evaluate((element) => element.scrollIntoView());
  await pressRow(page, 'Ana G.');
  await captureWhenVisible(
    page.getByTestId('party-reminder-text'),
    'remind-party',
  );
  await closeSheet(page, t);
  await goBack();

  await openTool('contacts');
  await captureWhenVisible(page.getByTestId('contact-row'), 'contacts');
  await goBack();

  await openTool('sheet');
  await captureWhenVisible(page.getByTestId('sheet-row'), 'sheet');
  await selectRadio(page, 'Table');
  await clickButton(page, t('exports.sheet.contents'));
  await page
    .getByRole('switch', { name: t('exports.sheet.includePrices') })
    .click();
  await captureScreen(page, 'panel-sheet-by-table', { fullHeight: true });
  await goBack();

  await openTool('addGuests');
  await clickButton(
    page,
    t('common.increase', { label: t('guestList.companions') }),
  );
  await captureScreen(page, 'panel-add-guest');
  await selectRadio(page, t('guestList.modes.list'));
  await fillField(page, t('guestList.list'), PASTED_LIST);
  await captureScreen(page, 'panel-add-list');
  await clickButton(page, t('guestList.preview'));
  await captureWhenVisible(
    page.getByRole('checkbox', { name: 'Lucía Marín' }),
    'add-preview',
  );
}

test('the panel of a dinner for about 40', async ({ openDevice, t }) => {
  test.slow();
  const { eventId, organizer } = await publishBusyDinner();
  const page = await openAsUser(
    openDevice,
    organizer,
    `/events/${eventId}/panel`,
  );
  await captureWhenVisible(page.getByTestId('panel-tasks'), 'summary');
  await captureScreen(page, 'panel-summary-full', { fullHeight: true });
  await walkParty(page, t);
  await walkResponses(page, t);
  await walkTools(page, t);
});

test('the panel of a new event', async ({ openDevice, t }) => {
  const { eventId, organizer } = await publishEvent();
  const page = await openAsUser(
    openDevice,
    organizer,
    `/events/${eventId}/panel`,
  );
  await captureWhenVisible(
    page.getByText(t('panel.tasks.inviteTitle')),
    'summary-new',
  );
  await clickButton(page, t('panel.tools.contacts'));
  await captureWhenVisible(
    page.getByText(t('panel.contacts.emptyTitle')),
    'contacts-empty',
  );
});
