import { useTranslation } from 'react-i18next';
import { DeclarationForm } from '@/components/payments/guest/DeclarationForm';
import type { Declaration } from '@/components/payments/guest/usePaymentDeclarations';
import { PaymentSheet } from '@/components/payments/PaymentSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { isDeclared, isOwed, needsReview } from '@/domain/payments/status';
import type { MemberEvent } from '@/hooks/useMemberships';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

type OwnPaymentSheetProps = MemberEvent & {
  party: Party;
  /** The sheet is open while this is defined. */
  payment: Payment | undefined;
  unconfirmedIds: ReadonlySet<string>;
  onDeclare: (declaration: Declaration) => void;
  onWithdraw: (payments: Payment[]) => void;
  onClose: () => void;
};

export function OwnPaymentSheet({
  event,
  member,
  party,
  payment,
  unconfirmedIds,
  onDeclare,
  onWithdraw,
  onClose,
}: OwnPaymentSheetProps) {
  const { t } = useTranslation();
  const isEditable = event.status === 'active';

  return (
    <PaymentSheet
      event={event}
      member={member}
      party={party}
      payment={payment}
      isUnconfirmed={payment && unconfirmedIds.has(payment.id)}
      onClose={onClose}
    >
      {payment && (
        <>
          {needsReview(payment) && (
            <Banner
              message={t(
                isOwed(payment)
                  ? 'payments.flags.debtAdvice'
                  : 'payments.flags.creditAdvice',
              )}
            />
          )}
          {isEditable && isOwed(payment) && (
            <>
              <Divider />
              <DeclarationForm
                event={event}
                party={party}
                payments={[payment]}
                onSubmit={onDeclare}
              />
            </>
          )}
          {isEditable && isDeclared(payment) && (
            <Button
              label={t('payments.withdraw.one')}
              icon="rotate-ccw"
              variant="secondary"
              onPress={() => onWithdraw([payment])}
            />
          )}
        </>
      )}
    </PaymentSheet>
  );
}
