import { ATTENDANCE_QUESTION_ID } from '@/constants/attendance';
import { getGoingEntry, isQuestionClosed } from '@/domain/event/questions';
import {
  findAnswerRestriction,
  type CommandContext,
} from '@/domain/party/commandContext';
import {
  findTargetQuestionId,
  listCommandsForPerson,
} from '@/domain/party/commandTargets';
import { formatAnswer } from '@/domain/party/describeAnswers';
import { getHeldOptionIds, isWaitingFor } from '@/domain/party/persons';
import { isAnswered } from '@/domain/party/progress';
import { countFreePlaces } from '@/domain/places/capacity';
import { getQueuePosition } from '@/domain/places/waitingList';
import type { PartyCommand } from '@/schemas/commands';
import type { Party, Person } from '@/schemas/party';
import type { Places } from '@/schemas/places';
import type { Option, Question } from '@/schemas/question';

export type OptionState = {
  option: Option;
  isSelected: boolean;
  /** The server has granted the option, and no pending command releases it. */
  isConfirmed: boolean;
  /** `null` without a capacity, or while the counters are unknown. */
  freeCount: number | null;
  /** No place is left for this person. A holder of a place never sees it as full. */
  isFull: boolean;
  canWait: boolean;
  isWaiting: boolean;
  /** `null` until the server has confirmed the waiting-list entry. */
  queuePosition: number | null;
};

/** Plain data, so that a deep comparison tells whether the question must render again. */
export type QuestionState = {
  question: Question;
  restriction: ReturnType<typeof findAnswerRestriction>;
  isClosed: boolean;
  isAnswered: boolean;
  isPending: boolean;
  /** The free text, or the labels of the chosen options. */
  answerText: string;
  options: OptionState[];
};

type QuestionStateSource = {
  confirmedParty: Party;
  pendingCommands: PartyCommand[];
  places: Places | null;
  context: CommandContext;
};

function releasesOption(
  command: PartyCommand,
  questionId: string,
  optionId: string,
): boolean {
  if (command.type === 'setAttendance') return command.attending !== 'yes';
  return (
    command.type === 'setAnswer' &&
    command.questionId === questionId &&
    !command.optionIds.includes(optionId)
  );
}

/** `person` has the pending commands applied. `question` may be the built-in attendance question. */
export function getQuestionState(
  question: Question,
  person: Person,
  { confirmedParty, pendingCommands, places, context }: QuestionStateSource,
): QuestionState {
  const commands = listCommandsForPerson(pendingCommands, person.id);
  const selectedIds = getHeldOptionIds(person);
  const grantedIds = confirmedParty.persons
    .filter(({ id }) => id === person.id)
    .flatMap(getHeldOptionIds);
  const isWaitingListOpen =
    findAnswerRestriction(question, { ...context, isAdministrator: false }) ===
    null;
  const isEligibleToWait =
    question.id === ATTENDANCE_QUESTION_ID || person.attending === 'yes';

  function getOptionState(option: Option): OptionState {
    const isSelected = selectedIds.includes(option.id);
    const isGranted = grantedIds.includes(option.id);
    const freeCount =
      places && option.capacity !== null
        ? countFreePlaces(option, places)
        : null;
    const isFull = freeCount === 0 && !isSelected && !isGranted;
    // The server drops an expired waiting-list entry only at the event's next change.
    const isWaiting = isWaitingListOpen && isWaitingFor(person, option.id);
    return {
      option,
      isSelected,
      isConfirmed:
        isSelected &&
        isGranted &&
        !commands.some((command) =>
          releasesOption(command, question.id, option.id),
        ),
      freeCount,
      isFull,
      canWait: isFull && isWaitingListOpen && isEligibleToWait && !isWaiting,
      isWaiting,
      queuePosition: places && getQueuePosition(person, option.id, places),
    };
  }

  const options = question.options.map(getOptionState);
  return {
    question,
    restriction: findAnswerRestriction(question, context),
    isClosed: isQuestionClosed(question, context.event, context.now),
    isAnswered: isAnswered(person, question),
    isPending:
      options.some(
        ({ isSelected, isConfirmed }) => isSelected && !isConfirmed,
      ) ||
      commands.some(
        (command) =>
          findTargetQuestionId(command, context.event) === question.id,
      ),
    answerText: formatAnswer(person, question),
    options,
  };
}

type AttendanceState = QuestionState & {
  going: OptionState;
  /** The person is going, or could say so now. */
  canGo: boolean;
};

export function getAttendanceState(
  person: Person,
  source: QuestionStateSource,
): AttendanceState {
  const state = getQuestionState(
    getGoingEntry(source.context.event).question,
    person,
    source,
  );
  const [going] = state.options;
  if (!going) throw new Error('The attendance question has no going option');
  const canGo =
    going.isSelected || (!going.isFull && state.restriction === null);
  return { ...state, going, canGo };
}
