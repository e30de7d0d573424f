import type { TFunction } from 'i18next';
import type { DraftContext } from '@/domain/draft/parseDraft';
import { formatAmount } from '@/domain/money';
import { joinDetails } from '@/domain/text/joinDetails';
import type { Option } from '@/schemas/question';

/** Example: "€35.00 · 12 places · 4 taken". Empty for a free, unlimited option that nobody has chosen. */
export function describeTerms(
  { id, priceCents, capacity }: Option,
  { currency, locale, takenCounts }: DraftContext,
  t: TFunction,
): string {
  const takenCount = takenCounts[id];
  return joinDetails([
    priceCents ? formatAmount(priceCents, currency, locale) : null,
    capacity ? t('questions.options.capacity', { count: capacity }) : null,
    takenCount ? t('questions.options.taken', { count: takenCount }) : null,
  ]);
}
