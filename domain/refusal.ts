import type { TFunction } from 'i18next';
import { formatOptionLabel } from '@/domain/payments/describePayment';
import type { Refusal, RefusalCode } from '@/schemas/refusal';

/** An expected, typed failure of a rule or a request. */
export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(code: RefusalCode, details: Omit<Refusal, 'code'> = {}) {
    super(`Request refused with code "${code}"`);
    this.name = 'RefusalError';
    this.refusal = { ...details, code };
  }
}

export function describeRefusal(
  { code, count, label = '' }: Refusal,
  t: TFunction,
): string {
  return t(`refusals.${code}`, { count, label: formatOptionLabel(label, t) });
}

/** Any error other than a `RefusalError` is an unexpected fault. */
export function toRefusal(error: unknown): Refusal {
  return error instanceof RefusalError
    ? error.refusal
    : { code: 'serverFault' };
}
