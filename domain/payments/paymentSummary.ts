import {
  getPaymentStatus,
  isOverdue,
  isOwed,
  needsReview,
} from '@/domain/payments/status';
import { computePaymentTotals, sumAmounts } from '@/domain/payments/totals';
import type { Payment } from '@/schemas/payment';

/** Most urgent first. */
const SUMMARY_STATUSES = [
  'overdue',
  'flagged',
  'declared',
  'rejected',
  'pending',
  'validated',
  'waived',
  'returned',
] as const;
export type SummaryStatus = (typeof SUMMARY_STATUSES)[number];

type PaymentSummary = {
  /** The most urgent status among the payments. */
  status: SummaryStatus;
  /** The amount that has `status`. */
  statusCents: number;
  /** The expected amount, or `statusCents` when everything is waived or returned. */
  totalCents: number;
};

function getSummaryStatus(payment: Payment, now: number): SummaryStatus {
  if (needsReview(payment)) return 'flagged';
  return isOverdue(payment, now) ? 'overdue' : getPaymentStatus(payment);
}

export function summarizePayments(
  payments: readonly Payment[],
  now: number,
): PaymentSummary {
  const listByStatus = (status: SummaryStatus) =>
    payments.filter((payment) => getSummaryStatus(payment, now) === status);
  const status =
    SUMMARY_STATUSES.find((candidate) => listByStatus(candidate).length > 0) ??
    'validated';
  const statusCents = sumAmounts(listByStatus(status));
  const { expectedCents } = computePaymentTotals(payments, now);
  return {
    status,
    statusCents,
    totalCents: expectedCents > 0 ? expectedCents : statusCents,
  };
}

/** Returns the earliest deadline among the owed `payments`, with the amount due by it. */
export function findNextInstallment(
  payments: readonly Payment[],
): { dueAt: number; amountCents: number } | null {
  const owedPayments = payments.filter(isOwed);
  const deadlines = owedPayments.flatMap(({ dueAt }) => dueAt ?? []);
  if (deadlines.length === 0) return null;
  const dueAt = Math.min(...deadlines);
  return {
    dueAt,
    amountCents: sumAmounts(
      owedPayments.filter((payment) => payment.dueAt === dueAt),
    ),
  };
}
