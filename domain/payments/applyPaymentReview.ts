import { reconcileParty } from '@/domain/party/reconcileParty';
import {
  createPaymentIdGenerator,
  PENDING_FIELDS,
  splitPayment,
  updatePayments,
} from '@/domain/payments/paymentRecords';
import {
  isDeclared,
  isOwed,
  isPaid,
  needsReview,
} from '@/domain/payments/status';
import { sumAmounts } from '@/domain/payments/totals';
import { RefusalError } from '@/domain/refusal';
import type { PaymentItem, PaymentReview } from '@/schemas/commands';
import type { EventContent } from '@/schemas/event';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

type ReviewContext = {
  event: EventContent;
  reviewerId: string;
  now: number;
};
export type UndoStep = Extract<PaymentReview, { type: 'undo' }>['step'];
type ReviewFields = Pick<Payment, 'reviewedBy' | 'reviewedAt'>;

/** Returns the latest review step that can be undone on `payment`, if any. */
export function getUndoStep(payment: Payment): UndoStep | null {
  if (payment.isWaived) return 'waiver';
  if (payment.flag?.outcome) return 'resolution';
  return payment.state === 'validated' ? 'validation' : null;
}

/** Returns `items` with the amounts that `review` accepts: `receivedCents` spread over them in order. */
export function listReviewedItems(
  items: PaymentItem[],
  review: PaymentReview,
): PaymentItem[] {
  if (!('receivedCents' in review) || review.receivedCents === null)
    return items;
  if (review.receivedCents > sumAmounts(items))
    throw new RefusalError('amountTooLarge');
  let remainingCents = review.receivedCents;
  return items.flatMap((item) => {
    const amountCents = Math.min(item.amountCents, remainingCents);
    remainingCents -= amountCents;
    return amountCents > 0 ? { ...item, amountCents } : [];
  });
}

/** Returns a transform that validates the accepted part of a payment and leaves the rest owed. */
function createAcceptance(
  party: Party,
  acceptedItems: PaymentItem[],
  fields: Partial<Payment>,
) {
  const generateId = createPaymentIdGenerator(party.payments);
  return (payment: Payment): Payment[] => {
    const item = acceptedItems.find(
      ({ paymentId }) => paymentId === payment.id,
    );
    if (!item) return [{ ...payment, ...PENDING_FIELDS }];
    const [accepted, ...remainders] = splitPayment(
      payment,
      item.amountCents,
      generateId,
    );
    return [
      { ...accepted, ...fields, state: 'validated' },
      ...remainders.map((remainder) => ({ ...remainder, ...PENDING_FIELDS })),
    ];
  };
}

function undoReview(payment: Payment): Payment {
  if (payment.flag && getUndoStep(payment) === 'resolution') {
    return { ...payment, flag: { ...payment.flag, outcome: null } };
  }
  if (payment.isWaived || payment.declaredAt === null)
    return { ...payment, ...PENDING_FIELDS };
  return { ...payment, state: 'declared', reviewedBy: null, reviewedAt: null };
}

/** Returning or keeping declared money confirms that it arrived. Keeping a debt leaves it owed. */
function resolveFlag(
  payment: Payment,
  outcome: 'returned' | 'kept',
  fields: ReviewFields,
): Payment {
  const flag = payment.flag && { ...payment.flag, outcome };
  return isDeclared(payment)
    ? { ...payment, ...fields, state: 'validated', flag }
    : { ...payment, flag };
}

function transferCredit(
  party: Party,
  items: PaymentItem[],
  targetPaymentId: string,
): Party {
  const target = party.payments.find(({ id }) => id === targetPaymentId);
  if (!target || !isOwed(target) || target.flag)
    throw new RefusalError('paymentChanged');
  const { personId, companionName, questionId, optionId, label, part } = target;
  // Settling assigns the credit to its new subject and leaves any surplus flagged.
  return updatePayments(
    party,
    items,
    (payment) => isPaid(payment) && needsReview(payment),
    (payment) => ({
      ...payment,
      personId,
      companionName,
      questionId,
      optionId,
      label,
      part,
      flag: { reason: 'overpaid', outcome: null },
    }),
  );
}

function dispatchReview(
  party: Party,
  items: PaymentItem[],
  review: PaymentReview,
  fields: ReviewFields,
): Party {
  const acceptedItems = listReviewedItems(items, review);
  switch (review.type) {
    case 'validate':
      return updatePayments(
        party,
        items,
        isDeclared,
        createAcceptance(party, acceptedItems, fields),
      );
    case 'record': {
      const recordFields = {
        ...PENDING_FIELDS,
        ...fields,
        method: review.method,
      };
      return updatePayments(
        party,
        items,
        isOwed,
        createAcceptance(party, acceptedItems, recordFields),
      );
    }
    case 'reject':
      return updatePayments(party, items, isDeclared, (payment) => ({
        ...payment,
        ...fields,
        state: 'rejected',
        rejectReason: review.reason,
      }));
    case 'waive':
      return updatePayments(party, items, isOwed, (payment) => ({
        ...payment,
        ...PENDING_FIELDS,
        ...fields,
        isWaived: true,
      }));
    case 'resolve':
      return updatePayments(
        party,
        items,
        (payment) =>
          needsReview(payment) &&
          (review.outcome === 'kept' || isPaid(payment)),
        (payment) => resolveFlag(payment, review.outcome, fields),
      );
    case 'transfer':
      return transferCredit(party, items, review.targetPaymentId);
    case 'undo':
      return updatePayments(
        party,
        items,
        (payment) => getUndoStep(payment) === review.step,
        undoReview,
      );
  }
}

/** The rule for an administrator's action on one party's payments. Throws a `RefusalError`. */
export function applyPaymentReview(
  party: Party,
  items: PaymentItem[],
  review: PaymentReview,
  { event, reviewerId, now }: ReviewContext,
): Party {
  const fields = { reviewedBy: reviewerId, reviewedAt: now };
  return reconcileParty(
    dispatchReview(reconcileParty(party, event), items, review, fields),
    event,
  );
}
