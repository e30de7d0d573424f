import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuardedSheet } from '@/components/forms/GuardedSheet';
import { PaymentDetails } from '@/components/payments/PaymentDetails';
import { PaymentHistory } from '@/components/payments/PaymentHistory';
import { Divider } from '@/components/ui/Divider';
import { formatPaymentSubject } from '@/domain/payments/paymentPersons';
import type { MemberEvent } from '@/hooks/useMemberships';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

export type PaymentSheetProps = MemberEvent & {
  /** The sheet is open while both `party` and `payment` are defined. */
  party: Party | undefined;
  payment: Payment | undefined;
  isUnconfirmed?: boolean;
  onClose: () => void;
  /** The actions, shown between the details and the history. */
  children: ReactNode;
};

export function PaymentSheet({
  event,
  member,
  party,
  payment,
  isUnconfirmed,
  onClose,
  children,
}: PaymentSheetProps) {
  const { t } = useTranslation();
  const isOpen = party !== undefined && payment !== undefined;

  return (
    <GuardedSheet
      isOpen={isOpen}
      title={isOpen ? formatPaymentSubject(party, payment, t) : ''}
      onClose={onClose}
    >
      {isOpen && (
        <>
          <PaymentDetails
            event={event}
            member={member}
            party={party}
            payment={payment}
            isUnconfirmed={isUnconfirmed}
          />
          {children}
          <Divider />
          <PaymentHistory
            event={event}
            member={member}
            party={party}
            payment={payment}
          />
        </>
      )}
    </GuardedSheet>
  );
}
