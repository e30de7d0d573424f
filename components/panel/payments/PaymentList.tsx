import { useMemo, type ReactElement } from 'react';
import { GroupedList } from '@/components/panel/GroupedList';
import { PartyPaymentsRow } from '@/components/panel/payments/PartyPaymentsRow';
import { PaymentItemRow } from '@/components/panel/payments/PaymentItemRow';
import type { PaymentListRowProps } from '@/components/panel/payments/rowProps';
import {
  buildPaymentSections,
  type PaymentFilter,
  type PaymentGroup,
  type PaymentListRow,
} from '@/domain/payments/paymentList';
import {
  isGroupSelected,
  type PaymentSelection,
} from '@/domain/payments/paymentSelection';

type PaymentListProps = Omit<PaymentListRowProps, 'party' | 'isSelected'> & {
  groups: PaymentGroup[];
  filter: PaymentFilter;
  /** `null` hides the checkboxes. */
  selection: PaymentSelection | null;
  header: ReactElement;
  empty: ReactElement;
  hasTabBar: boolean;
};

export function PaymentList({
  groups,
  filter,
  selection,
  header,
  empty,
  hasTabBar,
  ...rowProps
}: PaymentListProps) {
  const sections = useMemo(
    () => buildPaymentSections(groups, filter),
    [groups, filter],
  );

  function renderRow(row: PaymentListRow) {
    const { party } = row;
    const payments = row.type === 'party' ? row.payments : [row.payment];
    const isSelected =
      selection && isGroupSelected(selection, { party, payments });
    return row.type === 'party' ? (
      <PartyPaymentsRow
        {...rowProps}
        party={party}
        payments={payments}
        isSelected={isSelected}
      />
    ) : (
      <PaymentItemRow
        {...rowProps}
        party={party}
        payment={row.payment}
        isSelected={isSelected}
      />
    );
  }

  return (
    <GroupedList
      groups={sections}
      renderRow={renderRow}
      header={header}
      empty={empty}
      hasTabBar={hasTabBar}
    />
  );
}
