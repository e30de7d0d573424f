import { useMemo } from 'react';
import type { DraftContext } from '@/domain/draft/parseDraft';
import { EMPTY_PLACES } from '@/domain/places/counters';
import { useLanguage } from '@/hooks/useLanguage';
import type { EventDraft } from '@/schemas/eventDraft';
import type { Places } from '@/schemas/places';

/** Keeps its identity while other fields of the draft change, so memoized rows do not render again. */
export function useDraftContext(
  { currency, timeZone }: EventDraft,
  { takenCounts }: Places = EMPTY_PLACES,
): DraftContext {
  const locale = useLanguage();
  return useMemo(
    () => ({ currency, timeZone, locale, takenCounts }),
    [currency, timeZone, locale, takenCounts],
  );
}
