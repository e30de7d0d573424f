import { LIMITS } from '@/constants/limits';
import { formatVenue } from '@/domain/venue/formatVenue';
import type { Venue } from '@/schemas/event';
import { cleanLine, parseHttpsUrl } from '@/schemas/text';

type Coordinates = { lat: number | null; lng: number | null };

type MapsLink = Coordinates & { url: string };

const SEARCH_URL = 'https://www.google.com/maps/search/?api=1&query=';

const GOOGLE_DOMAIN = String.raw`google\.(?:com|cat|(?:com?\.)?[a-z]{2})`;
/** Patterns for the host and path of a Google Maps URL. */
const MAPS_LOCATIONS = [
  new RegExp(String.raw`^(?:www\.)?${GOOGLE_DOMAIN}/maps(?:/|$)`),
  new RegExp(String.raw`^maps\.${GOOGLE_DOMAIN}/(?:$|maps(?:/|$))`),
  /^maps\.app\.goo\.gl\/\w/,
  /^goo\.gl\/maps\/\w/,
];

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const COORDINATE_PAIR = String.raw`${DEGREES}(?:,|%2C)(?:\+|%20)*${DEGREES}`;
/** In order of precedence: the pin, the search target, the viewport center. */
const COORDINATE_PATTERNS = [
  // Previously viewed places precede the selected one, hence the greedy prefix.
  new RegExp(`^.*!3d${DEGREES}!4d${DEGREES}`),
  new RegExp(
    `[?&](?:q|query|destination|daddr)=${COORDINATE_PAIR}(?:[&#]|$)`,
    'i',
  ),
  new RegExp(`/(?:place|search)/${COORDINATE_PAIR}(?:[/?]|$)`, 'i'),
  new RegExp(`/maps(?:/place/[^/]*)?/@${COORDINATE_PAIR}`, 'i'),
  new RegExp(`[?&]ll=${COORDINATE_PAIR}`, 'i'),
];

const SCHEME_PREFIX = /^.*?https?:\/\//i;
const TRAILING_PUNCTUATION = /[.,;!?)>"”]+$/;

function buildSearchUrl(query: string): string {
  // The URL parser also encodes apostrophes; a stored link must equal a rebuilt one.
  return SEARCH_URL + encodeURIComponent(query).replaceAll("'", '%27');
}

function parseMapsUrl(word: string): URL | null {
  const url = parseHttpsUrl(
    word.replace(SCHEME_PREFIX, '').replace(TRAILING_PUNCTUATION, ''),
  );
  if (url === null || url.href.length > LIMITS.urlLength) return null;
  const location = url.host + url.pathname;
  return MAPS_LOCATIONS.some((pattern) => pattern.test(location)) ? url : null;
}

function findCoordinates(url: string): Coordinates {
  for (const pattern of COORDINATE_PATTERNS) {
    const match = pattern.exec(url);
    if (!match) continue;
    const lat = Number(match[1]);
    const lng = Number(match[2]);
    if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
  }
  return { lat: null, lng: null };
}

/** Returns a Google Maps search link, or null if both fields are blank. */
export function buildMapsUrl({
  venueName,
  address,
}: Pick<Venue, 'venueName' | 'address'>): string | null {
  const query = formatVenue({
    venueName: cleanLine(venueName ?? ''),
    address: cleanLine(address ?? ''),
  });
  return query === null ? null : buildSearchUrl(query);
}

/** Finds the first Google Maps link in `text`. Short links are not resolved. */
export function parseMapsLink(text: string): MapsLink | null {
  for (const word of cleanLine(text).split(' ')) {
    const url = parseMapsUrl(word);
    if (url) return { url: url.href, ...findCoordinates(url.href) };
  }
  return null;
}

/** Precedence: a pasted link, the coordinates, then the venue and address. */
export function getPlaceUrl(venue: Venue): string | null {
  const { lat, lng, mapsUrl } = venue;
  const addressUrl = buildMapsUrl(venue);
  if (mapsUrl !== null && mapsUrl !== addressUrl) return mapsUrl;
  if (lat !== null && lng !== null) return buildSearchUrl(`${lat},${lng}`);
  return addressUrl;
}
