import type { Party } from '@/schemas/party';
import { computePaymentTotals } from '@/domain/payments/totals';

export type EventSize = {
  /** Guests and companions, whether or not they are going. */
  personCount: number;
  /** Members other than the one who is acting. */
  otherMemberCount: number;
  /** Declared and validated payments, including those of parties that left. */
  paidCents: number;
};

export function computeEventSize(
  parties: Party[],
  ownPartyId: string,
  now: number,
): EventSize {
  const activeParties = parties.filter(({ status }) => status === 'active');
  const { declaredCents, validatedCents } = computePaymentTotals(
    parties.flatMap(({ payments }) => payments),
    now,
  );
  return {
    personCount: activeParties.flatMap(({ persons }) => persons).length,
    otherMemberCount: activeParties.filter(
      ({ id, hasMember }) => hasMember && id !== ownPartyId,
    ).length,
    paidCents: declaredCents + validatedCents,
  };
}
