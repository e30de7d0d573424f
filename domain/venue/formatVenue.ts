import type { Venue } from '@/schemas/event';

/** Returns `null` if the venue has neither a name nor an address. */
export function formatVenue({
  venueName,
  address,
}: Pick<Venue, 'venueName' | 'address'>): string | null {
  return [venueName, address].filter(Boolean).join(', ') || null;
}
