import { GOING_OPTION_ID } from '@/constants/attendance';
import { createParty, createPerson } from '@/domain/party/persons';
import { PENDING_FIELDS } from '@/domain/payments/paymentRecords';

export const DECLARED = { state: 'declared', method: 'card', declaredAt: 1 };
export const VALIDATED = { ...DECLARED, state: 'validated', reviewedAt: 2 };
export const FLAGGED = {
  ...VALIDATED,
  flag: { reason: 'answerRemoved', outcome: null },
};
export const RETURNED = {
  ...VALIDATED,
  flag: { reason: 'answerRemoved', outcome: 'returned' },
};
export const WAIVED = { isWaived: true, reviewedAt: 2 };

export function buildPayment(fields = {}) {
  return {
    id: 'payment-1',
    originId: null,
    personId: 'party-1',
    companionName: null,
    questionId: 'menu',
    optionId: GOING_OPTION_ID,
    label: 'Fish',
    part: 'full',
    amountCents: 3500,
    dueAt: null,
    flag: null,
    ...PENDING_FIELDS,
    ...fields,
  };
}

/** A party with one payment for each of `paymentFields`. A companion's person id is their name. */
export function buildPayingParty(
  name,
  paymentFields,
  { id = name, reference = 'KM001', companionNames = [], ...fields } = {},
) {
  const party = createParty({ id, name, reference, createdAt: 0 });
  const companions = companionNames.map((companionName) =>
    createPerson(companionName, companionName, 'yes'),
  );
  return {
    ...party,
    persons: [...party.persons, ...companions],
    payments: paymentFields.map((each, index) =>
      buildPayment({ id: `payment-${index + 1}`, personId: id, ...each }),
    ),
    ...fields,
  };
}
