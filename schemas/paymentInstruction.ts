import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { ibanSchema } from '@/schemas/iban';
import {
  createOptionalLineSchema,
  createOptionalParagraphSchema,
  optionalHttpsUrlSchema,
} from '@/schemas/text';

const sharedFields = {
  collector: createOptionalLineSchema(LIMITS.nameLength),
  note: createOptionalParagraphSchema(LIMITS.noteLength),
};

/** "How to pay" for one method. `destination` is the value that a guest copies. */
export const paymentInstructionSchema = z.discriminatedUnion('method', [
  z.object({
    ...sharedFields,
    method: z.literal('transfer'),
    destination: ibanSchema.nullable(),
  }),
  z.object({
    ...sharedFields,
    method: z.literal('link'),
    destination: optionalHttpsUrlSchema,
  }),
  z.object({
    ...sharedFields,
    method: z.enum(['bizum', 'cash', 'card', 'other']),
    destination: createOptionalLineSchema(LIMITS.labelLength),
  }),
]);
export type PaymentInstruction = z.infer<typeof paymentInstructionSchema>;
