import {
  getPaymentStatus,
  isOverdue,
  isOwed,
  needsReview,
  type PaymentStatus,
} from '@/domain/payments/status';
import type { Payment } from '@/schemas/payment';

export type PaymentTotals = {
  /** Owed, declared and validated together. */
  expectedCents: number;
  owedCents: number;
  declaredCents: number;
  validatedCents: number;
  /** The part of `owedCents` that is past its deadline. */
  overdueCents: number;
  /** The part of `expectedCents` that is flagged for review. */
  flaggedCents: number;
  waivedCents: number;
  returnedCents: number;
};

export function sumAmounts(items: readonly { amountCents: number }[]): number {
  return items.reduce((total, { amountCents }) => total + amountCents, 0);
}

/** The one calculation behind every total on a screen or in an export. */
export function computePaymentTotals(
  payments: readonly Payment[],
  now: number,
): PaymentTotals {
  const sumByStatus = (status: PaymentStatus) =>
    sumAmounts(
      payments.filter((payment) => getPaymentStatus(payment) === status),
    );
  const owedCents = sumAmounts(payments.filter(isOwed));
  const declaredCents = sumByStatus('declared');
  const validatedCents = sumByStatus('validated');
  return {
    expectedCents: owedCents + declaredCents + validatedCents,
    owedCents,
    declaredCents,
    validatedCents,
    overdueCents: sumAmounts(
      payments.filter((payment) => isOverdue(payment, now)),
    ),
    flaggedCents: sumAmounts(payments.filter(needsReview)),
    waivedCents: sumByStatus('waived'),
    returnedCents: sumByStatus('returned'),
  };
}
