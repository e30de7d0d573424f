import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GuardedSheet } from '@/components/forms/GuardedSheet';
import { PinnedOutboxAlerts } from '@/components/offline/PinnedOutboxAlerts';
import { BalanceCard } from '@/components/payments/guest/BalanceCard';
import { DeclarationForm } from '@/components/payments/guest/DeclarationForm';
import { DeclaredBanner } from '@/components/payments/guest/DeclaredBanner';
import { HowToPay } from '@/components/payments/guest/HowToPay';
import { OwnPaymentSheet } from '@/components/payments/guest/OwnPaymentSheet';
import { PersonPaymentList } from '@/components/payments/guest/PersonPaymentList';
import {
  usePaymentDeclarations,
  type Declaration,
} from '@/components/payments/guest/usePaymentDeclarations';
import { PaymentStatusBadge } from '@/components/payments/PaymentStatusBadge';
import { useOpenPayment } from '@/components/payments/useOpenPayment';
import { AppScreen } from '@/components/shell/AppScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DeferredUpdates } from '@/components/ui/DeferredUpdates';
import { EmptyState } from '@/components/ui/EmptyState';
import { FadeIn } from '@/components/ui/FadeIn';
import { Text } from '@/components/ui/Text';
import { getPaymentStatus, isDeclared, isOwed } from '@/domain/payments/status';
import { getUnconfirmedPaymentIds } from '@/domain/payments/unconfirmedPayments';
import { useEventFormat } from '@/hooks/useEventFormat';
import type { MemberEvent } from '@/hooks/useMemberships';
import type { PartyView } from '@/hooks/usePartyView';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Payment } from '@/schemas/payment';

type MyPaymentsProps = MemberEvent &
  Pick<PartyView, 'party' | 'pendingCommands'>;

export function MyPayments({
  event,
  member,
  party,
  pendingCommands,
}: MyPaymentsProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const format = useEventFormat(event);
  const { declarePayments, withdrawPayments } = usePaymentDeclarations(
    event.id,
    party,
  );
  const [openPayment, setOpenPaymentId] = useOpenPayment(party);
  const [isDeclaring, setIsDeclaring] = useState(false);

  const isActive = event.status === 'active';
  const hasPayments = party.payments.length > 0;
  const owedPayments = party.payments.filter(isOwed);
  const declaredPayments = party.payments.filter(isDeclared);
  const unconfirmedIds = getUnconfirmedPaymentIds(pendingCommands);
  const canDeclare = isActive && owedPayments.length > 0;
  if (isDeclaring && !canDeclare) setIsDeclaring(false);

  function closeSheets() {
    setIsDeclaring(false);
    setOpenPaymentId(null);
  }

  function handleDeclare(declaration: Declaration) {
    closeSheets();
    declarePayments(declaration);
  }

  function handleWithdraw(payments: Payment[]) {
    closeSheets();
    withdrawPayments(payments);
  }

  function renderStatusBadge(paymentId: string) {
    const payment = party.payments.find(({ id }) => id === paymentId);
    return payment && <PaymentStatusBadge status={getPaymentStatus(payment)} />;
  }

  return (
    <>
      <DeferredUpdates renderUrgentPart={renderStatusBadge}>
        <AppScreen
          title={t('payments.title')}
          subtitle={event.title}
          testID="my-payments"
          banner={<PinnedOutboxAlerts eventId={event.id} />}
          footer={
            canDeclare && (
              <Button
                label={t(
                  owedPayments.length > 1
                    ? 'payments.mark.all'
                    : 'payments.mark.title',
                )}
                icon="check"
                onPress={() => setIsDeclaring(true)}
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
              onWithdraw={handleWithdraw}
            />
          )}
          <PersonPaymentList
            event={event}
            party={party}
            unconfirmedIds={unconfirmedIds}
            format={format}
            onOpenPayment={setOpenPaymentId}
          />
          {isActive && hasPayments && <HowToPay event={event} party={party} />}
          <Text variant="caption" tone="secondary" align="center">
            {t('payments.disclaimer')}
          </Text>
        </AppScreen>
      </DeferredUpdates>
      <GuardedSheet
        isOpen={isDeclaring}
        title={t('payments.mark.title')}
        onClose={closeSheets}
      >
        <DeclarationForm
          event={event}
          party={party}
          payments={owedPayments}
          onSubmit={handleDeclare}
        />
      </GuardedSheet>
      <OwnPaymentSheet
        event={event}
        member={member}
        party={party}
        payment={openPayment}
        unconfirmedIds={unconfirmedIds}
        onDeclare={handleDeclare}
        onWithdraw={handleWithdraw}
        onClose={closeSheets}
      />
    </>
  );
}
