import { LIMITS } from '@/constants/limits';
import { findOption } from '@/domain/event/questions';
import { getHeldOptionIds } from '@/domain/party/persons';
import { isPaid } from '@/domain/payments/status';
import { assertCapacity } from '@/domain/places/capacity';
import { RefusalError } from '@/domain/refusal';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';
import type { Places } from '@/schemas/places';

export const EMPTY_PLACES: Places = {
  takenCounts: {},
  queues: {},
  nextTicket: 1,
  nextPartyNumber: 1,
  personCount: 0,
  isCurrencyLocked: false,
};

function countPersons(party: Party | null): number {
  return party?.status === 'active' ? party.persons.length : 0;
}

function listHeldOptionIds(party: Party | null): string[] {
  return party?.persons.flatMap(getHeldOptionIds) ?? [];
}

function listWaitingEntries(party: Party | null) {
  return party?.persons.flatMap(({ waiting }) => waiting) ?? [];
}

function updateTakenCounts(
  places: Places,
  event: EventRecord,
  before: Party | null,
  after: Party | null,
) {
  const deltas = new Map<string, number>();
  for (const optionId of listHeldOptionIds(after))
    deltas.set(optionId, (deltas.get(optionId) ?? 0) + 1);
  for (const optionId of listHeldOptionIds(before))
    deltas.set(optionId, (deltas.get(optionId) ?? 0) - 1);

  const takenCounts = { ...places.takenCounts };
  for (const [optionId, delta] of deltas) {
    const option = findOption(event, optionId)?.option;
    if (option && delta > 0) assertCapacity(option, places, delta);
    takenCounts[optionId] = (takenCounts[optionId] ?? 0) + delta;
  }
  return Object.fromEntries(
    Object.entries(takenCounts).filter(([, count]) => count > 0),
  );
}

function updateQueues(
  places: Places,
  before: Party | null,
  after: Party | null,
) {
  const queues = { ...places.queues };
  for (const { optionId, ticket } of listWaitingEntries(before)) {
    queues[optionId] = (queues[optionId] ?? []).filter(
      (queued) => queued !== ticket,
    );
  }
  for (const { optionId, ticket } of listWaitingEntries(after)) {
    queues[optionId] = [...(queues[optionId] ?? []), ticket].sort(
      (first, second) => first - second,
    );
  }
  if (Object.values(queues).flat().length > LIMITS.waitingEntriesPerEvent)
    throw new RefusalError('tooLarge');
  return Object.fromEntries(
    Object.entries(queues).filter(([, queue]) => queue.length > 0),
  );
}

/**
 * Returns the counters after a party changes from `before` to `after`, where
 * `null` means that it does not exist.
 * Throws a `RefusalError` if that exceeds a capacity or a limit.
 */
export function updatePlaces(
  places: Places,
  event: EventRecord,
  before: Party | null,
  after: Party | null,
): Places {
  const personCount =
    places.personCount + countPersons(after) - countPersons(before);
  if (personCount > LIMITS.peoplePerEvent) {
    throw new RefusalError('peopleLimit', { count: LIMITS.peoplePerEvent });
  }
  return {
    ...places,
    personCount,
    takenCounts: updateTakenCounts(places, event, before, after),
    queues: updateQueues(places, before, after),
    nextTicket: Math.max(
      places.nextTicket,
      ...listWaitingEntries(after).map(({ ticket }) => ticket + 1),
    ),
    isCurrencyLocked:
      places.isCurrencyLocked || (after?.payments.some(isPaid) ?? false),
  };
}
