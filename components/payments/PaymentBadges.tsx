import type { ReactNode } from 'react';
import { UnconfirmedBadge } from '@/components/offline/UnconfirmedBadge';
import { PaymentStatusBadge } from '@/components/payments/PaymentStatusBadge';
import { getPaymentStatus, needsReview } from '@/domain/payments/status';
import type { Payment } from '@/schemas/payment';

export type PaymentBadgesProps = {
  payment: Payment;
  /** The state comes from a queued command that the server has not confirmed. */
  isUnconfirmed?: boolean;
  statusBadge?: ReactNode;
};

export function PaymentBadges({
  payment,
  isUnconfirmed = false,
  statusBadge = <PaymentStatusBadge status={getPaymentStatus(payment)} />,
}: PaymentBadgesProps) {
  return (
    <>
      {statusBadge}
      {isUnconfirmed && <UnconfirmedBadge />}
      {needsReview(payment) && <PaymentStatusBadge status="flagged" />}
    </>
  );
}
