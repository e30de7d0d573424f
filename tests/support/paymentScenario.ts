import { randomUUID } from 'node:crypto';
import { getEndOfDay } from '@/domain/dates';
import { documentPaths } from '@/domain/documentPaths';
import { toPaymentItem } from '@/domain/payments/paymentRecords';
import { isOwed } from '@/domain/payments/status';
import { buildQuestion, DAY_MS } from './eventContent';
import { addListedParties, submitAsOrganizer } from './panelScenario';
import { publishEvent, readDocument } from './scenario';

export const IBAN = 'ES9121000418450200051332';

/** Fish costs 35.00, meat 40.00 and the bus 8.00. The bus takes only cash and is overdue. */
export function publishPricedEvent() {
  const payDeadline = getEndOfDay(Date.now() + 20 * DAY_MS, 'Europe/Madrid');
  return publishEvent({
    templateKey: 'companyDinner',
    title: 'Spring company dinner',
    questions: [
      buildQuestion('menu', {
        fish: { label: 'Fish', priceCents: 3500, payDeadline },
        meat: { label: 'Meat', priceCents: 4000, payDeadline },
      }),
      buildQuestion('transport', {
        bus: {
          label: 'Bus',
          priceCents: 800,
          methods: ['cash'],
          payDeadline: Date.now() - 2 * DAY_MS,
        },
      }),
    ],
    paymentInstructions: [
      {
        method: 'card',
        collector: null,
        destination: null,
        note: 'At the restaurant, on the night.',
      },
      {
        method: 'bizum',
        collector: 'Olga',
        destination: '612 34 56 78',
        note: null,
      },
      {
        method: 'transfer',
        collector: 'Social Club SL',
        destination: IBAN,
        note: null,
      },
    ],
  });
}

/** Adds parties without accounts in one call. Each has the `submit` and `readParty` of a joined guest. */
export async function addListedGuests(event, names) {
  const parties = await addListedParties(
    event,
    names.map((name) => [name]),
  );
  return parties.map((party) => ({
    partyId: party.id,
    submit: (command) => submitAsOrganizer(event, party, command),
    readParty: () => readDocument(documentPaths.party(event.eventId, party.id)),
  }));
}

export function setAnswer(
  guest,
  questionId,
  optionIds,
  personId = guest.partyId,
) {
  return guest.submit({
    type: 'setAnswer',
    personIds: [personId],
    questionId,
    optionIds,
  });
}

export async function addDiningCompanion(guest, name, optionId) {
  const personId = randomUUID();
  await guest.submit({
    type: 'addCompanion',
    personId,
    name,
    attending: 'yes',
  });
  await setAnswer(guest, 'menu', [optionId], personId);
}

/** Declares everything that `guest` owes, and returns the items for `reviewItems`. */
export async function declareOwed(guest, method = 'bizum', note = null) {
  const items = (await guest.readParty()).payments
    .filter(isOwed)
    .map(toPaymentItem);
  await guest.submit({ type: 'declarePayments', items, method, note });
  return items.map((item) => ({ ...item, partyId: guest.partyId }));
}

/** Chooses fish and declares it. */
export async function declareFish(guest, method = 'bizum', note = null) {
  await setAnswer(guest, 'menu', ['fish']);
  return declareOwed(guest, method, note);
}

export function reviewItems(
  { eventId, organizer },
  items,
  review = { type: 'validate', receivedCents: null },
) {
  return organizer.call('reviewPayments', { eventId, items, review });
}

/** Leaves `guest` with a validated payment of 35.00 that is flagged for review. */
export async function createFlaggedPayment(event, guest) {
  await reviewItems(event, await declareFish(guest));
  await setAnswer(guest, 'menu', []);
}
