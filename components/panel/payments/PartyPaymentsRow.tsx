import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PaymentListRowProps } from '@/components/panel/payments/rowProps';
import { AmountRow } from '@/components/payments/AmountRow';
import { PaymentStatusBadge } from '@/components/payments/PaymentStatusBadge';
import { ValidateButton } from '@/components/payments/review/ValidateButton';
import { PartyAvatar } from '@/components/people/PartyAvatar';
import { Checkbox } from '@/components/ui/Checkbox';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getPartyName } from '@/domain/party/persons';
import { describeFlag } from '@/domain/payments/describeFlag';
import {
  describeDeclarations,
  describeGroup,
} from '@/domain/payments/describeGroup';
import { summarizePayments } from '@/domain/payments/paymentSummary';
import { isDeclared } from '@/domain/payments/status';
import type { Payment } from '@/schemas/payment';

type PartyPaymentsRowProps = PaymentListRowProps & {
  /** The party's payments that pass the current filter. */
  payments: Payment[];
};

export const PartyPaymentsRow = memo(function PartyPaymentsRow({
  event,
  party,
  payments,
  format,
  isSelected,
  onSelect,
  onOpen,
}: PartyPaymentsRowProps) {
  const { t } = useTranslation();
  const name = getPartyName(party);
  const { status, statusCents, totalCents } = summarizePayments(
    payments,
    format.now,
  );
  const isUniform = statusCents === totalCents;
  const declaredPayments = payments.filter(isDeclared);
  // One tap may only validate an amount that the row shows.
  const canValidate = payments.every(isDeclared) || status === 'declared';
  const onlyPayment = payments.length === 1 ? payments[0] : undefined;
  const flagText =
    status === 'flagged' && onlyPayment ? describeFlag(onlyPayment, t) : null;
  const isSelectable = isSelected !== null;

  return (
    <AmountRow
      title={name}
      amount={format.formatCents(totalCents)}
      status={isUniform ? status : undefined}
      isDense
      testID="party-payments-row"
      leading={!isSelectable && <PartyAvatar party={party} />}
      leadingAction={
        isSelectable && (
          <Checkbox
            label={t('panelPayments.selection.select', { subject: name })}
            value={isSelected}
            onChange={(value) => onSelect([{ party, payments }], value)}
          />
        )
      }
      action={
        canValidate && (
          // The key resets the button's pending state when the list recycles this row.
          <ValidateButton
            key={party.id}
            event={event}
            party={party}
            payments={declaredPayments}
            format={format}
            subject={name}
          />
        )
      }
      onPress={() => onOpen(party.id, onlyPayment?.id ?? null)}
    >
      <Row isWrapping style={styles.details}>
        {!isSelectable && (
          <PaymentStatusBadge
            status={status}
            amount={isUniform ? undefined : format.formatCents(statusCents)}
          />
        )}
        <Text
          variant="caption"
          tone="secondary"
          numberOfLines={1}
          style={styles.caption}
        >
          {describeGroup({ party, payments }, t)}
        </Text>
      </Row>
      {isSelectable && (
        <Text variant="caption" numberOfLines={2}>
          {describeDeclarations(payments, t)}
        </Text>
      )}
      {flagText !== null && <Text variant="caption">{flagText}</Text>}
    </AmountRow>
  );
});

const styles = StyleSheet.create({
  details: { columnGap: 6, rowGap: 0 },
  // Wraps below the badge when not even the reference fits beside it.
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 60 },
});
