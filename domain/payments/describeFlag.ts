import type { TFunction } from 'i18next';
import { isOwed } from '@/domain/payments/status';
import type { Payment } from '@/schemas/payment';

/** Explains why `payment` is flagged, or how the flag was resolved. Returns `null` if it has no flag or is waived. */
export function describeFlag(payment: Payment, t: TFunction): string | null {
  const { flag } = payment;
  if (!flag || payment.isWaived) return null;
  if (isOwed(payment))
    return t(flag.outcome ? 'payments.flags.keptDebt' : 'payments.flags.debt');
  return t(`payments.flags.${flag.outcome ?? flag.reason}`);
}
