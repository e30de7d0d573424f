import { UnconfirmedBadge } from '@/components/offline/UnconfirmedBadge';
import { PaymentStatusBadge } from '@/components/payments/PaymentStatusBadge';
import { getPaymentStatus, needsReview } from '@/domain/payments/status';
import type { Payment } from '@/schemas/payment';

export type PaymentBadgesProps = {
  payment: Payment;
  /** The state comes from a queued command that the server has not confirmed. */
  isUnconfirmed?: boolean;
};

export function PaymentBadges({
  payment,
  isUnconfirmed = false,
}: PaymentBadgesProps) {
  return (
    <>
      <PaymentStatusBadge status={getPaymentStatus(payment)} />
      {isUnconfirmed && <UnconfirmedBadge />}
      {needsReview(payment) && <PaymentStatusBadge status="flagged" />}
    </>
  );
}
