import * as z from 'zod';
import { WIZARD_STEPS } from '@/constants/editorSections';
import { LIMITS } from '@/constants/limits';
import {
  colorRuleSchema,
  dressCodeDetailsSchema,
  themeSchema,
} from '@/schemas/dressCode';
import { eventContentSchema } from '@/schemas/event';
import { idSchema } from '@/schemas/primitives';
import {
  optionSchema,
  paymentMethodSchema,
  questionSchema,
} from '@/schemas/question';

// A draft holds input as typed. These schemas check only its structure, so that
// an invalid field is restored for correction instead of discarding the draft.
const text = z.string();
const optionalText = z.string().nullable();
const optionalNumber = z.number().nullable();

const termsDraftSchema = z.object({
  capacity: text,
  price: text,
  deposit: text,
  methods: z.array(paymentMethodSchema),
  payDeadline: optionalNumber,
  depositDeadline: optionalNumber,
});
export type TermsDraft = z.infer<typeof termsDraftSchema>;

const attendanceDraftSchema = termsDraftSchema.extend({
  deadline: optionalNumber,
});
export type AttendanceDraft = z.infer<typeof attendanceDraftSchema>;

const optionDraftSchema = termsDraftSchema.extend({
  id: idSchema,
  label: text,
  swatch: optionSchema.shape.swatch,
});
export type OptionDraft = z.infer<typeof optionDraftSchema>;

const questionDraftSchema = z.object({
  ...questionSchema.shape,
  prompt: text,
  deadline: optionalNumber,
  /** Kept while `kind` is `text`, so that switching back restores them. */
  options: z.array(optionDraftSchema),
});
export type QuestionDraft = z.infer<typeof questionDraftSchema>;

const colorRuleDraftSchema = colorRuleSchema.extend({
  swatches: z.array(colorRuleSchema.shape.swatches.element),
  reason: optionalText,
});

const dressCodeDetailsDraftSchema = dressCodeDetailsSchema.extend({
  theme: z
    .union([
      z.object({ kind: z.literal('costume'), subject: optionalText }),
      z.object({ kind: z.literal('custom'), name: text }),
      themeSchema,
    ])
    .nullable(),
  wear: colorRuleDraftSchema,
  avoid: colorRuleDraftSchema,
  inspirationUrl: optionalText,
});

const eventDraftSchema = z.object({
  ...eventContentSchema.shape,
  emoji: text,
  title: text,
  startsAt: optionalNumber,
  endsAt: optionalNumber,
  venueName: optionalText,
  address: optionalText,
  mapsUrl: optionalText,
  dishes: z.array(
    z.object({ id: idSchema, name: text, description: optionalText }),
  ),
  menuUrl: optionalText,
  dressCode: optionalText,
  dressCodeDetails: dressCodeDetailsDraftSchema.nullable(),
  attendance: attendanceDraftSchema,
  questions: z.array(questionDraftSchema),
  paymentInstructions: z.array(
    z.object({
      method: paymentMethodSchema,
      collector: optionalText,
      destination: optionalText,
      note: optionalText,
    }),
  ),
});
export type EventDraft = z.infer<typeof eventDraftSchema>;

export const wizardDraftSchema = z.object({
  /** Fixed before publishing, so that a repeated `createEvent` call yields the same event. */
  eventId: z.uuid(),
  step: z.enum(WIZARD_STEPS),
  event: eventDraftSchema,
  /** `null` follows the profile. */
  nameChoice: z.object({ name: text, isNickname: z.boolean() }).nullable(),
  /** The values that templates filled in; `null` until one is chosen. A difference from them is a user's edit. */
  prefill: eventDraftSchema
    .pick({ title: true, emoji: true, questions: true })
    .nullable(),
  /** `createEvent` was called, so the event may exist even though no reply arrived. */
  wasSubmitted: z.boolean(),
});
export type WizardDraft = z.infer<typeof wizardDraftSchema>;

function createCountTextSchema(maxCount: number, errorKey: string) {
  return z
    .string()
    .trim()
    .refine(
      (count) =>
        /^\d+$/.test(count) && Number(count) >= 1 && Number(count) <= maxCount,
      errorKey,
    );
}

export const seatingFormSchema = z.object({
  tableCount: createCountTextSchema(
    LIMITS.optionsPerQuestion,
    'questions.seating.countInvalid',
  ),
  tableSize: createCountTextSchema(
    LIMITS.peoplePerEvent,
    'questions.seating.sizeInvalid',
  ),
});
