import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { attendingSchema } from '@/schemas/party';
import { paymentIdSchema } from '@/schemas/payment';
import {
  centsSchema,
  createIdListSchema,
  idSchema,
} from '@/schemas/primitives';
import { paymentMethodSchema } from '@/schemas/question';
import {
  createOptionalLineSchema,
  createOptionalParagraphSchema,
  nameSchema,
} from '@/schemas/text';

const personIdsSchema = createIdListSchema(LIMITS.companionsPerParty + 1).min(
  1,
);

export const paymentNoteSchema = createOptionalLineSchema(LIMITS.noteLength);
export const textAnswerSchema = createOptionalParagraphSchema(
  LIMITS.textAnswerLength,
);

/** A payment with the amount that the sender saw; another amount is refused. */
export const paymentItemSchema = z.object({
  paymentId: paymentIdSchema,
  amountCents: centsSchema,
});
export type PaymentItem = z.infer<typeof paymentItemSchema>;

const paymentItemsSchema = z
  .array(paymentItemSchema)
  .min(1)
  .max(LIMITS.paymentsPerParty);

/** A change to one party. Each holds the whole intended state, never a toggle. */
export const partyCommandSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('setAttendance'),
    personIds: personIdsSchema,
    attending: attendingSchema,
  }),
  z.object({
    type: z.literal('setAnswer'),
    personIds: personIdsSchema,
    questionId: idSchema,
    optionIds: createIdListSchema(LIMITS.optionsPerQuestion),
  }),
  z.object({
    type: z.literal('setText'),
    personId: idSchema,
    questionId: idSchema,
    text: textAnswerSchema,
  }),
  z.object({
    type: z.literal('setWaiting'),
    personId: idSchema,
    optionId: idSchema,
    isWaiting: z.boolean(),
  }),
  z.object({
    type: z.literal('addCompanion'),
    personId: idSchema,
    name: nameSchema,
    attending: attendingSchema,
  }),
  z.object({
    type: z.literal('renamePerson'),
    personId: idSchema,
    name: nameSchema,
  }),
  z.object({ type: z.literal('removeCompanion'), personId: idSchema }),
  z.object({
    type: z.literal('declarePayments'),
    items: paymentItemsSchema,
    method: paymentMethodSchema,
    note: paymentNoteSchema,
  }),
  z.object({ type: z.literal('withdrawPayments'), items: paymentItemsSchema }),
]);
export type PartyCommand = z.infer<typeof partyCommandSchema>;
export type CommandOf<Type extends PartyCommand['type']> = Extract<
  PartyCommand,
  { type: Type }
>;

/**
 * An administrator's action on payments. `receivedCents` accepts part of the
 * items' total, applied in the order given; `null` accepts all of it.
 */
export const paymentReviewSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('validate'),
    receivedCents: centsSchema.nullable(),
  }),
  z.object({
    type: z.literal('record'),
    method: paymentMethodSchema,
    receivedCents: centsSchema.nullable(),
  }),
  z.object({ type: z.literal('reject'), reason: paymentNoteSchema }),
  z.object({ type: z.literal('waive') }),
  z.object({
    type: z.literal('resolve'),
    outcome: z.enum(['returned', 'kept']),
  }),
  z.object({ type: z.literal('transfer'), targetPaymentId: paymentIdSchema }),
  z.object({
    type: z.literal('undo'),
    step: z.enum(['validation', 'waiver', 'resolution']),
  }),
]);
export type PaymentReview = z.infer<typeof paymentReviewSchema>;
