import type { TFunction } from 'i18next';
import { formatAmount } from '@/domain/money';
import type { Option } from '@/schemas/question';
import type { DraftContext } from './parseDraft';

/** Example: "€35.00 · 12 places · 4 taken". Empty for a free, unlimited option that nobody has chosen. */
export function describeTerms(
  { id, priceCents, capacity }: Option,
  { currency, locale, takenCounts }: DraftContext,
  t: TFunction,
): string {
  const takenCount = takenCounts[id];
  const details = [
    priceCents && formatAmount(priceCents, currency, locale),
    capacity && t('questions.options.capacity', { count: capacity }),
    takenCount && t('questions.options.taken', { count: takenCount }),
  ];
  return details.filter(Boolean).join(' · ');
}
