import { compareDeadlines } from '@/domain/dates';
import { isQuestionClosed } from '@/domain/event/questions';
import { listOpenQuestions } from '@/domain/party/describeAnswers';
import { isAnswered, listMissingQuestions } from '@/domain/party/progress';
import type { EventRecord } from '@/schemas/event';
import type { Party, Person } from '@/schemas/party';
import type { Question } from '@/schemas/question';

/** One person's most urgent question, and how many more follow it. */
export type AnswerTask = {
  person: Person;
  question: Question;
  otherQuestionCount: number;
};

/** Required questions or, if there are none, the optional ones of someone who is going and has answered nothing. */
function listOutstandingQuestions(
  person: Person,
  event: EventRecord,
  now: number,
): Question[] {
  const requiredQuestions = listMissingQuestions(person, event).filter(
    (question) => !isQuestionClosed(question, event, now),
  );
  if (requiredQuestions.length > 0 || person.attending !== 'yes')
    return requiredQuestions;
  const hasAnswered = event.questions.some(
    (question) => !question.isAdminOnly && isAnswered(person, question),
  );
  return hasAnswered ? [] : listOpenQuestions(person, event, now);
}

export function listAnswerTasks(
  party: Party,
  event: EventRecord,
  now: number,
): AnswerTask[] {
  if (event.status === 'cancelled') return [];
  return party.persons.flatMap((person) => {
    const [question, ...otherQuestions] = listOutstandingQuestions(
      person,
      event,
      now,
    ).sort((first, second) =>
      compareDeadlines(first.deadline, second.deadline),
    );
    return question
      ? { person, question, otherQuestionCount: otherQuestions.length }
      : [];
  });
}
