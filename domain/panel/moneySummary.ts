import { memoizeByIdentity } from '@/domain/memoizeByIdentity';
import { isDeclared, needsReview } from '@/domain/payments/status';
import {
  computePaymentTotals,
  type PaymentTotals,
} from '@/domain/payments/totals';
import type { Party } from '@/schemas/party';

type PartyMoney = PaymentTotals & {
  party: Party;
  declaredCount: number;
  flaggedCount: number;
};

type MoneySummary = Pick<
  PartyMoney,
  | 'expectedCents'
  | 'validatedCents'
  | 'declaredCents'
  | 'owedCents'
  | 'overdueCents'
  | 'declaredCount'
  | 'flaggedCount'
> & {
  /** Overdue parties first, then by amount owed. Includes parties that left with a debt. */
  debtors: PartyMoney[];
};

function compareDebts(first: PartyMoney, second: PartyMoney): number {
  return (
    second.overdueCents - first.overdueCents ||
    second.owedCents - first.owedCents
  );
}

/** Returns a function that totals parties as of `now`, recomputing only those it has not seen. */
export function createMoneySummarizer(
  now: number,
): (parties: Party[]) => MoneySummary {
  const getPartyMoney = memoizeByIdentity((party: Party): PartyMoney => ({
    ...computePaymentTotals(party.payments, now),
    party,
    declaredCount: party.payments.filter(isDeclared).length,
    flaggedCount: party.payments.filter(needsReview).length,
  }));

  return (parties) => {
    const rows = parties.map(getPartyMoney);
    const sumField = (field: Exclude<keyof MoneySummary, 'debtors'>) =>
      rows.reduce((total, row) => total + row[field], 0);
    return {
      expectedCents: sumField('expectedCents'),
      validatedCents: sumField('validatedCents'),
      declaredCents: sumField('declaredCents'),
      owedCents: sumField('owedCents'),
      overdueCents: sumField('overdueCents'),
      declaredCount: sumField('declaredCount'),
      flaggedCount: sumField('flaggedCount'),
      debtors: rows.filter(({ owedCents }) => owedCents > 0).sort(compareDebts),
    };
  };
}
