import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PaymentBadges } from '@/components/payments/PaymentBadges';
import { PaymentStatusBadge } from '@/components/payments/PaymentStatusBadge';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/domain/dates';
import { describeFlag } from '@/domain/payments/describeFlag';
import { formatAcceptedMethods } from '@/domain/payments/paymentMethods';
import { isOverdue, isOwed } from '@/domain/payments/status';
import { useActorNames } from '@/hooks/useActorNames';
import { useEventFormat } from '@/hooks/useEventFormat';
import type { MemberEvent } from '@/hooks/useMemberships';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

type PaymentDetailsProps = MemberEvent & {
  party: Party;
  payment: Payment;
  isUnconfirmed?: boolean;
};

function getReviewerLabelKey({ isWaived, state }: Payment) {
  if (isWaived) return 'waivedBy';
  return state === 'rejected' ? 'rejectedBy' : 'validatedBy';
}

/** Renders nothing for a `null` `value`. */
function DetailLine({ label, value }: { label: string; value: string | null }) {
  if (value === null) return null;
  return (
    <Row gap="lg" align="flex-start">
      <Text
        variant="label"
        weight="regular"
        tone="secondary"
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant="label" align="right" selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

export function PaymentDetails({
  event,
  member,
  party,
  payment,
  isUnconfirmed,
}: PaymentDetailsProps) {
  const { t } = useTranslation();
  const { now, dateOptions, formatCents } = useEventFormat(event);
  const { dueAt, method, reviewedBy } = payment;
  const getActorName = useActorNames(member, party, [reviewedBy]);
  const isLate = isOverdue(payment, now);
  const flagText = describeFlag(payment, t);

  return (
    <Stack testID="payment-details">
      <Row isWrapping>
        <Text
          variant="figure"
          tone={isLate ? 'danger' : 'default'}
          style={styles.amount}
        >
          {formatCents(payment.amountCents)}
        </Text>
        <PaymentBadges payment={payment} isUnconfirmed={isUnconfirmed} />
        {isLate && <PaymentStatusBadge status="overdue" />}
      </Row>
      {flagText !== null && <Text>{flagText}</Text>}
      <Stack gap="sm">
        <DetailLine label={t('payments.reference')} value={party.reference} />
        {isOwed(payment) ? (
          <>
            <DetailLine
              label={t('payments.details.dueAt')}
              value={dueAt === null ? null : formatDay(dueAt, dateOptions)}
            />
            <DetailLine
              label={t('payments.details.acceptedMethods')}
              value={formatAcceptedMethods(event, payment, t)}
            />
          </>
        ) : (
          <>
            <DetailLine
              label={t('payments.details.method')}
              value={method && t(`ledger.methods.${method}`)}
            />
            <DetailLine
              label={t('payments.details.note')}
              value={payment.note}
            />
          </>
        )}
        <DetailLine
          label={t(`payments.details.${getReviewerLabelKey(payment)}`)}
          value={reviewedBy && getActorName(reviewedBy)}
        />
        <DetailLine
          label={t('payments.details.reason')}
          value={payment.rejectReason}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1 },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
