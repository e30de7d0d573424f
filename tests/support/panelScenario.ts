import { randomUUID } from 'node:crypto';
import { documentPaths } from '@/domain/documentPaths';
import { SEATED_DINNER } from './panelFixtures';
import { getAdminFirestore, publishEvent, readDocument } from './scenario';

export function publishSeatedDinner() {
  return publishEvent(SEATED_DINNER);
}

/** Adds parties without a member. Each entry of `nameLists` is a guest's name followed by their companions'. */
export async function addListedParties(
  { eventId, organizer },
  nameLists,
  attending = 'yes',
) {
  const parties = nameLists.map(([name, ...companionNames]) => ({
    partyId: randomUUID(),
    name,
    companionNames,
    unnamedCompanionCount: 0,
  }));
  await organizer.call('addParties', { eventId, attending, parties });
  return Promise.all(
    parties.map(({ partyId }) =>
      readDocument(documentPaths.party(eventId, partyId)),
    ),
  );
}

export function submitAsOrganizer({ eventId, organizer }, party, command) {
  return organizer.call('submitAnswer', {
    eventId,
    partyId: party.id,
    command,
    stamp: null,
  });
}

export function answerForParty(event, party, questionId, optionId) {
  return submitAsOrganizer(event, party, {
    type: 'setAnswer',
    personIds: party.persons.map(({ id }) => id),
    questionId,
    optionIds: [optionId],
  });
}

export function listPaymentItems({ id, payments }) {
  return payments.map((payment) => ({
    partyId: id,
    paymentId: payment.id,
    amountCents: payment.amountCents,
  }));
}

export function recordCash({ eventId, organizer }, items) {
  return organizer.call('reviewPayments', {
    eventId,
    review: { type: 'record', method: 'cash', receivedCents: null },
    items,
  });
}

export function storeContact({ userId }, kind, value, isShared) {
  return getAdminFirestore()
    .doc(documentPaths.contact(userId, kind))
    .update({ value, isShared });
}
