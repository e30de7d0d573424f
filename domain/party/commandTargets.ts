import type { TFunction } from 'i18next';
import { ATTENDANCE_QUESTION_ID } from '@/constants/attendance';
import { findOption } from '@/domain/event/questions';
import type { PartyCommand } from '@/schemas/commands';
import type { EventRecord } from '@/schemas/event';
import type { OutboxItem } from '@/schemas/outbox';
import type { Party } from '@/schemas/party';

/** Payment commands name payments, not persons, so they have none. */
function listTargetPersonIds(command: PartyCommand): string[] {
  if ('personIds' in command) return command.personIds;
  return 'personId' in command ? [command.personId] : [];
}

export function findTargetQuestionId(
  command: PartyCommand,
  event: EventRecord,
): string | undefined {
  switch (command.type) {
    case 'setAnswer':
    case 'setText':
      return command.questionId;
    case 'setWaiting':
      return findOption(event, command.optionId)?.question.id;
    case 'setAttendance':
    case 'addCompanion':
      return ATTENDANCE_QUESTION_ID;
    default:
      return undefined;
  }
}

export function listCommandsForPerson(
  commands: PartyCommand[],
  personId: string,
): PartyCommand[] {
  return commands.filter((command) =>
    listTargetPersonIds(command).includes(personId),
  );
}

/** Names the persons and the question of `command`, for the alert shown if it fails. */
export function buildCommandSubject(
  command: PartyCommand,
  party: Party,
  event: EventRecord,
  t: TFunction,
): OutboxItem['subject'] {
  const personIds = listTargetPersonIds(command);
  const personName =
    command.type === 'addCompanion'
      ? command.name
      : party.persons
          .filter(({ id }) => personIds.includes(id))
          .map(({ name }) => name)
          .join(', ');
  const questionId = findTargetQuestionId(command, event);
  if (questionId === ATTENDANCE_QUESTION_ID)
    return { personName, prompt: t('ledger.going') };
  const question = event.questions.find(({ id }) => id === questionId);
  return { personName, prompt: question?.prompt ?? t('offline.companion') };
}
