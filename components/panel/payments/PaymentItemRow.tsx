import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PaymentListRowProps } from '@/components/panel/payments/rowProps';
import { AmountRow } from '@/components/payments/AmountRow';
import { ValidateButton } from '@/components/payments/review/ValidateButton';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { describeFlag } from '@/domain/payments/describeFlag';
import {
  formatItemTitle,
  formatPaymentSubject,
} from '@/domain/payments/paymentPersons';
import { summarizePayments } from '@/domain/payments/paymentSummary';
import { isDeclared } from '@/domain/payments/status';
import { joinDetails } from '@/domain/text/joinDetails';
import type { Payment } from '@/schemas/payment';

type PaymentItemRowProps = PaymentListRowProps & { payment: Payment };

/** One payment, indented below its party's row. */
export const PaymentItemRow = memo(function PaymentItemRow({
  event,
  party,
  payment,
  format,
  isSelected,
  onSelect,
  onOpen,
}: PaymentItemRowProps) {
  const { t } = useTranslation();
  const subject = formatPaymentSubject(party, payment, t);
  const payments = [payment];

  return (
    <View
      style={isSelected === null ? styles.belowAvatar : styles.belowCheckbox}
    >
      <AmountRow
        title={formatItemTitle(party, payment, t)}
        amount={format.formatCents(payment.amountCents)}
        status={summarizePayments(payments, format.now).status}
        isDense
        isNested
        testID="payment-item-row"
        leadingAction={
          isSelected !== null && (
            <Checkbox
              label={t('panelPayments.selection.select', { subject })}
              value={isSelected}
              onChange={(value) => onSelect([{ party, payments }], value)}
            />
          )
        }
        action={
          isDeclared(payment) && (
            // The key resets the button's pending state when the list recycles this row.
            <ValidateButton
              key={payment.id}
              event={event}
              party={party}
              payments={payments}
              format={format}
              subject={subject}
            />
          )
        }
        onPress={() => onOpen(party.id, payment.id)}
      >
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {joinDetails([
            payment.method && t(`ledger.methods.${payment.method}`),
            describeFlag(payment, t),
          ])}
        </Text>
      </AmountRow>
    </View>
  );
});

const styles = StyleSheet.create({
  belowAvatar: { paddingLeft: sizes.touchTarget },
  belowCheckbox: { paddingLeft: spacing.lg },
});
