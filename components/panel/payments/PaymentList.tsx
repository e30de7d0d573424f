import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { spacing } from '@/constants/theme';
import {
  buildPaymentRows,
  type PaymentFilter,
  type PaymentGroup,
  type PaymentListRow,
} from '@/domain/payments/paymentList';
import {
  isGroupSelected,
  type PaymentSelection,
} from '@/domain/payments/paymentSelection';
import { ListCell } from './ListCell';
import { PartyPaymentsRow } from './PartyPaymentsRow';
import { PaymentItemRow } from './PaymentItemRow';
import type { PaymentListRowProps } from './rowProps';

type PaymentListProps = Omit<PaymentListRowProps, 'party' | 'isSelected'> & {
  groups: PaymentGroup[];
  filter: PaymentFilter;
  /** `null` hides the checkboxes. */
  selection: PaymentSelection | null;
  header: ReactElement;
  emptyState: ReactElement;
  bottomInset: number;
};

/** Filtering replaces the rows, so anchoring the scroll offset to one would move the search field. */
const NO_SCROLL_ANCHORING = { disabled: true };

const getRowKey = ({ key }: PaymentListRow) => key;
const getRowType = ({ type }: PaymentListRow) => type;

export function PaymentList({
  groups,
  filter,
  selection,
  header,
  emptyState,
  bottomInset,
  ...rowProps
}: PaymentListProps) {
  const rows = useMemo(
    () => buildPaymentRows(groups, filter),
    [groups, filter],
  );

  function renderRow({ item: row, index }: ListRenderItemInfo<PaymentListRow>) {
    const { party } = row;
    const payments = row.type === 'party' ? row.payments : [row.payment];
    const isSelected =
      selection && isGroupSelected(selection, { party, payments });
    return (
      <ListCell
        isFirst={index === 0}
        isLast={index === rows.length - 1}
        hasDivider={row.type === 'party'}
      >
        {row.type === 'party' ? (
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
        )}
      </ListCell>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: bottomInset + spacing.xl }}
    />
  );
}
