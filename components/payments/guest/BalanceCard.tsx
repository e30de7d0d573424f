import { useTranslation } from 'react-i18next';
import { CoverThumbnail } from '@/components/brand/CoverThumbnail';
import { PaymentBreakdown } from '@/components/payments/PaymentBreakdown';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDeadline } from '@/domain/dates';
import { findNextInstallment } from '@/domain/payments/paymentSummary';
import {
  computePaymentTotals,
  type PaymentTotals,
} from '@/domain/payments/totals';
import type { EventFormat } from '@/hooks/useEventFormat';
import type { EventRecord } from '@/schemas/event';
import type { Payment } from '@/schemas/payment';

type BalanceCardProps = {
  event: EventRecord;
  payments: Payment[];
  format: EventFormat;
};

function getBalanceKind(event: EventRecord, totals: PaymentTotals) {
  if (event.status === 'cancelled') return 'cancelled';
  if (totals.owedCents > 0) return 'owed';
  if (totals.declaredCents > 0) return 'declared';
  return totals.validatedCents > 0 ? 'settled' : 'waived';
}

export function BalanceCard({ event, payments, format }: BalanceCardProps) {
  const { t } = useTranslation();
  const { now, dateOptions, formatCents } = format;
  const totals = computePaymentTotals(payments, now);
  const kind = getBalanceKind(event, totals);
  const isLate = kind === 'owed' && totals.overdueCents > 0;
  const nextDue =
    kind === 'owed' && !isLate ? findNextInstallment(payments) : null;

  return (
    <Card testID="payments-balance">
      <Row gap="md">
        <Stack gap="none" flex={1}>
          <Text
            variant="label"
            tone={kind === 'settled' ? 'success' : 'secondary'}
          >
            {t(`payments.balance.${kind}`)}
          </Text>
          <Text variant="figure" tone={isLate ? 'danger' : 'default'}>
            {formatCents(
              kind === 'owed'
                ? totals.owedCents
                : totals.declaredCents + totals.validatedCents,
            )}
          </Text>
        </Stack>
        <CoverThumbnail templateKey={event.templateKey} emoji={event.emoji} />
      </Row>
      {isLate && (
        <Badge
          label={t('payments.balance.overdue', {
            amount: formatCents(totals.overdueCents),
          })}
          icon="alert-circle"
          tone="danger"
        />
      )}
      {nextDue && (
        <Badge
          label={t('payments.balance.nextDue', {
            amount: formatCents(nextDue.amountCents),
            deadline: formatDeadline(nextDue.dueAt, dateOptions),
          })}
          icon="clock"
          tone="warning"
        />
      )}
      <PaymentBreakdown totals={totals} format={format} />
    </Card>
  );
}
