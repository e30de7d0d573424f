import * as z from 'zod';

export const sessionUserSchema = z.object({
  id: z.string(),
  isAnonymous: z.boolean(),
  email: z.string().nullable(),
});
export type SessionUser = z.infer<typeof sessionUserSchema>;
