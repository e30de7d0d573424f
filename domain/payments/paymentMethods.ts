import type { TFunction } from 'i18next';
import { PAYMENT_METHODS, type PaymentMethod } from '@/constants/payments';
import { getAcceptedMethods } from '@/domain/event/questions';
import { isPaid } from '@/domain/payments/status';
import {
  computePaymentTotals,
  type PaymentTotals,
} from '@/domain/payments/totals';
import type { EventContent } from '@/schemas/event';
import type { Payment } from '@/schemas/payment';

type MethodTotals = PaymentTotals & { method: PaymentMethod };

export function acceptsMethod(
  event: EventContent,
  payment: Payment,
  method: PaymentMethod,
): boolean {
  return getAcceptedMethods(event, payment.optionId).includes(method);
}

/** Returns the methods that at least one of `payments` accepts. */
export function listOfferedMethods(
  event: EventContent,
  payments: readonly Payment[],
): PaymentMethod[] {
  return PAYMENT_METHODS.filter((method) =>
    payments.some((payment) => acceptsMethod(event, payment, method)),
  );
}

export function formatAcceptedMethods(
  event: EventContent,
  payment: Payment,
  t: TFunction,
): string {
  const methods = getAcceptedMethods(event, payment.optionId);
  if (methods.length === PAYMENT_METHODS.length) return t('payments.anyMethod');
  return methods.map((method) => t(`ledger.methods.${method}`)).join(', ');
}

/** Totals the declared and validated payments of each method that has any. */
export function computeMethodTotals(
  payments: readonly Payment[],
  now: number,
): MethodTotals[] {
  const paidPayments = payments.filter(isPaid);
  return PAYMENT_METHODS.map((method) => ({
    method,
    ...computePaymentTotals(
      paidPayments.filter((payment) => payment.method === method),
      now,
    ),
  })).filter(({ expectedCents }) => expectedCents > 0);
}
