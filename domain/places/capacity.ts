import { GOING_OPTION_ID } from '@/constants/attendance';
import { RefusalError } from '@/domain/refusal';
import type { Places } from '@/schemas/places';
import type { Option } from '@/schemas/question';

/** Returns `Infinity` for an option without a capacity. */
export function countPlacesLeft(
  { capacity }: Option,
  takenCount: number,
): number {
  return capacity === null ? Infinity : Math.max(0, capacity - takenCount);
}

export function countFreePlaces(option: Option, places: Places): number {
  return countPlacesLeft(option, places.takenCounts[option.id] ?? 0);
}

/** The only capacity check. `updatePlaces` runs it for every claim. */
export function assertCapacity(
  option: Option,
  places: Places,
  claimCount: number,
): void {
  const freeCount = countFreePlaces(option, places);
  if (claimCount <= freeCount) return;
  if (freeCount > 0)
    throw new RefusalError('notEnoughPlaces', { count: freeCount });
  throw new RefusalError(
    option.id === GOING_OPTION_ID ? 'eventFull' : 'optionFull',
  );
}
