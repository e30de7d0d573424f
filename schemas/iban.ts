import { friendlyFormatIBAN, isValidIBAN } from 'ibantools';
import { LIMITS } from '@/constants/limits';
import { createLineSchema } from '@/schemas/text';

function normalizeIban(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s.:\u2010-\u2015-]/g, '')
    .replace(/^IBAN/, '');
}

/** Parses to the electronic format: upper case, without separators. */
export const ibanSchema = createLineSchema(LIMITS.labelLength)
  .overwrite(normalizeIban)
  .refine((iban) => isValidIBAN(iban), 'validation.ibanInvalid');

/** Formats `iban` in groups of four characters. */
export function formatIban(iban: string): string {
  return friendlyFormatIBAN(iban) ?? iban;
}
