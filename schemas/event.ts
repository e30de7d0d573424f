import * as z from 'zod';
import { CURRENCIES } from '@/constants/currencies';
import { LIMITS } from '@/constants/limits';
import { PAYMENT_METHODS } from '@/constants/payments';
import { FORMAT_VERSION } from '@/constants/storageFormat';
import { TEMPLATE_KEYS } from '@/constants/templateKeys';
import { dressCodeFieldsSchema } from '@/schemas/dressCode';
import { paymentInstructionSchema } from '@/schemas/paymentInstruction';
import {
  hasUniqueValues,
  idSchema,
  timestampSchema,
} from '@/schemas/primitives';
import { attendanceTermsSchema, questionListSchema } from '@/schemas/question';
import {
  createLineSchema,
  createOptionalLineSchema,
  createOptionalParagraphSchema,
  optionalHttpsUrlSchema,
} from '@/schemas/text';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const eventTimeSchema = z.object({
  startsAt: timestampSchema,
  endsAt: timestampSchema.nullable(),
  timeZone: z.string().max(64).refine(isTimeZone, 'validation.timeZoneInvalid'),
});
export type EventTime = z.infer<typeof eventTimeSchema>;

export const venueSchema = z.object({
  venueName: createOptionalLineSchema(LIMITS.labelLength),
  address: createOptionalLineSchema(LIMITS.addressLength),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  mapsUrl: optionalHttpsUrlSchema,
});
export type Venue = z.infer<typeof venueSchema>;

const dishSchema = z.object({
  id: idSchema,
  name: createLineSchema(LIMITS.labelLength),
  description: createOptionalLineSchema(LIMITS.noteLength),
});
export type Dish = z.infer<typeof dishSchema>;

export const menuSchema = z.object({
  menuType: z.enum(['none', 'dishes', 'pdf', 'link']),
  dishes: z
    .array(dishSchema)
    .max(LIMITS.dishesPerEvent, 'validation.tooManyDishes'),
  /** A `FileStore` key, of the form `{eventId}/{fileName}`. */
  menuPdfKey: z
    .string()
    .regex(/^[A-Za-z0-9-]{1,40}\/\w[\w.-]{0,99}$/)
    .nullable(),
  menuUrl: optionalHttpsUrlSchema,
});
export type Menu = z.infer<typeof menuSchema>;

const scheduleItemSchema = z.object({
  id: idSchema,
  /** Wall-clock `HH:mm` in the event's time zone, so it follows a change of date. */
  time: z.iso.time({ precision: -1, error: 'validation.required' }),
  label: createLineSchema(LIMITS.labelLength),
  location: createOptionalLineSchema(LIMITS.labelLength),
});
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;

const eventContentFields = {
  templateKey: z.enum(TEMPLATE_KEYS),
  emoji: createLineSchema(1),
  title: createLineSchema(LIMITS.titleLength),
  ...eventTimeSchema.shape,
  ...venueSchema.shape,
  ...menuSchema.shape,
  ...dressCodeFieldsSchema.shape,
  hostNote: createOptionalParagraphSchema(LIMITS.messageLength),
  schedule: z.array(scheduleItemSchema).max(LIMITS.scheduleItemsPerEvent),
  currency: z.enum(CURRENCIES),
  attendance: attendanceTermsSchema,
  questions: questionListSchema,
  paymentInstructions: z
    .array(paymentInstructionSchema)
    .max(PAYMENT_METHODS.length)
    .refine((list) => hasUniqueValues(list.map(({ method }) => method))),
  companionLimit: z.int().min(0).max(LIMITS.companionsPerParty),
  isGuestListHidden: z.boolean(),
  isJoiningOpen: z.boolean(),
  /** The organizer's reason for asking guests to share their full name. */
  fullNameRequest: createOptionalLineSchema(LIMITS.noteLength),
};

/** Everything about an event that an administrator edits. */
export const eventContentSchema = z
  .object(eventContentFields)
  .refine(({ startsAt, endsAt }) => endsAt === null || endsAt > startsAt, {
    path: ['endsAt'],
    error: 'validation.endBeforeStart',
  });
export type EventContent = z.infer<typeof eventContentSchema>;

export const reminderTopicSchema = z.enum(['answer', 'payment']);
export type ReminderTopic = z.infer<typeof reminderTopicSchema>;

export const eventRecordSchema = z.object({
  ...eventContentFields,
  formatVersion: z.literal(FORMAT_VERSION),
  id: idSchema,
  code: z.string(),
  status: z.enum(['active', 'cancelled']),
  cancelMessage: z.string().nullable(),
  /** The creator's party id. */
  createdBy: idSchema,
  /** The organizer's shown name. */
  hostName: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  dressCodeChangedAt: timestampSchema.nullable(),
  remindedAt: z.record(reminderTopicSchema, timestampSchema.nullable()),
});
export type EventRecord = z.infer<typeof eventRecordSchema>;

/** What a holder of the code or of a personal link sees before joining. */
export type EventPreview = EventTime &
  Venue &
  Pick<
    EventRecord,
    | 'templateKey'
    | 'emoji'
    | 'title'
    | 'dressCode'
    | 'dressCodeDetails'
    | 'hostName'
    | 'status'
    | 'currency'
    | 'isJoiningOpen'
    | 'isGuestListHidden'
  > & {
    goingPriceCents: number | null;
    goingAvailability: 'open' | 'full' | 'closed';
  };
