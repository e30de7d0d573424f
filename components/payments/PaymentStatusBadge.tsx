import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { SummaryStatus } from '@/domain/payments/paymentSummary';

type PaymentStatusBadgeProps = {
  status: SummaryStatus;
  /** The formatted amount, when `status` applies to only part of a total. */
  amount?: string;
};

const BADGE_PROPS = {
  pending: { icon: 'clock', tone: 'warning' },
  declared: { icon: 'send', tone: 'info' },
  validated: { icon: 'check-circle', tone: 'success' },
  rejected: { icon: 'x-circle', tone: 'danger' },
  waived: { icon: 'gift', tone: 'neutral' },
  returned: { icon: 'corner-up-left', tone: 'neutral' },
  overdue: { icon: 'alert-circle', tone: 'danger' },
  flagged: { icon: 'flag', tone: 'primary' },
} as const;

export const PaymentStatusBadge = memo(function PaymentStatusBadge({
  status,
  amount,
}: PaymentStatusBadgeProps) {
  const { t } = useTranslation();
  const label =
    status === 'overdue' || status === 'flagged'
      ? t(`payments.${status}`)
      : t(`ledger.statuses.${status}`);
  return (
    <Badge
      label={amount ? `${label} ${amount}` : label}
      {...BADGE_PROPS[status]}
    />
  );
});
