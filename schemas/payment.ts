import * as z from 'zod';
import { centsSchema, idSchema, timestampSchema } from '@/schemas/primitives';
import { paymentMethodSchema } from '@/schemas/question';

export const paymentIdSchema = z.string().min(1).max(100);

export const paymentSchema = z.object({
  id: paymentIdSchema,
  /** The payment that this one was split from; its history applies to both. */
  originId: paymentIdSchema.nullable(),
  personId: idSchema,
  /** Retained after the companion is removed. `null` for the party's own guest. */
  companionName: z.string().nullable(),
  questionId: idSchema,
  optionId: idSchema,
  /** Retained after the option is removed. Empty for the built-in going option. */
  label: z.string(),
  part: z.enum(['full', 'deposit', 'balance']),
  amountCents: centsSchema,
  dueAt: timestampSchema.nullable(),
  state: z.enum(['pending', 'declared', 'validated', 'rejected']),
  method: paymentMethodSchema.nullable(),
  note: z.string().nullable(),
  /** `null` on a validated payment that an administrator recorded directly. */
  declaredAt: timestampSchema.nullable(),
  /** The reviewing administrator's party id. */
  reviewedBy: idSchema.nullable(),
  reviewedAt: timestampSchema.nullable(),
  rejectReason: z.string().nullable(),
  isWaived: z.boolean(),
  /** Set while no current answer accounts for the payment. */
  flag: z
    .object({
      reason: z.enum(['answerRemoved', 'overpaid', 'lateDropOut']),
      outcome: z.enum(['returned', 'kept']).nullable(),
    })
    .nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;
