import { GOING_OPTION_ID } from '@/constants/attendance';
import { findOption } from '@/domain/event/questions';
import { setAttendance } from '@/domain/party/attendance';
import {
  assertCanAnswer,
  type CommandContext,
} from '@/domain/party/commandContext';
import {
  getHeldOptionIds,
  isWaitingFor,
  replaceAnswers,
  updatePersons,
} from '@/domain/party/persons';
import { RefusalError } from '@/domain/refusal';
import type { CommandOf } from '@/schemas/commands';
import type { Party } from '@/schemas/party';
import type { Question } from '@/schemas/question';

function requireAnswerableQuestion(
  questionId: string,
  context: CommandContext,
): Question {
  const question = context.event.questions.find(({ id }) => id === questionId);
  if (!question) throw new RefusalError('optionNotFound');
  assertCanAnswer(question, context);
  return question;
}

function hasOption(question: Question, optionId: string): boolean {
  return question.options.some(({ id }) => id === optionId);
}

/** Choosing an option also marks the persons as going, since only those going hold places. */
export function setAnswer(
  party: Party,
  command: CommandOf<'setAnswer'>,
  context: CommandContext,
): Party {
  const { personIds, questionId, optionIds } = command;
  const question = requireAnswerableQuestion(questionId, context);
  const exceedsKind = question.kind !== 'multiple' && optionIds.length > 1;
  if (
    exceedsKind ||
    !optionIds.every((optionId) => hasOption(question, optionId))
  ) {
    throw new RefusalError('optionNotFound');
  }
  const goingParty =
    optionIds.length > 0
      ? setAttendance(party, personIds, 'yes', context)
      : party;
  return updatePersons(goingParty, personIds, (person) =>
    replaceAnswers(person, questionId, optionIds, context.now),
  );
}

export function setText(
  party: Party,
  command: CommandOf<'setText'>,
  context: CommandContext,
): Party {
  const { personId, questionId, text } = command;
  if (requireAnswerableQuestion(questionId, context).kind !== 'text')
    throw new RefusalError('optionNotFound');
  return updatePersons(party, [personId], (person) => {
    const entries = Object.entries(person.texts).filter(
      ([id]) => id !== questionId,
    );
    if (text !== null) entries.push([questionId, text]);
    return { ...person, texts: Object.fromEntries(entries) };
  });
}

/** A person waits for at most one option of a single-answer question. */
export function setWaiting(
  party: Party,
  command: CommandOf<'setWaiting'>,
  ticket: number,
  context: CommandContext,
): Party {
  const { personId, optionId, isWaiting } = command;
  return updatePersons(party, [personId], (person) => {
    if (!isWaiting) {
      return {
        ...person,
        waiting: person.waiting.filter((entry) => entry.optionId !== optionId),
      };
    }
    const question = findOption(context.event, optionId)?.question;
    if (!question) throw new RefusalError('optionNotFound');
    // Waiting lists end at the deadline for administrators too.
    assertCanAnswer(question, { ...context, isAdministrator: false });
    if (
      isWaitingFor(person, optionId) ||
      getHeldOptionIds(person).includes(optionId)
    )
      return person;
    if (optionId !== GOING_OPTION_ID && person.attending !== 'yes')
      throw new RefusalError('notGoing');

    const keptEntries = person.waiting.filter(
      (entry) =>
        question.kind === 'multiple' || !hasOption(question, entry.optionId),
    );
    const attending =
      optionId === GOING_OPTION_ID ? 'unknown' : person.attending;
    return {
      ...person,
      attending,
      waiting: [...keptEntries, { optionId, ticket }],
    };
  });
}
