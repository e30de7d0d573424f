import { useMemo } from 'react';
import { groupAttendeesByFilter } from '@/domain/panel/attendeeFilters';
import { createMoneySummarizer } from '@/domain/panel/moneySummary';
import { useLikelyDuplicates } from '@/hooks/useLikelyDuplicates';
import { useNow } from '@/hooks/useNow';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

/** The figures that the panel's tabs share, so that a count and the list behind it always agree. */
export function usePanelOverview(event: EventRecord, parties: Party[]) {
  const now = useNow();
  const { duplicates } = useLikelyDuplicates(parties);
  const summarizeMoney = useMemo(() => createMoneySummarizer(now), [now]);
  return {
    attendees: useMemo(
      () => groupAttendeesByFilter(event, parties, duplicates),
      [event, parties, duplicates],
    ),
    money: useMemo(() => summarizeMoney(parties), [summarizeMoney, parties]),
  };
}

export type PanelOverview = ReturnType<typeof usePanelOverview>;
