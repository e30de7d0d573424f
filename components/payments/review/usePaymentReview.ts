import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import { formatAmount } from '@/domain/money';
import type { PaymentGroup } from '@/domain/payments/paymentList';
import { listReviewedItems } from '@/domain/payments/applyPaymentReview';
import { toPaymentItem } from '@/domain/payments/paymentRecords';
import { sumAmounts } from '@/domain/payments/totals';
import { useAction } from '@/hooks/useAction';
import { useLanguage } from '@/hooks/useLanguage';
import { callFunction } from '@/lib/firebase/callFunction';
import type { PaymentReview } from '@/schemas/commands';
import type { EventRecord } from '@/schemas/event';

export const FULL_VALIDATION: PaymentReview = {
  type: 'validate',
  receivedCents: null,
};

/** An action that applies one review to all of `groups`, or to none, and confirms it with a toast. */
export function usePaymentReview(event: EventRecord) {
  const { t } = useTranslation();
  const language = useLanguage();

  return useAction(async (review: PaymentReview, groups: PaymentGroup[]) => {
    const items = groups.flatMap(({ party, payments }) =>
      payments.map((payment) => ({
        ...toPaymentItem(payment),
        partyId: party.id,
      })),
    );
    await callFunction('reviewPayments', { eventId: event.id, review, items });
    const reviewedCents = sumAmounts(listReviewedItems(items, review));
    showToast(
      t(`panelPayments.outcomes.${review.type}`, {
        amount: formatAmount(reviewedCents, event.currency, language),
      }),
    );
  });
}
