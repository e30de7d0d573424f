import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { AttendanceStatus } from '@/domain/party/persons';

const BADGE_PROPS = {
  yes: { icon: 'check', tone: 'success' },
  unknown: { icon: 'help-circle', tone: 'neutral' },
  no: { icon: 'x', tone: 'neutral' },
  waiting: { icon: 'clock', tone: 'warning' },
} as const;

export function AttendanceBadge({ status }: { status: AttendanceStatus }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`ledger.attending.${status}`)} {...BADGE_PROPS[status]} />
  );
}
