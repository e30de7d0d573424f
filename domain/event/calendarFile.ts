import { millisecondsInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { createEvent } from 'ics';
import { summarizeDressCode } from '@/domain/dressCode/summary';
import { buildEventLink } from '@/domain/invitation/eventCode';
import { formatVenue } from '@/domain/venue/formatVenue';
import { getPlaceUrl } from '@/domain/venue/maps';
import type { EventRecord } from '@/schemas/event';

const DEFAULT_DURATION_MS = 3 * millisecondsInHour;

function buildDescription(
  event: EventRecord,
  linkOrigin: string,
  t: TFunction,
): string {
  const summary = summarizeDressCode(event, t);
  return [
    summary && t('invitation.dressCode', { summary }),
    event.hostNote,
    getPlaceUrl(event),
    buildEventLink(linkOrigin, event.code),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Returns the event as iCalendar text. Importing a later export updates the same entry. */
export function buildCalendarFile(
  event: EventRecord,
  linkOrigin: string,
  t: TFunction,
): string {
  const { startsAt, endsAt, lat, lng } = event;
  const { error, value } = createEvent({
    productId: '-//Brindalo//Brindalo//EN',
    uid: `${event.id}@brindalo`,
    sequence: Math.round((event.updatedAt - event.createdAt) / 1000),
    status: event.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    title: event.title,
    start: startsAt,
    end: endsAt ?? startsAt + DEFAULT_DURATION_MS,
    location: formatVenue(event) ?? '',
    ...(lat !== null && lng !== null && { geo: { lat, lon: lng } }),
    description: buildDescription(event, linkOrigin, t),
  });
  if (!value)
    throw new Error(`Event ${event.id} is not valid as an iCalendar entry`, {
      cause: error,
    });
  return value;
}
