import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PinnedOutboxAlerts } from '@/components/offline/PinnedOutboxAlerts';
import { BalanceCard } from '@/components/payments/guest/BalanceCard';
import { DeclaredBanner } from '@/components/payments/guest/DeclaredBanner';
import { HowToPay } from '@/components/payments/guest/HowToPay';
import { PersonPaymentList } from '@/components/payments/guest/PersonPaymentList';
import { AppScreen } from '@/components/shell/AppScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FadeIn } from '@/components/ui/FadeIn';
import { Text } from '@/components/ui/Text';
import { isDeclared } from '@/domain/payments/status';
import { useEventFormat } from '@/hooks/useEventFormat';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

type PaymentsOverviewProps = {
  event: EventRecord;
  party: Party;
  unconfirmedIds: ReadonlySet<string>;
  /** The number of payments that can be marked as paid now. */
  declarableCount: number;
  onOpenForm: () => void;
  onOpenPayment: (paymentId: string) => void;
  onWithdraw: (payments: Payment[]) => void;
};

/** My payments without its sheets. Memoized, so that opening a sheet does not render it. */
export const PaymentsOverview = memo(function PaymentsOverview({
  event,
  party,
  unconfirmedIds,
  declarableCount,
  onOpenForm,
  onOpenPayment,
  onWithdraw,
}: PaymentsOverviewProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const format = useEventFormat(event);
  const isActive = event.status === 'active';
  const hasPayments = party.payments.length > 0;
  const declaredPayments = party.payments.filter(isDeclared);

  return (
    <AppScreen
      title={t('payments.title')}
      subtitle={event.title}
      testID="my-payments"
      banner={<PinnedOutboxAlerts eventId={event.id} />}
      footer={
        declarableCount > 0 && (
          <Button
            label={t(
              declarableCount > 1 ? 'payments.mark.all' : 'payments.mark.title',
            )}
            icon="check"
            onPress={onOpenForm}
          />
        )
      }
    >
      {!isActive && (
        <Banner
          tone="warning"
          icon="slash"
          title={t('event.banners.cancelledTitle')}
          message={t('payments.cancelledMessage')}
        />
      )}
      {hasPayments ? (
        <FadeIn>
          <BalanceCard
            event={event}
            payments={party.payments}
            format={format}
          />
        </FadeIn>
      ) : (
        <EmptyState
          icon="credit-card"
          title={t('payments.emptyTitle')}
          message={t('payments.emptyMessage')}
          secondaryAction={{
            label: t('payments.openEvent'),
            onPress: () => navigation.popTo('Event', { eventId: event.id }),
          }}
        />
      )}
      {isActive && declaredPayments.length > 0 && (
        <DeclaredBanner
          payments={declaredPayments}
          format={format}
          onWithdraw={onWithdraw}
        />
      )}
      <PersonPaymentList
        event={event}
        party={party}
        unconfirmedIds={unconfirmedIds}
        format={format}
        onOpenPayment={onOpenPayment}
      />
      {isActive && hasPayments && <HowToPay event={event} party={party} />}
      <Text variant="caption" tone="secondary" align="center">
        {t('payments.disclaimer')}
      </Text>
    </AppScreen>
  );
});
