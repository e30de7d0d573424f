import { GOING_OPTION_ID } from '@/constants/attendance';
import { RefusalError } from '@/domain/refusal';
import type { Places } from '@/schemas/places';
import type { Option } from '@/schemas/question';

/** Returns `Infinity` for an option without a capacity. */
export function countFreePlaces(option: Option, places: Places): number {
  if (option.capacity === null) return Infinity;
  return Math.max(0, option.capacity - (places.takenCounts[option.id] ?? 0));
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
