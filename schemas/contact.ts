import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { cleanLine } from '@/schemas/text';

/**
 * Returns the E.164 form of `text`, or null if it is not a valid number.
 * `defaultCountry` (ISO 3166-1 alpha-2) applies when it has no calling code.
 */
export function parsePhone(
  text: string,
  defaultCountry: string | null,
): string | null {
  const country = defaultCountry?.toUpperCase() ?? '';
  const phone = parsePhoneNumberFromString(
    // The library accepts only the international prefix of `defaultCountry`.
    cleanLine(text).replace(/^\(?00/, '+'),
    isSupportedCountry(country) ? country : undefined,
  );
  return phone?.isValid() ? phone.number : null;
}

/** Formats an E.164 number in international notation. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
