import * as z from 'zod';
import { emailSchema, passwordSchema } from '@/schemas/credentials';

export const passwordResetSchema = z.object({ email: emailSchema });

/** An existing password may predate the current length rule, or come from Firebase's reset page. */
export const signInSchema = passwordResetSchema.extend({
  password: z.string().min(1, 'validation.required'),
});
export type Login = z.infer<typeof signInSchema>;

export const signUpSchema = passwordResetSchema.extend({
  password: passwordSchema,
});
