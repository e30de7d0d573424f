import {
  ATTENDANCE_QUESTION_ID,
  GOING_OPTION_ID,
} from '@/constants/attendance';
import { LIMITS } from '@/constants/limits';
import { PAYMENT_METHODS, type PaymentMethod } from '@/constants/payments';
import { memoizeByIdentity } from '@/domain/memoizeByIdentity';
import type { EventContent, EventRecord, EventTime } from '@/schemas/event';
import type { Option, Question } from '@/schemas/question';

type QuestionSource = Pick<EventContent, 'attendance' | 'questions'>;
export type OptionEntry = { question: Question; option: Option };
type QuestionIndex = {
  going: OptionEntry;
  optionsById: Map<string, OptionEntry>;
};

function buildQuestionIndex(event: QuestionSource): QuestionIndex {
  const { deadline, ...terms } = event.attendance;
  const goingOption: Option = {
    ...terms,
    id: GOING_OPTION_ID,
    label: '',
    swatch: null,
  };
  const attendanceQuestion: Question = {
    id: ATTENDANCE_QUESTION_ID,
    prompt: '',
    kind: 'single',
    required: true,
    deadline,
    isAdminOnly: false,
    options: [goingOption],
  };
  const optionsById = new Map<string, OptionEntry>();
  for (const question of [attendanceQuestion, ...event.questions]) {
    for (const option of question.options)
      optionsById.set(option.id, { question, option });
  }
  return {
    going: { question: attendanceQuestion, option: goingOption },
    optionsById,
  };
}

const getQuestionIndex = memoizeByIdentity(buildQuestionIndex);

/** Returns going as a built-in question with one option. Both have empty labels. */
export function getGoingEntry(event: QuestionSource): OptionEntry {
  return getQuestionIndex(event).going;
}

/** Finds an option of any question, the built-in going option included. */
export function findOption(
  event: QuestionSource,
  optionId: string,
): OptionEntry | undefined {
  return getQuestionIndex(event).optionsById.get(optionId);
}

export function isEventOver(
  { startsAt, endsAt }: EventTime,
  now: number,
): boolean {
  return now > (endsAt ?? startsAt + LIMITS.defaultEventDurationMs);
}

export function isQuestionClosed(
  question: Question,
  event: EventTime,
  now: number,
): boolean {
  return (
    isEventOver(event, now) ||
    (question.deadline !== null && now > question.deadline)
  );
}

export type EventPhase = 'open' | 'closed' | 'over' | 'cancelled';

/** `closed` means that the event has questions for guests and all are past a deadline. */
export function getEventPhase(event: EventRecord, now: number): EventPhase {
  if (event.status === 'cancelled') return 'cancelled';
  if (isEventOver(event, now)) return 'over';
  const questions = event.questions.filter(({ isAdminOnly }) => !isAdminOnly);
  if (event.attendance.deadline !== null)
    questions.push(getGoingEntry(event).question);
  const isClosed =
    questions.length > 0 &&
    questions.every((question) => isQuestionClosed(question, event, now));
  return isClosed ? 'closed' : 'open';
}

/** The option's own methods, else those of "How to pay", else all. */
export function getAcceptedMethods(
  event: EventContent,
  optionId: string,
): readonly PaymentMethod[] {
  const optionMethods = findOption(event, optionId)?.option.methods ?? [];
  if (optionMethods.length > 0) return optionMethods;
  const eventMethods = event.paymentInstructions.map(({ method }) => method);
  return eventMethods.length > 0 ? eventMethods : PAYMENT_METHODS;
}
