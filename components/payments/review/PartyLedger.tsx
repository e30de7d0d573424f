import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PaymentRow } from '@/components/payments/PaymentRow';
import { PaymentReviewSheet } from '@/components/payments/review/PaymentReviewSheet';
import { ReviewActions } from '@/components/payments/review/ReviewActions';
import { ValidateButton } from '@/components/payments/review/ValidateButton';
import { useOpenPayment } from '@/components/payments/useOpenPayment';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import {
  formatItemTitle,
  formatPaymentSubject,
} from '@/domain/payments/paymentPersons';
import { groupPaymentsByStage } from '@/domain/payments/reviewActions';
import { computePaymentTotals } from '@/domain/payments/totals';
import { useEventFormat } from '@/hooks/useEventFormat';
import type { MemberEvent } from '@/hooks/useMemberships';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

type PartyLedgerProps = MemberEvent & { party: Party };

/** A party's payments in one card for each stage, with the actions that apply to the whole card. */
export function PartyLedger({ event, member, party }: PartyLedgerProps) {
  const { t } = useTranslation();
  const format = useEventFormat(event);
  const [openPayment, setOpenPaymentId] = useOpenPayment(party);

  function renderRow(payment: Payment, hasValidateButton: boolean) {
    const subject = formatPaymentSubject(party, payment, t);
    return (
      <PaymentRow
        key={payment.id}
        event={event}
        payment={payment}
        format={format}
        title={formatItemTitle(party, payment, t)}
        action={
          hasValidateButton && (
            <ValidateButton
              event={event}
              party={party}
              payments={[payment]}
              format={format}
              subject={subject}
            />
          )
        }
        onPress={() => setOpenPaymentId(payment.id)}
      />
    );
  }

  return (
    <>
      {groupPaymentsByStage(party.payments).map(({ stage, payments }) => (
        <ListGroup key={stage} testID={`payment-stage-${stage}`}>
          <Row justify="space-between" isWrapping style={styles.cell}>
            <Text variant="label" tone="secondary" headingLevel={3}>
              {t(`panelPayments.stages.${stage}`)}
            </Text>
            <Text variant="label" tone="secondary">
              {format.formatCents(
                computePaymentTotals(payments, format.now).expectedCents,
              )}
            </Text>
          </Row>
          {payments.map((payment) =>
            renderRow(payment, stage === 'declared' && payments.length > 1),
          )}
          <View style={styles.cell}>
            <ReviewActions event={event} party={party} payments={payments} />
          </View>
        </ListGroup>
      ))}
      <PaymentReviewSheet
        event={event}
        member={member}
        party={party}
        payment={openPayment}
        onClose={() => setOpenPaymentId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
