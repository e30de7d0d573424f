import type { TFunction } from 'i18next';
import type { Payment } from '@/schemas/payment';

/** Formats an option's label; the built-in going option has an empty one. */
export function formatOptionLabel(label: string, t: TFunction): string {
  return label === '' ? t('ledger.going') : label;
}

/** Formats a payment's option and part, without any person's name. */
export function formatPaymentLabel(
  { label, part }: Pick<Payment, 'label' | 'part'>,
  t: TFunction,
): string {
  return t(`ledger.parts.${part}`, { label: formatOptionLabel(label, t) });
}
