import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { nameSchema, optionalNameSchema } from '@/schemas/text';

/** Keys of the party pairs that an administrator marked as different people on this device. */
export const dismissedPairsSchema = z.array(z.string());

/** A companion without a name is added as "+1". */
export const guestFormSchema = z.object({
  name: nameSchema,
  companions: z
    .array(z.object({ name: optionalNameSchema }))
    .max(LIMITS.companionsPerParty),
});
export type GuestFormValues = z.output<typeof guestFormSchema>;
