import { isQuestionClosed } from '@/domain/event/questions';
import { listOpenQuestions } from '@/domain/party/describeAnswers';
import { isAnswered, listMissingQuestions } from '@/domain/party/progress';
import { isOwed } from '@/domain/payments/status';
import { sumAmounts } from '@/domain/payments/totals';
import type { EventRecord } from '@/schemas/event';
import type { Party, Person } from '@/schemas/party';
import type { Question } from '@/schemas/question';

/** One person's most urgent question, and how many more follow it. */
export type AnswerTask = {
  person: Person;
  question: Question;
  otherQuestionCount: number;
};

/** Required questions; failing those, the optional ones of someone who is going and has answered nothing. */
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

function compareDeadlines(first: Question, second: Question): number {
  return (
    (first.deadline ?? Number.MAX_SAFE_INTEGER) -
    (second.deadline ?? Number.MAX_SAFE_INTEGER)
  );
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
    ).sort(compareDeadlines);
    return question
      ? { person, question, otherQuestionCount: otherQuestions.length }
      : [];
  });
}

/** Returns the earliest deadline among the owed payments, with the amount due then. */
export function findNextInstallment(
  party: Party,
): { dueAt: number; amountCents: number } | null {
  const owedPayments = party.payments.filter(isOwed);
  const deadlines = owedPayments.flatMap(({ dueAt }) => dueAt ?? []);
  if (deadlines.length === 0) return null;
  const dueAt = Math.min(...deadlines);
  return {
    dueAt,
    amountCents: sumAmounts(
      owedPayments.filter((payment) => payment.dueAt === dueAt),
    ),
  };
}
