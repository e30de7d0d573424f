import * as z from 'zod';
import { profileNamesSchema } from '@/schemas/profile';

export const eventNameSchema = profileNamesSchema
  .pick({ fullName: true, nickname: true })
  .extend({
    source: z.enum(['profile', 'fullName', 'nickname']),
    shareFullName: z.boolean(),
  })
  .refine(
    ({ source, nickname }) => source !== 'nickname' || nickname !== null,
    {
      path: ['nickname'],
      error: 'validation.required',
    },
  )
  .refine(
    ({ source, shareFullName, fullName }) =>
      fullName !== '' || (source !== 'fullName' && !shareFullName),
    { path: ['fullName'], error: 'validation.required' },
  );
export type EventNameValues = z.output<typeof eventNameSchema>;
