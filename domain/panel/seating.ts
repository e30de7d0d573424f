import { getChosenOptionIds } from '@/domain/party/persons';
import type { EventContent } from '@/schemas/event';
import type { Party, Person } from '@/schemas/party';
import type { Option, Question } from '@/schemas/question';
import { listGoingPersons, type Attendee } from './attendees';

/** Seating questions are those where administrators give each person one option. */
export function listSeatingQuestions(event: EventContent): Question[] {
  return event.questions.filter(
    ({ isAdminOnly, kind }) => isAdminOnly && kind === 'single',
  );
}

/** The people of one party who share an option, or who have none. `id` is the party's. */
export type SeatingGroup = { id: string; party: Party; persons: Person[] };

export function groupByParty(attendees: Attendee[]): SeatingGroup[] {
  const groups = new Map<string, SeatingGroup>();
  for (const { party, person } of attendees) {
    const persons = groups.get(party.id)?.persons ?? [];
    groups.set(party.id, {
      id: party.id,
      party,
      persons: [...persons, person],
    });
  }
  return [...groups.values()];
}

/** Returns how many more places of `option` the party takes if all its going people move there. */
export function countPlacesNeeded(
  party: Party,
  question: Question,
  option: Option,
): number {
  return listGoingPersons(party).filter(
    (person) => !getChosenOptionIds(person, question.id).includes(option.id),
  ).length;
}

/** Returns `Infinity` for an option without a capacity. */
export function countPlacesLeft(
  { capacity }: Option,
  takenCount: number,
): number {
  return capacity === null ? Infinity : Math.max(0, capacity - takenCount);
}
