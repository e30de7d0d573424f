import type * as z from 'zod';
import { GOING_OPTION_ID } from '@/constants/attendance';
import type { Currency } from '@/constants/currencies';
import { TEMPLATE_EMOJI } from '@/constants/templateKeys';
import {
  isBlankQuestion,
  listUsedOptions,
} from '@/domain/draft/questionDrafts';
import { parseAmount } from '@/domain/money';
import { eventContentSchema, type EventContent } from '@/schemas/event';
import type {
  AttendanceDraft,
  EventDraft,
  OptionDraft,
  QuestionDraft,
  TermsDraft,
} from '@/schemas/eventDraft';
import type { Places } from '@/schemas/places';
import {
  attendanceTermsSchema,
  optionSchema,
  questionSchema,
  type AttendanceTerms,
  type Option,
  type OptionTerms,
  type Question,
} from '@/schemas/question';

/** Translation keys by the dotted path of the stored field, such as `options.0.priceCents`. */
export type FieldErrors = Partial<Record<string, string>>;

/** `value` may be saved only if `errors` is empty. */
export type ParseResult<Value> = { value: Value; errors: FieldErrors };

export type DraftContext = {
  currency: Currency;
  timeZone: string;
  locale: string;
  takenCounts: Places['takenCounts'];
};

export const CAPACITY_BELOW_TAKEN_ERROR = 'questions.terms.capacityBelowTaken';

const WHOLE_NUMBER = /^(?:\d+|[1-9][., ]\d{3})$/;

export function hasErrors({ errors }: ParseResult<unknown>): boolean {
  return Object.keys(errors).length > 0;
}

/** An error in `inputErrors` takes precedence over the schema's error for the same path. */
function validateValue<Value>(
  schema: z.ZodType<Value>,
  input: Value,
  inputErrors: FieldErrors,
): ParseResult<Value> {
  const { data, error } = schema.safeParse(input);
  const errors = { ...inputErrors };
  for (const { path, message } of error?.issues ?? [])
    errors[path.join('.')] ??= message;
  return { value: data ?? input, errors };
}

function prefixErrors(
  prefix: string,
  { errors }: ParseResult<unknown>,
): FieldErrors {
  return Object.fromEntries(
    Object.entries(errors).map(([path, error]) => [`${prefix}.${path}`, error]),
  );
}

function prefixListErrors(
  prefix: string,
  results: ParseResult<unknown>[],
): FieldErrors {
  const errors: FieldErrors = {};
  results.forEach((result, index) =>
    Object.assign(errors, prefixErrors(`${prefix}.${index}`, result)),
  );
  return errors;
}

/** Returns `NaN`, which the schemas refuse, for text that is not a whole number. */
function parseCapacity(text: string): number | null {
  if (text === '') return null;
  return WHOLE_NUMBER.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

function parseTerms(
  draft: TermsDraft,
  optionId: string,
  context: DraftContext,
): ParseResult<OptionTerms> {
  const errors: FieldErrors = {};

  /** An empty or zero amount is no amount. */
  function parseCents(text: string, path: string): number | null {
    if (text.trim() === '') return null;
    const amount = parseAmount(text, context.currency, context.locale);
    if (!amount.ok) errors[path] = amount.error;
    return amount.ok && amount.cents > 0 ? amount.cents : null;
  }

  const capacity = parseCapacity(draft.capacity.trim());
  if (capacity && capacity < (context.takenCounts[optionId] ?? 0))
    errors.capacity = CAPACITY_BELOW_TAKEN_ERROR;

  // The editor hides the payment fields of a free option, so their values are dropped.
  const priceCents = parseCents(draft.price, 'priceCents');
  const isPriced = priceCents !== null;
  const methods = isPriced ? draft.methods : [];
  const payDeadline = isPriced ? draft.payDeadline : null;
  const depositCents = isPriced
    ? parseCents(draft.deposit, 'depositCents')
    : null;
  const depositDeadline = depositCents === null ? null : draft.depositDeadline;
  if (
    depositDeadline !== null &&
    payDeadline !== null &&
    depositDeadline > payDeadline
  )
    errors.depositDeadline = 'questions.terms.depositAfterBalance';

  return {
    value: {
      capacity,
      priceCents,
      methods,
      payDeadline,
      depositCents,
      depositDeadline,
    },
    errors,
  };
}

export function parseAttendanceDraft(
  draft: AttendanceDraft,
  context: DraftContext,
): ParseResult<AttendanceTerms> {
  const { value, errors } = parseTerms(draft, GOING_OPTION_ID, context);
  return validateValue(
    attendanceTermsSchema,
    { ...value, deadline: draft.deadline },
    errors,
  );
}

export function parseOptionDraft(
  draft: OptionDraft,
  context: DraftContext,
): ParseResult<Option> {
  const { id, label, swatch } = draft;
  const { value, errors } = parseTerms(draft, id, context);
  return validateValue(optionSchema, { ...value, id, label, swatch }, errors);
}

export function parseQuestionDraft(
  draft: QuestionDraft,
  context: DraftContext,
): ParseResult<Question> {
  const options = listUsedOptions(draft).map((option) =>
    parseOptionDraft(option, context),
  );
  return validateValue(
    questionSchema,
    { ...draft, options: options.map(({ value }) => value) },
    prefixListErrors('options', options),
  );
}

/** A start before `minimumStartsAt` is an error. Blank questions and options are dropped. */
export function parseEventDraft(
  draft: EventDraft,
  context: DraftContext,
  minimumStartsAt: number,
): ParseResult<EventContent> {
  const attendance = parseAttendanceDraft(draft.attendance, context);
  const questions = draft.questions
    .filter((question) => !isBlankQuestion(question))
    .map((question) => parseQuestionDraft(question, context));
  const errors = {
    ...prefixErrors('attendance', attendance),
    ...prefixListErrors('questions', questions),
  };
  if (draft.startsAt === null) errors.startsAt = 'validation.dateRequired';
  else if (draft.startsAt < minimumStartsAt)
    errors.startsAt = 'validation.startInPast';

  return validateValue(
    eventContentSchema,
    {
      ...draft,
      emoji: draft.emoji.trim() || TEMPLATE_EMOJI[draft.templateKey],
      startsAt: draft.startsAt ?? NaN,
      attendance: attendance.value,
      questions: questions.map(({ value }) => value),
    },
    errors,
  );
}
