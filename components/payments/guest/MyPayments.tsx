import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { GuardedSheet } from '@/components/forms/GuardedSheet';
import { DeclarationForm } from '@/components/payments/guest/DeclarationForm';
import { OwnPaymentSheet } from '@/components/payments/guest/OwnPaymentSheet';
import { PaymentsOverview } from '@/components/payments/guest/PaymentsOverview';
import {
  usePaymentDeclarations,
  type Declaration,
} from '@/components/payments/guest/usePaymentDeclarations';
import { useOpenPayment } from '@/components/payments/useOpenPayment';
import type { PartyView } from '@/domain/party/partyView';
import { isOwed } from '@/domain/payments/status';
import { getUnconfirmedPaymentIds } from '@/domain/payments/unconfirmedPayments';
import type { MemberEvent } from '@/hooks/useMemberships';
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
  const { declarePayments, withdrawPayments } = usePaymentDeclarations(
    event.id,
    party,
  );
  const [openPayment, setOpenPaymentId] = useOpenPayment(party);
  const [isDeclaring, setIsDeclaring] = useState(false);

  const unconfirmedIds = useMemo(
    () => getUnconfirmedPaymentIds(pendingCommands),
    [pendingCommands],
  );
  const declarablePayments =
    event.status === 'active' ? party.payments.filter(isOwed) : [];
  if (isDeclaring && declarablePayments.length === 0) setIsDeclaring(false);

  function closeSheets() {
    setIsDeclaring(false);
    setOpenPaymentId(null);
  }

  function handleDeclare(declaration: Declaration) {
    closeSheets();
    declarePayments(declaration);
  }

  const openForm = useLatestCallback(() => setIsDeclaring(true));
  const handleWithdraw = useLatestCallback((payments: Payment[]) => {
    closeSheets();
    withdrawPayments(payments);
  });

  return (
    <>
      <PaymentsOverview
        event={event}
        party={party}
        unconfirmedIds={unconfirmedIds}
        declarableCount={declarablePayments.length}
        onOpenForm={openForm}
        onOpenPayment={setOpenPaymentId}
        onWithdraw={handleWithdraw}
      />
      <GuardedSheet
        isOpen={isDeclaring}
        title={t('payments.mark.title')}
        onClose={closeSheets}
      >
        <DeclarationForm
          event={event}
          party={party}
          payments={declarablePayments}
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
