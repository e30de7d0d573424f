import type { PaymentItem } from '@/schemas/commands';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';
import { RefusalError } from '@/domain/refusal';

/** The fields that identify a payment's person and option. */
export type PaymentSubject = Pick<
  Payment,
  'personId' | 'companionName' | 'questionId' | 'optionId' | 'label'
>;

export type PaymentIdGenerator = (subject: PaymentSubject) => string;

/** The state fields of a payment that nobody has acted on. */
export const PENDING_FIELDS = {
  state: 'pending',
  method: null,
  note: null,
  declaredAt: null,
  reviewedBy: null,
  reviewedAt: null,
  rejectReason: null,
  isWaived: false,
} as const;

/**
 * Ids depend only on the existing payments, so an offline client derives the
 * same id as the server and can declare a payment that the server has not created yet.
 */
export function createPaymentIdGenerator(
  payments: readonly Payment[],
): PaymentIdGenerator {
  const usedIds = new Set(payments.map(({ id }) => id));
  return ({ personId, optionId }) => {
    let ordinal = 1;
    while (usedIds.has(`${personId}.${optionId}.${ordinal}`)) ordinal += 1;
    const id = `${personId}.${optionId}.${ordinal}`;
    usedIds.add(id);
    return id;
  };
}

/** Returns at most `amountCents` of `payment` under its own id, and the remainder, if any, under a new one. */
export function splitPayment(
  payment: Payment,
  amountCents: number,
  generateId: PaymentIdGenerator,
): [Payment] | [Payment, Payment] {
  if (amountCents >= payment.amountCents) return [payment];
  const remainder = {
    ...payment,
    id: generateId(payment),
    originId: payment.originId ?? payment.id,
    amountCents: payment.amountCents - amountCents,
  };
  return [{ ...payment, amountCents }, remainder];
}

/**
 * Replaces each payment in `items`, in that order, by the result of `transform`.
 * Refuses if one is missing, has another amount or fails `isEligible`.
 */
export function updatePayments(
  party: Party,
  items: readonly PaymentItem[],
  isEligible: (payment: Payment) => boolean,
  transform: (payment: Payment) => Payment | Payment[],
): Party {
  const replacements = new Map<string, Payment | Payment[]>();
  for (const { paymentId, amountCents } of items) {
    const payment = party.payments.find(({ id }) => id === paymentId);
    if (
      payment?.amountCents !== amountCents ||
      !isEligible(payment) ||
      replacements.has(paymentId)
    ) {
      throw new RefusalError('paymentChanged');
    }
    replacements.set(paymentId, transform(payment));
  }
  return {
    ...party,
    payments: party.payments.flatMap(
      (payment) => replacements.get(payment.id) ?? payment,
    ),
  };
}

export function toPaymentItem({ id, amountCents }: Payment): PaymentItem {
  return { paymentId: id, amountCents };
}
