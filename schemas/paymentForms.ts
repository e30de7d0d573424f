import * as z from 'zod';
import { paymentNoteSchema } from './commands';
import { paymentIdSchema } from './payment';
import { paymentMethodSchema } from './question';

export const declarationFormSchema = z.object({
  excludedIds: z.array(paymentIdSchema),
  method: paymentMethodSchema.nullable().pipe(paymentMethodSchema),
  note: paymentNoteSchema,
});

export const rejectionFormSchema = z.object({ reason: paymentNoteSchema });
