import { getGoingEntry, isQuestionClosed } from '@/domain/event/questions';
import { countFreePlaces } from '@/domain/places/capacity';
import type { EventPreview, EventRecord } from '@/schemas/event';
import type { Places } from '@/schemas/places';

function getGoingAvailability(
  event: EventRecord,
  places: Places,
  now: number,
): EventPreview['goingAvailability'] {
  const { question, option } = getGoingEntry(event);
  if (isQuestionClosed(question, event, now)) return 'closed';
  return countFreePlaces(option, places) === 0 ? 'full' : 'open';
}

/** Lists each field by name, so that a field added to the event stays private. */
export function buildEventPreview(
  event: EventRecord,
  places: Places,
  now: number,
): EventPreview {
  return {
    templateKey: event.templateKey,
    emoji: event.emoji,
    title: event.title,
    startsAt: event.startsAt,
    endsAt: event.endsAt,
    timeZone: event.timeZone,
    venueName: event.venueName,
    address: event.address,
    lat: event.lat,
    lng: event.lng,
    mapsUrl: event.mapsUrl,
    dressCode: event.dressCode,
    dressCodeDetails: event.dressCodeDetails,
    hostName: event.hostName,
    status: event.status,
    currency: event.currency,
    isJoiningOpen: event.isJoiningOpen,
    isGuestListHidden: event.isGuestListHidden,
    goingPriceCents: event.attendance.priceCents,
    goingAvailability: getGoingAvailability(event, places, now),
  };
}
