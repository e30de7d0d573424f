import type { TFunction } from 'i18next';
import { isQuestionClosed } from '@/domain/event/questions';
import { getChosenOptionIds } from '@/domain/party/persons';
import { isAnswered, listMissingQuestions } from '@/domain/party/progress';
import { normalizeForSearch } from '@/domain/text/search';
import type { EventRecord } from '@/schemas/event';
import type { Person } from '@/schemas/party';
import type { Question } from '@/schemas/question';

/** Returns the person's text or chosen labels, or an empty string if there is no answer. */
export function formatAnswer(person: Person, question: Question): string {
  if (question.kind === 'text') return person.texts[question.id] ?? '';
  const optionIds = getChosenOptionIds(person, question.id);
  return question.options
    .filter(({ id }) => optionIds.includes(id))
    .map(({ label }) => label)
    .join(', ');
}

/** Returns the unanswered questions, required or not, that a guest can still answer. */
export function listOpenQuestions(
  person: Person,
  event: EventRecord,
  now: number,
): Question[] {
  return event.questions.filter(
    (question) =>
      !question.isAdminOnly &&
      !isAnswered(person, question) &&
      !isQuestionClosed(question, event, now),
  );
}

/** Returns `null` if there is nothing to report: the person has no questions, or skipped only closed optional ones. */
export function describeAnswerStatus(
  person: Person,
  event: EventRecord,
  now: number,
  t: TFunction,
): string | null {
  const guestQuestions = event.questions.filter(
    ({ isAdminOnly }) => !isAdminOnly,
  );
  if (person.attending !== 'yes' || guestQuestions.length === 0) return null;
  const missingCount = listMissingQuestions(person, event).length;
  if (missingCount > 0)
    return t('event.party.missing', { count: missingCount });
  const optionalCount = listOpenQuestions(person, event, now).length;
  if (optionalCount > 0)
    return t('event.party.optional', { count: optionalCount });
  return guestQuestions.every((question) => isAnswered(person, question))
    ? t('event.party.complete')
    : null;
}

/** Whether `answer` starts with `prompt` or with its last word, as "Table 4" does for "Your table". */
function repeatsPrompt(answer: string, prompt: string): boolean {
  const [firstWord] = normalizeForSearch(answer).split(' ');
  return (
    answer.startsWith(prompt) ||
    firstWord === normalizeForSearch(prompt).split(' ').at(-1)
  );
}

/** Formats the answers that administrators assigned, each after its prompt unless it repeats it. */
export function describeAssignments(
  person: Person,
  event: EventRecord,
  t: TFunction,
): string[] {
  return event.questions
    .filter((question) => question.isAdminOnly && isAnswered(person, question))
    .map((question) => {
      const answer = formatAnswer(person, question);
      return repeatsPrompt(answer, question.prompt)
        ? answer
        : t('event.party.assignment', { prompt: question.prompt, answer });
    });
}
