import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AmountRow,
  type AmountRowProps,
} from '@/components/payments/AmountRow';
import {
  PaymentBadges,
  type PaymentBadgesProps,
} from '@/components/payments/PaymentBadges';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatDay, formatDeadline } from '@/domain/dates';
import { describeFlag } from '@/domain/payments/describeFlag';
import { formatAcceptedMethods } from '@/domain/payments/paymentMethods';
import { getPaymentStatus, isOverdue, isOwed } from '@/domain/payments/status';
import type { EventFormat } from '@/hooks/useEventFormat';
import type { EventRecord } from '@/schemas/event';

type PaymentRowProps = Pick<AmountRowProps, 'title' | 'onPress' | 'action'> &
  PaymentBadgesProps & { event: EventRecord; format: EventFormat };

export function PaymentRow({
  event,
  payment,
  format,
  isUnconfirmed,
  ...rowProps
}: PaymentRowProps) {
  const { t } = useTranslation();
  const { now, dateOptions, formatCents } = format;
  const { method, dueAt, note, rejectReason } = payment;
  const isLate = isOverdue(payment, now);
  const flagText = describeFlag(payment, t);
  const methodText = isOwed(payment)
    ? formatAcceptedMethods(event, payment, t)
    : method && t(`ledger.methods.${method}`);

  return (
    <AmountRow
      {...rowProps}
      amount={formatCents(payment.amountCents)}
      status={isLate ? 'overdue' : getPaymentStatus(payment)}
      trailing={
        !rowProps.action && (
          <Icon name="chevron-right" size={18} tone="secondary" />
        )
      }
      testID="payment-row"
    >
      <Row isWrapping style={styles.badges}>
        <PaymentBadges payment={payment} isUnconfirmed={isUnconfirmed} />
        {methodText !== null && (
          <Text variant="caption" tone="secondary" style={styles.methods}>
            {methodText}
          </Text>
        )}
      </Row>
      {isOwed(payment) && dueAt !== null && (
        <Text variant="caption" tone={isLate ? 'danger' : 'secondary'}>
          {isLate
            ? t('payments.wasDue', { day: formatDay(dueAt, dateOptions) })
            : t('payments.due', {
                deadline: formatDeadline(dueAt, dateOptions),
              })}
        </Text>
      )}
      {note !== null && !isOwed(payment) && (
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {t('payments.quotedNote', { note })}
        </Text>
      )}
      {rejectReason !== null && (
        <Text variant="caption" tone="danger">
          {t('payments.rejectionReason', { reason: rejectReason })}
        </Text>
      )}
      {flagText !== null && <Text variant="caption">{flagText}</Text>}
    </AmountRow>
  );
}

const styles = StyleSheet.create({
  badges: { rowGap: spacing.xs },
  methods: { flexShrink: 1 },
});
