import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { PaymentStatus } from '@/domain/payments/status';

const BADGE_PROPS = {
  pending: { icon: 'clock', tone: 'warning' },
  declared: { icon: 'send', tone: 'info' },
  validated: { icon: 'check-circle', tone: 'success' },
  rejected: { icon: 'x-circle', tone: 'danger' },
  waived: { icon: 'gift', tone: 'neutral' },
  returned: { icon: 'corner-up-left', tone: 'neutral' },
} as const;

export function PaymentStatusBadge({ status }: { status: PaymentStatus }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`ledger.statuses.${status}`)} {...BADGE_PROPS[status]} />
  );
}
