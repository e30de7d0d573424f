import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PaymentFilter } from '@/domain/payments/paymentList';
import { useRootNavigation } from '@/hooks/useRootNavigation';

type PaymentsEmptyStateProps = {
  eventId: string;
  filter: PaymentFilter;
  hasQuery: boolean;
  onClearFilter: () => void;
};

export function PaymentsEmptyState({
  eventId,
  filter,
  hasQuery,
  onClearFilter,
}: PaymentsEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const cause = hasQuery ? 'search' : filter;
  const texts = {
    title: t(`panelPayments.empty.${cause}.title`),
    message: t(`panelPayments.empty.${cause}.message`),
  };

  switch (cause) {
    case 'search':
      return (
        <EmptyState
          {...texts}
          icon="search"
          secondaryAction={
            filter === 'all'
              ? undefined
              : { label: t('panelPayments.searchAll'), onPress: onClearFilter }
          }
        />
      );
    case 'all':
      return (
        <EmptyState
          {...texts}
          icon="credit-card"
          action={{
            label: t('panelPayments.setPrices'),
            icon: 'tag',
            onPress: () =>
              navigation.navigate('EditEvent', {
                eventId,
                section: 'questions',
              }),
          }}
        />
      );
    case 'validated':
      return <EmptyState {...texts} icon="inbox" />;
    default:
      return <EmptyState {...texts} icon="check-circle" tone="success" />;
  }
}
