import * as z from 'zod';
import { parsePhone } from '@/schemas/contact';
import { emailSchema } from '@/schemas/credentials';
import type { ContactKind } from '@/schemas/profile';

/** `defaultCountry` applies to a phone typed without a calling code. */
export function createContactFormSchema(
  kind: ContactKind,
  defaultCountry: string | null,
) {
  const phoneSchema = z
    .string()
    .transform((text) => parsePhone(text, defaultCountry))
    .pipe(z.string('validation.phoneInvalid'));
  return z.object({ value: kind === 'phone' ? phoneSchema : emailSchema });
}
