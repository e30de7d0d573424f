import { isEventOver, isQuestionClosed } from '@/domain/event/questions';
import { RefusalError } from '@/domain/refusal';
import type { EventRecord } from '@/schemas/event';
import type { Question } from '@/schemas/question';

export type CommandContext = {
  event: EventRecord;
  /** Administrators are exempt from deadlines, cancellation and the companion limit. */
  isAdministrator: boolean;
  now: number;
};

/** Returns why the actor can change nothing about a party's people, or `null` if they can. */
export function findPartyRestriction({
  event,
  isAdministrator,
  now,
}: CommandContext) {
  if (isAdministrator) return null;
  if (event.status === 'cancelled') return 'eventCancelled';
  return isEventOver(event, now) ? 'deadlinePassed' : null;
}

/** Returns why the actor cannot answer `question`, or `null` if they can. */
export function findAnswerRestriction(
  question: Question,
  { event, isAdministrator, now }: CommandContext,
) {
  if (isAdministrator) return null;
  if (event.status === 'cancelled') return 'eventCancelled';
  if (question.isAdminOnly) return 'adminOnlyQuestion';
  return isQuestionClosed(question, event, now) ? 'deadlinePassed' : null;
}

export function assertCanAnswer(
  question: Question,
  context: CommandContext,
): void {
  const restriction = findAnswerRestriction(question, context);
  if (restriction) throw new RefusalError(restriction);
}
