import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PaymentListRowProps } from '@/components/panel/payments/rowProps';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type {
  PaymentFilter,
  PaymentGroup,
} from '@/domain/payments/paymentList';
import {
  isGroupSelected,
  type PaymentSelection,
} from '@/domain/payments/paymentSelection';
import { useRootNavigation } from '@/hooks/useRootNavigation';

type PaymentListToolbarProps = Pick<
  PaymentListRowProps,
  'event' | 'onSelect'
> & {
  filter: PaymentFilter;
  groups: PaymentGroup[];
  selection: PaymentSelection;
};

/** The action on all listed `groups`, for the filters that have one. */
export function PaymentListToolbar({
  event,
  filter,
  groups,
  selection,
  onSelect,
}: PaymentListToolbarProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const canRemind = filter === 'unpaid' && event.status === 'active';
  if (groups.length === 0 || (filter !== 'declared' && !canRemind)) return null;
  const isAllSelected = groups.every((group) =>
    isGroupSelected(selection, group),
  );

  return (
    <Row justify="space-between" isWrapping style={styles.toolbar}>
      <Text variant="label" tone="secondary">
        {t('panelPayments.partyCount', { count: groups.length })}
      </Text>
      {canRemind ? (
        <Button
          label={t('panelPayments.remind')}
          icon="bell"
          variant="ghost"
          isSmall
          onPress={() =>
            navigation.navigate('Remind', {
              eventId: event.id,
              topic: 'payment',
            })
          }
        />
      ) : (
        <Button
          label={t(
            isAllSelected
              ? 'panelPayments.selection.clear'
              : 'panelPayments.selection.selectAll',
          )}
          icon={isAllSelected ? 'x' : 'check-square'}
          variant="ghost"
          isSmall
          onPress={() => onSelect(groups, !isAllSelected)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The button's touch target already spaces the row.
  toolbar: { marginVertical: -spacing.sm, paddingLeft: spacing.xs },
});
