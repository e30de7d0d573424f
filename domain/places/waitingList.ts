import { GOING_OPTION_ID } from '@/constants/attendance';
import {
  findOption,
  isQuestionClosed,
  type OptionEntry,
} from '@/domain/event/questions';
import {
  getChosenOptionIds,
  mapPersons,
  replaceAnswers,
} from '@/domain/party/persons';
import { reconcileParty } from '@/domain/party/reconcileParty';
import { countFreePlaces } from '@/domain/places/capacity';
import type { EventRecord } from '@/schemas/event';
import type { Party, Person } from '@/schemas/party';
import type { Places } from '@/schemas/places';

/** `grant` is the option that the ticket's holder gets, or `null` if the entry is removed without one. */
type WaitingStep = { ticket: number; grant: OptionEntry | null };

/** Returns the next head of a queue that can be served or must end, if any. */
export function findWaitingStep(
  event: EventRecord,
  places: Places,
  now: number,
): WaitingStep | null {
  for (const [optionId, [ticket]] of Object.entries(places.queues)) {
    if (ticket === undefined) continue;
    const entry = findOption(event, optionId);
    if (
      !entry ||
      event.status === 'cancelled' ||
      isQuestionClosed(entry.question, event, now)
    ) {
      return { ticket, grant: null };
    }
    if (countFreePlaces(entry.option, places) > 0)
      return { ticket, grant: entry };
  }
  return null;
}

export function holdsTicket(person: Person, ticket: number): boolean {
  return person.waiting.some((entry) => entry.ticket === ticket);
}

function grantOption(
  person: Person,
  { question, option }: OptionEntry,
  now: number,
): Person {
  if (option.id === GOING_OPTION_ID) return { ...person, attending: 'yes' };
  const keptOptionIds =
    question.kind === 'multiple' ? getChosenOptionIds(person, question.id) : [];
  return replaceAnswers(
    person,
    question.id,
    [...keptOptionIds, option.id],
    now,
  );
}

export function applyWaitingStep(
  party: Party,
  { ticket, grant }: WaitingStep,
  event: EventRecord,
  now: number,
): Party {
  const changedParty = mapPersons(party, (person) => {
    if (!holdsTicket(person, ticket)) return person;
    const dequeued = {
      ...person,
      waiting: person.waiting.filter((entry) => entry.ticket !== ticket),
    };
    return grant ? grantOption(dequeued, grant, now) : dequeued;
  });
  return reconcileParty(changedParty, event);
}

/** Returns the person's 1-based position in the option's queue, or `null` if it is not there yet. */
export function getQueuePosition(
  person: Person,
  optionId: string,
  places: Places,
): number | null {
  const index = (places.queues[optionId] ?? []).findIndex((ticket) =>
    holdsTicket(person, ticket),
  );
  return index === -1 ? null : index + 1;
}
