import * as z from 'zod';
import {
  ATTENDANCE_QUESTION_ID,
  GOING_OPTION_ID,
} from '@/constants/attendance';
import { LIMITS } from '@/constants/limits';
import { PAYMENT_METHODS } from '@/constants/payments';
import { swatchKeySchema } from '@/schemas/dressCode';
import {
  centsSchema,
  hasUniqueValues,
  idSchema,
  timestampSchema,
} from '@/schemas/primitives';
import { createLineSchema } from '@/schemas/text';

export const paymentMethodSchema = z.enum(PAYMENT_METHODS);

/** Capacity and price fields, shared by options and by going itself. */
const optionTermsSchema = z.object({
  capacity: z
    .int('validation.capacityInvalid')
    .min(1, 'validation.capacityInvalid')
    .max(LIMITS.peoplePerEvent, 'validation.capacityInvalid')
    .nullable(),
  priceCents: centsSchema.nullable(),
  /** An empty list inherits the methods of the event's `paymentInstructions`. */
  methods: z.array(paymentMethodSchema).max(PAYMENT_METHODS.length),
  payDeadline: timestampSchema.nullable(),
  /** The part of `priceCents` that is due by `depositDeadline`. */
  depositCents: centsSchema.nullable(),
  depositDeadline: timestampSchema.nullable(),
});
export type OptionTerms = z.infer<typeof optionTermsSchema>;

function isDepositBelowPrice({ depositCents, priceCents }: OptionTerms) {
  return depositCents === null || depositCents < (priceCents ?? 0);
}

const depositIssue = {
  path: ['depositCents'],
  error: 'validation.depositTooLarge',
};

export const attendanceTermsSchema = optionTermsSchema
  .extend({ deadline: timestampSchema.nullable() })
  .refine(isDepositBelowPrice, depositIssue);
export type AttendanceTerms = z.infer<typeof attendanceTermsSchema>;

export const optionSchema = optionTermsSchema
  .extend({
    id: idSchema,
    label: createLineSchema(LIMITS.labelLength),
    swatch: swatchKeySchema.nullable(),
  })
  .refine(isDepositBelowPrice, depositIssue);
export type Option = z.infer<typeof optionSchema>;

export const questionSchema = z
  .object({
    id: idSchema,
    prompt: createLineSchema(LIMITS.promptLength),
    kind: z.enum(['single', 'multiple', 'text']),
    required: z.boolean(),
    deadline: timestampSchema.nullable(),
    /** Only administrators answer; a guest sees their own party's answer. */
    isAdminOnly: z.boolean(),
    options: z
      .array(optionSchema)
      .max(LIMITS.optionsPerQuestion, 'validation.tooManyOptions'),
  })
  .refine(({ kind, options }) => (kind === 'text') === (options.length === 0), {
    path: ['options'],
    error: 'validation.needsOption',
  })
  .refine(
    ({ options }) =>
      hasUniqueValues(options.map(({ label }) => label.toLowerCase())),
    {
      path: ['options'],
      error: 'validation.duplicateOption',
    },
  );
export type Question = z.infer<typeof questionSchema>;

function hasUniqueIds(questions: Question[]): boolean {
  const ids = questions.flatMap(({ id, options }) => [
    id,
    ...options.map((option) => option.id),
  ]);
  return hasUniqueValues([ATTENDANCE_QUESTION_ID, GOING_OPTION_ID, ...ids]);
}

export const questionListSchema = z
  .array(questionSchema)
  .max(LIMITS.questionsPerEvent, 'validation.tooManyQuestions')
  .refine(
    (questions) =>
      questions.flatMap(({ options }) => options).length <=
      LIMITS.optionsPerEvent,
    'validation.tooManyOptions',
  )
  .refine(hasUniqueIds, 'validation.invalid');
