import { findOption, getGoingEntry } from '@/domain/event/questions';
import { getHeldOptionIds } from '@/domain/party/persons';
import { countFreePlaces } from '@/domain/places/capacity';
import type { EventContent } from '@/schemas/event';
import type { Person } from '@/schemas/party';
import type { Places } from '@/schemas/places';

/**
 * If `persons` do not all fit in the event and in each of `optionIds`, returns
 * the places left in the scarcest one. Returns `null` if they fit.
 */
export function findPlaceShortage(
  persons: Person[],
  optionIds: string[],
  event: EventContent,
  places: Places,
): number | null {
  const entries = [
    getGoingEntry(event),
    ...optionIds.flatMap((id) => findOption(event, id) ?? []),
  ];
  const freeCounts = entries.flatMap(({ option }) => {
    const claimCount = persons.filter(
      (person) => !getHeldOptionIds(person).includes(option.id),
    ).length;
    const freeCount = countFreePlaces(option, places);
    return claimCount > freeCount ? freeCount : [];
  });
  return freeCounts.length > 0 ? Math.min(...freeCounts) : null;
}
