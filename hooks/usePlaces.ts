import { useLive } from '@/hooks/useLive';
import { liveSources } from '@/lib/live/sources';
import type { Places } from '@/schemas/places';

/** The event's counters, or `null` until they are known. Listens only while `isEnabled`, as every answer costs a read. */
export function usePlaces(eventId: string, isEnabled: boolean): Places | null {
  return useLive(isEnabled ? liveSources.places(eventId) : null).data ?? null;
}
