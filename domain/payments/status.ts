import type { Payment } from '@/schemas/payment';

export type PaymentStatus = Payment['state'] | 'waived' | 'returned';

/** The stored state, unless the payment is waived or returned. */
export function getPaymentStatus(payment: Payment): PaymentStatus {
  if (payment.isWaived) return 'waived';
  return payment.flag?.outcome === 'returned' ? 'returned' : payment.state;
}

export function isOwed(payment: Payment): boolean {
  const status = getPaymentStatus(payment);
  return status === 'pending' || status === 'rejected';
}

export function isDeclared(payment: Payment): boolean {
  return getPaymentStatus(payment) === 'declared';
}

/** Declared or validated, and not returned. */
export function isPaid(payment: Payment): boolean {
  const status = getPaymentStatus(payment);
  return status === 'declared' || status === 'validated';
}

export function isOverdue(payment: Payment, now: number): boolean {
  return isOwed(payment) && payment.dueAt !== null && now > payment.dueAt;
}

export function needsReview(payment: Payment): boolean {
  return (
    payment.flag !== null && payment.flag.outcome === null && !payment.isWaived
  );
}
