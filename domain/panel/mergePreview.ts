import { listGoingPersons } from '@/domain/panel/attendees';
import { mergeParties } from '@/domain/party/mergeParties';
import { isOwed, isPaid, needsReview } from '@/domain/payments/status';
import { sumAmounts } from '@/domain/payments/totals';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

function sumPayments(
  party: Party,
  isIncluded: (payment: Payment) => boolean,
): number {
  return sumAmounts(party.payments.filter(isIncluded));
}

/** Predicts a merge of `source` into `target` with the rule that the server runs. */
export function previewMerge(
  target: Party,
  source: Party,
  event: EventRecord,
  createId: () => string,
) {
  const mergedParty = mergeParties(target, source, event, createId);
  const flaggedBeforeCents =
    sumPayments(target, needsReview) + sumPayments(source, needsReview);
  return {
    mergedParty,
    freedPlaceCount:
      listGoingPersons(target).length +
      listGoingPersons(source).length -
      listGoingPersons(mergedParty).length,
    paidCents: sumPayments(mergedParty, isPaid),
    owedCents: sumPayments(mergedParty, isOwed),
    newlyFlaggedCents: Math.max(
      0,
      sumPayments(mergedParty, needsReview) - flaggedBeforeCents,
    ),
  };
}

/**
 * Returns `[target, source]` for a merge. An administrator's party survives,
 * then a member's, then the newer one: that is the device the guest uses now.
 */
export function orderForMerge(
  first: Party,
  second: Party,
  hasRole: (party: Party) => boolean,
): [Party, Party] {
  const order =
    Number(hasRole(first)) - Number(hasRole(second)) ||
    Number(first.hasMember) - Number(second.hasMember) ||
    first.createdAt - second.createdAt;
  return order >= 0 ? [first, second] : [second, first];
}
