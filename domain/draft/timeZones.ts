import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { COMMON_TIME_ZONES, TIME_ZONE_ALIASES } from '@/constants/timeZones';
import { createSearchMatcher, normalizeForSearch } from '@/domain/text/search';

const MAX_RESULT_COUNT = 20;

let searchIndex: { zone: RawTimeZone; searchText: string }[] | undefined;

function buildSearchText(zone: RawTimeZone): string {
  const terms = [
    zone.name,
    zone.countryName,
    zone.alternativeName,
    ...zone.mainCities,
    ...zone.group,
    TIME_ZONE_ALIASES[zone.name] ?? '',
  ];
  return normalizeForSearch(terms.join(' ').replace(/[/_]/g, ' '));
}

/** Searches by city, country or zone name. A blank `query` lists `selectedTimeZone` and the common zones. */
export function searchTimeZones(
  query: string,
  selectedTimeZone: string,
): RawTimeZone[] {
  if (query.trim() === '') {
    return [...new Set([selectedTimeZone, ...COMMON_TIME_ZONES])].flatMap(
      (timeZone) => rawTimeZones.find(({ name }) => name === timeZone) ?? [],
    );
  }
  searchIndex ??= rawTimeZones.map((zone) => ({
    zone,
    searchText: buildSearchText(zone),
  }));
  const matchesQuery = createSearchMatcher(query.replace(/[/_]/g, ' '));
  return searchIndex
    .filter(({ searchText }) => matchesQuery(searchText))
    .slice(0, MAX_RESULT_COUNT)
    .map(({ zone }) => zone);
}
