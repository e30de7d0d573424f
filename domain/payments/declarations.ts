import { getAcceptedMethods } from '@/domain/event/questions';
import type { CommandContext } from '@/domain/party/commandContext';
import {
  PENDING_FIELDS,
  updatePayments,
} from '@/domain/payments/paymentRecords';
import { isDeclared, isOwed } from '@/domain/payments/status';
import { RefusalError } from '@/domain/refusal';
import type { CommandOf, PaymentItem } from '@/schemas/commands';
import type { Party } from '@/schemas/party';

export function declarePayments(
  party: Party,
  { items, method, note }: CommandOf<'declarePayments'>,
  { event, now }: CommandContext,
): Party {
  return updatePayments(party, items, isOwed, (payment) => {
    if (!getAcceptedMethods(event, payment.optionId).includes(method)) {
      throw new RefusalError('methodNotAccepted', { label: payment.label });
    }
    return {
      ...payment,
      ...PENDING_FIELDS,
      state: 'declared',
      method,
      note,
      declaredAt: now,
    };
  });
}

export function withdrawPayments(party: Party, items: PaymentItem[]): Party {
  return updatePayments(party, items, isDeclared, (payment) => ({
    ...payment,
    ...PENDING_FIELDS,
  }));
}
