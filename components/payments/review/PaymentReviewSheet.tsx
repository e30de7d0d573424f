import { useTranslation } from 'react-i18next';
import { GuardedSheet } from '@/components/forms/GuardedSheet';
import { PaymentDetails } from '@/components/payments/PaymentDetails';
import { PaymentHistory } from '@/components/payments/PaymentHistory';
import { ReviewActions } from '@/components/payments/review/ReviewActions';
import { Divider } from '@/components/ui/Divider';
import { formatPaymentSubject } from '@/domain/payments/paymentPersons';
import type { MemberEvent } from '@/hooks/useMemberships';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

type PaymentReviewSheetProps = MemberEvent & {
  /** The sheet is open while both `party` and `payment` are defined. */
  party: Party | undefined;
  payment: Payment | undefined;
  onClose: () => void;
};

export function PaymentReviewSheet({
  event,
  member,
  party,
  payment,
  onClose,
}: PaymentReviewSheetProps) {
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
          />
          <ReviewActions
            event={event}
            party={party}
            payments={[payment]}
            onReviewed={onClose}
          />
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
