import { normalizeForSearch } from '@/domain/text/search';
import { buildMapsUrl, parseMapsLink } from '@/domain/venue/maps';
import type { Venue } from '@/schemas/event';

export type VenueText = Pick<Venue, 'venueName' | 'address'>;
export type VenueLocation = Pick<Venue, 'lat' | 'lng' | 'mapsUrl'>;
export type Coordinates = { latitude: number; longitude: number };

export const EMPTY_LOCATION: VenueLocation = {
  lat: null,
  lng: null,
  mapsUrl: null,
};

export function getCoordinates({ lat, lng }: Venue): Coordinates | null {
  return lat === null || lng === null
    ? null
    : { latitude: lat, longitude: lng };
}

/** Returns `mapsUrl` unless it is the link that "Find on map" generates. */
export function getPastedMapsUrl(venue: Venue): string | null {
  return venue.mapsUrl === buildMapsUrl(venue) ? null : venue.mapsUrl;
}

/** Whether a pin or a pasted link, rather than the typed text, locates the venue. */
export function hasExactLocation(venue: Venue): boolean {
  return getCoordinates(venue) !== null || getPastedMapsUrl(venue) !== null;
}

/** Text without a Google Maps link is returned as typed, for the schema to validate. */
export function parseLocation(linkText: string): VenueLocation {
  const link = parseMapsLink(linkText);
  return link
    ? { lat: link.lat, lng: link.lng, mapsUrl: link.url }
    : { ...EMPTY_LOCATION, mapsUrl: linkText.trim() || null };
}

export function removeMapsLinks(text: string): string {
  return text
    .split(/\s+/)
    .filter((word) => parseMapsLink(word) === null)
    .join(' ')
    .trim();
}

/** Filling in a blank field, or changing only case, accents or spacing, keeps the venue. */
export function isDifferentVenue(before: VenueText, after: VenueText): boolean {
  return (['venueName', 'address'] as const).some((field) => {
    const previousText = normalizeForSearch(before[field] ?? '');
    return (
      previousText !== '' &&
      previousText !== normalizeForSearch(after[field] ?? '')
    );
  });
}

/** Applies `text` and regenerates a link that was generated from the previous text. */
export function updateVenueText(venue: Venue, text: Partial<VenueText>): Venue {
  const nextVenue = { ...venue, ...text };
  const hasGeneratedUrl =
    venue.mapsUrl !== null && getPastedMapsUrl(venue) === null;
  return hasGeneratedUrl
    ? { ...nextVenue, mapsUrl: buildMapsUrl(nextVenue) }
    : nextVenue;
}
