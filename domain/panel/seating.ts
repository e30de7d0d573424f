import { listGoingPersons } from '@/domain/panel/attendees';
import { getChosenOptionIds } from '@/domain/party/persons';
import type { EventContent } from '@/schemas/event';
import type { Party } from '@/schemas/party';
import type { Option, Question } from '@/schemas/question';

/** Seating questions are those where administrators give each person one option. */
export function listSeatingQuestions(event: EventContent): Question[] {
  return event.questions.filter(
    ({ isAdminOnly, kind }) => isAdminOnly && kind === 'single',
  );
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
