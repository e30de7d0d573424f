import { EMPTY_ATTENDANCE } from '@/domain/event/defaults';
import { openAsUser } from '@/tests/support/accountSteps';
import { getOption } from '@/tests/support/answerSteps';
import { expect, test } from '@/tests/support/browser';
import { createEmulatorUser } from '@/dev/emulatorClient';
import { buildQuestion } from '@/tests/support/eventContent';
import {
  addListedParties,
  answerForParty,
  listPaymentItems,
  recordCash,
} from '@/tests/support/panelScenario';
import {
  downloadPaymentsCsv,
  expectTotals,
  getPartyRow,
  openRow,
  selectFilter,
  submitDeclaration,
} from '@/tests/support/paymentPages';
import {
  createLogin,
  joinGuest,
  publishEvent,
  readParties,
  signInDevice,
} from '@/tests/support/scenario';
import {
  advanceThrough,
  expandOption,
  openQuestion,
  publishDraft,
  startDraft,
} from '@/tests/support/wizardSteps';
import {
  clickButton,
  clickDialogButton,
  fillField,
  getByLabelStart,
  getField,
} from '@/tests/support/controls';

const formatEuros = (euros) =>
  euros.toLocaleString('en-GB', { style: 'currency', currency: 'EUR' });

async function joinByLink(openDevice, t, { code }, name) {
  const page = await openDevice();
  await page.goto(`/e/${code}`);
  await fillField(page, t('join.nameLabel'), name);
  await page.getByRole('button', { name: /I’m going/ }).click();
  await expect(page.getByTestId('party-people')).toContainText(name);
  return page;
}

async function markAllPaid(guestPage, t) {
  await getByLabelStart(guestPage, 'button', t('event.payments.title')).click();
  await guestPage
    .getByRole('button', { name: /^Mark .*as paid$/ })
    .last()
    .click();
  await submitDeclaration(guestPage, t, 'bizum');
}

async function payDepositAndDropOut(event, guest) {
  const [deposit] = await guest.listPaymentItems();
  await recordCash(event, [deposit]);
  await guest.submit({
    type: 'setAttendance',
    personIds: [guest.partyId],
    attending: 'no',
  });
}

async function recordOwedCash(event) {
  const owedItems = (await readParties(event.eventId)).flatMap((party) =>
    listPaymentItems({
      ...party,
      payments: party.payments.filter(({ state }) => state === 'pending'),
    }),
  );
  await recordCash(event, owedItems);
}

async function savePriceRise(page) {
  await clickButton(page, 'Save changes');
  await clickDialogButton(page, 'Save and apply');
  await expect(page.getByRole('button', { name: 'Save changes' })).toBeHidden();
}

async function resolveFlag(page, t, name, buttonName) {
  await selectFilter(page, t, 'review');
  await openRow(getPartyRow(page, name));
  await clickDialogButton(page, buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Starts on the Payments tab. All amounts are in euros. */
async function expectAgreeingTotals(
  page,
  t,
  { owed, declared, validated, sheet },
) {
  const expected = owed + declared + validated;
  await expectTotals(page, {
    owed: formatEuros(owed),
    declared: formatEuros(declared),
    validated: formatEuros(validated),
  });

  const { rows } = await downloadPaymentsCsv(page, t);
  const sumColumn = (name) =>
    rows.reduce((cents, row) => cents + Math.round(row[name] * 100), 0) / 100;
  expect(['Expected', 'Owed', 'Declared', 'Validated'].map(sumColumn)).toEqual([
    expected,
    owed,
    declared,
    validated,
  ]);

  await page.getByRole('tab', { name: t('panel.tabs.summary') }).click();
  await expect(page.getByTestId('money-widget')).toContainText(
    formatEuros(expected),
  );
  await expect(page.getByTestId('money-owed')).toContainText(formatEuros(owed));

  await page.getByRole('button', { name: /^Catering sheet/ }).click();
  await page.getByRole('button', { name: t('exports.sheet.contents') }).click();
  await page
    .getByRole('switch', { name: t('exports.sheet.includePrices') })
    .click();
  // The list is virtualized, and the total is its last row.
  await page.getByTestId('sheet-row').first().hover();
  await page.mouse.wheel(0, 5000);
  await expect(
    page.getByTestId('sheet-row').filter({ hasText: t('exports.sheet.total') }),
  ).toContainText(formatEuros(sheet));
}

test(
  'a company dinner for 60 runs from the invitation to the last euro',
  { tag: '@organizer' },
  async ({ page, openDevice, t }) => {
    const organizer = await createEmulatorUser(createLogin());
    await signInDevice(page, organizer);
    await startDraft(page, t, 'companyDinner');
    await advanceThrough(page, t);
    await getField(page, t('questions.attendance.price')).fill('45');
    await getField(page, t('questions.attendance.capacity')).fill('60');
    await page
      .getByRole('button', { name: t('questions.terms.paymentOptions') })
      .click();
    await getField(page, t('questions.terms.deposit')).fill('15');
    const { id: eventId, code } = await publishDraft(page, t);
    const event = { eventId, code, organizer };

    const guestPage = await joinByLink(openDevice, t, event, 'Pepe');
    const diego = await joinGuest(event, 'Diego');
    const marta = await joinGuest(event, 'Marta');
    await page.goto(`/events/${eventId}/add-guests`);
    await page.getByRole('radio', { name: t('guestList.modes.list') }).click();
    const names = ['Ana', 'Luis', 'Eva', 'Raúl'].flatMap((name) =>
      ['Gil', 'Soto', 'Cano', 'Ruiz', 'Peña', 'Vidal', 'Marín'].map(
        (surname) => `${name} ${surname}`,
      ),
    );
    await fillField(
      page,
      t('guestList.list'),
      names.map((name) => `- ${name} +1`).join('\n'),
    );
    await clickButton(page, t('guestList.preview'));
    await clickButton(page, 'Add 56 people');
    await page.getByRole('tab', { name: t('panel.tabs.summary') }).click();
    await expect(page.getByTestId('money-widget')).toContainText('€2,700.00');

    const listedParties = (await readParties(eventId)).filter(
      ({ hasMember }) => !hasMember,
    );
    await recordCash(
      event,
      listedParties.slice(0, 10).flatMap(listPaymentItems),
    );
    await markAllPaid(guestPage, t);
    await page.getByRole('button', { name: /^2 payments to check/ }).click();
    await clickButton(page, 'Select all');
    await clickButton(page, 'Validate 2 payments · €45.00');

    const lucia = await joinGuest(event, 'Lucía', { attending: 'waiting' });
    await payDepositAndDropOut(event, diego);
    expect((await lucia.readParty()).persons[0].attending).toBe('yes');
    await marta.declareAll();

    await page.goto(`/events/${eventId}/edit/questions`);
    await getField(page, t('questions.attendance.price')).fill('47,50');
    await savePriceRise(page);
    await page.goto(`/events/${eventId}/panel/payments`);
    await resolveFlag(page, t, 'Diego', 'Mark as returned');

    // 20 listed people and Pepe paid the old price, and Marta declared it.
    const totals = {
      validated: 21 * 45,
      declared: 45,
      owed: 38 * 47.5 + 22 * 2.5,
      sheet: 60 * 47.5,
    };
    await expectTotals(guestPage, { validated: '€45.00', owed: '€2.50' });
    await expectAgreeingTotals(page, t, totals);

    await recordOwedCash(event);
    await expectTotals(guestPage, { validated: '€47.50', owed: '€0.00' });
  },
);

function publishWedding() {
  const tables = Object.fromEntries(
    Array.from({ length: 19 }, (_, index) => [
      `table-${index}`,
      { label: `Table ${index + 1}`, capacity: 8 },
    ]),
  );
  return publishEvent({
    templateKey: 'wedding',
    attendance: { ...EMPTY_ATTENDANCE, capacity: 150 },
    questions: [
      buildQuestion('Transport', { Bus: { capacity: 50, priceCents: 1200 } }),
      buildQuestion('Night', {
        Hotel: { capacity: 2, priceCents: 8000, depositCents: 3000 },
      }),
      buildQuestion('Seating', tables, { isAdminOnly: true }),
    ],
  });
}

test(
  'a wedding for 150 runs from the invitation to the last euro',
  { tag: '@organizer' },
  async ({ openDevice, t }) => {
    const event = await publishWedding();
    const families = await addListedParties(
      event,
      Array.from({ length: 18 }, (_, index) => [
        `Family ${index}`,
        ...'ABCDEFG',
      ]),
    );
    for (const [index, family] of families.entries())
      await answerForParty(event, family, 'Seating', `table-${index}`);
    for (const family of families.slice(0, 6))
      await answerForParty(event, family, 'Transport', 'Bus');
    await recordOwedCash(event);

    const diego = await joinGuest(event, 'Diego');
    const marta = await joinGuest(event, 'Marta');
    for (const guest of [diego, marta])
      await guest.chooseOptions('Night', 'Hotel');
    for (const name of ['Lucía', 'Nacho']) await joinGuest(event, name);
    const guestPage = await joinByLink(openDevice, t, event, 'Pepe');
    await expect(joinGuest(event, 'Guest 151')).rejects.toThrow('eventFull');

    await getByLabelStart(
      guestPage.getByTestId('party-people'),
      'button',
      'Pepe',
    ).click();
    await getOption(guestPage, 'Bus').click();
    await clickButton(
      guestPage,
      t('answer.waitingList.joinLabel', { label: 'Hotel' }),
    );
    await clickDialogButton(guestPage, t('answer.waitingList.confirm'));
    await expect(
      guestPage.getByText(t('answer.waitingList.position', { position: 1 })),
    ).toBeVisible();
    await payDepositAndDropOut(event, diego);
    await expect(getOption(guestPage, 'Hotel')).toBeChecked();
    await clickButton(guestPage, t('common.done'));
    await markAllPaid(guestPage, t);

    const page = await openAsUser(
      openDevice,
      event.organizer,
      `/events/${event.eventId}/edit/questions`,
    );
    await openQuestion(page, 'Transport');
    await getField(await expandOption(page, t, 'Bus'), 'Price').fill('13.25');
    await clickButton(page, t('common.done'));
    await savePriceRise(page);
    await page.goto(`/events/${event.eventId}/panel/payments`);
    await resolveFlag(page, t, 'Diego', 'Keep it');

    await expectTotals(guestPage, { declared: '€92.00', owed: '€1.25' });
    await expectTotals(page, { owed: formatEuros(49 * 1.25 + 80) });

    await selectFilter(page, t, 'declared');
    await clickButton(page, 'Select all');
    await clickButton(page, 'Validate 3 payments · €92.00');
    await recordOwedCash(event);

    // The kept deposit counts as validated money, but the sheet has no item for it.
    const sheet = 49 * 13.25 + 2 * 80;
    await expectTotals(guestPage, { validated: '€93.25', owed: '€0.00' });
    await expectAgreeingTotals(page, t, {
      validated: sheet + 30,
      declared: 0,
      owed: 0,
      sheet,
    });
  },
);
