import * as z from 'zod';
import { paymentNoteSchema } from '@/schemas/commands';
import { paymentMethodSchema } from '@/schemas/question';

export const declarationFormSchema = z.object({
  method: paymentMethodSchema,
  note: paymentNoteSchema,
});

export const rejectionFormSchema = z.object({ reason: paymentNoteSchema });
