import { z } from 'zod';
import { createLineSchema } from '@/schemas/text';

/** RFC 5321's limit for a mailbox. */
const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = createLineSchema(MAX_EMAIL_LENGTH)
  .overwrite((text) => text.toLowerCase().replace(/^mailto:/, ''))
  .pipe(z.email('validation.emailInvalid'));

/** A new password. It is never trimmed or normalized. */
export const passwordSchema = z
  .string('validation.required')
  .min(MIN_PASSWORD_LENGTH, 'validation.passwordTooShort')
  .max(MAX_PASSWORD_LENGTH, 'validation.tooLong');
