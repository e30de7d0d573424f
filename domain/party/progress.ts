import { LIMITS } from '@/constants/limits';
import { getGoingEntry, isQuestionClosed } from '@/domain/event/questions';
import { getAttendanceStatus } from '@/domain/party/persons';
import { isOwed } from '@/domain/payments/status';
import type { EventRecord, ReminderTopic } from '@/schemas/event';
import type { Party, Person } from '@/schemas/party';
import type { Question } from '@/schemas/question';

export function isAnswered(person: Person, question: Question): boolean {
  if (question.kind === 'text') return person.texts[question.id] !== undefined;
  return person.answers.some(({ questionId }) => questionId === question.id);
}

/**
 * Returns the required questions that the person has not answered, closed ones
 * included. For an undecided person that is the built-in attendance question.
 */
export function listMissingQuestions(
  person: Person,
  event: EventRecord,
): Question[] {
  const status = getAttendanceStatus(person);
  if (status === 'unknown') return [getGoingEntry(event).question];
  if (status !== 'yes') return [];
  return event.questions.filter(
    (question) =>
      question.required &&
      !question.isAdminOnly &&
      !isAnswered(person, question),
  );
}

/** Whether the party has something left to do about `topic`, and can still do it. */
export function needsReminder(
  party: Party,
  topic: ReminderTopic,
  event: EventRecord,
  now: number,
): boolean {
  if (party.status !== 'active') return false;
  if (topic === 'payment') return party.payments.some(isOwed);
  return party.persons
    .flatMap((person) => listMissingQuestions(person, event))
    .some((question) => !isQuestionClosed(question, event, now));
}

export function canSendReminder(
  { remindedAt }: EventRecord,
  topic: ReminderTopic,
  now: number,
): boolean {
  return now - (remindedAt[topic] ?? 0) >= LIMITS.reminderIntervalMs;
}
