import * as z from 'zod';
import { paymentNoteSchema } from '@/schemas/commands';
import { paymentIdSchema } from '@/schemas/payment';
import { paymentMethodSchema } from '@/schemas/question';

export const declarationFormSchema = z.object({
  excludedIds: z.array(paymentIdSchema),
  method: paymentMethodSchema.nullable().pipe(paymentMethodSchema),
  note: paymentNoteSchema,
});

export const rejectionFormSchema = z.object({ reason: paymentNoteSchema });
