import * as z from 'zod';
import { paymentIdSchema } from '@/schemas/payment';
import { idSchema, timestampSchema } from '@/schemas/primitives';
import { paymentMethodSchema } from '@/schemas/question';

const historyContentSchema = z.object({
  action: z.enum([
    'declare',
    'withdraw',
    'validate',
    'record',
    'reject',
    'waive',
    'returned',
    'kept',
    'transfer',
    'undo',
    'flag',
    'linkCreated',
    'linkUsed',
    'merge',
  ]),
  /** Empty for an action on the whole party. */
  items: z.array(
    z.object({ paymentId: paymentIdSchema, amountCents: z.int() }),
  ),
  method: paymentMethodSchema.nullable(),
  /** The guest's note, or the reason for a rejection. */
  note: z.string().nullable(),
});
export type HistoryContent = z.infer<typeof historyContentSchema>;

export const historyEntrySchema = historyContentSchema.extend({
  id: idSchema,
  partyId: idSchema,
  /** The acting member's party id, or `null` for a change that the server made. */
  actorId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
