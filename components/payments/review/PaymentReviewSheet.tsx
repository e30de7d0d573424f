import {
  PaymentSheet,
  type PaymentSheetProps,
} from '@/components/payments/PaymentSheet';
import { ReviewActions } from '@/components/payments/review/ReviewActions';

type PaymentReviewSheetProps = Omit<
  PaymentSheetProps,
  'isUnconfirmed' | 'children'
>;

export function PaymentReviewSheet(props: PaymentReviewSheetProps) {
  const { event, party, payment, onClose } = props;

  return (
    <PaymentSheet {...props}>
      {party && payment && (
        <ReviewActions
          event={event}
          party={party}
          payments={[payment]}
          onReviewed={onClose}
        />
      )}
    </PaymentSheet>
  );
}
