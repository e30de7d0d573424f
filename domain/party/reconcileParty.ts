import { findOption } from '@/domain/event/questions';
import { mapPersons } from '@/domain/party/persons';
import { settlePayments } from '@/domain/payments/settlePayments';
import type { EventContent } from '@/schemas/event';
import type { Party, Person } from '@/schemas/party';

function reconcilePerson(person: Person, event: EventContent): Person {
  const answeredQuestionIds = new Set<string>();
  const answers = person.answers.filter(({ optionId, questionId }) => {
    const question = findOption(event, optionId)?.question;
    if (question?.id !== questionId) return false;
    if (question.kind === 'single' && answeredQuestionIds.has(questionId))
      return false;
    answeredQuestionIds.add(questionId);
    return true;
  });
  const textEntries = Object.entries(person.texts).filter(([questionId]) =>
    event.questions.some(
      ({ id, kind }) => id === questionId && kind === 'text',
    ),
  );
  return { ...person, answers, texts: Object.fromEntries(textEntries) };
}

/** Reconciles a party's answers and payments with the event's current questions. Idempotent. */
export function reconcileParty(party: Party, event: EventContent): Party {
  const answeredParty = mapPersons(party, (person) =>
    reconcilePerson(person, event),
  );
  return {
    ...answeredParty,
    payments: settlePayments(answeredParty, event),
    waitingTickets: answeredParty.persons.flatMap(({ waiting }) =>
      waiting.map(({ ticket }) => ticket),
    ),
  };
}
